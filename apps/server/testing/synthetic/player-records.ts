import { sql } from 'kysely';

import type { AppContext } from '../../src/context';
import { getTimestamp } from '../../src/infrastructure/clock';

/** Gives a share of the players of `seedPlayers` a row in each table that no other seed fills. */
export async function seedPlayerRecords(context: AppContext, playerCount: number): Promise<void> {
  await sql`
    with players as (
      select number, md5('user' || number)::uuid as id, md5('profile' || number)::uuid as profile_id,
        md5('user' || number - 1)::uuid as other_id, ${getTimestamp(context.clock)}::timestamptz as now
      from generate_series(4, ${playerCount}::integer, 4) as number
    ), new_identities as (
      insert into identities (id, email, password_hash, created_at)
      select id, id || '@lucarne.example', '', now from players
    ), new_sessions as (
      insert into sessions (id, identity_id, created_at) select id, id, now from players
    ), new_refresh_tokens as (
      insert into refresh_tokens (token_hash, session_id, generation, expires_at)
      select md5('token' || number), id, 1, now + interval '30 days' from players
    ), new_career_entries as (
      insert into career_entries (profile_id, sort_index, club_name, from_year, positions)
      select profile_id, sort_index, 'FC Confluence', 2020 + sort_index, '{ST}'
      from players, generate_series(0, 2) as sort_index
    ), new_blocks as (
      insert into blocks (blocker_user_id, blocked_user_id, created_at)
      select id, other_id, now from players where number % 40 = 0
    ), new_reports as (
      insert into reports (reporter_user_id, reported_user_id, target_type, target_id, reason,
        reported_text, created_at)
      select id, other_id, 'user', other_id, 'spam', '', now from players where number % 100 = 0
    ), new_exports as (
      insert into deletion_requests (user_id, kind, status, expires_at, created_at)
      select id, 'export', 'done', now + interval '1 day', now from players where number % 200 = 0
    )
    insert into video_renditions (video_id, resolution, size_bytes)
    select id, '720p', size_bytes from videos where status = 'ready'
  `.execute(context.database);
}
