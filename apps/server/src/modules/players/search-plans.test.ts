import { DEFAULT_PAGE_SIZE } from '@lucarne/contracts';
import { CompiledQuery, PostgresQueryCompiler, sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../testing/set-up-test-server';
import { listWeightedCities } from '../../../testing/synthetic/cities';
import { seedPlayers } from '../../../testing/synthetic/players';
import type { SearchFilters } from '../../../testing/synthetic/search-queries';
import { createTestUser } from '../../../testing/users';
import { getActiveViewer, type UserViewer } from '../../access/viewer';
import { searchPlayers } from './player-search.service';

// ANALYZE reads every row of a table this small, so the plans are the same on each run.
const PLAYER_COUNT = 10_000;

const server = await setUpTestServer();
await seedPlayers(server, await listWeightedCities(), PLAYER_COUNT, 7);
await sql`vacuum analyze users, player_profiles, videos`.execute(server.database);

/** The plan of the last query that the search runs. */
async function explainSearch(viewer: UserViewer, filters: SearchFilters): Promise<string> {
  let lastQuery = CompiledQuery.raw('');
  const database = server.database.withPlugin({
    transformQuery({ node, queryId }) {
      lastQuery = new PostgresQueryCompiler().compileQuery(node, queryId);
      return node;
    },
    transformResult: ({ result }) => Promise.resolve(result),
  });
  const query = { ...filters, limit: DEFAULT_PAGE_SIZE };
  await searchPlayers({ ...server, database }, { ...viewer, language: 'en' }, query);

  const { rows } = await server.database.executeQuery<Record<string, string>>(
    CompiledQuery.raw(`explain (costs off) ${lastQuery.sql}`, [...lastQuery.parameters]),
  );
  return rows.flatMap((row) => Object.values(row)).join('\n');
}

describe.each([true, false])('the search of a scout with isVerified %s', async (isVerified) => {
  const scout = await createTestUser(server, { role: 'scout', isVerified });
  const viewer = await getActiveViewer(server.database, scout.account.id);

  it('reads the recency index in order when it has no filter', async () => {
    const plan = await explainSearch(viewer, {});

    expect(plan).toContain('Scan Backward using player_search_by_recency');
  });

  it('merges one ordered index scan per country', async () => {
    const plan = await explainSearch(viewer, { country: ['SN', 'ML', 'CI'] });

    expect(plan).toContain('Merge Append');
    expect(plan.match(/Scan Backward using player_search_by_country/g)).toHaveLength(3);
  });

  it.each([{}, { nationality: ['LU'] }, { country: ['LU'] }])(
    'reads the city index within a radius, with the filters %j',
    async (filters) => {
      const plan = await explainSearch(viewer, { radiusKm: 50, ...filters });

      expect(plan).toContain('Scan Backward using player_search_by_city');
    },
  );

  it('reads only the videos of the listed players', async () => {
    const plan = await explainSearch(viewer, {});

    expect(plan).not.toMatch(/Seq Scan on videos|hashed SubPlan/);
  });
});
