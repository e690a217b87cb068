import { randomUUID } from 'node:crypto';

import type { CareerEntry, CareerEntryInput } from '@lucarne/contracts';

import type { Database } from '../../database/client';

/** In the order in which the player saved them. */
export function listCareerEntries(database: Database, profileId: string): Promise<CareerEntry[]> {
  return database
    .selectFrom('careerEntries')
    .select([
      'id',
      'clubName',
      'fromYear',
      'toYear',
      'positions',
      'country',
      'level',
      'appearanceCount',
      'goalCount',
      'assistCount',
      'cleanSheetCount',
      'notes',
    ])
    .where('profileId', '=', profileId)
    .orderBy('sortIndex')
    .execute();
}

export async function replaceCareerEntries(
  transaction: Database,
  profileId: string,
  entries: CareerEntryInput[],
): Promise<void> {
  await transaction.deleteFrom('careerEntries').where('profileId', '=', profileId).execute();
  if (entries.length === 0) return;
  await transaction
    .insertInto('careerEntries')
    .values(
      entries.map((entry, sortIndex) => ({
        ...entry,
        id: entry.id ?? randomUUID(),
        profileId,
        sortIndex,
      })),
    )
    .execute();
}
