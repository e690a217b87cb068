import type {
  Announcement,
  CreateAnnouncementInput,
  Page,
  PageQuery,
  SentAnnouncement,
} from '@lucarne/contracts';
import { sql } from 'kysely';

import type { ClubActor } from '../../access/actor';
import { meetsAgeRule } from '../../access/age-rules';
import {
  isAnnouncementVisible,
  selectAddressedAnnouncements,
} from '../../access/application-visibility';
import type { UserViewer } from '../../access/viewer';
import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { matchesAnyId } from '../../database/filters';
import { createPage, paginateByRecency } from '../../database/pagination';
import { AppError, ValidationError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { notifyApplicants } from '../notifications/notification-creation';
import { lockOwnOpportunity } from '../opportunities/opportunity-lock';
import { reportScamToApplicants } from '../safety-warnings/automatic-reports';
import { hasSafetyWarning } from '../safety-warnings/scam-signals';
import { getOwnOpportunity, selectRoster } from './roster-queries';

/** Oldest first. */
export async function listReceivedAnnouncements(
  { database, clock }: AppContext,
  viewer: UserViewer,
  applicationId: string,
): Promise<Announcement[]> {
  const rows = await selectAddressedAnnouncements(database)
    .innerJoin('users', 'users.id', 'announcements.authorUserId')
    .select(['announcements.id', 'announcements.body', 'announcements.createdAt'])
    .where('applications.id', '=', applicationId)
    .where(isAnnouncementVisible(viewer, getCurrentDate(clock)))
    .orderBy('announcements.createdAt')
    .execute();
  return rows.map((row) => ({ ...row, hasSafetyWarning: hasSafetyWarning(row.body) }));
}

function selectSentAnnouncements(database: Database, opportunityId: string) {
  const recipientCount = sql<number>`(
    select count(*) from announcement_recipients where announcement_id = announcements.id
  )`;
  return database
    .selectFrom('announcements')
    .select(['id', 'body', 'isForEveryone', 'createdAt', recipientCount.as('recipientCount')])
    .where('opportunityId', '=', opportunityId);
}

export async function listSentAnnouncements(
  { database }: AppContext,
  club: ClubActor,
  opportunityId: string,
  query: PageQuery,
): Promise<Page<SentAnnouncement>> {
  await getOwnOpportunity(database, club, opportunityId);
  const rows = await selectSentAnnouncements(database, opportunityId)
    .$call(paginateByRecency('announcements.createdAt', 'announcements.id', query))
    .execute();
  return createPage(rows, query.limit, (row) => [row.createdAt, row.id]);
}

/** A selection is a private message, so the contact rule applies to each of its players. */
async function listRecipientIds(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  selectedIds: string[] | null,
): Promise<string[]> {
  const roster = selectRoster(context, club, opportunityId).select('applications.id');
  if (selectedIds === null) return (await roster.execute()).map(({ id }) => id);

  const isContactAllowed = meetsAgeRule(club, 'contact', getCurrentDate(context.clock));
  const recipients = await roster
    .select(sql<boolean>`${isContactAllowed}`.as('isContactAllowed'))
    .where(matchesAnyId('applications.id', selectedIds))
    .execute();
  if (recipients.length === 0) throw new AppError('announcement_has_no_recipient');
  if (!recipients.every((recipient) => recipient.isContactAllowed)) {
    throw new AppError('announcement_selects_minor');
  }
  return recipients.map(({ id }) => id);
}

async function recordAnnouncement(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  { id, body, applicationIds }: CreateAnnouncementInput,
): Promise<SentAnnouncement> {
  const recipientIds = await listRecipientIds(context, club, opportunityId, applicationIds);
  const createdAt = getTimestamp(context.clock);
  const announcement = await context.database
    .insertInto('announcements')
    .values({
      id: id ?? undefined,
      opportunityId,
      authorUserId: club.userId,
      body,
      isForEveryone: applicationIds === null,
      createdAt,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ValidationError({ id: { key: 'invalid' } }));
  await sql`
    insert into announcement_recipients (announcement_id, application_id)
    select ${announcement.id}, unnest(${recipientIds}::uuid[])
  `.execute(context.database);
  await notifyApplicants(context.database, recipientIds, {
    type: 'announcement_received',
    senderUserId: club.userId,
    createdAt,
  });
  await reportScamToApplicants(context, recipientIds, { authorUserId: club.userId, text: body });
  return { ...announcement, recipientCount: recipientIds.length };
}

export function createAnnouncement(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  input: CreateAnnouncementInput,
): Promise<{ announcement: SentAnnouncement; isNew: boolean }> {
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    await lockOwnOpportunity(database, club, opportunityId);
    const sentAnnouncement =
      input.id &&
      (await selectSentAnnouncements(database, opportunityId)
        .where('id', '=', input.id)
        .executeTakeFirst());
    if (sentAnnouncement) return { announcement: sentAnnouncement, isNew: false };

    await consumeRateLimit(transactionContext, 'announcementPerOpportunity', opportunityId);
    const announcement = await recordAnnouncement(transactionContext, club, opportunityId, input);
    return { announcement, isNew: true };
  });
}
