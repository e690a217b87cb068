import { gzipSync } from 'node:zlib';

import {
  calculateAge,
  type Page,
  type PlayerSearchPage,
  type PlayerSearchResult,
} from '@lucarne/contracts';
import { calculateDistanceKm, normalizeSearchText } from '@lucarne/geo';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { listAllItems } from '../../../testing/pages';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { listWeightedCities } from '../../../testing/synthetic/cities';
import { seedPlayers } from '../../../testing/synthetic/players';
import { sampleSearchFilters, type SearchFilters } from '../../../testing/synthetic/search-queries';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';
import { getCurrentDate } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';

const server = await setUpTestServer();
const scout = await createTestUser(server, { role: 'scout', isVerified: true });
const cities = await listWeightedCities();
await seedPlayers(server, cities, 2000, 7);
// Equal timestamps put ties on the page boundaries.
await sql`
  update player_profiles set updated_at = date_trunc('month', updated_at);
  analyze users, player_profiles, videos;
`.execute(server.database);

const allPlayers = await server.database
  .selectFrom('playerProfiles')
  .innerJoin('users', 'users.id', 'playerProfiles.userId')
  .innerJoin('cities', 'cities.id', 'users.cityId')
  .selectAll('playerProfiles')
  .select(['users.displayName', 'users.suspendedAt', 'cities.lat', 'cities.lng'])
  .select(
    sql<boolean>`player_profiles.id in (select profile_id from videos where status = 'ready')`.as(
      'hasReadyVideo',
    ),
  )
  .$narrowType<{ birthDate: string }>()
  .orderBy('playerProfiles.updatedAt', 'desc')
  .orderBy('playerProfiles.id', 'desc')
  .execute();

type Player = (typeof allPlayers)[number];

function includesAny(filterValues: unknown[] | undefined, ...values: unknown[]): boolean {
  return filterValues === undefined || values.some((value) => filterValues.includes(value));
}

function isInRange(value: number | null, min?: number, max?: number): boolean {
  return min === undefined || max === undefined || (value !== null && value >= min && value <= max);
}

function isAvailableBy({ available, availableFromDate }: Player, date?: string): boolean {
  return date === undefined || (available && (availableFromDate ?? date) <= date);
}

function isOutOfContractBy({ contractStatus, contractEndDate }: Player, date?: string): boolean {
  if (date === undefined || contractStatus === 'free_agent') return true;
  return contractStatus !== null && contractEndDate !== null && contractEndDate <= date;
}

function matchesFilters(player: Player, filters: SearchFilters): boolean {
  const age = calculateAge(player.birthDate, getCurrentDate(server.clock));
  const nameWords = filters.displayName ? normalizeSearchText(filters.displayName).split(' ') : [];
  return (
    player.visibility === 'public' &&
    player.suspendedAt === null &&
    (age >= 16 || player.guardianName !== null) &&
    nameWords.every((word) => normalizeSearchText(player.displayName).includes(word)) &&
    isInRange(age, filters.minAge, filters.maxAge) &&
    isInRange(Number(player.birthDate.slice(0, 4)), filters.minBirthYear, filters.maxBirthYear) &&
    includesAny(filters.contractStatus, player.contractStatus) &&
    includesAny(filters.relocationCountry, ...player.relocationCountries) &&
    isAvailableBy(player, filters.availableByDate) &&
    isOutOfContractBy(player, filters.contractEndsByDate) &&
    isInRange(player.heightCm, filters.minHeightCm, filters.maxHeightCm) &&
    includesAny(filters.position, ...player.positions) &&
    includesAny(filters.strongFoot, player.strongFoot) &&
    includesAny(filters.level, player.level) &&
    includesAny(filters.genderCategory, player.genderCategory) &&
    includesAny(filters.nationality, player.nationality, player.secondNationality) &&
    includesAny(filters.country, player.country) &&
    includesAny(filters.cityId, player.cityId) &&
    player.available === (filters.available ?? player.available) &&
    player.hasReadyVideo === (filters.hasVideo ?? player.hasReadyVideo)
  );
}

function searchByBruteForce({ lat = 0, lng = 0, radiusKm, ...filters }: SearchFilters) {
  const players = allPlayers.filter((player) => matchesFilters(player, filters));
  if (radiusKm === undefined) return players.map(({ id }) => ({ id, distanceKm: null }));
  return players
    .map((player) => ({ ...player, distanceKm: calculateDistanceKm({ lat, lng }, player) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm || first.cityId - second.cityId)
    .map(({ id, distanceKm }) => ({ id, distanceKm: expect.closeTo(distanceKm, 3) }));
}

/** The exact matches. */
async function searchAllPages(filters: SearchFilters, limit: number) {
  const query = { ...filters, limit };
  const { body } = await scout.client.get<PlayerSearchPage>('/players', query);
  if (body.isCloseMatch) return [];
  const players = await listAllItems<PlayerSearchResult>(scout.client, '/players', query);
  return players.map(({ id, distanceKm }) => ({ id, distanceKm }));
}

describe('GET /players on 2,000 seeded profiles', () => {
  it('equals a brute-force filter, across pages, for 100 random searches', async () => {
    for (const filters of sampleSearchFilters(cities, 100, 7)) {
      const expected = searchByBruteForce(filters);

      expect(await searchAllPages(filters, 50), JSON.stringify(filters)).toEqual(expected);
    }
  });

  it.each<SearchFilters>([
    { lat: 48.85, lng: 2.35, radiusKm: 500, level: ['academy'] },
    { lat: 5.35, lng: -4.02, radiusKm: 25 },
    { lat: 7.69, lng: -5.03, radiusKm: 500, hasVideo: false },
    { country: ['SN', 'ML', 'CI'], available: false },
    { country: ['SN', 'ML', 'SN'] },
    { displayName: 'dia' },
  ])('equals a brute-force filter, in pages of 7, for %j', async (filters) => {
    const expected = searchByBruteForce(filters);

    expect(expected.length).toBeGreaterThan(14);
    expect(await searchAllPages(filters, 7)).toEqual(expected);
  });

  it('fits a page of 20 players in 6 KB compressed', async () => {
    const { body } = await scout.client.get<Page<PlayerSearchResult>>('/players');

    expect(body.items).toHaveLength(20);
    expect(gzipSync(JSON.stringify(body)).length).toBeLessThan(6000);
  });
});

describe('the limit of 5,000 results a day', () => {
  async function createClientAtLimit(isVerified: boolean) {
    const { client, account } = await createTestUser(server, { role: 'agent', isVerified });
    await consumeRateLimit(server, 'unverifiedSearchResult', account.id, 4900);
    await requireSuccess(client.get('/players', { limit: 100 }));
    return client;
  }

  it('refuses the next result to an unverified account, and says what to do', async () => {
    const client = await createClientAtLimit(false);

    const { status, body } = await client.get('/players', { limit: 1 });

    expect(status).toBe(429);
    expect(body.detail).toContain('Request verification in Settings, or try again in 24 h.');
  });

  it('does not apply to a verified account', async () => {
    const client = await createClientAtLimit(true);

    expect((await client.get('/players')).status).toBe(200);
  });
});
