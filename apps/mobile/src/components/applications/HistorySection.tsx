import type { Application, ApplicationHistoryEntry } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SafetyWarning } from '@/components/safety/SafetyWarning';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/useFormatters';

import { OpportunityChanges } from './OpportunityChanges';
import { CHANGE_STYLE, STATUS_STYLES } from './statusStyles';

interface HistoryEntryProps {
  applicationId: string;
  entry: ApplicationHistoryEntry;
  isOldest: boolean;
}

function HistoryEntry({ applicationId, entry, isOldest }: HistoryEntryProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const status = entry.outcome ?? entry.status;
  const { tone, icon, title } = entry.changes
    ? { ...CHANGE_STYLE, title: t('applications.changes.title') }
    : { ...STATUS_STYLES[status], title: t(`applications.statuses.${status}`) };
  const { color, boxClasses } = TONES[tone];

  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className={`h-8 w-8 items-center justify-center border ${boxClasses}`}>
          <Icon icon={icon} color={color} size={16} />
        </View>
        {!isOldest && <View className="w-px flex-1 bg-border" />}
      </View>
      <View className={`-mt-0.5 flex-1 ${isOldest ? '' : 'pb-4'}`}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="foreground-secondary">
          {formatDateTime(entry.at)}
        </Text>
        {entry.changes && <OpportunityChanges changes={entry.changes} />}
        {entry.note !== null && (
          <View className="mt-2 gap-1 border border-border bg-surface p-3">
            <Text variant="label" color="foreground-secondary">
              {t(entry.status === 'withdrawn' ? 'applicants.message' : 'applications.clubNote')}
            </Text>
            <Text selectable>{entry.note}</Text>
            {entry.hasSafetyWarning && (
              <SafetyWarning targetType="application" targetId={applicationId} />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

/** Shows `history`, which is sorted oldest first, with the newest entry on top. */
export function HistorySection({ application: { id, history } }: { application: Application }) {
  const { t } = useTranslation();
  return (
    <Section title={t('applications.history')}>
      <View role="list">
        {history
          .map((entry, index) => (
            <HistoryEntry key={index} applicationId={id} entry={entry} isOldest={index === 0} />
          ))
          .reverse()}
      </View>
    </Section>
  );
}
