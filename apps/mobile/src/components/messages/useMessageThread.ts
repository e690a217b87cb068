import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { isTransientError } from '@/services/http/apiError';
import { getPagedItems } from '@/services/http/pagedQuery';
import {
  useFetchNewMessagesMutation,
  useListMessagesInfiniteQuery,
} from '@/services/messages/messagesApi';
import { useGetConnectionQuery } from '@/services/network/connectionsApi';
import { useMarkNotificationsReadMutation } from '@/services/notifications/notificationsApi';

export const THREAD_RETRY_INTERVAL_MS = 3000;

/**
 * A notification refetches the connection, and messages are requested when its `lastMessage` is not
 * loaded yet.
 */
export function useMessageThread(connectionId: string) {
  const isScreenVisible = useIsScreenVisible();
  const isActive = useIsOnline() && isScreenVisible;
  const connectionQuery = useGetConnectionQuery(connectionId, { refetchOnFocus: true });
  const historyQuery = useListMessagesInfiniteQuery(connectionId, {
    refetchOnReconnect: false,
    refetchCachedPages: false,
  });
  const [fetchNewMessages, { isLoading: isFetchingNew }] = useFetchNewMessagesMutation();
  const [markRead] = useMarkNotificationsReadMutation();

  const { currentData: connection, fulfilledTimeStamp: fetchTime } = connectionQuery;
  const { currentData: history } = historyQuery;
  const messages = useMemo(() => getPagedItems(history), [history]);
  const listedUntil = messages.find(({ isUnlisted }) => !isUnlisted)?.sentAt ?? 0;
  const isOutdated = dayjs(connection?.lastMessage?.sentAt ?? 0).isAfter(listedUntil);

  const fetchMissingMessages = useEffectEvent(() => {
    if (historyQuery.isFetching || isFetchingNew) return;
    if (history === undefined) void historyQuery.refetch();
    else if (isOutdated) void fetchNewMessages(connectionId);
  });
  useEffect(() => fetchMissingMessages(), [fetchTime, isOutdated]);

  // A notification arrives only once, so a refresh that fails must be repeated here.
  const { error, refetch: refetchConnection } = connectionQuery;
  const isIncomplete =
    error === undefined ? isOutdated || historyQuery.isError : isTransientError(error);
  useEffect(() => {
    if (!isActive || !isIncomplete) return;
    const timer = setInterval(() => void refetchConnection(), THREAD_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, isIncomplete, refetchConnection]);

  const isRead = isActive && connection !== undefined && history !== undefined;
  const lastReceivedId = messages.find(({ senderId }) => senderId === connection?.otherUser.id)?.id;
  useEffect(() => {
    if (isRead) void markRead({ connectionId });
  }, [connectionId, isRead, lastReceivedId, markRead]);

  return { connectionQuery, historyQuery, messages };
}
