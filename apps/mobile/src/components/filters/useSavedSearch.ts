import omit from 'lodash/omit';

import {
  type SearchName,
  searchSaved,
  selectSavedSearch,
} from '@/services/filters/savedSearchesSlice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { createFilterParams, type SearchFilters, type UpdateFilters } from '@/utils/searchFilters';

import { useSearchOrigin } from './useSearchOrigin';

/**
 * The account's last search, which survives a restart. Skip the query while `isLocating`, or it
 * would briefly list the results around the wrong origin.
 */
export function useSavedSearch(name: SearchName) {
  const store = useAppStore();
  const origin = useSearchOrigin();
  const savedFilters = useAppSelector((state) => selectSavedSearch(state, name));
  const filters: SearchFilters = origin.isDenied ? omit(savedFilters, 'radiusKm') : savedFilters;

  const updateFilters: UpdateFilters = (update) => {
    const nextFilters = update(selectSavedSearch(store.getState(), name));
    store.dispatch(searchSaved({ name, filters: nextFilters }));
  };

  return {
    filters,
    updateFilters,
    origin,
    params: createFilterParams(filters, origin.devicePosition),
    isLocating: filters.radiusKm !== undefined && origin.isLoading,
  };
}
