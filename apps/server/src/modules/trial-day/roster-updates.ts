import {
  isOrdered,
  type ArrivalTimeInput,
  type OutcomeInput,
  type RosterUpdateResult,
} from '@lucarne/contracts';
import { sql } from 'kysely';

import type { ClubActor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import { matchesAnyId } from '../../database/filters';
import { AppError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { notifyApplicants } from '../notifications/notification-creation';
import { lockOwnOpportunity } from '../opportunities/opportunity-lock';
import { getVenueDate } from '../opportunities/venue-date';
import { reportScamToApplicants } from '../safety-warnings/automatic-reports';
import { selectRoster } from './roster-queries';

/** Locks the opportunity, and those of `applicationIds` that are on its roster. */
async function lockSelection(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  applicationIds: string[],
) {
  const opportunity = await lockOwnOpportunity(context.database, club, opportunityId);
  if (opportunity.isCancelled) throw new AppError('opportunity_cancelled');

  const applications = await selectRoster(context, club, opportunityId)
    .select(['applications.id', 'applications.arrivalTime', 'applications.outcome'])
    .where(matchesAnyId('applications.id', applicationIds))
    .orderBy('applications.id')
    .forNoKeyUpdate('applications')
    .execute();
  const rosterIds = new Set(applications.map(({ id }) => id));
  const skippedIds = applicationIds.filter((id) => !rosterIds.has(id));
  return {
    eventDate: opportunity.eventDate,
    venueDate: await getVenueDate(context, opportunity.timeZone),
    applications,
    result: { updatedCount: rosterIds.size, skippedIds },
  };
}

/** Only a player whose time changes is notified, so the request can be retried. */
export function setArrivalTimes(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  { applicationIds, arrivalTime }: ArrivalTimeInput,
): Promise<RosterUpdateResult> {
  return runInTransaction(context, async (transactionContext) => {
    const { database, clock } = transactionContext;
    const selection = await lockSelection(transactionContext, club, opportunityId, applicationIds);
    if (!isOrdered(selection.venueDate, selection.eventDate)) throw new AppError('event_over');
    const changedIds = selection.applications
      .filter((application) => application.arrivalTime !== arrivalTime)
      .map(({ id }) => id);
    await consumeRateLimit(transactionContext, 'rosterUpdatePerApplication', changedIds);

    await database
      .updateTable('applications')
      .set({ arrivalTime })
      .where(matchesAnyId('id', changedIds))
      .execute();
    await notifyApplicants(database, changedIds, {
      type: 'arrival_time_changed',
      senderUserId: club.userId,
      createdAt: getTimestamp(clock),
    });
    return selection.result;
  });
}

/** A player who already has `outcome` gets no second entry, so the request can be retried. */
export function setOutcomes(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
  { applicationIds, outcome, note }: OutcomeInput,
): Promise<RosterUpdateResult> {
  return runInTransaction(context, async (transactionContext) => {
    const { database, clock } = transactionContext;
    const selection = await lockSelection(transactionContext, club, opportunityId, applicationIds);
    if (!isOrdered(selection.eventDate, selection.venueDate))
      throw new AppError('event_not_started');
    const changedIds = selection.applications
      .filter((application) => application.outcome !== outcome)
      .map(({ id }) => id);
    await consumeRateLimit(transactionContext, 'rosterUpdatePerApplication', changedIds);

    const createdAt = getTimestamp(clock);
    await database
      .updateTable('applications')
      .set({ outcome })
      .where(matchesAnyId('id', changedIds))
      .execute();
    await sql`
      insert into application_history_entries (application_id, status, outcome, note, created_at)
      select unnest(${changedIds}::uuid[]), 'accepted', ${outcome}, ${note}, ${createdAt}
    `.execute(database);
    await notifyApplicants(database, changedIds, {
      type: 'outcome_received',
      senderUserId: club.userId,
      createdAt,
    });
    await reportScamToApplicants(transactionContext, changedIds, {
      authorUserId: club.userId,
      text: note,
    });
    return selection.result;
  });
}
