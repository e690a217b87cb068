import { sql, type RawBuilder } from 'kysely';

import type { AppContext } from '../../src/context';
import { getTimestamp } from '../../src/infrastructure/clock';

const PLAYERS_PER_SCOUT = 25;

function sampleTimestamp(context: AppContext): RawBuilder<string> {
  return sql`${getTimestamp(context.clock)}::timestamptz - random() * interval '1 year'`;
}

/** `pairs` selects a `scout_id`, who has one shortlist, and the `number` of a seeded player. */
async function insertContacts(context: AppContext, pairs: RawBuilder<unknown>): Promise<void> {
  await sql`
    with pairs as (
      select *, ${sampleTimestamp(context)} as created_at from (${pairs}) as pair
    ), new_items as (
      insert into shortlist_items (shortlist_id, player_profile_id, added_at)
      select shortlists.id, md5('profile' || number)::uuid, pairs.created_at
      from pairs join shortlists on owner_user_id = scout_id
    ), new_connections as (
      insert into connections (from_user_id, to_user_id, status, created_at, updated_at)
      select scout_id, md5('user' || number)::uuid,
        case when number % 4 = 0 then 'pending' else 'accepted' end::connection_status,
        created_at, created_at
      from pairs
      returning *
    )
    insert into messages (connection_id, sender_id, body, sent_at)
    select id, from_user_id, 'Are you available for a trial next week?', created_at
    from new_connections where status = 'accepted'
  `.execute(context.database);
}

/** Inserts scouts, and gives each player of `seedPlayers` a connection and a shortlist item. */
export async function seedNetwork(context: AppContext, playerCount: number): Promise<void> {
  const scoutCount = Math.ceil(playerCount / PLAYERS_PER_SCOUT);
  await sql`
    with scouts as (
      insert into users (id, role, display_name, search_name, city_id, country, language,
        created_at, is_verified)
      select md5('scout' || number)::uuid, 'scout', display_name, search_name, city_id, country,
        language, ${sampleTimestamp(context)}, number % 2 = 0
      from generate_series(1, ${scoutCount}::integer) as number
      join users on users.id = md5('user' || number)::uuid
      returning id, created_at
    ), new_profiles as (
      insert into pro_profiles (user_id) select id from scouts
    )
    insert into shortlists (owner_user_id, name, created_at)
    select id, 'Prospects', created_at from scouts
  `.execute(context.database);
  await insertContacts(
    context,
    sql`
      select md5('scout' || 1 + number % ${scoutCount})::uuid as scout_id, number
      from generate_series(1, ${playerCount}::integer) as number
    `,
  );
}

/** Connects `scoutId`, who must have one shortlist, with the first `count` seeded players. */
export function seedScoutContacts(
  context: AppContext,
  scoutId: string,
  count: number,
): Promise<void> {
  return insertContacts(
    context,
    sql`select ${scoutId}::uuid as scout_id, generate_series(1, ${count}::integer) as number`,
  );
}

export async function seedMessages(
  context: AppContext,
  connectionId: string,
  count: number,
): Promise<void> {
  await sql`
    insert into messages (connection_id, sender_id, body, sent_at)
    select id, from_user_id, 'Message ' || number, created_at
    from connections, generate_series(1, ${count}::integer) as number
    where id = ${connectionId}
  `.execute(context.database);
}
