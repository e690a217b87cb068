import type { ProProfile, ProProfileInput } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';

export function getProProfile(context: AppContext, userId: string): Promise<ProProfile> {
  return context.database
    .selectFrom('proProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function saveProProfile(
  context: AppContext,
  userId: string,
  input: ProProfileInput,
): Promise<ProProfile> {
  return context.database
    .updateTable('proProfiles')
    .set(input)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
}
