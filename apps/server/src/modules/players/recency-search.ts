import type { Page, PlayerSearchQuery } from '@lucarne/contracts';
import { sql, type RawBuilder, type Selectable } from 'kysely';

import type { Actor } from '../../access/actor';
import { isPlayerSearchable } from '../../access/player-visibility';
import type { AppContext } from '../../context';
import { createPage, isOlderThanCursor } from '../../database/pagination';
import type { PlayerProfiles } from '../../database/schema.generated';
import { getCurrentDate } from '../../infrastructure/clock';
import { hasNameFilter, matchesPlayerFilters, type PlayerConditions } from './player-filters';
import { selectPlayerSummary, type PlayerSummaryRow } from './player-summary';

export type SearchPage = Page<{ summary: PlayerSummaryRow; distanceKm?: number }>;

type ProfileSource = RawBuilder<Selectable<PlayerProfiles>>;

const ALL_PROFILES: ProfileSource = sql`player_profiles`;

/** Each branch adds planning time. With more countries, a scan of the recency index is faster. */
const MAX_BRANCH_COUNT = 8;

export function selectRecentPlayers(
  context: AppContext,
  actor: Actor,
  limit: number,
  source = ALL_PROFILES,
) {
  return context.database
    .selectFrom(source.as('playerProfiles'))
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select(['playerProfiles.id', 'playerProfiles.updatedAt'])
    .select(selectPlayerSummary(actor.language).as('summary'))
    .where(isPlayerSearchable(actor, getCurrentDate(context.clock)))
    .orderBy('playerProfiles.updatedAt', 'desc')
    .orderBy('playerProfiles.id', 'desc')
    .limit(limit + 1);
}

/**
 * An index scan over several countries is not in recency order, so PostgreSQL would sort every
 * match. From one ordered branch per country, it merges rows only until the page is full.
 */
function selectProfileSource(filters: PlayerConditions): ProfileSource {
  const branches = [...new Set(filters.country)].map(
    (code) => sql`(
      select * from player_profiles where country = ${code} order by updated_at desc, id desc
    )`,
  );
  // Every branch would repeat the scan of the name index.
  if (hasNameFilter(filters) || branches.length < 2 || branches.length > MAX_BRANCH_COUNT)
    return ALL_PROFILES;
  return sql`(${sql.join(branches, sql` union all `)})`;
}

export async function searchByRecency(
  context: AppContext,
  actor: Actor,
  query: PlayerSearchQuery,
): Promise<SearchPage> {
  const rows = await selectRecentPlayers(context, actor, query.limit, selectProfileSource(query))
    .where(matchesPlayerFilters(query, getCurrentDate(context.clock)))
    .where(isOlderThanCursor('playerProfiles.updatedAt', 'playerProfiles.id', query.cursor))
    .execute();
  return createPage(rows, query.limit, (row) => [row.updatedAt, row.id]);
}
