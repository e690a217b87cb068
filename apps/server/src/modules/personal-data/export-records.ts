import { isUserVisible } from '../../access/user-visibility';
import type { Database } from '../../database/client';
import type { DB } from '../../database/schema.generated';
import { selectUserImages, selectUserRequests, selectUserVideos } from './user-files';

/** Null for a table that holds no personal data, or only credentials. */
type ExportQuery = { execute(): Promise<object[]> } | null;

/** The player's `message`, and the club's `privateNote` and `rating`, go to their author alone. */
function selectApplications(database: Database, userId: string) {
  const applications = database
    .selectFrom('applications')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .leftJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .select((eb) => [
      'applications.id',
      'applications.opportunityId',
      'opportunities.title as opportunityTitle',
      'applications.playerProfileId',
      'applications.status',
      'applications.attendanceStatus',
      'applications.isSeenByClub',
      'applications.arrivalTime',
      'applications.isCheckedIn',
      'applications.bibNumber',
      'applications.outcome',
      'applications.createdAt',
      eb.case().when('userId', '=', userId).then(eb.ref('message')).end().as('message'),
      eb
        .case()
        .when('ownerUserId', '=', userId)
        .then(eb.ref('privateNote'))
        .end()
        .as('privateNote'),
      eb.case().when('ownerUserId', '=', userId).then(eb.ref('rating')).end().as('rating'),
    ]);
  return database.selectFrom(
    applications
      .where('playerProfiles.userId', '=', userId)
      .unionAll(applications.where('clubs.ownerUserId', '=', userId))
      .as('applications'),
  );
}

/** Those that the user wrote, or received from a club that they can still see. */
function selectAnnouncements(database: Database, userId: string) {
  const receivedIds = database
    .selectFrom('announcementRecipients')
    .innerJoin('applications', 'applications.id', 'announcementRecipients.applicationId')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .select('announcementId as id')
    .where('playerProfiles.userId', '=', userId);
  const writtenIds = database
    .selectFrom('announcements')
    .select('id')
    .where('authorUserId', '=', userId);
  return database
    .selectFrom('announcements')
    .innerJoin('users', 'users.id', 'announcements.authorUserId')
    .selectAll('announcements')
    .where('announcements.id', 'in', receivedIds.unionAll(writtenIds))
    .where(isUserVisible(userId));
}

/** The export rule of every table. A new table does not compile until it has one. */
export function createExportQueries(
  database: Database,
  userId: string,
): Record<keyof DB, ExportQuery> {
  const user = database.selectFrom('users').where('id', '=', userId);
  const profile = database.selectFrom('playerProfiles').where('userId', '=', userId);
  const club = database.selectFrom('clubs').where('ownerUserId', '=', userId);
  const shortlists = database.selectFrom('shortlists').where('ownerUserId', '=', userId);
  const videos = selectUserVideos(database, userId);
  const applications = selectApplications(database, userId);
  const participants = { fromUserId: userId, toUserId: userId };
  const connections = database.selectFrom('connections').where((eb) => eb.or(participants));

  return {
    users: user.selectAll(),
    identities: database
      .selectFrom('identities')
      .select(['id', 'email', 'emailConfirmedAt', 'createdAt'])
      .where('id', '=', user.select('authSubject')),
    verifications: database.selectFrom('verifications').selectAll().where('userId', '=', userId),
    sessions: database
      .selectFrom('sessions')
      .select('createdAt')
      .where('identityId', '=', user.select('authSubject')),
    playerProfiles: profile.selectAll(),
    careerEntries: database
      .selectFrom('careerEntries')
      .selectAll()
      .where('profileId', '=', profile.select('id')),
    opportunityAlerts: database
      .selectFrom('opportunityAlerts')
      .selectAll()
      .where('profileId', '=', profile.select('id')),
    // A player is told only how many accounts viewed the profile.
    profileViews: database
      .selectFrom('profileViews')
      .selectAll()
      .where('viewerUserId', '=', userId),
    proProfiles: database.selectFrom('proProfiles').selectAll().where('userId', '=', userId),
    images: selectUserImages(database, userId),
    videos,
    videoRenditions: database
      .selectFrom('videoRenditions')
      .selectAll()
      .where('videoId', 'in', videos.clearSelect().select('videos.id')),
    clubs: club.selectAll(),
    opportunities: database
      .selectFrom('opportunities')
      .selectAll()
      .where('clubId', '=', club.select('id')),
    invitations: database
      .selectFrom('invitations')
      .selectAll()
      .where('playerProfileId', '=', profile.select('id'))
      .unionAll(
        database
          .selectFrom('invitations')
          .innerJoin('opportunities', 'opportunities.id', 'invitations.opportunityId')
          .selectAll('invitations')
          .where('opportunities.clubId', '=', club.select('id')),
      ),
    applications: applications.selectAll(),
    applicationHistoryEntries: database
      .selectFrom('applicationHistoryEntries')
      .selectAll()
      .where('applicationId', 'in', applications.select('id')),
    announcements: selectAnnouncements(database, userId),
    announcementRecipients: database
      .selectFrom('announcementRecipients')
      .selectAll()
      .where('applicationId', 'in', applications.select('id')),
    notifications: database.selectFrom('notifications').selectAll().where('userId', '=', userId),
    shortlists: shortlists.selectAll(),
    shortlistItems: database
      .selectFrom('shortlistItems')
      .selectAll()
      .where('shortlistId', 'in', shortlists.select('id')),
    // `isEnded` would tell the user that they have been blocked.
    connections: connections.select(['id', 'fromUserId', 'toUserId', 'status', 'createdAt']),
    connectionDeclines: database
      .selectFrom('connectionDeclines')
      .selectAll()
      .where((eb) => eb.or(participants)),
    messages: database
      .selectFrom('messages')
      .selectAll()
      .where('connectionId', 'in', connections.select('id'))
      .orderBy('sequenceNumber'),
    blocks: database.selectFrom('blocks').selectAll().where('blockerUserId', '=', userId),
    // A report about the user would identify its author.
    reports: database
      .selectFrom('reports')
      .select(['id', 'targetType', 'targetId', 'reason', 'details', 'createdAt'])
      .where('reporterUserId', '=', userId),
    deletionRequests: selectUserRequests(database, userId),
    authorizationCodes: null,
    emailConfirmations: null,
    passwordResetTokens: null,
    refreshTokens: null,
    deletedAccountTokens: null,
    rateLimitCounters: null,
    formReceipts: null,
    bannedEmails: null,
    // The operator's records would reveal who reported the user.
    reportMessages: null,
    operatorActions: null,
    operatorSessions: null,
    playerNameWords: null,
    cities: null,
    cityImports: null,
    installation: null,
  };
}
