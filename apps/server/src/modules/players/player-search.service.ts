import type { Page, PlayerSearchQuery, PlayerSearchResult } from '@lucarne/contracts';

import type { Actor } from '../../access/actor';
import type { AppContext } from '../../context';
import { mapPage } from '../../database/pagination';
import { resolveOrigin } from '../cities/cities.service';
import { searchByDistance } from './distance-search';
import { createPlayerSummary } from './player-summary';
import { searchByRecency, type SearchPage } from './recency-search';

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
