import { EUROPE_COUNTRY_CODES, normalizeSearchText, type City } from '@lucarne/geo';
import { sql } from 'kysely';

import type { AppContext } from '../../src/context';
import type { Database } from '../../src/database/client';
import { getTimestamp } from '../../src/infrastructure/clock';
import { COMMON_SURNAMES, FIRST_NAMES } from './names';
import { runWithRandomSeed } from './random-seed';

/** A temporary table whose `index` column counts from 0, for sampling rows. */
async function createLookupTable(
  transaction: Database,
  table: string,
  entries: { name: string; id?: number; country?: string }[],
): Promise<void> {
  const rows = entries.map(({ name, id, country }, index) => {
    return { index, id, country, name, search_name: normalizeSearchText(name) };
  });
  await sql`
    create temporary table ${sql.table(table)} on commit drop as
    select * from json_to_recordset(${JSON.stringify(rows)})
      as entry (index integer, id integer, country text, name text, search_name text)
  `.execute(transaction);
  await sql`analyze ${sql.table(table)}`.execute(transaction);
}

/** 40% of the players have one of COMMON_SURNAMES. Rare surnames are sampled from city names. */
async function samplePlayers(transaction: Database, cities: City[], count: number): Promise<void> {
  const surnames = [...COMMON_SURNAMES, ...new Set(cities.map((city) => city.name))];
  const createEntries = (names: string[]) => names.map((name) => ({ name }));
  await createLookupTable(transaction, 'weighted_cities', cities);
  await createLookupTable(transaction, 'first_names', createEntries(FIRST_NAMES));
  await createLookupTable(transaction, 'surnames', createEntries(surnames));
  await sql`
    create temporary table sampled_players on commit drop as
    with samples as (
      select number,
        floor(random() * ${cities.length})::integer as city_index,
        floor(random() * ${cities.length})::integer as origin_index,
        floor(random() ^ 1.3 * ${FIRST_NAMES.length})::integer as first_name_index,
        floor(case when random() < 0.4 then random() ^ 1.3 * ${COMMON_SURNAMES.length}
          else random() * ${surnames.length} end)::integer as surname_index
      from generate_series(1, ${count}::integer) as number
    )
    select number, md5('user' || number)::uuid as user_id,
      first_names.name || ' ' || surnames.name as display_name,
      first_names.search_name || ' ' || surnames.search_name as search_name,
      city.id as city_id, city.country, origin.country as origin_country,
      case when random() < 0.88 then city.country else origin.country end as nationality,
      case when random() < 0.7 then md5('image' || number)::uuid end as photo_id
    from samples
    join weighted_cities as city on city.index = city_index
    join weighted_cities as origin on origin.index = origin_index
    join first_names on first_names.index = first_name_index
    join surnames on surnames.index = surname_index
    order by number
  `.execute(transaction);
}

async function insertUsers(transaction: Database, now: string): Promise<void> {
  await sql`
    insert into users (id, role, display_name, search_name, city_id, country, language,
      created_at, suspended_at)
    select user_id, 'player', display_name, search_name, city_id, country, 'fr',
      ${now}::timestamptz - interval '2 years',
      case when random() < 0.002 then ${now}::timestamptz end
    from sampled_players
  `.execute(transaction);
  await sql`
    insert into images (id, owner_user_id, created_at)
    select photo_id, user_id, ${now} from sampled_players where photo_id is not null
  `.execute(transaction);
}

