import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkQrCode } from '@/components/share/LinkQrCode';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { StatisticsRow, StripedHeader } from '@/components/ui/StripedHeader';
import { Text } from '@/components/ui/Text';
import { VerificationLabel } from '@/components/verification/VerificationLabel';
import type { TrialPass } from '@/services/trialPass/trialPass';

const QR_CODE_SIZE = 112;
const PERFORATION_DASH_COUNT = 22;
const NOTCH_CLASSES = 'h-4 w-4 rotate-45 border border-border bg-background';

function TicketHeader({ pass }: { pass: TrialPass }) {
  const { t } = useTranslation();
  return (
    <StripedHeader>
      <View className="gap-1 p-4">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Icon icon={Ticket} color="pitch-accent" size={16} />
          <Text role="heading" variant="strong" color="pitch-accent" className="grow">
            {t('trialPass.title')}
          </Text>
          {pass.isClubVerified && <VerificationLabel isVerified variant="chip" />}
        </View>
        <Text variant="title" color="pitch-foreground" maxFontSizeMultiplier={1.3}>
          {pass.clubName}
        </Text>
        <Text color="pitch-foreground">{pass.title}</Text>
      </View>
      <StatisticsRow statistics={pass.headerStatistics} />
    </StripedHeader>
  );
}

/** Dashes between two notches. iOS cannot draw a dashed border on one side of a view. */
function Perforation() {
  return (
    <View className="h-[22px] justify-center overflow-hidden bg-surface">
      <View className="-mx-2 flex-row items-center justify-between">
        <View className={NOTCH_CLASSES} />
        {Array.from({ length: PERFORATION_DASH_COUNT }, (_, index) => (
          <View key={index} className="h-0.5 w-1.5 bg-border" />
        ))}
        <View className={NOTCH_CLASSES} />
      </View>
    </View>
  );
}

function TicketStub({ pass }: { pass: TrialPass }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 border-x border-b border-border bg-surface px-4 pb-4 pt-1">
      <View className="flex-row items-center gap-3">
        <LinkQrCode url={pass.url} size={QR_CODE_SIZE} label={t('trialPass.qrCode')} />
        <View className="flex-1">
          <Text variant="label" color="foreground-secondary">
            {t('trialPass.code')}
          </Text>
          <Text selectable variant="name" maxFontSizeMultiplier={1.1}>
            {pass.code}
          </Text>
          <Text variant="caption" color="foreground-secondary" className="mt-1">
            {t('trialPass.scanHint')}
          </Text>
        </View>
      </View>
      <Text variant="label">{t('trialPass.terms')}</Text>
    </View>
  );
}

export function TrialPassTicket({ pass }: { pass: TrialPass }) {
  const { t } = useTranslation();
  return (
    <View>
      {!pass.isClubVerified && (
        <Notice
          tone="warning"
          title={t('verification.label.unverified')}
          message={t('trialPass.unverifiedHint')}
        />
      )}
      <TicketHeader pass={pass} />
      <View className="gap-2.5 border-x border-border bg-surface px-4 pb-1 pt-3">
        {pass.facts.map(({ label, value }) => (
          <View key={label} accessible>
            <Text variant="label" color="foreground-secondary">
              {label}
            </Text>
            <Text selectable className="font-medium">
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Perforation />
      <TicketStub pass={pass} />
    </View>
  );
}
