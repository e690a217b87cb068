import type { InboxNotification, NotificationType, Page } from '@lucarne/contracts';

import { requireSuccess, type TestClient } from './test-client';

/** The first page of the inbox, newest first, optionally narrowed to one `type`. */
export async function listTestNotifications(
  user: { client: TestClient },
  type?: NotificationType,
): Promise<InboxNotification[]> {
  const page = await requireSuccess(user.client.get<Page<InboxNotification>>('/notifications'));
  return page.items.filter((notification) => type === undefined || notification.type === type);
}
