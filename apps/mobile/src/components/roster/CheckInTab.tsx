import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { checkInPlayer, type RosterEntry } from '@/services/applicants/rosterChanges';
import { listDuplicateBibNumbers } from '@/services/roster/rosterRules';
import { useAppDispatch } from '@/store/hooks';

import { NextBibButton } from './NextBibButton';
import { RosterEntryDialog } from './RosterEntryDialog';
import { RosterList, type RosterTabProps } from './RosterList';
import { BibTile, PlayerLines } from './RosterRowParts';

interface CheckInRowProps {
  entry: RosterEntry;
  hasDuplicateBib: boolean;
  onCheckIn: () => void;
  onEdit: () => void;
}

/** Its minimum height has room for the outbox label, so a check-in does not move the next rows. */
function CheckInRow({ entry, hasDuplicateBib, onCheckIn, onEdit }: CheckInRowProps) {
  const { t } = useTranslation();
  const { rating } = entry;
  const name = entry.player.displayName;

  return (
    <View className="flex-row items-center bg-surface pr-4">
      <Pressable
        role="button"
        className="min-h-[72px] flex-1 flex-row items-center gap-3 py-2 pl-4 pr-2 active:opacity-60"
        onPress={onEdit}
      >
        <BibTile entry={entry} />
        <PlayerLines entry={entry} detail={entry.arrivalTime}>
          {hasDuplicateBib && (
            <Text variant="label" color="error">
              {t('roster.bib.duplicate')}
            </Text>
          )}
        </PlayerLines>
      </Pressable>
      {entry.isCheckedIn ? (
        <Button
          variant="tertiary"
          icon={Star}
          label={rating === null ? t('roster.rating.action') : String(rating)}
          aria-label={
            rating === null
              ? t('roster.rating.actionFor', { name })
              : t('roster.rating.valueFor', { name, rating })
          }
          className="min-w-[88px]"
          onPress={onEdit}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('roster.checkIn.action')}
          aria-label={t('roster.checkIn.actionFor', { name })}
          className="min-w-[88px] px-2"
          onPress={onCheckIn}
        />
      )}
    </View>
  );
}

/** On the day: check-ins, bibs and ratings, all through the outbox. */
export function CheckInTab({ opportunity, ...listProps }: RosterTabProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<{ entry: RosterEntry; visible: boolean }>();
  const { entries, searchText, onSearch } = listProps;
  const checkedInCount = entries.filter((entry) => entry.isCheckedIn).length;
  const duplicateNumbers = listDuplicateBibNumbers(entries);
  const [duplicateNumber] = duplicateNumbers;

  async function checkInEntry(entry: RosterEntry): Promise<void> {
    const number = await dispatch(checkInPlayer(opportunity.id, entry));
    AccessibilityInfo.announceForAccessibility(t('roster.bib.number', { number }));
  }

  const header = (
    <View className="gap-3 px-4">
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <ProgressBar
            label={t('roster.checkIn.done')}
            progress={checkedInCount / entries.length}
            valueText={t('roster.checkIn.progress', { checkedInCount, totalCount: entries.length })}
          />
        </View>
        <NextBibButton opportunityId={opportunity.id} entries={entries} />
      </View>
      {duplicateNumber !== undefined && searchText === '' && (
        <Notice
          tone="warning"
          message={t('roster.bib.duplicateNotice', { number: duplicateNumber })}
          action={{
            label: t('roster.bib.showDuplicate'),
            onPress: () => onSearch(String(duplicateNumber)),
          }}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <RosterList
        {...listProps}
        header={header}
        renderRow={(entry) => (
          <CheckInRow
            entry={entry}
            hasDuplicateBib={entry.bibNumber !== null && duplicateNumbers.includes(entry.bibNumber)}
            onCheckIn={() => checkInEntry(entry)}
            onEdit={() => setDialog({ entry, visible: true })}
          />
        )}
      />
      {dialog && (
        <RosterEntryDialog
          {...dialog}
          entries={entries}
          onClose={() => setDialog({ ...dialog, visible: false })}
        />
      )}
    </Screen>
  );
}
