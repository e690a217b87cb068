import { createPublicationSchema, type Opportunity } from '@lucarne/contracts';

import type { ClubActor } from '../../access/actor';
import { isUserActive } from '../../access/user-visibility';
import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { AppError, createNotFoundError, parseInput } from '../../errors';
import { getOpportunity } from './opportunity-detail';
import { lockOwnOpportunity } from './opportunity-lock';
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

/** The lock delays an account deletion, which must find every open opportunity to cancel it. */
async function lockClubOwner(transaction: Database, club: ClubActor): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', club.userId)
    .where(isUserActive())
    .forShare()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Publishing an open opportunity changes nothing, so the request can be retried. */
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
    if (stored.status === 'closed') throw new AppError('opportunity_closed');

    await assertPublishable(transactionContext, stored);
    await database
      .updateTable('opportunities')
      .set({ status: 'open' })
      .where('id', '=', opportunityId)
      .execute();
  });
  return getOpportunity(context, club, opportunityId);
}
