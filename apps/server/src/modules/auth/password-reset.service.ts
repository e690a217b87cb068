import type { Language } from '@lucarne/contracts';
import type { FastifyRequest } from 'fastify';

import { runInTransaction, type AppContext } from '../../context';
import { DAY_MS, getTimestamp, HOUR_MS } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { AUTH_TEXT } from '../../locales/auth';
import {
  emailSchema,
  findIdentity,
  resetPasswordFailures,
  savePasswordHash,
} from './credentials.service';
import { hasFormReceipt, saveFormReceipt } from './form-receipts';
import { createOpaqueToken, hashToken } from './opaque-tokens';
import { hashPassword } from './passwords';

const EMAILED_LINK_LIFETIME_MS = HOUR_MS;
const OPERATOR_LINK_LIFETIME_MS = DAY_MS;

async function issueResetLink(
  context: AppContext,
  identityId: string,
  lifetimeMs: number,
): Promise<string> {
  const token = createOpaqueToken();
  await context.database
    .insertInto('passwordResetTokens')
    .values({
      tokenHash: hashToken(token),
      identityId,
      expiresAt: getTimestamp(context.clock, lifetimeMs),
    })
    .execute();
  return `${context.config.publicUrl}/auth/reset-password?token=${token}`;
}

/** A link for the operator, valid for 24 hours. Returns null when no account has `email`. */
export async function createPasswordResetLink(
  context: AppContext,
  email: string,
): Promise<string | null> {
  const { data: normalizedEmail } = emailSchema.safeParse(email);
  const identity = normalizedEmail && (await findIdentity(context, normalizedEmail));
  return identity ? issueResetLink(context, identity.identityId, OPERATOR_LINK_LIFETIME_MS) : null;
}

/** A job sends the email, so neither SMTP latency nor an SMTP error reveals that `email` exists. */
export async function requestPasswordReset(
  context: AppContext,
  email: string,
  language: Language,
): Promise<void> {
  await consumeRateLimit(context, 'passwordResetPerEmail', email);
  const identity = await findIdentity(context, email);
  if (identity === undefined) return;
  await context.jobQueue.addJob(
    context.database,
    'send_password_reset_email',
    { identityId: identity.identityId, language },
    { priority: -10, maxAttempts: 8 },
  );
}

export async function sendPasswordResetEmail(
  context: AppContext,
  identityId: string,
  language: Language,
): Promise<void> {
  if (context.mailer === null) throw new Error('SMTP_URL is set for the API but not the worker');
  const identity = await context.database
    .selectFrom('identities')
    .select('email')
    .where('id', '=', identityId)
    .executeTakeFirst();
  if (identity === undefined) return;

  const link = await issueResetLink(context, identityId, EMAILED_LINK_LIFETIME_MS);
  const { subject, introduction, conclusion } = AUTH_TEXT[language].resetEmail;
  await context.mailer.sendEmail({
    to: identity.email,
    subject,
    text: `${introduction}\n\n${link}&ui_locales=${language}\n\n${conclusion}\n`,
  });
}

function selectResetIdentity(context: AppContext, token: string) {
  return context.database
    .selectFrom('identities')
    .innerJoin('passwordResetTokens', 'passwordResetTokens.identityId', 'identities.id')
    .select(['identities.id', 'identities.email'])
    .where('passwordResetTokens.tokenHash', '=', hashToken(token))
    .where('passwordResetTokens.expiresAt', '>', getTimestamp(context.clock));
}

/** Returns undefined when `token` is unknown, expired or already used. */
export async function findResetEmail(
  context: AppContext,
  token: string,
): Promise<string | undefined> {
  const identity = await selectResetIdentity(context, token).executeTakeFirst();
  return identity?.email;
}

/** Returns false when `token` is unknown, expired or used by another submission. */
export async function resetPassword(
  context: AppContext,
  request: FastifyRequest,
  token: string,
  password: string,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  const email = await runInTransaction(context, async (transactionContext) => {
    const identity = await selectResetIdentity(transactionContext, token)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (identity === undefined) return null;

    await savePasswordHash(transactionContext.database, identity.id, passwordHash);
    await saveFormReceipt(transactionContext, request);
    return identity.email;
  });
  if (email === null) return hasFormReceipt(context, request);

  await resetPasswordFailures(context, email, request.ip);
  return true;
}
