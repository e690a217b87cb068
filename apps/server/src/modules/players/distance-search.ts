import { cityIdSchema, idSchema, type Geo, type PlayerSearchQuery } from '@lucarne/contracts';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { Actor } from '../../access/actor';
import type { AppContext } from '../../context';
import type { Condition } from '../../database/filters';
import { createPage, cursorTimestampSchema, decodeCursor } from '../../database/pagination';
import { getCurrentDate } from '../../infrastructure/clock';
import { isWithinRadius, selectDistanceKm } from '../cities/distance-sql';
import { hasNameFilter, matchesPlayerFilters, type PlayerConditions } from './player-filters';
import { selectRecentPlayers, type SearchPage } from './recency-search';

type RadiusQuery = PlayerSearchQuery & PlayerConditions & { origin: Geo; radiusKm: number };

/** The largest radius can contain 30,000 cities, and this one usually fills the page already. */
const INITIAL_RADIUS_KM = 100;

const distanceCursorSchema = z.tuple([cityIdSchema, cursorTimestampSchema, idSchema]);

/** A page continues with the older players of the cursor's city, then with the farther cities. */
function createDistanceCursorConditions({ cursor, origin }: RadiusQuery) {
  if (cursor === undefined) return { city: sql.lit(true), player: sql.lit(true) };
  const [cityId, updatedAt, id] = decodeCursor(distanceCursorSchema, cursor);
  const cityKey = sql`${selectDistanceKm('cities', origin)}, cities.id`;
  return {
    city: sql<SqlBool>`(${cityKey}) >= (select ${cityKey} from cities where id = ${cityId})`,
    player: sql<SqlBool>`(nearby.city_id <> ${cityId}
      or (player_profiles.updated_at, player_profiles.id) < (${updatedAt}, ${id}))`,
  };
}

/** A condition on `cities`. When few players match, the planner starts from them instead. */
function hasMatchingPlayer(context: AppContext, filters: PlayerConditions): Condition {
  const cityIds = context.database
    .selectFrom('playerProfiles')
    .select('playerProfiles.cityId')
    .where('playerProfiles.visibility', '=', 'public')
    .where(matchesPlayerFilters(filters, getCurrentDate(context.clock)));
  return sql`cities.id in ${cityIds}`;
}

/** IS TRUE keeps the planner off the filters' own indexes, which it would rescan for each city. */
function matchesFiltersInCity(context: AppContext, filters: PlayerConditions): Condition {
  const { displayName, spellings, nationality, country, relocationCountry, ...otherFilters } =
    filters;
  const currentDate = getCurrentDate(context.clock);
  const indexedFilters = { displayName, spellings, nationality, country, relocationCountry };
  return sql`(${matchesPlayerFilters(indexedFilters, currentDate)}) is true
    and ${matchesPlayerFilters(otherFilters, currentDate)}`;
}

/** Reads the cities in distance order, and the players of each, until the page is full. */
async function listNearestPlayers(
  context: AppContext,
  actor: Actor,
  query: RadiusQuery,
): Promise<SearchPage> {
  const cursorConditions = createDistanceCursorConditions(query);
  const nearbyCities = context.database
    .selectFrom('cities')
    .select(['cities.id as cityId', selectDistanceKm('cities', query.origin).as('distanceKm')])
    .where(isWithinRadius('cities', query.origin, query.radiusKm))
    .where(cursorConditions.city)
    .$if(query.radiusKm > INITIAL_RADIUS_KM || hasNameFilter(query), (cities) =>
      cities.where(hasMatchingPlayer(context, query)),
    )
    .orderBy('distanceKm')
    .orderBy('cityId');
  const cityPlayers = selectRecentPlayers(context, actor, query.limit)
    .where('playerProfiles.cityId', '=', sql.ref<number>('nearby.cityId'))
    .where(matchesFiltersInCity(context, query))
    .where(cursorConditions.player);

  const rows = await context.database
    .selectFrom(nearbyCities.as('nearby'))
    .crossJoinLateral(cityPlayers.as('player'))
    .selectAll()
    .orderBy('nearby.distanceKm')
    .orderBy('nearby.cityId')
    .orderBy('player.updatedAt', 'desc')
    .orderBy('player.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return createPage(rows, query.limit, (row) => [row.cityId, row.updatedAt, row.id]);
}

export async function searchByDistance(
  context: AppContext,
  actor: Actor,
  query: RadiusQuery,
): Promise<SearchPage> {
  // The players of one name are few, so their search starts from the name's index.
  if (query.radiusKm > INITIAL_RADIUS_KM && !hasNameFilter(query)) {
    const initialQuery = { ...query, radiusKm: INITIAL_RADIUS_KM };
    const page = await listNearestPlayers(context, actor, initialQuery);
    if (page.nextCursor !== null) return page;
  }
  return listNearestPlayers(context, actor, query);
}
