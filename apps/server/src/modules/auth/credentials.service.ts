import { trimmedStringSchema } from '@lucarne/contracts';
import { z } from 'zod';

import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { isUniqueViolation } from '../../database/errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit, resetRateLimit } from '../../infrastructure/rate-limiter';
import { isEmailBanned } from './banned-emails';
import { hashPassword, verifyPassword } from './passwords';

const MAX_EMAIL_LENGTH = 254;

/** Keyboards with smart punctuation turn the apostrophe of n'golo@ into U+2019. */
export const emailSchema = trimmedStringSchema
  .overwrite((email) => email.replaceAll('’', "'"))
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

export const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1) });
export type Credentials = z.output<typeof credentialsSchema>;

export interface Identity {
  identityId: string;
  passwordHash: string;
  /** Null until a role has been selected. */
  userId: string | null;
  suspendedAt: string | null;
}

/** `email` must have been normalized by `emailSchema`. */
export function findIdentity(context: AppContext, email: string): Promise<Identity | undefined> {
  return context.database
    .selectFrom('identities')
    .leftJoin('users', 'users.authSubject', 'identities.id')
    .select([
      'identities.id as identityId',
      'identities.passwordHash',
      'users.id as userId',
      'users.suspendedAt',
    ])
    .where('identities.email', '=', email)
    .executeTakeFirst();
}

export async function resetPasswordFailures(
  context: AppContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  await resetRateLimit(context, 'passwordFailurePerEmailAndIp', `${email} ${ipAddress}`);
  await resetRateLimit(context, 'passwordFailurePerEmail', email);
}

/**
 * Returns null for an unknown email or a wrong password, and throws `rate_limited` after too many
 * failures. `credentials` must have been parsed by `credentialsSchema`.
 */
export async function verifyCredentials(
  context: AppContext,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<Identity | null> {
  // The attempt is counted before the verification, so concurrent requests share the limit.
  await consumeRateLimit(context, 'passwordFailurePerEmailAndIp', `${email} ${ipAddress}`);
  await consumeRateLimit(context, 'passwordFailurePerEmail', email);
  const identity = await findIdentity(context, email);
  const isPasswordValid = await verifyPassword(identity?.passwordHash, password);
  if (identity === undefined || !isPasswordValid) return null;

  await resetPasswordFailures(context, email, ipAddress);
  return identity;
}

/**
 * Returns null when `email` is registered with another password. The same credentials return the
 * existing identity, because a form is often submitted twice on a slow network.
 */
export async function createIdentity(
  context: AppContext,
  credentials: Credentials,
  ipAddress: string,
): Promise<Identity | null> {
  const passwordHash = await hashPassword(credentials.password);
  const createdRow = await context.database
    .insertInto('identities')
    .values({ email: credentials.email, passwordHash, createdAt: getTimestamp(context.clock) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (createdRow === undefined) return verifyCredentials(context, credentials, ipAddress);
  return { identityId: createdRow.id, passwordHash, userId: null, suspendedAt: null };
}

/** Also revokes every session and link that the previous password could have produced. */
export async function savePasswordHash(
  transaction: Database,
  identityId: string,
  passwordHash: string,
): Promise<void> {
  await transaction
    .updateTable('identities')
    .set({ passwordHash })
    .where('id', '=', identityId)
    .execute();
  await transaction
    .deleteFrom('passwordResetTokens')
    .where('identityId', '=', identityId)
    .execute();
  await transaction.deleteFrom('emailConfirmations').where('identityId', '=', identityId).execute();
  // Deleting codes before sessions waits for an exchange in progress, which creates a session.
  await transaction.deleteFrom('authorizationCodes').where('identityId', '=', identityId).execute();
  await transaction.deleteFrom('sessions').where('identityId', '=', identityId).execute();
}

/** Returns false when another identity has `email`, or it is banned. */
export async function saveEmail(
  context: AppContext,
  identityId: string,
  changes: { email: string; emailConfirmedAt: string | null },
): Promise<boolean> {
  if (await isEmailBanned(context, changes.email)) return false;
  try {
    await runInTransaction(context, async ({ database }) => {
      await database.updateTable('identities').set(changes).where('id', '=', identityId).execute();
      // Whoever reads another address of this account must not be able to take it back.
      await database
        .deleteFrom('passwordResetTokens')
        .where('identityId', '=', identityId)
        .execute();
      await database
        .deleteFrom('emailConfirmations')
        .where('identityId', '=', identityId)
        .where('email', '!=', changes.email)
        .execute();
    });
    return true;
  } catch (error) {
    if (isUniqueViolation(error)) return false;
    throw error;
  }
}
