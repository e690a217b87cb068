import { type InboxNotification, isDecisionStatus } from '@lucarne/contracts';
import type { TFunction } from 'i18next';

/** The sentence of the inbox and the alert. A type with plural forms counts its merged events. */
export function formatNotification(
  { type, status, senderName, detail, eventCount }: InboxNotification,
  t: TFunction,
): string {
  const name = senderName ?? t('notifications.unknownClub');
  if (type === 'application_status_changed' && isDecisionStatus(status)) {
    return t(`notifications.decisions.${status}`, { name });
  }
  if (type === 'application_submitted' && senderName === null) {
    return t('notifications.newApplications', { count: eventCount });
  }
  return t(`notifications.types.${type}`, { name, detail, count: eventCount });
}
