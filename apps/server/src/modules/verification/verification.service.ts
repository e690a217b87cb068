import { randomUUID } from 'node:crypto';

import type { Verification, VerificationInput } from '@lucarne/contracts';

import { runInTransaction, type AppContext } from '../../context';
import { lockUsers } from '../../database/user-lock';
import { AppError, createNotFoundError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { enqueueSupportEmail } from '../support/support-emails';

export async function getVerification(context: AppContext, userId: string): Promise<Verification> {
  const { status, emailConfirmedAt, ...verification } = await context.database
    .selectFrom('users')
    .innerJoin('identities', 'identities.id', 'users.authSubject')
    .leftJoin('verifications', 'verifications.userId', 'users.id')
    .select([
      'identities.emailConfirmedAt',
      'verifications.status',
      'verifications.licenceNumber',
      'verifications.webPage',
      'verifications.confirmationMethod',
      'verifications.reason',
      'verifications.updatedAt',
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...verification,
    status: status ?? 'none',
    needsEmailConfirmation: context.mailer !== null && emailConfirmedAt === null,
  };
}

function isRepeatedRequest(stored: Verification, input: VerificationInput): boolean {
  return (
    stored.status === 'pending' &&
    stored.licenceNumber === input.licenceNumber &&
    stored.webPage === input.webPage &&
    stored.confirmationMethod === input.confirmationMethod
  );
}

export function requestVerification(
  context: AppContext,
  userId: string,
  input: VerificationInput,
): Promise<Verification> {
  return runInTransaction(context, async (transactionContext) => {
    const { database, clock } = transactionContext;
    await lockUsers(database, [userId]);
    const stored = await getVerification(transactionContext, userId);
    if (stored.status === 'verified' || isRepeatedRequest(stored, input)) return stored;
    if (stored.needsEmailConfirmation) throw new AppError('email_not_confirmed');
    await consumeRateLimit(transactionContext, 'verificationRequest', userId);

    const request = {
      ...input,
      requestId: randomUUID(),
      status: 'pending' as const,
      updatedAt: getTimestamp(clock),
    };
    await database
      .insertInto('verifications')
      .values({ ...request, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(request))
      .execute();
    await enqueueSupportEmail(transactionContext, {
      subject: 'New verification request',
      pagePath: '/operator/verifications',
    });
    return getVerification(transactionContext, userId);
  });
}

/**
 * Call it in the transaction that changes the public name or the organisation of `userId`. It also
 * ends a pending request, whose evidence is about the previous name.
 */
export async function endVerificationAfterRename(
  { database, clock }: AppContext,
  userId: string,
): Promise<void> {
  await database.updateTable('users').set({ isVerified: false }).where('id', '=', userId).execute();
  await database
    .updateTable('verifications')
    .set({ status: 'renamed', updatedAt: getTimestamp(clock) })
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'verified'])
    .execute();
}
