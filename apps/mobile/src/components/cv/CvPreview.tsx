import { getCityName } from '@lucarne/geo';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '@/components/settings/LanguageSwitch';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ScrollScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCities } from '@/hooks/useCities';
import { useLanguage } from '@/i18n/useLanguage';
import type { Cv } from '@/services/cv/cvContent';

import { CvSheet } from './CvSheet';
import { useCvExport } from './useCvExport';

interface CvPreviewProps extends Omit<Cv, 'language'> {
  header: ReactNode;
  notice?: ReactNode;
  /** Returns the `shareUrl` of the PDF, at the time of each export. */
  fetchShareUrl?: () => Promise<string | null>;
}

export function CvPreview({ header, notice, player, shareUrl, fetchShareUrl }: CvPreviewProps) {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  const { exportCv, isExporting } = useCvExport(fetchShareUrl);
  // The server named the city in the app's language, which can differ from the CV's.
  const city = useCities(player.country).cities.find(({ id }) => id === player.cityId);
  const cv = {
    player: city ? { ...player, city: getCityName(city, language) } : player,
    language,
    shareUrl,
  };

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          icon={Share2}
          label={t('cv.export')}
          busy={isExporting}
          onPress={() => exportCv(cv)}
        />
      }
    >
      {notice}
      <Field label={t('cv.language')}>
        <SegmentedControl
          label={t('cv.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Field>
      <CvSheet cv={cv} />
    </ScrollScreen>
  );
}
