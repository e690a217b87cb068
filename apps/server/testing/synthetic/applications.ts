import { sql } from 'kysely';

import type { AppContext } from '../../src/context';

/**
 * Gives each player of `seedPlayers` one application to an opportunity of `seedOpportunities`, with
 * its history entry and the club's notification.
 */
export async function seedApplications(
  context: AppContext,
  playerCount: number,
  opportunityCount: number,
): Promise<void> {
  await sql`
    with submissions as (
      select md5('application' || number)::uuid as id, md5('profile' || number)::uuid as profile_id,
        md5('user' || number)::uuid as user_id, opportunities.id as opportunity_id, owner_user_id,
        created_at + number * interval '1 second' as created_at
      from generate_series(1, ${playerCount}::integer) as number
      join opportunities
        on opportunities.id = md5('opportunity' || 1 + number % ${opportunityCount})::uuid
      join clubs on clubs.id = club_id
    ), new_applications as (
      insert into applications (id, opportunity_id, player_profile_id, created_at)
      select id, opportunity_id, profile_id, created_at from submissions
    ), new_history_entries as (
      insert into application_history_entries (application_id, status, created_at)
      select id, 'submitted', created_at from submissions
    )
    insert into notifications (user_id, sender_user_id, type, application_id, created_at)
    select owner_user_id, user_id, 'application_submitted', id, created_at from submissions
  `.execute(context.database);
}
