import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One row per viewer, with their latest view.
    create table profile_views (
      profile_id uuid not null references player_profiles on delete cascade,
      viewer_user_id uuid not null references users on delete cascade,
      viewed_at timestamptz(3) not null,
      primary key (profile_id, viewer_user_id)
    );
    create index on profile_views (viewer_user_id);
    alter table applications add is_seen_by_club boolean not null default false;

    create table opportunity_alerts (
      profile_id uuid primary key references player_profiles on delete cascade,
      filters jsonb not null
    );
    alter table opportunities
      add published_at timestamptz(3),
      add has_pending_alerts boolean not null default false;
    update opportunities set published_at = created_at where status <> 'draft';
  `.execute(database);
}
