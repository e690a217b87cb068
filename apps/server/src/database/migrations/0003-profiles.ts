import { sql, type Kysely } from 'kysely';

async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type football_level as enum ('amateur', 'academy', 'semi-pro', 'pro');
    create type strong_foot as enum ('left', 'right', 'both');
    create type player_gender_category as enum ('men', 'women');
    create type profile_visibility as enum ('public', 'hidden');

    create table images (
      id uuid primary key default gen_random_uuid(),
      owner_user_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null
    );
    create index on images (owner_user_id);

    -- Search reads one table. The composite foreign key keeps its copies of users columns current.
    alter table users add unique (id, search_name, city_id, country);

    create table player_profiles (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique,
      search_name text not null,
      city_id integer not null,
      country text not null,
      photo_id uuid references images on delete set null,
      birth_date date,
      nationality text,
      second_nationality text,
      gender_category player_gender_category,
      positions text[] not null default '{}',
      strong_foot strong_foot,
      height_cm smallint,
      weight_kg smallint,
      level football_level,
      objectives text not null default '',
      available boolean not null default true,
      visibility profile_visibility not null default 'public',
      guardian_name text,
      guardian_consented_at timestamptz(3),
      share_token text unique,
      updated_at timestamptz(3) not null,
      foreign key (user_id, search_name, city_id, country)
        references users (id, search_name, city_id, country) on update cascade on delete cascade,
      -- The first save sets every required field at once.
      check (num_nulls(birth_date, nationality, strong_foot, level) in (0, 4))
    );
    create index on player_profiles (photo_id) where photo_id is not null;

    create table career_entries (
      id uuid primary key default gen_random_uuid(),
      profile_id uuid not null references player_profiles on delete cascade,
      sort_index smallint not null,
      club_name text not null,
      from_year smallint not null,
      to_year smallint,
      positions text[] not null,
      country text,
      level football_level,
      appearance_count smallint,
      goal_count smallint,
      assist_count smallint,
      notes text
    );
    create index on career_entries (profile_id);

    create table pro_profiles (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null unique references users on delete cascade,
      organisation text,
      regions text[] not null default '{}',
      bio text not null default ''
    );
  `.execute(database);
}

/**
 * Each of the three ordered indexes contains every column that search reads, so a scan never visits
 * the table. The scalar filters follow the sort key as key columns, which are faster to test.
 */
async function createSearchIndexes(database: Kysely<unknown>): Promise<void> {
  const filterColumns = sql`birth_date, level, strong_foot, available, gender_category, height_cm`;
  const keyColumns = sql`updated_at, id, ${filterColumns}`;
  const otherColumns = sql`
    user_id, search_name, photo_id, nationality, second_nationality, positions, guardian_consented_at
  `;
  await sql`
    create index player_search_by_recency on player_profiles (${keyColumns})
      include (city_id, country, ${otherColumns}) where visibility = 'public';
    create index player_search_by_country on player_profiles (country, ${keyColumns})
      include (city_id, ${otherColumns}) where visibility = 'public';
    create index player_search_by_city on player_profiles (city_id, ${keyColumns})
      include (country, ${otherColumns}) where visibility = 'public';

    create index on player_profiles (nationality, country, ${filterColumns});
    create index on player_profiles (second_nationality, country, ${filterColumns})
      where second_nationality is not null;
    -- A common surname matches thousands of rows, which positions narrows before the table is read.
    create index on player_profiles using gin (search_name gin_trgm_ops, positions);

    -- Most players live in their own country, and the planner assumes independent columns.
    create statistics player_countries (mcv) on country, nationality, second_nationality
      from player_profiles;

    -- LIKE is estimated on the histogram, whose default 100 names miss even common surnames.
    alter table player_profiles alter search_name set statistics 1000;

    -- An index-only scan visits every table page that has changed since the last vacuum.
    alter table player_profiles set (
      autovacuum_vacuum_scale_factor = 0.005,
      autovacuum_vacuum_insert_scale_factor = 0.005
    );
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables(database);
  await createSearchIndexes(database);
}
