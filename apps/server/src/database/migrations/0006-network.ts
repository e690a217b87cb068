import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type connection_status as enum ('pending', 'accepted', 'declined');

    create table connections (
      id uuid primary key default gen_random_uuid(),
      from_user_id uuid not null references users on delete cascade,
      to_user_id uuid not null references users on delete cascade,
      status connection_status not null default 'pending',
      created_at timestamptz(3) not null
    );
  `.execute(database);
}
