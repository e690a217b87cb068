import { sql } from 'kysely';

import type { AppContext } from '../../context';
import { getTimestamp } from '../../infrastructure/clock';
import { createKeyedHash } from './opaque-tokens';

function hashEmail(context: AppContext, email: string): string {
  return createKeyedHash(context, `banned-email:${email}`);
}

/** Refuses `email` to any account for the 12 months that the privacy page states. */
export async function banEmail(context: AppContext, email: string): Promise<void> {
  const expiresAt = sql<string>`${getTimestamp(context.clock)}::timestamptz + interval '12 months'`;
  await context.database
    .insertInto('bannedEmails')
    .values({ emailHash: hashEmail(context, email), expiresAt })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ expiresAt }))
    .execute();
}

export async function isEmailBanned(context: AppContext, email: string): Promise<boolean> {
  const ban = await context.database
    .selectFrom('bannedEmails')
    .select('expiresAt')
    .where('emailHash', '=', hashEmail(context, email))
    .where('expiresAt', '>', getTimestamp(context.clock))
    .executeTakeFirst();
  return ban !== undefined;
}
