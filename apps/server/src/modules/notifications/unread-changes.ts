import type { UnreadSummary } from '@lucarne/contracts';

import type { Actor } from '../../access/actor';
import type { AppContext } from '../../context';
import type { ChannelListener } from '../../database/channel-listener';
import { getUnreadSummary } from './notifications.service';

/** A trigger publishes the recipient's user ID on it for each changed row of `notifications`. */
export const NOTIFICATION_CHANNEL = 'notifications_changed';

interface WaitOptions {
  /** The value that the client has. */
  latestUnreadId: string | null;
  listener: ChannelListener;
  signal: AbortSignal;
}

/** Returns the unchanged summary when `signal` aborts. Holds no database connection meanwhile. */
export async function waitForUnreadChange(
  context: AppContext,
  actor: Actor,
  { latestUnreadId, listener, signal }: WaitOptions,
): Promise<UnreadSummary> {
  for (;;) {
    // The wait starts before the query, so that no change can fall between them.
    const hasChanged = listener.waitForPayload(actor.userId, signal);
    const summary = await getUnreadSummary(context, actor);
    if (summary.latestUnreadId !== latestUnreadId || !(await hasChanged)) return summary;
  }
}
