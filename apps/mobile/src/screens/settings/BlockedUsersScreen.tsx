import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useBackAction } from '@/components/navigation/useBackAction';
import { PagedList } from '@/components/query/PagedList';
import { BlockedUserRow } from '@/components/safety/BlockedUserRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useListBlockedUsersInfiniteQuery } from '@/services/safety/safetyApi';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const backAction = useBackAction();
  const query = useListBlockedUsersInfiniteQuery();

  return (
    <Screen header={<ScreenHeader title={t('safety.blockedUsers.title')} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        emptyState={
          <EmptyState
            icon={Ban}
            tone="neutral"
            title={t('safety.blockedUsers.emptyTitle')}
            message={t('safety.blockedUsers.emptyMessage')}
            action={backAction}
          />
        }
      />
    </Screen>
  );
}
