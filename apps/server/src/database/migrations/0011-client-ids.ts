import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Clients choose these IDs and can read those of other players, so each profile has its own.
    alter table career_entries drop constraint career_entries_pkey, add primary key (profile_id, id);
    drop index career_entries_profile_id_idx;

    -- The client ID of the bulk decision that added the entry.
    alter table application_history_entries add decision_id uuid;

    -- The refresh tokens of deleted accounts, with no reference to their owners.
    create table deleted_account_tokens (
      token_hash text primary key,
      expires_at timestamptz(3) not null
    );
  `.execute(database);
}
