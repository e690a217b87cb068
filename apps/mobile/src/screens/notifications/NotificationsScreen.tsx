import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useBackAction } from '@/components/navigation/useBackAction';
import { AlertPermissionNotice } from '@/components/notifications/AlertPermissionNotice';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { useOpenNotification } from '@/components/notifications/useOpenNotification';
import { useUnreadCount } from '@/components/notifications/useUnreadCount';
import { PagedList } from '@/components/query/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/context/AccountContext';
import { getPagedItems } from '@/services/http/pagedQuery';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '@/services/notifications/notificationsApi';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const backAction = useBackAction();
  const { role } = useAccount();
  const showError = useShowError();
  const openNotification = useOpenNotification();
  const query = useListNotificationsInfiniteQuery();
  const [markRead, { isLoading }] = useMarkNotificationsReadMutation();
  const hasUnread =
    useUnreadCount() > 0 || getPagedItems(query.currentData).some(({ isRead }) => !isRead);
  const audience = role === 'player' || role === 'club' ? role : 'professional';

  const actions = hasUnread && (
    <IconButton
      icon={CheckCheck}
      label={t('notifications.markAllRead')}
      disabled={isLoading}
      onPress={() => markRead({}).unwrap().catch(showError)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('navigation.notifications')} actions={actions} />}>
      <PagedList
        query={query}
        ListHeaderComponent={AlertPermissionNotice}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={openNotification} />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.${audience}`)}
            action={backAction}
          />
        }
      />
    </Screen>
  );
}
