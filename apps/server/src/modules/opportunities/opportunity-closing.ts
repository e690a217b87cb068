import type { CloseOpportunityInput, Opportunity } from '@lucarne/contracts';

import type { ClubActor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import { AppError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { notifyActiveApplicants } from './applicant-notifications';
import { getOpportunity } from './opportunity-detail';
import { lockOwnOpportunity } from './opportunity-lock';
import { assertEventNotPast, selectVenueDate } from './venue-date';

/** A closed opportunity can be cancelled until its date. A repeated request changes nothing. */
export async function closeOpportunity(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  { cancellationReason }: CloseOpportunityInput,
): Promise<Opportunity> {
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    const stored = await lockOwnOpportunity(database, club, opportunityId);
    if (stored.status === 'draft') throw new AppError('opportunity_not_published');
    if (stored.isCancelled) return;

    const timestamp = getTimestamp(context.clock);
    const isCancelled = cancellationReason !== null;
    // A late cancellation would remove unanswered applications from the response rate.
    if (isCancelled) await assertEventNotPast(transactionContext, stored);
    await database
      .updateTable('opportunities')
      .set({
        status: 'closed',
        closedAt: stored.closedAt ?? timestamp,
        isCancelled,
        cancellationReason,
      })
      .where('id', '=', opportunityId)
      .execute();

    if (isCancelled) {
      await notifyActiveApplicants(database, opportunityId, {
        type: 'opportunity_cancelled',
        senderUserId: club.userId,
        createdAt: timestamp,
      });
    }
  });
  return getOpportunity(context, club, opportunityId);
}

/** Closes each open opportunity whose event date has ended at the venue. */
export async function closePastOpportunities(context: AppContext): Promise<void> {
  await context.database
    .updateTable('opportunities')
    .set({ status: 'closed', closedAt: getTimestamp(context.clock) })
    .where('status', '=', 'open')
    .where('eventDate', '<', selectVenueDate(context.clock))
    .execute();
}
