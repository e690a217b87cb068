import isEmpty from 'lodash/isEmpty';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  findWiderRadiusKm,
  removeEmptyFilters,
  type SearchFilters,
  type UpdateFilters,
} from '@/utils/searchFilters';

interface NoOpportunitiesStateProps {
  filters: SearchFilters;
  onChange: UpdateFilters;
}

export function NoOpportunitiesState({ filters, onChange }: NoOpportunitiesStateProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();
  const clearAction = {
    label: t('opportunities.list.clearFilters'),
    onPress: () => onChange(() => ({})),
  };

  if (isEmpty(filters)) {
    return (
      <EmptyState
        icon={CalendarSearch}
        title={t('opportunities.list.empty')}
        message={t('opportunities.list.emptyMessage')}
        action={{
          label: t('opportunities.list.addHighlight'),
          onPress: () => navigation.navigate('VideoManager'),
        }}
      />
    );
  }
  if (filters.radiusKm === undefined) {
    return (
      <EmptyState
        icon={CalendarSearch}
        title={t('opportunities.list.filteredEmpty')}
        message={t('opportunities.list.filteredEmptyMessage')}
        action={clearAction}
      />
    );
  }

  // Beyond the largest option, widening removes the radius.
  const radiusKm = findWiderRadiusKm(filters);
  return (
    <EmptyState
      icon={Radar}
      title={t('opportunities.list.nearbyEmpty')}
      message={t('opportunities.list.nearbyEmptyMessage', {
        radius: formatDistance(filters.radiusKm),
      })}
      action={{
        label: radiusKm
          ? t('filters.radius.widen', { radiusKm })
          : t('opportunities.list.removeRadius'),
        onPress: () => onChange(() => removeEmptyFilters({ ...filters, radiusKm })),
      }}
      secondaryAction={clearAction}
    />
  );
}
