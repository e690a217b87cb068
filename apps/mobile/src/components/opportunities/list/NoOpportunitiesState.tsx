import isEmpty from 'lodash/isEmpty';
import Bell from 'lucide-react-native/icons/bell';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  findWiderRadiusKm,
  removeEmptyFilters,
  type SearchFilters,
  type UpdateFilters,
} from '@/utils/searchFilters';

import type { OpportunityAlertControl } from './useOpportunityAlert';

interface NoOpportunitiesStateProps {
  filters: SearchFilters;
  alert: OpportunityAlertControl;
  onChange: UpdateFilters;
  /** Undefined when the list already includes other ages and categories. */
  onShowOthers: (() => void) | undefined;
}

/** The cause of the empty list, and the step that is most likely to fill it. */
function useNextStep({ filters, onChange }: NoOpportunitiesStateProps): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();

  if (isEmpty(filters)) {
    return {
      icon: CalendarSearch,
      title: t('opportunities.list.empty'),
      message: t('opportunities.list.emptyMessage'),
      action: {
        label: t('opportunities.list.addHighlight'),
        onPress: () => navigation.navigate('VideoManager'),
      },
    };
  }
  if (filters.radiusKm === undefined) {
    return {
      icon: CalendarSearch,
      title: t('opportunities.list.filteredEmpty'),
      message: t('opportunities.list.filteredEmptyMessage'),
      action: { label: t('opportunities.list.clearFilters'), onPress: () => onChange(() => ({})) },
    };
  }

  // Beyond the largest option, widening removes the radius.
  const radiusKm = findWiderRadiusKm(filters);
  return {
    icon: Radar,
    title: t('opportunities.list.nearbyEmpty'),
    message: t('opportunities.list.nearbyEmptyMessage', {
      radius: formatDistance(filters.radiusKm),
    }),
    action: {
      label: radiusKm
        ? t('filters.radius.widen', { radiusKm })
        : t('opportunities.list.removeRadius'),
      onPress: () => onChange(() => removeEmptyFilters({ ...filters, radiusKm })),
    },
  };
}

export function NoOpportunitiesState(props: NoOpportunitiesStateProps) {
  const { t } = useTranslation();
  const { alert, onShowOthers } = props;

  return (
    <EmptyState {...useNextStep(props)}>
      {onShowOthers && (
        <Button
          variant="secondary"
          label={t('opportunities.list.showOthers')}
          onPress={onShowOthers}
        />
      )}
      {!alert.isActive && (
        <Button
          variant="tertiary"
          icon={Bell}
          label={t('opportunities.alert.emptyAction')}
          disabled={alert.isBusy}
          onPress={alert.toggleAlert}
        />
      )}
    </EmptyState>
  );
}
