import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

/** Every table whose rows do not cascade from `users` or `identities`, with its own rule. */
const ERASURE_EXCEPTIONS = {
  cities: 'no personal data',
  city_imports: 'no personal data',
  deleted_account_tokens: 'hashes of random tokens with no owner, and rows expire',
  installation: 'no personal data',
  kysely_migration: 'no personal data',
  kysely_migration_lock: 'no personal data',
  opportunities: 'eraseClubData keeps a title and a date for applicants, and nothing else',
  player_name_words: 'a trigger deletes a word with the last player whose name has it',
  rate_limit_counters: 'keys are HMACs, and rows expire',
  reports: 'kept for 12 months',
  report_messages: 'kept while the report is unresolved or upheld',
  operator_actions: 'kept for 12 months',
  operator_sessions: 'no data of a user',
  banned_emails: 'an HMAC of a suspended user’s email, kept for 12 months',
  form_receipts: 'keys are HMACs, and rows expire',
};

it('has an erasure rule for every table', async () => {
  const { rows } = await sql<{ name: string }>`
    with recursive cascading_tables (oid) as (
      values ('users'::regclass::oid), ('identities'::regclass::oid)
      union
      select conrelid from pg_constraint
      join cascading_tables on confrelid = cascading_tables.oid
      where confdeltype = 'c'
    )
    select relname as name from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and oid not in (select oid from cascading_tables)
  `.execute(server.database);

  expect(rows.map((row) => row.name).sort()).toEqual(Object.keys(ERASURE_EXCEPTIONS).sort());
});
