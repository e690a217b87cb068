import { useTranslation } from 'react-i18next';

import { FilterBar } from '@/components/filters/FilterBar';
import { OPPORTUNITY_FILTER_LAYOUT } from '@/components/filters/filterDefinitions';
import { useSavedSearch } from '@/components/filters/useSavedSearch';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NoOpportunitiesState } from '@/components/opportunities/list/NoOpportunitiesState';
import { OpportunityList } from '@/components/opportunities/list/OpportunityList';
import { ProfileFilterChip } from '@/components/opportunities/list/ProfileFilterChip';
import { Screen } from '@/components/ui/Screen';
import { useListOpportunitiesInfiniteQuery } from '@/services/opportunities/opportunitiesApi';

export function OpportunitiesScreen() {
  const { t } = useTranslation();
  const { filters, updateFilters, origin, params, isLocating } = useSavedSearch('opportunities');
  const query = useListOpportunitiesInfiniteQuery(params, { skip: isLocating });

  return (
    <Screen header={<ScreenHeader title={t('navigation.tabs.Opportunities')} />}>
      <FilterBar
        filters={filters}
        origin={origin}
        layout={OPPORTUNITY_FILTER_LAYOUT}
        onChange={updateFilters}
      >
        <ProfileFilterChip onChange={updateFilters} />
      </FilterBar>
      <OpportunityList
        // A new search starts at the top of the list.
        key={JSON.stringify(params)}
        query={query}
        emptyState={<NoOpportunitiesState filters={filters} onChange={updateFilters} />}
      />
    </Screen>
  );
}
