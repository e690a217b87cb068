import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table installation (
      id uuid primary key default gen_random_uuid(),
      -- True once a media directory has received the ID.
      has_media_directory boolean not null default false
    );
    create unique index installation_has_one_row on installation ((true));
  `.execute(database);
}
