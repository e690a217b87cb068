import type { Selectable } from 'kysely';

import type { ClubActor } from '../../access/actor';
import type { Database } from '../../database/client';
import type { Opportunities } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';

export type StoredOpportunity = Selectable<Opportunities>;

/** Waits for the applications being submitted, so a later statement sees every applicant. */
export function lockOwnOpportunity(
  transaction: Database,
  club: ClubActor,
  opportunityId: string,
): Promise<StoredOpportunity> {
  return transaction
    .selectFrom('opportunities')
    .selectAll()
    .where('id', '=', opportunityId)
    .where('clubId', '=', club.clubId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}
