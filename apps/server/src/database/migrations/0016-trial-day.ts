import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type trial_outcome as enum ('called_back', 'not_retained');

    alter table applications
      -- The 122 random bits of a UUID. The default also gives each existing row its own token.
      add trial_pass_token text not null default replace(gen_random_uuid()::text, '-', ''),
      add arrival_time text,
      -- The event date that the last reminder announced. A new date gets a new reminder.
      add reminded_event_date date,
      add is_checked_in boolean not null default false,
      -- Not unique: two phones without a network can assign the same number.
      add bib_number smallint check (bib_number > 0),
      add rating smallint check (rating between 1 and 5),
      add outcome trial_outcome;
    create unique index on applications (trial_pass_token) where status = 'accepted';

    alter table application_history_entries add outcome trial_outcome;

    create table announcements (
      id uuid primary key default gen_random_uuid(),
      opportunity_id uuid not null references opportunities on delete cascade,
      author_user_id uuid not null references users on delete cascade,
      body text not null,
      is_for_everyone boolean not null,
      created_at timestamptz(3) not null
    );
    create index on announcements (opportunity_id, created_at, id);
    create index on announcements (author_user_id);

    create table announcement_recipients (
      announcement_id uuid references announcements on delete cascade,
      application_id uuid references applications on delete cascade,
      primary key (announcement_id, application_id)
    );
    create index on announcement_recipients (application_id);
  `.execute(database);
}
