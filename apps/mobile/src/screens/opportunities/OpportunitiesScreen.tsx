import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '@/components/filters/FilterBar';
import { OPPORTUNITY_FILTER_LAYOUT } from '@/components/filters/filterDefinitions';
import { useSavedSearch } from '@/components/filters/useSavedSearch';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { NoOpportunitiesState } from '@/components/opportunities/list/NoOpportunitiesState';
import { OpportunityList } from '@/components/opportunities/list/OpportunityList';
import { useOpportunityAlert } from '@/components/opportunities/list/useOpportunityAlert';
import { Chip } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { useListOpportunitiesInfiniteQuery } from '@/services/opportunities/opportunitiesApi';

export function OpportunitiesScreen() {
  const { t } = useTranslation();
  const {
    filters,
    updateFilters,
    origin,
    params: filterParams,
    isLocating,
  } = useSavedSearch('opportunities');
  const [fitsProfile, setFitsProfile] = useState(true);
  const params = { ...filterParams, ...(fitsProfile && { fitsProfile }) };
  const query = useListOpportunitiesInfiniteQuery(params, { skip: isLocating });
  const alert = useOpportunityAlert(filters, fitsProfile);

  return (
    <Screen header={<ScreenHeader title={t('navigation.tabs.Opportunities')} />}>
      <FilterBar
        filters={filters}
        origin={origin}
        layout={OPPORTUNITY_FILTER_LAYOUT}
        onChange={updateFilters}
      >
        <Chip
          role="checkbox"
          icon={fitsProfile ? Check : undefined}
          label={t('opportunities.list.fitsProfile')}
          accessibilityHint={t('opportunities.list.fitsProfileHint')}
          selected={fitsProfile}
          onPress={() => setFitsProfile(!fitsProfile)}
        />
        <Chip
          role="checkbox"
          icon={alert.isActive ? BellRing : Bell}
          label={t('opportunities.alert.action')}
          selected={alert.isActive}
          disabled={alert.isBusy}
          onPress={alert.toggleAlert}
        />
      </FilterBar>
      <OpportunityList
        // A new search starts at the top of the list.
        key={JSON.stringify(params)}
        query={query}
        emptyState={
          <NoOpportunitiesState
            filters={filters}
            alert={alert}
            onChange={updateFilters}
            onShowOthers={fitsProfile ? () => setFitsProfile(false) : undefined}
          />
        }
      />
    </Screen>
  );
}
