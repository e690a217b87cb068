import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type connection_status as enum ('pending', 'accepted', 'declined');

    create table shortlists (
      id uuid primary key default gen_random_uuid(),
      owner_user_id uuid not null references users on delete cascade,
      name text not null,
      created_at timestamptz(3) not null
    );
    create index on shortlists (owner_user_id, created_at, id);

    create table shortlist_items (
      shortlist_id uuid not null references shortlists on delete cascade,
      player_profile_id uuid not null references player_profiles on delete cascade,
      note text,
      added_at timestamptz(3) not null,
      primary key (player_profile_id, shortlist_id)
    );
    create index on shortlist_items (shortlist_id, added_at, player_profile_id);

    -- The directory of professionals filters one table, so it has copies of a club's own values.
    alter table users add club_search_name text, add club_country text;
    create index on users (created_at, id) where role <> 'player';
    create index on users (role, created_at, id) where role <> 'player';
    create index directory_by_country on users (coalesce(club_country, country), created_at, id)
      where role <> 'player';
    create index directory_by_name on users
      using gin (coalesce(club_search_name, search_name) gin_trgm_ops) where role <> 'player';
    -- The planner takes no statistics from a partial index.
    create statistics directory_countries on (coalesce(club_country, country)) from users;

    -- One row per pair of users, which each new request between them reuses.
    create table connections (
      id uuid primary key default gen_random_uuid(),
      from_user_id uuid not null references users on delete cascade,
      to_user_id uuid not null references users on delete cascade,
      status connection_status not null default 'pending',
      -- Set by a block. Deleting the row would let a sender erase messages before they are reported.
      is_ended boolean not null default false,
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      check (from_user_id <> to_user_id)
    );
    create unique index on connections (
      least(from_user_id, to_user_id), greatest(from_user_id, to_user_id)
    );
    create index on connections (from_user_id, status, updated_at, id);
    create index on connections (to_user_id, status, updated_at, id);
    create index on connections (from_user_id, updated_at, id);
    create index on connections (to_user_id, updated_at, id);

    -- Separate from connections, so that neither a block nor a reverse request resets the delay.
    create table connection_declines (
      from_user_id uuid not null references users on delete cascade,
      to_user_id uuid not null references users on delete cascade,
      resend_at timestamptz(3) not null,
      primary key (from_user_id, to_user_id)
    );
    create index on connection_declines (to_user_id);

    create table messages (
      id uuid primary key default gen_random_uuid(),
      -- Orders a thread even when timestamps tie or the clocks of API processes differ.
      sequence_number bigint not null generated always as identity,
      connection_id uuid not null references connections on delete cascade,
      sender_id uuid not null references users on delete cascade,
      body text not null,
      sent_at timestamptz(3) not null
    );
    create index on messages (connection_id, sequence_number);
    create index on messages (sender_id);
  `.execute(database);
}
