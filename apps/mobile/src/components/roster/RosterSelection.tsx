import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { CheckboxIndicator } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { RosterEntry } from '@/services/applicants/rosterChanges';

/** A player who leaves `entries` also leaves the selection. */
export function useRosterSelection(entries: RosterEntry[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const isSelected = ({ id }: RosterEntry) => selectedIds.has(id);

  function toggleEntry({ id }: RosterEntry): void {
    setSelectedIds((ids) => {
      const nextIds = new Set(ids);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }

  return {
    selectedEntries: entries.filter(isSelected),
    isSelected,
    toggleEntry,
    selectEntries: (nextEntries: RosterEntry[]) =>
      setSelectedIds(new Set(nextEntries.map(({ id }) => id))),
  };
}

interface SelectionProps {
  selection: ReturnType<typeof useRosterSelection>;
}

export interface RosterGroup {
  label: string;
  entries: RosterEntry[];
}

/** A chip makes its group the selection, or clears it. An empty group has no chip. */
export function GroupChips({ groups, selection }: SelectionProps & { groups: RosterGroup[] }) {
  const { t } = useTranslation();

  function renderChip({ label, entries }: RosterGroup) {
    const isSelected =
      entries.length === selection.selectedEntries.length && entries.every(selection.isSelected);
    return (
      <Chip
        key={label}
        role="checkbox"
        label={`${label} (${entries.length})`}
        selected={isSelected}
        onPress={() => selection.selectEntries(isSelected ? [] : entries)}
      />
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="group" aria-label={t('roster.selection.label')} className="flex-row gap-2 px-4">
        {groups.filter(({ entries }) => entries.length > 0).map(renderChip)}
      </View>
    </ScrollView>
  );
}

export function SelectableRow({
  entry,
  selection,
  children,
}: PropsWithChildren<SelectionProps & { entry: RosterEntry }>) {
  const isSelected = selection.isSelected(entry);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      className={`min-h-[60px] flex-row items-center gap-3 px-4 py-2 active:opacity-60 ${isSelected ? 'bg-primary-tint' : 'bg-surface'}`}
      onPress={() => selection.toggleEntry(entry)}
    >
      <CheckboxIndicator checked={isSelected} />
      {children}
    </Pressable>
  );
}

/** The buttons that act on the selection, under its size or `emptyHint`. */
export function SelectionFooter({
  selection,
  emptyHint,
  children,
}: PropsWithChildren<SelectionProps & { emptyHint: string }>) {
  const { t } = useTranslation();
  const count = selection.selectedEntries.length;
  return (
    <>
      <Text
        aria-live="polite"
        variant="label"
        color={count > 0 ? 'foreground' : 'foreground-secondary'}
      >
        {count > 0 ? t('roster.selection.count', { count }) : emptyHint}
      </Text>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </>
  );
}
