import { CLUB_NOTIFICATION_TYPES } from '@lucarne/contracts';
import { expressionBuilder } from 'kysely';

import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import { isConnectionVisible } from './connection-visibility';
import { isPlayerVisible } from './player-visibility';
import { isUserVisible } from './user-visibility';
import type { UserViewer } from './viewer';

const eb = expressionBuilder<DB, 'notifications'>();

/**
 * A hidden sender hides the notification. The query must left join the sender's `users` and
 * `playerProfiles` rows, and the notification's `connections` row.
 */
export function isNotificationVisible(viewer: UserViewer, currentDate: string): Condition {
  return eb
    .case()
    .when('notifications.senderUserId', 'is', null)
    .then(true)
    .when('notifications.type', 'in', CLUB_NOTIFICATION_TYPES)
    .then(isPlayerVisible(viewer, currentDate))
    .when('notifications.connectionId', 'is not', null)
    .then(isConnectionVisible(viewer, currentDate))
    .else(isUserVisible(viewer.userId))
    .end();
}
