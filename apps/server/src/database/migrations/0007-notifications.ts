import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type notification_type as enum (
      'application_status_changed', 'opportunity_changed', 'opportunity_cancelled',
      'application_submitted', 'application_withdrawn', 'attendance_confirmed', 'attendance_declined',
      'connection_requested', 'connection_accepted', 'message_received'
    );

    -- A row holds references only. Names and titles are joined when it is read.
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      sender_user_id uuid references users on delete cascade,
      type notification_type not null,
      application_id uuid references applications on delete cascade,
      application_status application_status,
      connection_id uuid references connections on delete cascade,
      is_read boolean not null default false,
      created_at timestamptz(3) not null,
      check (num_nonnulls(application_id, connection_id) = 1)
    );
    create index on notifications (user_id, created_at, id);
    create index on notifications (user_id, created_at, id) where not is_read;
    create index on notifications (sender_user_id);
    create index on notifications (application_id) where application_id is not null;
    create unique index on notifications (connection_id, user_id, type)
      where connection_id is not null;
  `.execute(database);
}
