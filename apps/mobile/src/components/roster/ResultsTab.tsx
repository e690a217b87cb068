import orderBy from 'lodash/orderBy';
import Star from 'lucide-react-native/icons/star';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplicationStatusChip } from '@/components/applications/ApplicationStatusChip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { RosterEntry } from '@/services/applicants/rosterChanges';
import { hasEventStarted } from '@/services/roster/rosterRules';

import { OutcomeButton } from './OutcomeButton';
import { RosterList, type RosterTabProps } from './RosterList';
import { BibTile, PlayerLines } from './RosterRowParts';
import {
  GroupChips,
  type RosterGroup,
  SelectableRow,
  SelectionFooter,
  useRosterSelection,
} from './RosterSelection';

const MIN_TOP_RATING = 4;

/** No group holds a player who has a result, so that one tap cannot select them to reverse it. */
function useResultGroups(entries: RosterEntry[]): RosterGroup[] {
  const { t } = useTranslation();
  const pendingEntries = entries.filter((entry) => entry.outcome === null);
  return [
    {
      label: t('roster.selection.topRated'),
      entries: pendingEntries.filter((entry) => (entry.rating ?? 0) >= MIN_TOP_RATING),
    },
    { label: t('roster.selection.noOutcome'), entries: pendingEntries },
    {
      label: t('roster.selection.absent'),
      entries: pendingEntries.filter((entry) => !entry.isCheckedIn),
    },
  ];
}

function ResultCells({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const { isCheckedIn, privateNote, outcome, rating } = entry;
  return (
    <>
      <BibTile entry={entry} />
      <PlayerLines entry={entry} detail={isCheckedIn ? null : t('roster.checkIn.absent')}>
        {Boolean(privateNote) && (
          <Text variant="caption" numberOfLines={2}>
            {privateNote}
          </Text>
        )}
        {outcome !== null && (
          <View className="mt-1">
            <ApplicationStatusChip status={outcome} />
          </View>
        )}
      </PlayerLines>
      {rating !== null && (
        <View
          accessible
          role="img"
          aria-label={t('roster.rating.value', { rating })}
          className="flex-row items-center gap-1"
        >
          <Icon icon={Star} color="foreground" size={16} />
          <Text variant="subtitle">{rating}</Text>
        </View>
      )}
    </>
  );
}

/** After the event: the best rated first, to call back or not. */
export function ResultsTab({ opportunity, entries, ...listProps }: RosterTabProps) {
  const { t } = useTranslation();
  const rankedEntries = useMemo(
    () => orderBy(entries, [(entry) => entry.rating ?? 0, 'isCheckedIn'], ['desc', 'desc']),
    [entries],
  );
  const groups = useResultGroups(rankedEntries);
  const selection = useRosterSelection(rankedEntries);

  if (!hasEventStarted(opportunity)) {
    return (
      <EmptyState
        icon={Star}
        title={t('roster.outcome.notOpen.title')}
        message={t('roster.outcome.notOpen.message')}
      />
    );
  }

  const footer = (
    <SelectionFooter selection={selection} emptyHint={t('roster.outcome.hint')}>
      {(['not_retained', 'called_back'] as const).map((outcome) => (
        <OutcomeButton
          key={outcome}
          opportunityId={opportunity.id}
          outcome={outcome}
          items={selection.selectedEntries}
          onSent={() => selection.selectEntries([])}
        />
      ))}
    </SelectionFooter>
  );

  return (
    <Screen footer={footer}>
      <RosterList
        {...listProps}
        entries={rankedEntries}
        header={<GroupChips groups={groups} selection={selection} />}
        renderRow={(entry) => (
          <SelectableRow entry={entry} selection={selection}>
            <ResultCells entry={entry} />
          </SelectableRow>
        )}
      />
    </Screen>
  );
}
