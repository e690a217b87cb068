import type { UserViewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import type { DB } from '../../database/schema.generated';
import { createApplicationQueries, createContactQueries } from './shared-records';
import { selectUserImages, selectUserRequests, selectUserVideos } from './user-files';

/** Null for a table that holds no personal data, or only credentials. */
type ExportQuery = { execute(): Promise<object[]> } | null;

/** The export rule of every table. A new table does not compile until it has one. */
export function createExportQueries(
  context: AppContext,
  viewer: UserViewer,
): Record<keyof DB, ExportQuery> {
  const { database } = context;
  const { userId } = viewer;
  const user = database.selectFrom('users').where('id', '=', userId);
  const profile = database.selectFrom('playerProfiles').where('userId', '=', userId);
  const club = database.selectFrom('clubs').where('ownerUserId', '=', userId);
  const shortlists = database.selectFrom('shortlists').where('ownerUserId', '=', userId);
  const videos = selectUserVideos(database, userId);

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
    ...createApplicationQueries(context, viewer),
    ...createContactQueries(context, viewer),
    shortlists: shortlists.selectAll(),
    shortlistItems: database
      .selectFrom('shortlistItems')
      .selectAll()
      .where('shortlistId', 'in', shortlists.select('id')),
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
