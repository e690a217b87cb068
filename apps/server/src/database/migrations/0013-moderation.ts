import { sql, type Kysely } from 'kysely';

async function addReportEvidence(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter type report_target_type add value 'application';
    alter type report_target_type add value 'connection';
    create type report_outcome as enum ('upheld', 'dismissed');

    alter table reports
      -- The ID stays after the account is purged, and links the reports about one user.
      drop constraint reports_reported_user_id_fkey,
      add reported_user_name text,
      add reported_user_role user_role,
      add reported_user_email text,
      -- An automatic report has no reporter. Its recipient is the minor who received the text.
      add is_automatic boolean not null default false,
      add recipient_user_id uuid references users on delete set null,
      -- These two are set only while the report is unresolved or upheld.
      add connection_id uuid references connections on delete set null,
      add evidence_media_id uuid,
      add outcome report_outcome;
    create index on reports (recipient_user_id) where recipient_user_id is not null;
    create index on reports (connection_id) where connection_id is not null;
    create index on reports (evidence_media_id) where evidence_media_id is not null;

    update reports set
      reported_user_name = coalesce(clubs.name, display_name),
      reported_user_role = role,
      reported_user_email = email
    from users
    left join clubs on owner_user_id = users.id
    left join identities on identities.id = auth_subject
    where users.id = reported_user_id;

    update reports set connection_id = connections.id
    from connections
    where resolved_at is null and (from_user_id, to_user_id)
      in ((reporter_user_id, reported_user_id), (reported_user_id, reporter_user_id));

    create table report_messages (
      report_id uuid references reports on delete cascade,
      sequence_number bigint,
      message_id uuid not null,
      is_from_reported_user boolean not null,
      body text not null,
      sent_at timestamptz(3) not null,
      primary key (report_id, sequence_number)
    );
  `.execute(database);
}

async function createOperatorTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row starts as a sign-in link. Using the link sets session_token_hash.
    create table operator_sessions (
      link_token_hash text primary key,
      session_token_hash text unique,
      operator_name text not null,
      expires_at timestamptz(3) not null
    );

    create table operator_actions (
      id uuid primary key default gen_random_uuid(),
      operator_name text not null,
      action text not null,
      user_id uuid,
      target_id uuid,
      note text,
      created_at timestamptz(3) not null
    );
    create index on operator_actions (created_at, id);
    create index on operator_actions (user_id);
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await addReportEvidence(database);
  await createOperatorTables(database);
  await sql`
    alter table opportunities add is_removed boolean not null default false;

    create table banned_emails (
      email_hash text primary key,
      expires_at timestamptz(3) not null
    );

    create table form_receipts (
      key text primary key,
      expires_at timestamptz(3) not null
    );
  `.execute(database);
}
