import { useTranslation } from 'react-i18next';

import { FilterBar } from '@/components/filters/FilterBar';
import { PLAYER_FILTER_LAYOUT } from '@/components/filters/filterDefinitions';
import { useSavedSearch } from '@/components/filters/useSavedSearch';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NoPlayersState } from '@/components/players/NoPlayersState';
import { PlayerSearchResults } from '@/components/players/PlayerSearchResults';
import { Screen } from '@/components/ui/Screen';
import { VerificationHint } from '@/components/verification/VerificationHint';
import { useSearchPlayersInfiniteQuery } from '@/services/players/playerSearchApi';

export function PlayerSearchScreen() {
  const { t } = useTranslation();
  const { filters, updateFilters, origin, params, isLocating } = useSavedSearch('players');
  const query = useSearchPlayersInfiniteQuery(params, { skip: isLocating });

  return (
    <Screen header={<ScreenHeader title={t('navigation.tabs.PlayerSearch')} />}>
      <FilterBar
        layout={PLAYER_FILTER_LAYOUT}
        filters={filters}
        origin={origin}
        searchLabel={t('filters.searchByName')}
        onChange={updateFilters}
      />
      <VerificationHint list="search" />
      <PlayerSearchResults
        // A new search starts at the top of the list.
        key={JSON.stringify(params)}
        query={query}
        unmatchedName={query.currentData?.pages[0]?.isCloseMatch ? params.displayName : undefined}
        emptyState={
          <NoPlayersState filters={filters} onChange={updateFilters} onRefresh={query.refetch} />
        }
      />
    </Screen>
  );
}
