import type { ScoutAgentProfile, ScoutAgentProfileInput } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';

export function getScoutAgentProfile(
  context: AppContext,
  userId: string,
): Promise<ScoutAgentProfile> {
  return context.database
    .selectFrom('proProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function saveScoutAgentProfile(
  context: AppContext,
  userId: string,
  input: ScoutAgentProfileInput,
): Promise<ScoutAgentProfile> {
  return context.database
    .updateTable('proProfiles')
    .set(input)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
}
