import {
  cityIdSchema,
  idSchema,
  type Geo,
  type Page,
  type PlayerSearchQuery,
  type PlayerSearchResult,
} from '@lucarne/contracts';
import { sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { AppContext } from '../../context';
import {
  createPage,
  cursorTimestampSchema,
  decodeCursor,
  isOlderThanCursor,
  mapPage,
} from '../../database/pagination';
import { getCurrentDate } from '../../infrastructure/clock';
import type { Actor } from '../auth/actor';
import { resolveOrigin } from '../cities/cities.service';
import { isWithinRadius, selectDistanceKm } from '../cities/distance-sql';
import { matchesPlayerFilters } from './player-filters';
import { createPlayerSummary, selectPlayerSummary, type PlayerSummaryRow } from './player-summary';
import { isPlayerVisible } from './player-visibility';

type SearchPage = Page<{ summary: PlayerSummaryRow; distanceKm?: number }>;
type RadiusQuery = PlayerSearchQuery & { origin: Geo; radiusKm: number };

/** The largest radius can contain 30,000 cities, and this one usually fills the page already. */
const INITIAL_RADIUS_KM = 100;

const distanceCursorSchema = z.tuple([cityIdSchema, cursorTimestampSchema, idSchema]);

function selectRecentPlayers(context: AppContext, actor: Actor, limit: number) {
  // The viewer has no `clubId`: a hidden applicant is visible to the club, but never in search.
  const viewer = { userId: actor.userId };
  return context.database
    .selectFrom('playerProfiles')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select(['playerProfiles.id', 'playerProfiles.updatedAt'])
    .select(selectPlayerSummary(actor.language).as('summary'))
    .where(isPlayerVisible(viewer, getCurrentDate(context.clock)))
    .orderBy('playerProfiles.updatedAt', 'desc')
    .orderBy('playerProfiles.id', 'desc')
    .limit(limit + 1);
}

async function searchByRecency(
  context: AppContext,
  actor: Actor,
  query: PlayerSearchQuery,
): Promise<SearchPage> {
  const rows = await selectRecentPlayers(context, actor, query.limit)
    .where(matchesPlayerFilters(query, getCurrentDate(context.clock)))
    .where(isOlderThanCursor('playerProfiles.updatedAt', 'playerProfiles.id', query.cursor))
    .execute();
  return createPage(rows, query.limit, (row) => [row.updatedAt, row.id]);
}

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
    .orderBy('distanceKm')
    .orderBy('cityId');
  const cityPlayers = selectRecentPlayers(context, actor, query.limit)
    .where('playerProfiles.cityId', '=', sql.ref<number>('nearby.cityId'))
    // IS TRUE keeps the planner off the filters' own indexes, which it would rescan for each city.
    .where(sql<SqlBool>`(${matchesPlayerFilters(query, getCurrentDate(context.clock))}) is true`)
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

async function searchByDistance(
  context: AppContext,
  actor: Actor,
  query: RadiusQuery,
): Promise<SearchPage> {
  if (query.radiusKm > INITIAL_RADIUS_KM) {
    const initialQuery = { ...query, radiusKm: INITIAL_RADIUS_KM };
    const page = await listNearestPlayers(context, actor, initialQuery);
    if (page.nextCursor !== null) return page;
  }
  return listNearestPlayers(context, actor, query);
}

async function findSearchPage(
  context: AppContext,
  actor: Actor,
  { radiusKm, ...query }: PlayerSearchQuery,
): Promise<SearchPage> {
  if (radiusKm === undefined) return searchByRecency(context, actor, query);
  const origin = await resolveOrigin(context.database, query, actor.cityId);
  return searchByDistance(context, actor, { ...query, origin, radiusKm });
}

export async function searchPlayers(
  context: AppContext,
  actor: Actor,
  query: PlayerSearchQuery,
): Promise<Page<PlayerSearchResult>> {
  return mapPage(await findSearchPage(context, actor, query), (row) => ({
    ...createPlayerSummary(context, actor, row.summary),
    distanceKm: row.distanceKm ?? null,
  }));
}
