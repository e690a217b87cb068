import type { Video } from '@lucarne/contracts';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlayerHeader } from '@/components/profile/PlayerHeader';
import { PlayerSections } from '@/components/profile/PlayerSections';
import { LinkQrCode } from '@/components/share/LinkQrCode';
import { BrandMark } from '@/components/ui/BrandMark';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { i18n } from '@/i18n';
import { useLanguage } from '@/i18n/useLanguage';
import { type Cv, formatVideoDetails, getProfileUrl } from '@/services/cv/cvContent';
import { LightThemeScope } from '@/theme/ThemeProvider';

function SheetHeading({ profileUrl }: { profileUrl: string }) {
  const { t } = useTranslation();

  return (
    <View className="-mb-2 flex-row items-center gap-3">
      <BrandMark size={32} />
      <Text variant="subtitle" className="flex-1">
        {t('cv.documentTitle')}
      </Text>
      <LinkQrCode url={profileUrl} size={72} />
    </View>
  );
}

function VideoLinks({ videos }: { videos: Video[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (videos.length === 0) return null;

  return (
    <Section title={t('cv.videos')}>
      <ListGroup>
        {videos.map((video) => (
          <ListRow
            key={video.id}
            icon={Play}
            title={video.title}
            description={formatVideoDetails(video, language)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** The content of the PDF in one readable column: on white, and in the CV's own language. */
export function CvSheet({ cv }: { cv: Cv }) {
  const { player, language } = cv;
  const sheetI18n = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);

  return (
    <I18nextProvider i18n={sheetI18n}>
      <LightThemeScope>
        <View className="-mx-2 gap-5 bg-surface p-3">
          <SheetHeading profileUrl={getProfileUrl(cv)} />
          <PlayerHeader player={player} />
          <PlayerSections player={player} />
          <VideoLinks videos={player.videos} />
        </View>
      </LightThemeScope>
    </I18nextProvider>
  );
}
