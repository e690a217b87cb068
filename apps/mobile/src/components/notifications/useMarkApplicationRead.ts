import type { Application } from '@lucarne/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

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
  const shouldMark = hasUnread && isCurrent && isScreenFocused && isAppActive;

  useEffect(() => {
    if (shouldMark && applicationId !== undefined) void markRead({ applicationId });
  }, [applicationId, markRead, shouldMark]);
}
