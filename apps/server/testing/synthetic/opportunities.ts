import type { City } from '@lucarne/geo';
import { sql } from 'kysely';

import type { AppContext } from '../../src/context';
import type { Database } from '../../src/database/client';
import { getTimestamp } from '../../src/infrastructure/clock';
import { runWithRandomSeed } from './random-seed';

const OPEN_OPPORTUNITIES_PER_CLUB = 3;

async function insertClubs(
  transaction: Database,
  cities: City[],
  clubCount: number,
  now: string,
): Promise<void> {
  const cityIds = cities.map((city) => city.id);
  await sql`
    with samples as (
      select number, 1 + floor(random() * ${cityIds.length})::bigint as city_index
      from generate_series(1, ${clubCount}::integer) as number
    ), owners as (
      select number, md5('club user' || number)::uuid as id, 'FC ' || name_en as name, city_id, country
      from samples
      join unnest(${cityIds}::integer[]) with ordinality as sample (city_id, city_index)
        using (city_index)
      join cities on cities.id = city_id
    ), new_users as (
      insert into users (id, role, display_name, search_name, city_id, country, language,
        created_at, is_verified)
      select id, 'club', name, lower(name), city_id, country, 'fr', ${now}, number % 2 = 0 from owners
    ), new_logos as (
      insert into images (id, owner_user_id, created_at)
      select md5('logo' || number)::uuid, id, ${now} from owners
    )
    insert into clubs (id, owner_user_id, logo_id, name, kind, city_id, level)
    select md5('club' || number)::uuid, id, md5('logo' || number)::uuid, name, 'club', city_id,
      'amateur'
    from owners
  `.execute(transaction);
}

/** Open events fall in the next 120 days, more of them early, and closed ones in the past year. */
async function insertOpportunities(
  transaction: Database,
  openCount: number,
  clubCount: number,
  now: string,
): Promise<void> {
  await sql`
    with samples as (
      select number, number <= ${openCount} as is_open,
        md5('club' || 1 + floor(random() * ${clubCount}))::uuid as club_id,
        ${now}::date + case when number <= ${openCount} then 1 + 120 * (1 - sqrt(random()))
          else -1 - 365 * random() end::integer as event_date,
        case when random() < 0.8 then 13 + floor(random() * 8) end as min_age
      from generate_series(1, 2 * ${openCount}) as number
    )
    insert into opportunities (id, club_id, title, type, status, description, positions, levels,
      gender_category, min_age, max_age, event_date, deadline, city_id, country, time_zone, lat, lng,
      places, created_at, closed_at)
    select md5('opportunity' || number)::uuid, club_id, 'Détection ' || name_fr,
      (array['trial', 'trial', 'trial', 'recruitment', 'event'])
        [1 + floor(random() * 5)]::opportunity_type,
      case when is_open then 'open' else 'closed' end::opportunity_status,
      repeat('Two training sessions and a match. ', 3 + floor(random() * 20)::integer),
      (array['{}', '{}', '{}', '{GK}', '{CB,FB}', '{CB,DM}', '{CM,AM}', '{W,ST}', '{ST}', '{FB,W}'])
        [1 + floor(random() * 10)]::text[],
      (array['{amateur}', '{amateur}', '{amateur,academy}', '{academy}', '{amateur,semi-pro}',
        '{semi-pro,pro}'])[1 + floor(random() * 6)]::text[],
      (array['men', 'men', 'men', 'women', 'mixed'])[1 + floor(random() * 5)]::gender_category,
      min_age, min_age + 1 + floor(random() * 8), event_date, event_date - 3,
      cities.id, cities.country, time_zone, lat + random() / 50, lng + random() / 50, 20,
      event_date - (1 + random()) * interval '121 days', case when not is_open then event_date end
    from samples
    join clubs on clubs.id = club_id
    join cities on cities.id = clubs.city_id
    order by number
  `.execute(transaction);
}

/**
 * Inserts `openCount` open opportunities, as many closed ones, and their clubs.
 * Opportunity `n`, from 1, has the ID `md5('opportunity' || n)::uuid`; the open ones are first.
 */
export async function seedOpportunities(
  context: AppContext,
  cities: City[],
  openCount: number,
  seed: number,
): Promise<void> {
  const now = getTimestamp(context.clock);
  const clubCount = Math.ceil(openCount / OPEN_OPPORTUNITIES_PER_CLUB);
  await runWithRandomSeed(context, seed, async (transaction) => {
    await insertClubs(transaction, cities, clubCount, now);
    await insertOpportunities(transaction, openCount, clubCount, now);
  });
}
