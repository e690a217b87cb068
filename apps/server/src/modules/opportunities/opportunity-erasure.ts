import type { PlayerNotificationType } from '@lucarne/contracts';
import { expressionBuilder } from 'kysely';

import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import type { Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';
import { getTimestamp } from '../../infrastructure/clock';
import { notifyActiveApplicants } from './applicant-notifications';
import { selectVenueDate } from './venue-date';

const ERASED_OPPORTUNITY_FIELDS = {
  clubId: null,
  description: null,
  requirements: null,
  positions: [],
  levels: [],
  genderCategory: null,
  minAge: null,
  maxAge: null,
  minBirthYear: null,
  maxBirthYear: null,
  startTime: null,
  deadline: null,
  cityId: null,
  country: null,
  timeZone: null,
  lat: null,
  lng: null,
  venueAddress: null,
  places: null,
  coveredCosts: [],
  requiresWorkPermit: false,
  contactName: null,
  contactPhone: null,
  cancellationReason: null,
};

const eb = expressionBuilder<DB, 'opportunities'>();

function belongsToOwner(ownerUserId: string): Condition {
  const clubId = eb.selectFrom('clubs').select('clubs.id').where('ownerUserId', '=', ownerUserId);
  return eb('opportunities.clubId', '=', clubId);
}

/** A closed opportunity is cancelled too while its accepted players still expect to attend. */
async function cancelOpportunities(
  { database, clock }: AppContext,
  condition: Condition,
  notificationType: PlayerNotificationType,
): Promise<void> {
  const timestamp = getTimestamp(clock);
  const opportunities = await database
    .updateTable('opportunities')
    .set({ status: 'closed', closedAt: timestamp, isCancelled: true })
    .where(condition)
    .where('status', '!=', 'draft')
    .where('isCancelled', '=', false)
    .where(eb('status', '=', 'open').or('eventDate', '>=', selectVenueDate(clock)))
    .returning('id')
    .execute();

  for (const { id } of opportunities) {
    await notifyActiveApplicants(database, id, {
      type: notificationType,
      senderUserId: null,
      createdAt: timestamp,
    });
  }
}

/** Applications belong to their players, so an opportunity that has some keeps its title and date. */
async function eraseOpportunities(transaction: Database, condition: Condition): Promise<void> {
  const applications = transaction
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .where(condition);

  await transaction
    .updateTable('applications')
    .set({
      privateNote: null,
      rating: null,
      isCheckedIn: false,
      bibNumber: null,
      arrivalTime: null,
    })
    .where('id', 'in', applications.select('applications.id'))
    .execute();
  await transaction
    .deleteFrom('announcements')
    .where(
      'opportunityId',
      'in',
      transaction.selectFrom('opportunities').select('id').where(condition),
    )
    .execute();
  await transaction
    .updateTable('applicationHistoryEntries')
    .set({ note: null })
    .where('applicationId', 'in', applications.select('applications.id'))
    .where('note', 'is not', null)
    .execute();
  await transaction
    .deleteFrom('applicationHistoryEntries')
    .where('applicationId', 'in', applications.select('applications.id'))
    .where('changes', 'is not', null)
    .execute();
  await transaction
    .deleteFrom('invitations')
    .using('opportunities')
    .whereRef('opportunities.id', '=', 'invitations.opportunityId')
    .where(condition)
    .execute();
  await transaction
    .deleteFrom('opportunities')
    .where(condition)
    .where('id', 'not in', applications.select('applications.opportunityId'))
    .execute();
  await transaction
    .updateTable('opportunities')
    .set(ERASED_OPPORTUNITY_FIELDS)
    .where(condition)
    .execute();
}

/** Runs in the transaction that deletes an account. It does nothing for a user with no club. */
export function cancelClubOpportunities(context: AppContext, ownerUserId: string): Promise<void> {
  return cancelOpportunities(context, belongsToOwner(ownerUserId), 'opportunity_cancelled');
}

/** Runs in the purge transaction, before the `users` row is deleted. */
export function eraseClubData(transaction: Database, ownerUserId: string): Promise<void> {
  return eraseOpportunities(transaction, belongsToOwner(ownerUserId));
}

/** Runs in the operator's transaction. Unlike the deletion of a club, it erases the title too. */
export async function removeOpportunity(context: AppContext, opportunityId: string): Promise<void> {
  const condition = eb('opportunities.id', '=', opportunityId);
  await cancelOpportunities(context, condition, 'applied_opportunity_removed');
  await eraseOpportunities(context.database, condition);
  await context.database
    .updateTable('opportunities')
    .set({ title: '', isRemoved: true })
    .where(condition)
    .execute();
}

/** Deletes what `eraseClubData` kept, once the last applicant has been purged too. */
export async function deleteOrphanedOpportunities(database: Database): Promise<void> {
  await database
    .deleteFrom('opportunities')
    .where('clubId', 'is', null)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('applications')
            .select('applications.id')
            .whereRef('applications.opportunityId', '=', 'opportunities.id'),
        ),
      ),
    )
    .execute();
}
