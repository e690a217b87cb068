import type { Application } from '@lucarne/contracts';
import { useEffect, useEffectEvent } from 'react';

import type { QueryResult } from '@/components/query/queryResult';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useMarkNotificationsReadMutation } from '@/services/notifications/notificationsApi';

import { useUnreadCount } from './useUnreadCount';

/** Marks an application's notifications as read whenever its current state is on the screen. */
export function useMarkApplicationRead(query: QueryResult<Application>): void {
  const [markRead] = useMarkNotificationsReadMutation();
  const isScreenVisible = useIsScreenVisible();
  const hasUnread = useUnreadCount() > 0;
  const applicationId = query.currentData?.id;
  const isCurrent = !query.isFetching && query.error === undefined;
  const isShown = isCurrent && isScreenVisible;

  // A new count must not trigger this: polling refetches the application only for an unread item.
  const markUnreadItems = useEffectEvent((id: string) => {
    if (hasUnread) void markRead({ applicationId: id });
  });
  useEffect(() => {
    if (isShown && applicationId !== undefined) markUnreadItems(applicationId);
  }, [applicationId, isShown]);
}
