import isEqual from 'lodash/isEqual';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useBackAction } from '@/components/navigation/useBackAction';
import { DirectoryFilterBar } from '@/components/network/DirectoryFilterBar';
import { ProfessionalRow } from '@/components/network/ProfessionalRow';
import { PagedList } from '@/components/query/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { StackScreenProps } from '@/navigation/routes';
import {
  type DirectoryFilters,
  useListProfessionalsInfiniteQuery,
} from '@/services/network/professionalsApi';

const NO_FILTERS: DirectoryFilters = {
  displayName: '',
  role: [],
  country: [],
  isVerified: undefined,
};

export function DirectoryScreen({ route }: StackScreenProps<'Directory'>) {
  const { t } = useTranslation();
  const backAction = useBackAction();
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...route.params });
  const params = { ...filters, displayName: filters.displayName.trim() };
  const query = useListProfessionalsInfiniteQuery(params);

  const emptyState = isEqual(params, NO_FILTERS) ? (
    <EmptyState
      icon={UserRoundSearch}
      title={t('network.directory.emptyTitle')}
      message={t('network.directory.emptyMessage')}
      action={backAction}
    />
  ) : (
    <EmptyState
      icon={UserRoundSearch}
      title={t('network.directory.noMatchTitle')}
      message={t('network.directory.noMatchMessage')}
      action={{ label: t('network.directory.showAll'), onPress: () => setFilters(NO_FILTERS) }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('network.directory.title')} />}>
      <DirectoryFilterBar
        filters={filters}
        onChange={(changes) => setFilters((currentFilters) => ({ ...currentFilters, ...changes }))}
      />
      <PagedList
        divided
        query={query}
        renderItem={({ item }) => <ProfessionalRow user={item} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
