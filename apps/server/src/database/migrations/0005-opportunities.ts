import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type club_kind as enum ('club', 'academy');
    create type application_status as enum (
      'submitted', 'in_review', 'shortlisted', 'accepted', 'rejected', 'withdrawn'
    );

    create table clubs (
      id uuid primary key default gen_random_uuid(),
      owner_user_id uuid not null unique references users on delete cascade,
      name text not null,
      kind club_kind,
      logo_id uuid references images on delete set null,
      city_id integer not null references cities,
      level football_level,
      description text not null default ''
    );
    create index on clubs (logo_id) where logo_id is not null;

    create table opportunities (
      id uuid primary key default gen_random_uuid(),
      club_id uuid references clubs on delete set null,
      title text not null,
      created_at timestamptz(3) not null
    );

    create table applications (
      id uuid primary key default gen_random_uuid(),
      opportunity_id uuid not null references opportunities on delete cascade,
      player_profile_id uuid not null references player_profiles on delete cascade,
      status application_status not null default 'submitted',
      created_at timestamptz(3) not null,
      unique (player_profile_id, opportunity_id)
    );
  `.execute(database);
}
