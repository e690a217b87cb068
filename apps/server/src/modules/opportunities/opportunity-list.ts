import {
  calendarDateSchema,
  idSchema,
  type Geo,
  type OpportunityQuery,
  type OpportunitySummary,
  type Page,
} from '@lucarne/contracts';
import { sql, type NotNull } from 'kysely';
import { z } from 'zod';

import type { Actor } from '../../access/actor';
import { isUserVisible } from '../../access/user-visibility';
import type { AppContext } from '../../context';
import type { Condition } from '../../database/filters';
import { createPage, decodeCursor, mapPage } from '../../database/pagination';
import { getCurrentDate, type Clock } from '../../infrastructure/clock';
import { resolveOrigin } from '../cities/cities.service';
import { fitsPlayer, matchesOpportunityFilters } from './opportunity-filters';
import {
  createOpportunitySummary,
  selectOpportunitySummaries,
  selectVenueDistanceKm,
} from './opportunity-summary';
import { selectVenueDate } from './venue-date';

const cursorSchema = z.tuple([calendarDateSchema, z.coerce.number(), idSchema]);

function isAfterCursor(origin: Geo, cursor: string | undefined): Condition {
  if (cursor === undefined) return sql.lit(true);
  const [eventDate, distanceKm, id] = decodeCursor(cursorSchema, cursor);
  return sql`(opportunities.event_date, ${selectVenueDistanceKm(origin)}, opportunities.id)
    > (${eventDate}, ${distanceKm}, ${id})`;
}

/** Covers a late closing job. The first term avoids a time zone conversion for most rows. */
function isUpcoming(clock: Clock): Condition {
  return sql`(opportunities.event_date > ${getCurrentDate(clock)}
    or opportunities.event_date >= ${selectVenueDate(clock)})`;
}

/** Few clubs are invisible, so one query for them is cheaper than a join for each opportunity. */
function isClubVisible(context: AppContext, actor: Actor): Condition {
  const invisibleClubIds = context.database
    .selectFrom('users')
    .innerJoin('clubs', 'clubs.ownerUserId', 'users.id')
    .select('clubs.id')
    .where('users.role', '=', 'club')
    .where((eb) => eb.not(isUserVisible(actor.userId)));
  return sql`opportunities.club_id <> all(array${invisibleClubIds})`;
}

/** Every event of a date is sorted by distance, so this reads one index and joins no table. */
function selectPageIds(context: AppContext, actor: Actor, query: OpportunityQuery, origin: Geo) {
  return context.database
    .selectFrom('opportunities')
    .select('opportunities.id')
    .where('opportunities.status', '=', 'open')
    .where(isClubVisible(context, actor))
    .where(isUpcoming(context.clock))
    .where(matchesOpportunityFilters(query, origin, getCurrentDate(context.clock)))
    .where(isAfterCursor(origin, query.cursor))
    .orderBy('opportunities.eventDate')
    .orderBy(selectVenueDistanceKm(origin))
    .orderBy('opportunities.id')
    .limit(query.limit + 1);
}

async function findProfileCriteria(context: AppContext, actor: Actor, query: OpportunityQuery) {
  if (!query.fitsProfile || actor.role !== 'player') return undefined;
  return context.database
    .selectFrom('playerProfiles')
    .select(['birthDate', 'genderCategory'])
    .where('id', '=', actor.profileId)
    .executeTakeFirst();
}

/** Open opportunities, by event date and then by distance. */
export async function listOpportunities(
  context: AppContext,
  actor: Actor,
  query: OpportunityQuery,
): Promise<Page<OpportunitySummary>> {
  const origin = await resolveOrigin(context.database, query, actor.cityId);
  const profile = await findProfileCriteria(context, actor, query);
  let pageIds = selectPageIds(context, actor, query, origin);
  if (profile) pageIds = pageIds.where(fitsPlayer(profile, getCurrentDate(context.clock)));
  const rows = await selectOpportunitySummaries(context, actor, origin)
    .where('opportunities.id', 'in', pageIds)
    .orderBy('opportunities.eventDate')
    .orderBy('distanceKm')
    .orderBy('opportunities.id')
    .$narrowType<{ eventDate: NotNull; distanceKm: NotNull }>()
    .execute();

  const page = createPage(rows, query.limit, (row) => [row.eventDate, row.distanceKm, row.id]);
  return mapPage(page, (row) => createOpportunitySummary(context, actor, row));
}
