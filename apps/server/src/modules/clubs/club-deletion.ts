import type { Database } from '../../database/client';
import { notifyActiveApplicants } from '../opportunities/applicant-notifications';

const ERASED_OPPORTUNITY_FIELDS = {
  clubId: null,
  description: null,
  requirements: null,
  positions: [],
  levels: [],
  genderCategory: null,
  minAge: null,
  maxAge: null,
  startTime: null,
  deadline: null,
  cityId: null,
  country: null,
  timeZone: null,
  lat: null,
  lng: null,
  venueAddress: null,
  places: null,
  cancellationReason: null,
};

function selectClubId(transaction: Database, ownerUserId: string) {
  return transaction.selectFrom('clubs').select('id').where('ownerUserId', '=', ownerUserId);
}

/** Runs in the transaction that deletes an account. It does nothing for a user with no club. */
export async function cancelClubOpportunities(
  transaction: Database,
  ownerUserId: string,
  timestamp: string,
): Promise<void> {
  const opportunities = await transaction
    .updateTable('opportunities')
    .set({ status: 'closed', closedAt: timestamp, isCancelled: true })
    .where('clubId', '=', selectClubId(transaction, ownerUserId))
    .where('status', '=', 'open')
    .returning('id')
    .execute();

  for (const { id } of opportunities) {
    await notifyActiveApplicants(transaction, id, {
      type: 'opportunity_cancelled',
      senderUserId: null,
      createdAt: timestamp,
    });
  }
}

/**
 * Runs in the purge transaction, before the `users` row is deleted. Applications belong to their
 * players, so an opportunity that has some keeps its title, type and date.
 */
export async function eraseClubData(transaction: Database, ownerUserId: string): Promise<void> {
  const clubId = selectClubId(transaction, ownerUserId);
  const applications = transaction
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .where('opportunities.clubId', '=', clubId);

  await transaction
    .updateTable('applications')
    .set({ privateNote: null })
    .where('id', 'in', applications.select('applications.id'))
    .where('privateNote', 'is not', null)
    .execute();
  await transaction
    .updateTable('applicationHistoryEntries')
    .set({ note: null })
    .where('applicationId', 'in', applications.select('applications.id'))
    .where('note', 'is not', null)
    .execute();
  await transaction
    .deleteFrom('opportunities')
    .where('clubId', '=', clubId)
    .where('id', 'not in', applications.select('applications.opportunityId'))
    .execute();
  await transaction
    .updateTable('opportunities')
    .set(ERASED_OPPORTUNITY_FIELDS)
    .where('clubId', '=', clubId)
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
