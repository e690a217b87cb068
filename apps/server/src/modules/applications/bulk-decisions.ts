import {
  isTransitionAllowed,
  UNDECIDED_STATUSES,
  type BulkDecisionInput,
  type BulkDecisionResult,
  type DecisionNoteInput,
} from '@lucarne/contracts';

import type { ClubActor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import { getTimestamp } from '../../infrastructure/clock';
import { lockOwnOpportunity } from '../opportunities/opportunity-lock';
import { selectOwnApplicationsForUpdate } from './application-access';
import { changeStatuses } from './status-changes';

export function decideApplications(
  context: AppContext,
  club: ClubActor,
  { applicationIds, status, note }: BulkDecisionInput,
): Promise<BulkDecisionResult> {
  return runInTransaction(context, async ({ database }) => {
    const applications = await selectOwnApplicationsForUpdate(database, club)
      .where('applications.id', 'in', applicationIds)
      .execute();
    const updatedIds = applications
      .filter((application) => isTransitionAllowed('club', application.status, status))
      .map((application) => application.id);

    const createdAt = getTimestamp(context.clock);
    await changeStatuses(database, club, updatedIds, { status, note, createdAt });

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
  { note }: DecisionNoteInput,
): Promise<BulkDecisionResult> {
  return runInTransaction(context, async ({ database }) => {
    await lockOwnOpportunity(database, club, opportunityId);
    const applications = await selectOwnApplicationsForUpdate(database, club)
      .where('applications.opportunityId', '=', opportunityId)
      .where('applications.status', 'in', UNDECIDED_STATUSES)
      .execute();
    const updatedIds = applications.map((application) => application.id);

    const createdAt = getTimestamp(context.clock);
    await changeStatuses(database, club, updatedIds, { status: 'rejected', note, createdAt });
    return { updatedCount: updatedIds.length, skippedIds: [] };
  });
}
