import { ADULT_AGE, calculateAge, getLatestBirthDate, idSchema } from '@lucarne/contracts';

import { selectPublicName, selectUsersWithProfiles } from '../../access/user-summary';
import type { AppContext } from '../../context';
import { matchesName } from '../../database/filters';
import { createPage, paginateByRecency } from '../../database/pagination';
import { createNotFoundError } from '../../errors';
import { getCurrentDate } from '../../infrastructure/clock';
import { emailSchema } from '../auth/credentials.service';
import { REPORTED_CONTENT_TYPES } from '../moderation/content-removal';
import { isActionRecorded } from '../moderation/operator-log';
import { selectReportQueue } from '../moderation/report-review';
import { listReportThread } from '../reports/report-evidence';
import { findVideoPath, getEvidenceFileName } from '../safety/evidence-files';

export const MAX_ROW_COUNT = 100;

function selectAccounts({ database }: AppContext) {
  return selectUsersWithProfiles(database)
    .innerJoin('identities', 'identities.id', 'users.authSubject')
    .select((eb) => [
      'users.id',
      'users.role',
      'users.isVerified',
      'users.suspendedAt',
      'users.createdAt',
      'identities.email',
      'cities.nameEn as city',
      'cities.country',
      'playerProfiles.birthDate',
      'proProfiles.organisation',
      selectPublicName().as('name'),
      eb.fn
        .coalesce('playerProfiles.objectives', 'proProfiles.bio', 'clubs.description')
        .as('profileText'),
    ]);
}

function addAge<Account extends { birthDate: string | null }>(
  context: AppContext,
  account: Account,
) {
  const { birthDate } = account;
  const age = birthDate === null ? null : calculateAge(birthDate, getCurrentDate(context.clock));
  return { ...account, age, isMinor: age !== null && age < ADULT_AGE };
}

export async function searchAccounts(context: AppContext, query: string) {
  const { data: userId } = idSchema.safeParse(query);
  const { data: email } = emailSchema.safeParse(query);
  const accounts = await selectAccounts(context)
    .where((eb) => {
      if (userId !== undefined) return eb('users.id', '=', userId);
      if (email !== undefined) return eb('identities.email', '=', email);
      return matchesName(eb.fn.coalesce('users.clubSearchName', 'users.searchName'), query);
    })
    .orderBy('users.createdAt', 'desc')
    .limit(MAX_ROW_COUNT)
    .execute();
  return accounts.map((account) => addAge(context, account));
}

/** A request counts as a contact, whether it was accepted, declined or ended. */
function countMinors({ database, clock }: AppContext, userId: string) {
  const minors = database
    .selectFrom('playerProfiles')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('birthDate', '>', getLatestBirthDate(ADULT_AGE, getCurrentDate(clock)));
  const connections = database.selectFrom('connections');
  const contactIds = connections
    .select('toUserId as id')
    .where('fromUserId', '=', userId)
    .unionAll(connections.select('fromUserId as id').where('toUserId', '=', userId));
  const applicantIds = database
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .select('playerProfileId')
    .where('ownerUserId', '=', userId);
  return database
    .selectNoFrom([
      minors.where('userId', 'in', contactIds).as('minorContactCount'),
      minors.where('id', 'in', applicantIds).as('minorApplicantCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns undefined for a deleted account. */
async function findAccount(context: AppContext, userId: string | null) {
  const account = await selectAccounts(context).where('users.id', '=', userId).executeTakeFirst();
  return account && { ...addAge(context, account), ...(await countMinors(context, account.id)) };
}

function selectUserReports({ database }: AppContext, userId: string | null) {
  return database
    .selectFrom('reports')
    .selectAll()
    .where('reportedUserId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_ROW_COUNT);
}

export function listReports(context: AppContext, isResolved: boolean) {
  const reports = selectReportQueue(context).limit(MAX_ROW_COUNT);
  if (!isResolved) return reports.where('resolvedAt', 'is', null).execute();
  return reports
    .where('resolvedAt', 'is not', null)
    .clearOrderBy()
    .orderBy('resolvedAt', 'desc')
    .execute();
}

function getReport({ database }: AppContext, reportId: string) {
  return database
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getReportContext(context: AppContext, reportId: string) {
  const report = await getReport(context, reportId);
  const contentType = REPORTED_CONTENT_TYPES[report.targetType];
  // A profile can be filled again, and a club can write to its applicant again.
  const isRemovalFinal = contentType !== null && !['profile', 'application'].includes(contentType);
  return {
    report,
    contentType,
    isContentRemoved:
      isRemovalFinal && (await isActionRecorded(context, `remove_${contentType}`, report.targetId)),
    account: await findAccount(context, report.reportedUserId),
    otherAccount: await findAccount(context, report.reporterUserId ?? report.recipientUserId),
    thread: await listReportThread(context.database, report.id),
    reports: await selectUserReports(context, report.reportedUserId)
      .where('id', '!=', report.id)
      .execute(),
  };
}

/** An unresolved report that has no copy of its video shows the video itself. */
export async function getEvidencePath(context: AppContext, reportId: string): Promise<string> {
  const { evidenceMediaId, targetType, targetId, resolvedAt } = await getReport(context, reportId);
  if (evidenceMediaId !== null) {
    return context.fileStore.getPath('evidence', evidenceMediaId, getEvidenceFileName(targetType));
  }
  if (targetType !== 'video' || resolvedAt !== null) throw createNotFoundError();
  return findVideoPath(context, targetId);
}

export async function listLogEntries(
  { database }: AppContext,
  { cursor, userId }: { cursor?: string; userId?: string },
) {
  const rows = await database
    .selectFrom('operatorActions')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'operatorActions.userId').on('users.deletedAt', 'is', null),
    )
    .leftJoin('clubs', 'clubs.ownerUserId', 'users.id')
    .selectAll('operatorActions')
    .select(selectPublicName().as('userName'))
    .where((eb) => eb.and({ 'operatorActions.userId': userId }))
    .$call(
      paginateByRecency('operatorActions.createdAt', 'operatorActions.id', {
        cursor,
        limit: MAX_ROW_COUNT,
      }),
    )
    .execute();
  return createPage(rows, MAX_ROW_COUNT, (row) => [row.createdAt, row.id]);
}

async function listUserContent({ database }: AppContext, userId: string) {
  const videos = await database
    .selectFrom('videos')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'videos.profileId')
    .select(['videos.id', 'videos.title'])
    .where('userId', '=', userId)
    .execute();
  const opportunities = await database
    .selectFrom('opportunities')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .select(['opportunities.id', 'opportunities.title'])
    .where('ownerUserId', '=', userId)
    .where('status', '!=', 'draft')
    .orderBy('opportunities.createdAt', 'desc')
    .limit(MAX_ROW_COUNT)
    .execute();
  return [
    ...videos.map((video) => ({ ...video, type: 'video' })),
    ...opportunities.map((opportunity) => ({ ...opportunity, type: 'opportunity' })),
  ];
}

export async function getAccountContext(context: AppContext, userId: string) {
  const account = await findAccount(context, userId);
  if (account === undefined) throw createNotFoundError();
  return {
    account,
    contents: await listUserContent(context, userId),
    reports: await selectUserReports(context, userId).execute(),
    log: await listLogEntries(context, { userId }),
  };
}
