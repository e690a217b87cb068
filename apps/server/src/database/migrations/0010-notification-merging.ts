import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table notifications
      drop constraint notifications_check,
      -- The contracts list the types, so a new one needs no migration.
      alter type type text,
      add opportunity_id uuid references opportunities on delete cascade,
      add video_id uuid references videos on delete cascade,
      add detail text,
      -- Events with the same recipient, type and subject share a row. Null never merges.
      add subject_id uuid,
      add event_count integer not null default 1;
    drop type notification_type;

    update notifications set subject_id = coalesce(application_id, connection_id)
    where id in (
      select distinct on (user_id, type, application_id, connection_id) id
      from notifications
      where not is_read or connection_id is not null
      order by user_id, type, application_id, connection_id, created_at desc
    );

    create unique index on notifications (subject_id, user_id, type)
      where not is_read or connection_id is not null;
    create index on notifications (opportunity_id) where opportunity_id is not null;
    create index on notifications (video_id) where video_id is not null;
  `.execute(database);
}
