import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { RosterEntry } from '@/services/applicants/rosterChanges';

import { AnnouncementButton } from './AnnouncementButton';
import { ArrivalTimeButton } from './ArrivalTimeButton';
import { RosterList, type RosterTabProps } from './RosterList';
import { PlayerLines } from './RosterRowParts';
import {
  GroupChips,
  type RosterGroup,
  SelectableRow,
  SelectionFooter,
  useRosterSelection,
} from './RosterSelection';

function useInviteGroups(entries: RosterEntry[]): RosterGroup[] {
  const { t } = useTranslation();
  const entriesByTime = groupBy(
    entries,
    (entry) => entry.arrivalTime ?? t('roster.selection.noArrivalTime'),
  );
  const timeGroups = Object.entries(entriesByTime).map(([label, members]) => ({
    label,
    entries: members,
  }));
  const firstHalf = {
    label: t('roster.selection.firstHalf'),
    entries: entries.slice(0, Math.floor(entries.length / 2)),
  };

  return [
    { label: t('roster.selection.all'), entries },
    ...(timeGroups.length > 1 ? sortBy(timeGroups, 'label') : [firstHalf]),
    {
      label: t('roster.selection.unconfirmed'),
      entries: entries.filter((entry) => entry.attendanceStatus !== 'confirmed'),
    },
  ];
}

function InvitationState({ entry }: { entry: RosterEntry }) {
  const { t } = useTranslation();
  const isConfirmed = entry.attendanceStatus === 'confirmed';
  return (
    <View className="max-w-[40%] items-end">
      {entry.arrivalTime !== null && <Text variant="heading">{entry.arrivalTime}</Text>}
      <Text
        variant="caption"
        color={isConfirmed ? 'primary' : 'foreground-secondary'}
        className="text-right"
      >
        {t(isConfirmed ? 'roster.invite.confirmed' : 'roster.invite.unconfirmed')}
      </Text>
    </View>
  );
}

/** Before the event: arrival times and announcements. */
export function InviteTab({ opportunity, ...listProps }: RosterTabProps) {
  const { t } = useTranslation();
  const { entries } = listProps;
  const groups = useInviteGroups(entries);
  const selection = useRosterSelection(entries);
  const recipients = selection.selectedEntries.length > 0 ? selection.selectedEntries : entries;
  const applicationIds = recipients.map(({ id }) => id);
  const clearSelection = () => selection.selectEntries([]);

  const footer = (
    <SelectionFooter selection={selection} emptyHint={t('roster.invite.hint')}>
      <AnnouncementButton
        opportunityId={opportunity.id}
        applicationIds={recipients.length === entries.length ? null : applicationIds}
        onSent={clearSelection}
      />
      {!opportunity.isCancelled && !opportunity.isEventPast && (
        <ArrivalTimeButton
          opportunity={opportunity}
          applicationIds={applicationIds}
          onSaved={clearSelection}
        />
      )}
    </SelectionFooter>
  );

  return (
    <Screen footer={footer}>
      <RosterList
        {...listProps}
        header={<GroupChips groups={groups} selection={selection} />}
        renderRow={(entry) => (
          <SelectableRow entry={entry} selection={selection}>
            <PlayerLines entry={entry} />
            <InvitationState entry={entry} />
          </SelectableRow>
        )}
      />
    </Screen>
  );
}
