import type { Geo } from '@lucarne/contracts';
import type { Selectable } from 'kysely';

import type { Database } from '../../database/client';
import type { Cities } from '../../database/schema.generated';
import { ValidationError } from '../../errors';

/** Throws a validation error on the field `cityId` when no city has that ID. */
export function getCity(database: Database, cityId: number): Promise<Selectable<Cities>> {
  return database
    .selectFrom('cities')
    .selectAll()
    .where('id', '=', cityId)
    .executeTakeFirstOrThrow(() => new ValidationError({ cityId: { key: 'city' } }));
}

/** The origin of a distance: the query's `lat` and `lng`, or else the city `fallbackCityId`. */
export async function resolveOrigin(
  database: Database,
  { lat, lng }: Partial<Geo>,
  fallbackCityId: number,
): Promise<Geo> {
  return lat === undefined || lng === undefined ? getCity(database, fallbackCityId) : { lat, lng };
}
