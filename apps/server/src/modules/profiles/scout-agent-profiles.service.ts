import type { ScoutAgentProfile, ScoutAgentProfileInput } from '@lucarne/contracts';
import { normalizeSearchText } from '@lucarne/geo';

import { runInTransaction, type AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { endVerificationAfterRename } from '../verification/verification.service';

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
  changes: Partial<ScoutAgentProfileInput>,
): Promise<ScoutAgentProfile> {
  if (Object.keys(changes).length === 0) return getScoutAgentProfile(context, userId);
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    if (changes.organisation !== undefined) {
      await database
        .updateTable('users')
        .set({ organisationSearchName: normalizeSearchText(changes.organisation ?? '') })
        .where('id', '=', userId)
        .execute();
      const stored = await getScoutAgentProfile(transactionContext, userId);
      if (changes.organisation !== stored.organisation) {
        await endVerificationAfterRename(transactionContext, userId);
      }
    }
    return database
      .updateTable('proProfiles')
      .set(changes)
      .where('userId', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow(createNotFoundError);
  });
}
