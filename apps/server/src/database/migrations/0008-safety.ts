import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type report_target_type as enum ('user', 'video', 'opportunity', 'message');
    create type report_reason as enum (
      'asked_for_money', 'child_safety', 'harassment', 'impersonation', 'inappropriate_content',
      'spam', 'other'
    );
    create type deletion_request_kind as enum ('export', 'delete');
    create type deletion_request_status as enum ('pending', 'done');

    create table blocks (
      blocker_user_id uuid not null references users on delete cascade,
      blocked_user_id uuid not null references users on delete cascade,
      created_at timestamptz(3) not null,
      primary key (blocker_user_id, blocked_user_id)
    );
    create index on blocks (blocked_user_id, blocker_user_id);

    -- A report outlives its target and both accounts, so it holds a copy of the reported text.
    create table reports (
      id uuid primary key default gen_random_uuid(),
      reporter_user_id uuid references users on delete set null,
      reported_user_id uuid references users on delete set null,
      target_type report_target_type not null,
      target_id uuid not null,
      reason report_reason not null,
      details text,
      reported_text text not null,
      resolution text,
      created_at timestamptz(3) not null,
      resolved_at timestamptz(3)
    );
    create index on reports (reporter_user_id);
    create index on reports (reported_user_id);
    create index on reports (created_at);

    create table deletion_requests (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      kind deletion_request_kind not null,
      status deletion_request_status not null default 'pending',
      size_bytes bigint,
      expires_at timestamptz(3),
      created_at timestamptz(3) not null
    );
    create index on deletion_requests (user_id, created_at, id);
    create unique index on deletion_requests (user_id, kind) where status = 'pending';
  `.execute(database);
}
