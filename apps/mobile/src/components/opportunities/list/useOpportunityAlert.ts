import { alertFiltersSchema } from '@lucarne/contracts';
import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { useToast } from '@/components/ui/useToast';
import { useAccount } from '@/context/AccountContext';
import { requestAlertPermission } from '@/services/notifications/alerts';
import {
  useGetOpportunityAlertQuery,
  useSaveOpportunityAlertMutation,
} from '@/services/opportunities/opportunityAlertApi';
import { useAppDispatch } from '@/store/hooks';
import { removeEmptyFilters, type SearchFilters } from '@/utils/searchFilters';

export type OpportunityAlertControl = ReturnType<typeof useOpportunityAlert>;

/** The player's one alert. It is active while it has exactly these filters. */
export function useOpportunityAlert(searchFilters: SearchFilters, fitsProfile: boolean) {
  const { t } = useTranslation();
  const { city } = useAccount();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const showError = useShowError();
  const { currentData: alert, isFetching } = useGetOpportunityAlertQuery();
  const [saveAlert, { isLoading }] = useSaveOpportunityAlertMutation();
  const filters = removeEmptyFilters(alertFiltersSchema.parse({ ...searchFilters, fitsProfile }));
  const isActive = isEqual(alert?.filters, filters);

  async function toggleAlert(): Promise<void> {
    const { error } = await saveAlert(isActive ? null : filters);
    if (error) return showError(error);
    if (isActive) return toast.showInfo(t('opportunities.alert.removed'));

    const result = t(alert?.filters ? 'opportunities.alert.replaced' : 'opportunities.alert.saved');
    toast.showSuccess(
      filters.radiusKm ? `${result} ${t('opportunities.alert.origin', { city })}` : result,
    );
    await dispatch(requestAlertPermission());
  }

  return { isActive, isBusy: isLoading || isFetching, toggleAlert };
}