async function insertProfiles(transaction: Database, now: string): Promise<void> {
  await sql`
    insert into player_profiles (id, user_id, search_name, city_id, country, photo_id, nationality,
      second_nationality, birth_date, gender_category, positions, strong_foot, height_cm, weight_kg,
      level, objectives, available, visibility, guardian_name, guardian_consented_at, share_token,
      contract_status, contract_end_date, available_from_date, relocation_countries, updated_at)
    select md5('profile' || number)::uuid, user_id, search_name, city_id, country, photo_id,
      nationality,
      case when random() < 0.12 then nullif(origin_country, nationality) end,
      ${now}::date - (366 * (13 + 24 * random() * sqrt(random())))::integer,
      case when random() < 0.1 then null when random() < 0.15 then 'women' else 'men'
        end::player_gender_category,
      (array['{GK}', '{GK}', '{CB}', '{CB}', '{CB,DM}', '{CB,FB}', '{FB}', '{FB,W}', '{DM,CM}',
        '{DM,CB,CM}', '{CM}', '{CM,AM}', '{CM,DM,AM}', '{AM,W}', '{W}', '{W,ST}', '{W,AM,ST}',
        '{ST}', '{ST}', '{ST,W}'])[1 + floor(random() * 20)]::text[],
      case when random() < 0.7 then 'right' when random() < 0.75 then 'left' else 'both'
        end::strong_foot,
      case when random() < 0.85 then 152 + 16 * (random() + random() + random()) end,
      case when random() < 0.8 then 50 + 20 * (random() + random()) end,
      case when random() < 0.6 then 'amateur' when random() < 0.6 then 'academy'
        when random() < 0.8 then 'semi-pro' else 'pro' end::football_level,
      repeat('Looking for a club where I can play every week. ', floor(random() * 5)::integer),
      random() < 0.7,
      case when random() < 0.93 then 'public' else 'hidden' end::profile_visibility,
      case when number % 2 = 0 then 'Test guardian' end,
      case when number % 2 = 0 then ${now}::timestamptz end,
      case when number % 5 = 0 then md5('share' || number) end,
      case when random() < 0.3 then null when random() < 0.6 then 'free_agent'
        when random() < 0.9 then 'under_contract' else 'on_loan' end::contract_status,
      case when random() < 0.8 then ${now}::date + (random() * 1100)::integer end,
      case when random() < 0.3 then ${now}::date + (random() * 365)::integer end,
      case when random() < 0.5 then '{}' when random() < 0.95 then array[origin_country]
        else ${[...EUROPE_COUNTRY_CODES]}::text[] end,
      ${now}::timestamptz - random() ^ 2 * interval '2 years'
    from sampled_players
  `.execute(transaction);
}

/** Runs `insertRows` without the trigger that fills `player_name_words` one row at a time. */
async function runWithoutNameTrigger(transaction: Database, insertRows: () => Promise<void>) {
  await sql`
    alter table player_profiles disable trigger update_player_name_words
  `.execute(transaction);
  await insertRows();
  await sql`
    alter table player_profiles enable trigger update_player_name_words;
    insert into player_name_words
    select word from sampled_players, list_name_words(search_name) as word
    except select word from player_name_words
  `.execute(transaction);
}

async function insertVideos(transaction: Database, now: string): Promise<void> {
  await sql`
    with owners as (
      select number, ceil(random() ^ 2 * 3)::integer as video_count
      from sampled_players where random() < 0.3
    )
    insert into videos (id, profile_id, sort_index, title, status, size_bytes, created_at)
    select md5('video' || number || '-' || sort_index)::uuid, md5('profile' || number)::uuid,
      sort_index, 'Highlights',
      case when random() < 0.95 then 'ready' else 'failed' end::video_status, 40000000, ${now}
    from owners, generate_series(1, video_count) as sort_index
  `.execute(transaction);
}

/**
 * Inserts `count` saved players, with image and video rows but no files.
 * Player `n`, from 1, has the IDs `md5('user' || n)::uuid` and `md5('profile' || n)::uuid`.
 */
export async function seedPlayers(
  context: AppContext,
  cities: City[],
  count: number,
  seed: number,
): Promise<void> {
  const now = getTimestamp(context.clock);
  await runWithRandomSeed(context, seed, async (transaction) => {
    await samplePlayers(transaction, cities, count);
    await insertUsers(transaction, now);
    await runWithoutNameTrigger(transaction, () => insertProfiles(transaction, now));
    await insertVideos(transaction, now);
  });
}
