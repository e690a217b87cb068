import type { PlayerSearchPage, PlayerSearchQuery } from '@lucarne/contracts';

import type { Actor } from '../../access/actor';
import type { AppContext } from '../../context';
import { mapPage } from '../../database/pagination';
import { resolveOrigin } from '../cities/cities.service';
import { listCloseSpellings } from './close-spellings';
import { searchByDistance } from './distance-search';
import type { PlayerConditions } from './player-filters';
import { createPlayerSummary } from './player-summary';
import { searchByRecency, type SearchPage } from './recency-search';

/** The index of a close spelling, then the cursor within its results, if any. */
const SPELLING_CURSOR_PATTERN = /^(\d+)\.(.+)?$/;

async function findSearchPage(
  context: AppContext,
  actor: Actor,
  { radiusKm, ...query }: PlayerSearchQuery & PlayerConditions,
): Promise<SearchPage> {
  if (radiusKm === undefined) return searchByRecency(context, actor, query);
  const origin = await resolveOrigin(context.database, query, actor.cityId);
  return searchByDistance(context, actor, { ...query, origin, radiusKm });
}

/** Runs the search with each close spelling of `displayName` in turn, until the page is full. */
async function findCloseMatchPage(
  context: AppContext,
  actor: Actor,
  { displayName = '', ...query }: PlayerSearchQuery,
): Promise<SearchPage> {
  const spellings = await listCloseSpellings(context.database, displayName);
  if (spellings.length > 1) {
    // The other filters often exclude every spelling, which one search shows.
    const page = await findSearchPage(context, actor, {
      ...query,
      spellings,
      cursor: undefined,
      limit: 1,
    });
    if (page.items.length === 0) return page;
  }

  const [, startIndex = 0, startCursor] = SPELLING_CURSOR_PATTERN.exec(query.cursor ?? '') ?? [];
  const items: SearchPage['items'] = [];
  for (let index = Number(startIndex); index < spellings.length; index++) {
    if (items.length === query.limit) return { items, nextCursor: `${index}.` };
    const page = await findSearchPage(context, actor, {
      ...query,
      spellings: spellings.slice(index, index + 1),
      excludedSpellings: spellings.slice(0, index),
      cursor: index === Number(startIndex) ? startCursor : undefined,
      limit: query.limit - items.length,
    });
    items.push(...page.items);
    if (page.nextCursor !== null) return { items, nextCursor: `${index}.${page.nextCursor}` };
  }
  return { items, nextCursor: null };
}

async function findMatches(context: AppContext, actor: Actor, query: PlayerSearchQuery) {
  const { displayName = '', cursor } = query;
  if (!SPELLING_CURSOR_PATTERN.test(cursor ?? '')) {
    const page = await findSearchPage(context, actor, query);
    const hasNoExactMatch = displayName !== '' && cursor === undefined && page.items.length === 0;
    if (!hasNoExactMatch) return { page, isCloseMatch: false };
  }
  const page = await findCloseMatchPage(context, actor, query);
  return { page, isCloseMatch: page.items.length > 0 };
}

export async function searchPlayers(
  context: AppContext,
  actor: Actor,
  query: PlayerSearchQuery,
): Promise<PlayerSearchPage> {
  const { page, isCloseMatch } = await findMatches(context, actor, query);
  const results = mapPage(page, (row) => ({
    ...createPlayerSummary(context, actor, row.summary),
    distanceKm: row.distanceKm ?? null,
  }));
  return { ...results, isCloseMatch };
}
