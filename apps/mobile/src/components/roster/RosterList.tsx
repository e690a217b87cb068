import type { ClubOpportunity, RosterItem } from '@lucarne/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePullToRefresh } from '@/components/query/usePullToRefresh';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import type { RosterEntry } from '@/services/applicants/rosterChanges';
import { searchRoster } from '@/services/roster/rosterRules';

interface ListState {
  entries: RosterEntry[];
  searchText: string;
  onSearch: (searchText: string) => void;
  onRefresh: () => unknown;
}

export interface RosterTabProps extends ListState {
  opportunity: ClubOpportunity;
}

interface RosterListProps extends ListState {
  /** Scrolls with the rows. */
  header: ReactElement;
  renderRow: (entry: RosterEntry) => ReactElement;
}

function getItemKey({ id }: RosterItem): string {
  return id;
}

export function RosterList({
  entries,
  searchText,
  header,
  renderRow,
  onSearch,
  onRefresh,
}: RosterListProps) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh(onRefresh);
  const matches = useMemo(() => searchRoster(entries, searchText), [entries, searchText]);

  return (
    <>
      <View className="px-4 pb-2 pt-3">
        <SearchField label={t('roster.search')} value={searchText} onChangeText={onSearch} />
      </View>
      <List
        divided
        data={matches}
        keyExtractor={getItemKey}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          matches.length > 0 ? <View className="border-b border-border pb-3">{header}</View> : null
        }
        emptyState={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('roster.noMatch.title')}
            message={t('roster.noMatch.message')}
          />
        }
        {...refreshProps}
      />
    </>
  );
}
