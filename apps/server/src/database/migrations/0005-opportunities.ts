import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  const listColumns = sql`
    id, club_id, type, gender_category, min_age, max_age, positions, levels, time_zone
  `;
  await sql`
    create type club_kind as enum ('club', 'academy');
    create type opportunity_type as enum ('trial', 'recruitment', 'event');
    create type opportunity_status as enum ('draft', 'open', 'closed');
    create type gender_category as enum ('men', 'women', 'mixed');
    create type application_status as enum (
      'submitted', 'in_review', 'shortlisted', 'accepted', 'rejected', 'withdrawn'
    );
    create type attendance_status as enum ('confirmed', 'declined');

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
      -- Null after the club is purged: its applicants keep the title and the date.
      club_id uuid references clubs on delete set null,
      title text not null,
      type opportunity_type not null,
      status opportunity_status not null default 'draft',
      description text,
      requirements text,
      positions text[] not null,
      levels text[] not null,
      gender_category gender_category,
      min_age smallint,
      max_age smallint,
      event_date date,
      start_time text,
      deadline date,
      city_id integer references cities,
      -- Copied from the city, so that the list filters one table. A map pin replaces lat and lng.
      country text,
      time_zone text,
      lat double precision,
      lng double precision,
      venue_address text,
      places smallint,
      is_cancelled boolean not null default false,
      cancellation_reason text,
      created_at timestamptz(3) not null,
      closed_at timestamptz(3),
      check (deadline <= event_date),
      check ((status = 'closed') = (closed_at is not null)),
      check (status = 'closed' or not is_cancelled),
      check (
        status <> 'open' or num_nulls(event_date, deadline, city_id, country, time_zone, lat, lng) = 0
      )
    );
    create index on opportunities (club_id, created_at, id);
    -- The list tests its filters, and the bounding box of a radius, on the index entries alone.
    create index opportunity_list_by_date on opportunities (event_date, lat, lng)
      include (country, ${listColumns}) where status = 'open';
    create index opportunity_list_by_country on opportunities (country, event_date)
      include (lat, lng, ${listColumns}) where status = 'open';
    create index opportunity_list_by_location on opportunities (lat, lng)
      include (event_date, country, ${listColumns}) where status = 'open';
    -- The clubs that the list excludes.
    create index on users (role) where deleted_at is not null or suspended_at is not null;

    create table applications (
      id uuid primary key default gen_random_uuid(),
      opportunity_id uuid not null references opportunities on delete cascade,
      player_profile_id uuid not null references player_profiles on delete cascade,
      message text,
      status application_status not null default 'submitted',
      attendance_status attendance_status,
      private_note text,
      created_at timestamptz(3) not null,
      unique (player_profile_id, opportunity_id),
      check (status = 'accepted' or attendance_status is null)
    );
    create index on applications (opportunity_id, created_at, id) include (status, attendance_status);

    create table application_history_entries (
      id bigint primary key generated always as identity,
      application_id uuid not null references applications on delete cascade,
      status application_status not null,
      note text,
      created_at timestamptz(3) not null
    );
    create index on application_history_entries (application_id);
  `.execute(database);
}
