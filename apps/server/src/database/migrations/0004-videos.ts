import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type video_status as enum ('uploading', 'processing', 'ready', 'failed');

    create table videos (
      id uuid primary key,
      profile_id uuid not null references player_profiles on delete cascade,
      title text not null,
      status video_status not null default 'uploading',
      size_bytes integer not null,
      created_at timestamptz(3) not null
    );
    create index on videos (profile_id, status);
  `.execute(database);
}
