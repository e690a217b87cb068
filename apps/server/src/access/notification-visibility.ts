import { CLUB_NOTIFICATION_TYPES } from '@lucarne/contracts';
import { expressionBuilder } from 'kysely';

import type { AppContext } from '../context';
import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import { getCurrentDate } from '../infrastructure/clock';
import { meetsPairAgeRule } from './age-rules';
import { isConnectionVisible } from './connection-visibility';
import { isPlayerVisible } from './player-visibility';
import { isUserVisible } from './user-visibility';
import type { UserViewer } from './viewer';

const eb = expressionBuilder<DB, 'notifications'>();

/** A hidden sender hides the notification. */
function isNotificationVisible(viewer: UserViewer, currentDate: string): Condition {
  return (
    eb
      .case()
      .when('notifications.senderUserId', 'is', null)
      .then(true)
      .when('notifications.type', 'in', CLUB_NOTIFICATION_TYPES)
      .then(isPlayerVisible(viewer, currentDate))
      .when('notifications.connectionId', 'is not', null)
      .then(isConnectionVisible(viewer, currentDate))
      .when(eb.not(isUserVisible(viewer.userId)))
      .then(false)
      // These facts are public, and a child who missed them would travel for nothing.
      .when('notifications.type', 'in', ['opportunity_changed', 'opportunity_cancelled'])
      .then(true)
      .when('notifications.type', '=', 'opportunity_invitation')
      .then(meetsPairAgeRule(viewer, 'contact', currentDate))
      .else(meetsPairAgeRule(viewer, 'see', currentDate))
      .end()
  );
}

/** Newest first, joined to the sender's `users` row. */
export function selectVisibleNotifications(context: AppContext, viewer: UserViewer) {
  return context.database
    .selectFrom('notifications')
    .leftJoin('users', 'users.id', 'notifications.senderUserId')
    .leftJoin('playerProfiles', 'playerProfiles.userId', 'users.id')
    .leftJoin('connections', 'connections.id', 'notifications.connectionId')
    .where('notifications.userId', '=', viewer.userId)
    .where(isNotificationVisible(viewer, getCurrentDate(context.clock)))
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc');
}
