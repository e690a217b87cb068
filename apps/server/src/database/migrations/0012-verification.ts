import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users
      add is_verified boolean not null default false,
      add check (role <> 'player' or not is_verified);
    create index directory_verified on users (created_at, id) where is_verified;

    create type verification_status as enum ('pending', 'verified', 'refused', 'revoked', 'renamed');

    -- The latest request or decision of each professional. Evidence is null without a request.
    create table verifications (
      user_id uuid primary key references users on delete cascade,
      -- New with each request, so that a decision applies only to what the operator has read.
      request_id uuid not null unique default gen_random_uuid(),
      status verification_status not null,
      licence_number text,
      web_page text,
      confirmation_method text,
      reason text,
      updated_at timestamptz(3) not null
    );
    create index on verifications (updated_at) where status = 'pending';

    alter table identities add email_confirmed_at timestamptz(3);

    create table email_confirmations (
      id uuid primary key default gen_random_uuid(),
      identity_id uuid not null references identities on delete cascade,
      email text not null,
      -- Set by the job that sends the link, so that no job payload contains the token.
      token_hash text unique,
      expires_at timestamptz(3) not null
    );
    create index on email_confirmations (identity_id);
  `.execute(database);
}
