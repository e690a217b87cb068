import { formatPositions } from '@lucarne/contracts';
import compact from 'lodash/compact';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxLabel } from '@/components/outbox/OutboxStatus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';
import type { RosterEntry } from '@/services/applicants/rosterChanges';

/** Deep green once the player is checked in. */
export function BibTile({ entry: { bibNumber, isCheckedIn } }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const color = isCheckedIn ? 'pitch-foreground' : 'foreground-secondary';
  const stateClasses = isCheckedIn ? 'border-pitch bg-pitch' : 'border-dashed border-border-input';

  return (
    <View className={`h-11 min-w-11 items-center justify-center border px-1 ${stateClasses}`}>
      {bibNumber !== null && (
        <View accessible role="img" aria-label={t('roster.bib.number', { number: bibNumber })}>
          <Text variant="name" color={color} maxFontSizeMultiplier={1.2}>
            {bibNumber}
          </Text>
        </View>
      )}
      {bibNumber === null && isCheckedIn && <Icon icon={Check} color={color} />}
    </View>
  );
}

interface PlayerLinesProps extends PropsWithChildren {
  entry: RosterEntry;
  /** Shown before the birth year and the positions. */
  detail?: string | null;
}

export function PlayerLines({
  entry: { player, outboxEntry },
  detail,
  children,
}: PlayerLinesProps) {
  const positions = formatPositions(player.positions, useLanguage());
  return (
    <View className="flex-1">
      <Text variant="heading" numberOfLines={2}>
        {player.displayName}
      </Text>
      <Text variant="caption" color="foreground-secondary">
        {compact([detail, player.birthYear, positions]).join(' · ')}
      </Text>
      <OutboxLabel status={outboxEntry?.status} />
      {children}
    </View>
  );
}
