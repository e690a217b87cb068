import { type InboxNotification, isDecisionStatus } from '@lucarne/contracts';
import type { TFunction } from 'i18next';

/** The sentence that both the inbox and the alert show. */
export function formatNotification(
  { type, status, senderName }: InboxNotification,
  t: TFunction,
): string {
  const name = senderName ?? t('notifications.unknownClub');
  if (type === 'application_status_changed' && isDecisionStatus(status)) {
    return t(`notifications.decisions.${status}`, { name });
  }
  return t(`notifications.types.${type}`, { name });
}
