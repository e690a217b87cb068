import {
  getRemainingStatuses,
  type CloseOpportunityInput,
  type Opportunity,
} from '@lucarne/contracts';

import type { ClubActor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import { matchesAnyId } from '../../database/filters';
import { AppError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { notifyUsers } from '../notifications/notification-creation';
import { notifyActiveApplicants } from './applicant-notifications';
import { getOpportunity } from './opportunity-detail';
import { lockOwnOpportunity } from './opportunity-lock';
import { reportScamOpportunity } from './opportunity-texts';
import { assertEventNotPast, hasDateEnded } from './venue-date';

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
      await reportScamOpportunity(transactionContext, club, { ...stored, cancellationReason });
      await notifyActiveApplicants(database, opportunityId, {
        type: 'opportunity_cancelled',
        senderUserId: club.userId,
        createdAt: timestamp,
      });
    }
  });
  return getOpportunity(context, club, opportunityId);
}

/** Asks each club, once, to answer the applicants who still wait after its event. */
async function notifyEndedOpportunities({ database, clock }: AppContext): Promise<void> {
  const endedOpportunities = await database
    .updateTable('opportunities')
    .set({ isEndProcessed: true })
    .where('status', '!=', 'draft')
    .where('isEndProcessed', '=', false)
    // The index serves this bound, which no time zone is more than a day ahead of.
    .where('eventDate', '<=', getCurrentDate(clock))
    .where(hasDateEnded(clock, 'eventDate'))
    .returning('id')
    .execute();
  const endedIds = endedOpportunities.map((opportunity) => opportunity.id);

  const unansweredOpportunities = await database
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .select(['applications.opportunityId', 'clubs.ownerUserId'])
    .distinct()
    .where(matchesAnyId('opportunities.id', endedIds))
    .where('opportunities.isCancelled', '=', false)
    .where('applications.status', 'in', getRemainingStatuses(true))
    .execute();
  for (const { opportunityId, ownerUserId } of unansweredOpportunities) {
    await notifyUsers(database, [ownerUserId], {
      type: 'opportunity_ended',
      opportunityId,
      senderUserId: null,
      createdAt: getTimestamp(clock),
    });
  }
}

/** Closes each open opportunity whose event date has ended at the venue. */
export async function closePastOpportunities(context: AppContext): Promise<void> {
  await context.database
    .updateTable('opportunities')
    .set({ status: 'closed', closedAt: getTimestamp(context.clock) })
    .where('status', '=', 'open')
    .where(hasDateEnded(context.clock, 'eventDate'))
    .execute();
  await runInTransaction(context, notifyEndedOpportunities);
}
