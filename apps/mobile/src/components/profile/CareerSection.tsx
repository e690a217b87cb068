import type { FormattedPlayer } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

function CareerRow({ entry }: { entry: FormattedPlayer['careerEntries'][number] }) {
  const { statistics } = entry;

  return (
    <View accessible className="gap-1.5 border-b border-border px-3.5 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="primary" className="font-semibold">
          {entry.years}
        </Text>
        <Text variant="caption" color="foreground-secondary" className="shrink">
          {entry.role}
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

/** Renders nothing for an empty career. */
export function CareerSection({ player }: { player: FormattedPlayer }) {
  const { t } = useTranslation();
  if (player.careerEntries.length === 0) return null;

  return (
    <Section
      title={t('profile.fields.careerEntries')}
      description={player.hasTotals ? t('profile.career.selfReported') : undefined}
    >
      <ListGroup>
        {player.careerEntries.map((entry) => (
          <CareerRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </Section>
  );
}
