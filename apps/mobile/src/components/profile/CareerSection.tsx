import {
  type CareerEntry,
  formatCareerYears,
  sortCareerEntries,
  sumCareerStatistics,
} from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';
import { formatCareerRole, listStatistics } from '@/utils/playerFacts';

import { FigureRow } from './FigureRow';

function CareerRow({ entry }: { entry: CareerEntry }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const statistics = listStatistics(entry, language);

  return (
    <View accessible className="gap-1.5 border-b border-border px-3.5 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="primary" className="font-semibold">
          {formatCareerYears(entry, t('profile.career.present'))}
        </Text>
        <Text variant="caption" color="foreground-secondary" className="shrink">
          {formatCareerRole(entry, language)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        {entry.country !== null && <Flag country={entry.country} />}
        <Text variant="heading" className="shrink">
          {entry.clubName}
        </Text>
      </View>
      {statistics.length > 0 && (
        <View className="flex-row flex-wrap gap-x-4">
          {statistics.map(({ label, value }) => (
            <Text key={label} color="foreground-secondary">
              {label} <Text variant="strong">{value}</Text>
            </Text>
          ))}
        </View>
      )}
      {entry.notes !== null && <Text color="foreground-secondary">{entry.notes}</Text>}
    </View>
  );
}

/** Renders nothing when `entries` is empty. */
export function CareerSection({ entries }: { entries: CareerEntry[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (entries.length === 0) return null;

  const totals = listStatistics(sumCareerStatistics(entries), language);
  const hasStatistics = totals.length > 0;

  return (
    <Section
      title={t('profile.fields.careerEntries')}
      description={hasStatistics ? t('profile.career.selfReported') : undefined}
    >
      <ListGroup>
        {hasStatistics && entries.length > 1 && (
          <View className="border-b border-border bg-surface-inset">
            <FigureRow figures={totals} />
          </View>
        )}
        {sortCareerEntries(entries).map((entry) => (
          <CareerRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </Section>
  );
}
