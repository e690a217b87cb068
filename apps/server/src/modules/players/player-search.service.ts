import {
  cityIdSchema,
  idSchema,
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

interface SearchRow {
  summary: PlayerSummaryRow;
  distanceKm?: number;
}

const radiusCursorSchema = z.tuple([cityIdSchema, cursorTimestampSchema, idSchema]);

function selectMatchingPlayers(context: AppContext, actor: Actor, query: PlayerSearchQuery) {
  const currentDate = getCurrentDate(context.clock);
  // The viewer has no `clubId`: a hidden applicant is visible to the club, but never in search.
  const viewer = { userId: actor.userId };
  return context.database
    .selectFrom('playerProfiles')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select(['playerProfiles.id', 'playerProfiles.updatedAt'])
    .select(selectPlayerSummary(actor.language).as('summary'))
    .where(isPlayerVisible(viewer, currentDate))
    .where(matchesPlayerFilters(query, currentDate))
    .orderBy('playerProfiles.updatedAt', 'desc')
    .orderBy('playerProfiles.id', 'desc')
    .limit(query.limit + 1);
}

async function searchByRecency(context: AppContext, actor: Actor, query: PlayerSearchQuery) {
  const rows = await selectMatchingPlayers(context, actor, query)
    .where(isOlderThanCursor('playerProfiles.updatedAt', 'playerProfiles.id', query.cursor))
    .execute();
  return createPage(rows, query.limit, (row) => [row.updatedAt, row.id]);
}

async function searchByDistance(
  context: AppContext,
  actor: Actor,
  query: PlayerSearchQuery,
  radiusKm: number,
) {
  const origin = await resolveOrigin(context.database, query, actor.cityId);
  const distanceKm = selectDistanceKm('cities', origin);
  let cities = context.database
    .selectFrom('cities')
    .select(['cities.id as cityId', distanceKm.as('distanceKm')])
    .where(isWithinRadius('cities', origin, radiusKm))
    .orderBy('distanceKm')
    .orderBy('cityId');
  let players = selectMatchingPlayers(context, actor, query).where(
    sql<SqlBool>`player_profiles.city_id = nearby.city_id`,
  );
  if (query.cursor !== undefined) {
    const [cityId, updatedAt, id] = decodeCursor(radiusCursorSchema, query.cursor);
    cities = cities.where(
      sql<SqlBool>`(${distanceKm}, id) >= (select ${distanceKm}, id from cities where id = ${cityId})`,
    );
    players = players.where(
      sql<SqlBool>`(nearby.city_id <> ${cityId} or (player_profiles.updated_at, player_profiles.id) < (${updatedAt}, ${id}))`,
    );
  }
  const rows = await context.database
    .selectFrom(cities.as('nearby'))
    .crossJoinLateral(players.as('player'))
    .selectAll()
    .orderBy('nearby.distanceKm')
    .orderBy('nearby.cityId')
    .orderBy('player.updatedAt', 'desc')
    .orderBy('player.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return createPage(rows, query.limit, (row) => [row.cityId, row.updatedAt, row.id]);
}

export async function searchPlayers(
  context: AppContext,
  actor: Actor,
  query: PlayerSearchQuery,
): Promise<Page<PlayerSearchResult>> {
  const page: Page<SearchRow> =
    query.radiusKm === undefined
      ? await searchByRecency(context, actor, query)
      : await searchByDistance(context, actor, query, query.radiusKm);
  return mapPage(page, (row) => ({
    ...createPlayerSummary(context, actor, row.summary),
    distanceKm: row.distanceKm ?? null,
  }));
}
