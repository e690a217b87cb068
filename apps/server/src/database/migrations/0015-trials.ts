import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  const listColumns = sql`
    id, club_id, type, gender_category, min_age, max_age, min_birth_year, max_birth_year, positions,
    levels, time_zone
  `;
  await sql`
    alter table opportunities
      add column min_birth_year smallint,
      add column max_birth_year smallint,
      add column covered_costs text[] not null default '{}',
      add column requires_work_permit boolean not null default false,
      add column contact_name text,
      add column contact_phone text,
      -- The job that follows the event date has run for this row.
      add column is_end_processed boolean not null default false,
      add check (
        num_nonnulls(min_age, max_age) = 0 or num_nonnulls(min_birth_year, max_birth_year) = 0
      );
    create index on opportunities (event_date) where status <> 'draft' and not is_end_processed;

    drop index opportunity_list_by_date, opportunity_list_by_country, opportunity_list_by_location;
    create index opportunity_list_by_date on opportunities (event_date, lat, lng)
      include (country, ${listColumns}) where status = 'open';
    create index opportunity_list_by_country on opportunities (country, event_date)
      include (lat, lng, ${listColumns}) where status = 'open';
    create index opportunity_list_by_location on opportunities (lat, lng)
      include (event_date, country, ${listColumns}) where status = 'open';

    -- An array of { field, oldValue, newValue }, in an entry for an edit of the opportunity.
    alter table application_history_entries add column changes jsonb;

    create table invitations (
      opportunity_id uuid not null references opportunities on delete cascade,
      player_profile_id uuid not null references player_profiles on delete cascade,
      created_at timestamptz(3) not null,
      primary key (player_profile_id, opportunity_id)
    );
    create index on invitations (opportunity_id);
  `.execute(database);
}
