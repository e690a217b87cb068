import { selectUnreadSummaryQuery } from '@/services/notifications/notificationsApi';
import { useAppSelector } from '@/store/hooks';

/** Reads the result of `notificationService`'s polling, and sends no request. */
export function useUnreadCount(): number {
  return useAppSelector((state) => selectUnreadSummaryQuery(state).data?.unreadCount ?? 0);
}
