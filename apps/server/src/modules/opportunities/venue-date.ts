import { sql, type Expression, type RawBuilder } from 'kysely';

import { getTimestamp, type Clock } from '../../infrastructure/clock';

/** The current calendar date in `timeZone`, which defaults to that of the `opportunities` row. */
export function selectVenueDate(
  clock: Clock,
  timeZone: Expression<unknown> = sql.ref('opportunities.timeZone'),
): RawBuilder<string> {
  // A draft with no city has no time zone.
  return sql`(${getTimestamp(clock)}::timestamptz at time zone coalesce(${timeZone}, 'UTC'))::date`;
}
