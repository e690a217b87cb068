import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add is_verified boolean not null default false,
      add check (role <> 'player' or not is_verified);
    create index directory_verified on users (created_at, id) where is_verified;
  `.execute(database);
}
