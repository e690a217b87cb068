import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table blocks (
      blocker_user_id uuid not null references users on delete cascade,
      blocked_user_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null,
      primary key (blocker_user_id, blocked_user_id)
    );
    create index on blocks (blocked_user_id, blocker_user_id);
  `.execute(database);
}
