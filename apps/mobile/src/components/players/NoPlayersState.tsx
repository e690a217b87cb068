import isEmpty from 'lodash/isEmpty';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { findWiderRadiusKm, type SearchFilters, type UpdateFilters } from '@/utils/searchFilters';

interface NoPlayersStateProps {
  filters: SearchFilters;
  onChange: UpdateFilters;
  onRefresh: () => unknown;
}

export function NoPlayersState({ filters, onChange, onRefresh }: NoPlayersStateProps) {
  const { t } = useTranslation();

  if (isEmpty(filters)) {
    return (
      <EmptyState
        icon={UserRoundSearch}
        title={t('search.noPlayers.title')}
        message={t('search.noPlayers.message')}
        action={{ label: t('search.noPlayers.refresh'), onPress: () => onRefresh() }}
      />
    );
  }

  const widerRadiusKm = findWiderRadiusKm(filters);
  const messageKey = filters.displayName === undefined ? 'message' : 'nameMessage';
  const clearAction = { label: t('search.noMatch.clear'), onPress: () => onChange(() => ({})) };
  const nextStep =
    widerRadiusKm === undefined
      ? { message: t(`search.noMatch.${messageKey}`), action: clearAction }
      : {
          message: t('search.noMatch.radiusMessage', { radiusKm: filters.radiusKm }),
          action: {
            label: t('filters.radius.widen', { radiusKm: widerRadiusKm }),
            onPress: () => onChange(() => ({ ...filters, radiusKm: widerRadiusKm })),
          },
          secondaryAction: clearAction,
        };

  return <EmptyState icon={UserRoundSearch} title={t('search.noMatch.title')} {...nextStep} />;
}
