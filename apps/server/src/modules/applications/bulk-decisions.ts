import {
  type ApplicationState,
  type BulkDecisionInput,
  type BulkDecisionResult,
  isTransitionAllowed,
  type RejectRemainingInput,
  getRemainingStatuses,
} from '@lucarne/contracts';

import type { ClubActor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { matchesAnyId } from '../../database/filters';
import { AppError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { lockOwnOpportunity } from '../opportunities/opportunity-lock';
import { isEventPast } from '../opportunities/venue-date';
import { lockApplicationOpportunities, selectOwnApplicationsForUpdate } from './application-access';
import { changeStatuses } from './status-changes';

interface Decision extends Omit<BulkDecisionInput, 'applicationIds'> {
  isEligible: (application: ApplicationState) => boolean;
}

/** The applications to which an earlier request with the same `id` gave `status`. */
async function listDecidedIds(
  transaction: Database,
  applications: ApplicationState[],
  { id, status }: Decision,
): Promise<string[]> {
  if (!id) return [];
  const applicationIds = applications.map((application) => application.id);
  const entries = await transaction
    .selectFrom('applicationHistoryEntries')
    .select('applicationId')
    .where(matchesAnyId('applicationId', applicationIds))
    .where('decisionId', '=', id)
    .where('status', '=', status)
    .execute();
  return entries.map((entry) => entry.applicationId);
}

/** Decides on those of the locked `applications` that are eligible, once, and returns their IDs. */
async function applyDecision(
  context: AppContext,
  club: ClubActor,
  applications: ApplicationState[],
  decision: Decision,
): Promise<string[]> {
  const { database, clock } = context;
  const decidedIds = await listDecidedIds(database, applications, decision);
  if (decidedIds.length > 0) return decidedIds;

  const { id: decisionId, status, note, isEligible } = decision;
  const updatedIds = applications.filter(isEligible).map((application) => application.id);
  await consumeRateLimit(context, 'decisionPerApplication', updatedIds);
  const createdAt = getTimestamp(clock);
  await changeStatuses(context, club, updatedIds, { status, note, createdAt, decisionId });
  return updatedIds;
}

export function decideApplications(
  context: AppContext,
  club: ClubActor,
  { applicationIds, ...input }: BulkDecisionInput,
): Promise<BulkDecisionResult> {
  return runInTransaction(context, async (transactionContext) => {
    await lockApplicationOpportunities(transactionContext, club, applicationIds);
    const applications = await selectOwnApplicationsForUpdate(transactionContext, club)
      .where('applications.id', 'in', applicationIds)
      .execute();
    if (applications.some(({ isCancelled }) => isCancelled))
      throw new AppError('opportunity_cancelled');

    const updatedIds = await applyDecision(transactionContext, club, applications, {
      ...input,
      isEligible: ({ status }) =>
        isTransitionAllowed('club', status, input.status) &&
        !(input.shouldSkipAccepted && status === 'accepted'),
    });

    const skippedIds = new Set(applicationIds);
    for (const id of updatedIds) skippedIds.delete(id);
    return { updatedCount: updatedIds.length, skippedIds: [...skippedIds] };
  });
}

/** Rejects every application to the opportunity that is still submitted or in review. */
export function rejectRemainingApplications(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  input: RejectRemainingInput,
): Promise<BulkDecisionResult> {
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    const opportunity = await lockOwnOpportunity(database, club, opportunityId);
    if (opportunity.isCancelled) throw new AppError('opportunity_cancelled');
    const remainingStatuses = getRemainingStatuses(
      await isEventPast(transactionContext, opportunity),
    );

    const applications = await selectOwnApplicationsForUpdate(transactionContext, club)
      .where('applications.opportunityId', '=', opportunityId)
      .execute();
    const updatedIds = await applyDecision(transactionContext, club, applications, {
      ...input,
      status: 'rejected',
      isEligible: ({ status }) => remainingStatuses.includes(status),
    });
    return { updatedCount: updatedIds.length, skippedIds: [] };
  });
}
