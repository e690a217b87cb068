import {
  createPublicationSchema,
  isOrdered,
  MAX_OPEN_OPPORTUNITIES,
  type Opportunity,
} from '@lucarne/contracts';

import type { ClubActor } from '../../access/actor';
import { isUserActive } from '../../access/user-visibility';
import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { AppError, createNotFoundError, parseInput } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { getOpportunity } from './opportunity-detail';
import { lockOwnOpportunity, type StoredOpportunity } from './opportunity-lock';
import { reportScamOpportunity } from './opportunity-texts';
import { getVenueDate } from './venue-date';

/** Throws a validation error that names each field of `opportunity` that prevents publication. */
export async function assertPublishable(
  context: AppContext,
  opportunity: { timeZone: string | null },
  publishedDeadline?: string | null,
): Promise<void> {
  const venueDate = await getVenueDate(context, opportunity.timeZone);
  parseInput(createPublicationSchema(venueDate, publishedDeadline), opportunity);
}

/**
 * The lock runs a club's publications one at a time. It also delays an account deletion, which must
 * find every open opportunity to cancel it.
 */
async function lockClubOwner(transaction: Database, club: ClubActor): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', club.userId)
    .where(isUserActive())
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

async function enforcePublicationLimits(context: AppContext, club: ClubActor): Promise<void> {
  const maxCount = MAX_OPEN_OPPORTUNITIES[club.isVerified ? 'verified' : 'unverified'];
  const { openCount } = await context.database
    .selectFrom('opportunities')
    .select(({ fn }) => fn.countAll<number>().as('openCount'))
    .where('clubId', '=', club.clubId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  if (openCount >= maxCount) throw new AppError('opportunity_limit_reached', { maxCount });
  await consumeRateLimit(context, 'publication', club.userId);
}

async function assertReopenable(context: AppContext, stored: StoredOpportunity): Promise<void> {
  const venueDate = await getVenueDate(context, stored.timeZone);
  if (stored.isCancelled || !isOrdered(venueDate, stored.eventDate)) {
    throw new AppError('opportunity_closed');
  }
  if (!isOrdered(venueDate, stored.deadline)) throw new AppError('deadline_passed');
}

async function recordFirstPublication(context: AppContext, opportunityId: string): Promise<void> {
  await context.database
    .updateTable('opportunities')
    .set({ publishedAt: getTimestamp(context.clock), hasPendingAlerts: true })
    .where('id', '=', opportunityId)
    .execute();
  await context.jobQueue.addJob(context.database, 'notify_opportunity_alerts', { opportunityId });
}

/** Also reopens a closed opportunity. An open one is unchanged, so the request can be retried. */
export async function publishOpportunity(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
): Promise<Opportunity> {
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    await lockClubOwner(database, club);
    const stored = await lockOwnOpportunity(database, club, opportunityId);
    if (stored.status === 'open') return;
    if (stored.status === 'closed') await assertReopenable(transactionContext, stored);

    await assertPublishable(transactionContext, stored);
    await enforcePublicationLimits(transactionContext, club);
    await database
      .updateTable('opportunities')
      .set({ closedAt: null, status: 'open' })
      .where('id', '=', opportunityId)
      .execute();
    await reportScamOpportunity(transactionContext, club, stored);
    if (stored.status === 'draft') await recordFirstPublication(transactionContext, opportunityId);
  });
  return getOpportunity(context, club, opportunityId);
}
