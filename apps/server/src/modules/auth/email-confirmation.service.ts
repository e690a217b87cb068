import type { Language } from '@lucarne/contracts';

import type { Caller } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import { AppError } from '../../errors';
import { DAY_MS, getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { EMAIL_CONFIRMATION_TEXT } from '../../locales/email-confirmation';
import { saveEmail } from './credentials.service';
import { createOpaqueToken, hashToken } from './opaque-tokens';

const LINK_LIFETIME_MS = DAY_MS;

/**
 * Has a link sent to the caller's address, or to `newEmail`, which replaces that address once the
 * link is used. Earlier links stay valid, since the first email often arrives after a second request.
 */
export async function requestEmailConfirmation(
  context: AppContext,
  { identityId, language }: Pick<Caller, 'identityId' | 'language'>,
  newEmail?: string,
): Promise<void> {
  await consumeRateLimit(context, 'emailConfirmation', identityId);
  await runInTransaction(context, async ({ database, clock, jobQueue }) => {
    const { email } = await database
      .selectFrom('identities')
      .select('email')
      .where('id', '=', identityId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new AppError('unauthenticated'));
    const { id: confirmationId } = await database
      .insertInto('emailConfirmations')
      .values({
        identityId,
        email: newEmail ?? email,
        expiresAt: getTimestamp(clock, LINK_LIFETIME_MS),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await jobQueue.addJob(
      database,
      'send_confirmation_email',
      { confirmationId, language },
      { maxAttempts: 8 },
    );
  });
}

export async function sendConfirmationEmail(
  context: AppContext,
  confirmationId: string,
  language: Language,
): Promise<void> {
  if (context.mailer === null) throw new Error('SMTP_URL is set for the API but not the worker');
  const token = createOpaqueToken();
  const confirmation = await context.database
    .updateTable('emailConfirmations')
    .set({ tokenHash: hashToken(token) })
    .where('id', '=', confirmationId)
    .returning('email')
    .executeTakeFirst();
  if (confirmation === undefined) return;

  const link = `${context.config.publicUrl}/auth/confirm-email?token=${token}&ui_locales=${language}`;
  const { subject, introduction, conclusion } = EMAIL_CONFIRMATION_TEXT[language].email;
  await context.mailer.sendEmail({
    to: confirmation.email,
    subject,
    text: `${introduction}\n\n${link}\n\n${conclusion}\n`,
  });
}

/** Returns undefined when `token` is unknown or expired. */
export function findEmailConfirmation(context: AppContext, token: string) {
  return context.database
    .selectFrom('emailConfirmations')
    .select(['identityId', 'email'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', getTimestamp(context.clock))
    .executeTakeFirst();
}

/** The link stays valid, so a form that is submitted twice gets the same answer twice. */
export async function confirmEmail(
  context: AppContext,
  token: string,
): Promise<'confirmed' | 'invalidLink' | 'emailTaken'> {
  const confirmation = await findEmailConfirmation(context, token);
  if (confirmation === undefined) return 'invalidLink';
  const { identityId, email } = confirmation;
  const emailConfirmedAt = getTimestamp(context.clock);
  const isSaved = await saveEmail(context, identityId, { email, emailConfirmedAt });
  return isSaved ? 'confirmed' : 'emailTaken';
}
