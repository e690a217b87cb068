// The exported records that involve another user. They follow the same access rules as the routes.
import { sql } from 'kysely';

import { mayKnowOfPlayer, meetsPairAgeRule } from '../../access/age-rules';
import {
  isAnnouncementVisible,
  isApplicationTextVisible,
} from '../../access/application-visibility';
import { selectVisibleNotifications } from '../../access/notification-visibility';
import type { UserViewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import type { Condition } from '../../database/filters';
import { getCurrentDate } from '../../infrastructure/clock';

/** `viewer` is the player or the club of a row of `table`, which is joined to its opportunity. */
function isParty(
  viewer: UserViewer,
  table: 'applications' | 'invitations',
  currentDate: string,
): Condition {
  const profileId = sql.ref<string>(`${table}.playerProfileId`);
  if (viewer.role === 'player') return sql`${profileId} = ${viewer.profileId}`;
  if (viewer.role !== 'club') return sql.lit(false);
  return sql`opportunities.club_id = ${viewer.clubId}
    and ${mayKnowOfPlayer(viewer, profileId, currentDate)}`;
}

export function createApplicationQueries({ database, clock }: AppContext, viewer: UserViewer) {
  const currentDate = getCurrentDate(clock);
  const applications = database
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .where(isParty(viewer, 'applications', currentDate));
  const recipients = database
    .selectFrom('announcementRecipients')
    .where('applicationId', 'in', applications.select('applications.id'));

  return {
    invitations: database
      .selectFrom('invitations')
      .innerJoin('opportunities', 'opportunities.id', 'invitations.opportunityId')
      .selectAll('invitations')
      .where(isParty(viewer, 'invitations', currentDate)),
    applications: applications
      .select([
        'applications.id',
        'applications.opportunityId',
        'applications.playerProfileId',
        'applications.status',
        'applications.attendanceStatus',
        'applications.isSeenByClub',
        'applications.arrivalTime',
        'applications.isCheckedIn',
        'applications.bibNumber',
        'applications.outcome',
        'applications.createdAt',
      ])
      .$if(viewer.role === 'player', (query) => query.select('message'))
      .$if(viewer.role === 'club', (query) => query.select(['privateNote', 'rating'])),
    applicationHistoryEntries: applications
      .innerJoin('applicationHistoryEntries as entries', 'entries.applicationId', 'applications.id')
      .select((eb) => {
        const whenVisible = eb.case().when(isApplicationTextVisible(viewer, currentDate));
        return [
          'entries.id',
          'entries.applicationId',
          'entries.status',
          'entries.outcome',
          'entries.createdAt',
          whenVisible.then(eb.ref('entries.note')).end().as('note'),
          whenVisible.then(eb.ref('entries.changes')).end().as('changes'),
        ];
      })
      .orderBy('entries.id'),
    announcements: database
      .selectFrom('announcements')
      .innerJoin('users', 'users.id', 'announcements.authorUserId')
      .selectAll('announcements')
      .where(isAnnouncementVisible(viewer, currentDate))
      .$if(viewer.role === 'player', (query) =>
        query.where('announcements.id', 'in', recipients.select('announcementId')),
      ),
    announcementRecipients: recipients.selectAll(),
  };
}

export function createContactQueries(context: AppContext, viewer: UserViewer) {
  const { database, clock } = context;
  const currentDate = getCurrentDate(clock);
  const participants = { fromUserId: viewer.userId, toUserId: viewer.userId };
  const isContactAllowed: Condition = sql`(
    select ${meetsPairAgeRule(viewer, 'contact', currentDate)}
    from users left join player_profiles on player_profiles.user_id = users.id
    where users.id in (from_user_id, to_user_id) and users.id <> ${viewer.userId}
  )`;
  const connections = database.selectFrom('connections').where((eb) => eb.or(participants));

  return {
    // `isEnded` would tell the user that they have been blocked.
    connections: connections
      .select(['id', 'fromUserId', 'toUserId', 'status', 'createdAt'])
      .where(isContactAllowed),
    connectionDeclines: database
      .selectFrom('connectionDeclines')
      .selectAll()
      .where((eb) => eb.or(participants))
      .where(isContactAllowed),
    messages: connections
      .innerJoin('messages', 'messages.connectionId', 'connections.id')
      .selectAll('messages')
      .select(sql`coalesce(nullif(from_user_id, sender_id), to_user_id)`.as('recipientId'))
      .where((eb) => eb('senderId', '=', viewer.userId).or(isContactAllowed))
      .orderBy('sequenceNumber'),
    notifications: selectVisibleNotifications(context, viewer).selectAll('notifications'),
  };
}
