import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists pg_trgm;

    create type user_role as enum ('player', 'scout', 'club', 'agent');
    create type user_language as enum ('en', 'fr');

    create table identities (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      created_at timestamptz(3) not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      identity_id uuid not null references identities on delete cascade,
      last_used_generation integer not null default 0,
      created_at timestamptz(3) not null
    );
    create index on sessions (identity_id);

    create table refresh_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      generation integer not null,
      expires_at timestamptz(3) not null
    );
    create index on refresh_tokens (session_id);
    create index on refresh_tokens (expires_at);

    create table authorization_codes (
      code_hash text primary key,
      identity_id uuid not null references identities on delete cascade,
      code_challenge text not null,
      redirect_uri text not null,
      expires_at timestamptz(3) not null
    );
    create index on authorization_codes (identity_id);

    create table password_reset_tokens (
      token_hash text primary key,
      identity_id uuid not null references identities on delete cascade,
      expires_at timestamptz(3) not null
    );
    create index on password_reset_tokens (identity_id);

    create table users (
      id uuid primary key default gen_random_uuid(),
      auth_subject uuid unique references identities on delete set null,
      role user_role not null,
      display_name text not null,
      search_name text not null,
      city_id integer not null references cities,
      country text not null,
      language user_language not null,
      created_at timestamptz(3) not null,
      suspended_at timestamptz(3),
      deleted_at timestamptz(3)
    );

    create table rate_limit_counters (
      key text primary key,
      attempt_count integer not null,
      expires_at timestamptz(3) not null
    );
  `.execute(database);
}
