import { isOrdered } from '@lucarne/contracts';
import { sql, type Expression, type RawBuilder } from 'kysely';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { getTimestamp, type Clock } from '../../infrastructure/clock';
import type { StoredOpportunity } from './opportunity-lock';

/** The current calendar date in `timeZone`, which defaults to that of the `opportunities` row. */
export function selectVenueDate(
  clock: Clock,
  timeZone: Expression<unknown> = sql.ref('opportunities.timeZone'),
): RawBuilder<string> {
  // A draft with no city has no time zone.
  return sql`(${getTimestamp(clock)}::timestamptz at time zone coalesce(${timeZone}, 'UTC'))::date`;
}

/** The date in `column` has ended at the venue. False for a draft without that date. */
export function hasDateEnded(clock: Clock, column: 'eventDate' | 'deadline'): RawBuilder<boolean> {
  return sql`coalesce(${sql.ref(`opportunities.${column}`)} < ${selectVenueDate(clock)}, false)`;
}

export async function getVenueDate(
  { database, clock }: AppContext,
  timeZone: string | null,
): Promise<string> {
  const { venueDate } = await database
    .selectNoFrom(selectVenueDate(clock, sql.val(timeZone)).as('venueDate'))
    .executeTakeFirstOrThrow();
  return venueDate;
}

export async function isEventPast(
  context: AppContext,
  { timeZone, eventDate }: StoredOpportunity,
): Promise<boolean> {
  return !isOrdered(await getVenueDate(context, timeZone), eventDate);
}

export async function assertEventNotPast(
  context: AppContext,
  opportunity: StoredOpportunity,
): Promise<void> {
  if (await isEventPast(context, opportunity)) throw new AppError('opportunity_closed');
}
