import type { Application } from '@lucarne/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { QueryResult } from '@/components/query/queryResult';
import { useMarkNotificationsReadMutation } from '@/services/notificationsApi';
import { useAppSelector } from '@/store/hooks';

import { useUnreadCount } from './useUnreadCount';

/** Marks an application's notifications as read whenever its current state is on the screen. */
export function useMarkApplicationRead(query: QueryResult<Application>): void {
  const [markRead] = useMarkNotificationsReadMutation();
  const isScreenFocused = useIsFocused();
  const isAppActive = useAppSelector((state) => state.api.config.focused);
  const hasUnread = useUnreadCount() > 0;
  const applicationId = query.currentData?.id;
  const isCurrent = !query.isFetching && query.error === undefined;
  const isShown = isCurrent && isScreenFocused && isAppActive;

  // A new count must not trigger this: polling refetches the application only for an unread item.
  const markUnreadItems = useEffectEvent((id: string) => {
    if (hasUnread) void markRead({ applicationId: id });
  });
  useEffect(() => {
    if (isShown && applicationId !== undefined) markUnreadItems(applicationId);
  }, [applicationId, isShown]);
}
