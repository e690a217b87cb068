import { LEVELS, POSITIONS, type ApplicationStatus } from '@lucarne/contracts';
import { sql } from 'kysely';

import type { AppContext } from '../src/context';
import { getTimestamp } from '../src/infrastructure/clock';
import { CITY_IDS } from './cities';

/**
 * Inserts `applicantCount` public adult players, "Applicant 1" and so on, each with one application
 * and one history entry, in one statement. They cannot sign in. Returns the application IDs.
 */
export async function insertTestApplicants(
  context: AppContext,
  opportunityId: string,
  applicantCount: number,
  status: ApplicationStatus = 'submitted',
): Promise<string[]> {
  const { rows } = await sql<{ applicationId: string }>`
    with applicants as (
      select
        gen_random_uuid() as user_id,
        'Applicant ' || index as display_name,
        (${POSITIONS}::text[])[1 + index % ${POSITIONS.length}] as position,
        (${LEVELS}::football_level[])[1 + index / ${POSITIONS.length} % ${LEVELS.length}] as level,
        date '2005-01-01' - index % 2000 as birth_date,
        ${getTimestamp(context.clock)}::timestamptz - index * interval '1 second' as created_at
      from generate_series(1, ${applicantCount}) as index
    ), new_users as (
      insert into users (id, role, display_name, search_name, city_id, country, language, created_at)
      select user_id, 'player', display_name, lower(display_name), ${CITY_IDS.lyon}, 'FR', 'en', created_at
      from applicants
    ), new_profiles as (
      insert into player_profiles (
        user_id, search_name, city_id, country, birth_date, nationality, positions, strong_foot,
        level, updated_at
      )
      select
        user_id, lower(display_name), ${CITY_IDS.lyon}, 'FR', birth_date, 'FR', array[position], 'right',
        level, created_at
      from applicants
      returning id, updated_at
    ), new_applications as (
      insert into applications (opportunity_id, player_profile_id, status, created_at)
      select ${opportunityId}, id, ${status}, updated_at from new_profiles
      returning id, status, created_at
    )
    insert into application_history_entries (application_id, status, created_at)
    select id, status, created_at from new_applications
    returning application_id
  `.execute(context.database);
  return rows.map((row) => row.applicationId);
}
