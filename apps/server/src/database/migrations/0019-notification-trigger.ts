import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A trigger also covers the rows that a cascade deletes.
    create function publish_notification_change() returns trigger language plpgsql as $$
    begin
      perform pg_notify('notifications_changed', coalesce(new.user_id, old.user_id)::text);
      return null;
    end $$;

    create trigger notifications_changed after insert or update or delete on notifications
      for each row execute function publish_notification_change();
  `.execute(database);
}
