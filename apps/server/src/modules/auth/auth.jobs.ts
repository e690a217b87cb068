import type { TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';
import { getTimestamp } from '../../infrastructure/clock';
import { sendConfirmationEmail } from './email-confirmation.service';
import { sendPasswordResetEmail } from './password-reset.service';
import { REFRESH_TOKEN_LIFETIME_MS } from './sessions.service';

const EXPIRING_TABLES = [
  'authorizationCodes',
  'bannedEmails',
  'deletedAccountTokens',
  'emailConfirmations',
  'formReceipts',
  'operatorSessions',
  'passwordResetTokens',
  'rateLimitCounters',
  'refreshTokens',
] as const;

export const AUTH_CRONTAB = ['17 3 * * * delete_expired_auth_rows ?fill=1d'];

async function deleteExpiredAuthRows({ database, clock }: AppContext): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', getTimestamp(clock)).execute();
  }
  await database
    .deleteFrom('sessions')
    .where('createdAt', '<=', getTimestamp(clock, -REFRESH_TOKEN_LIFETIME_MS))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('refreshTokens')
            .select('sessionId')
            .whereRef('refreshTokens.sessionId', '=', 'sessions.id'),
        ),
      ),
    )
    .execute();
}

export function createAuthTasks(context: AppContext): TaskList {
  return {
    send_confirmation_email: ({ confirmationId, language }) =>
      sendConfirmationEmail(context, confirmationId, language),
    send_password_reset_email: ({ identityId, language }) =>
      sendPasswordResetEmail(context, identityId, language),
    delete_expired_auth_rows: () => deleteExpiredAuthRows(context),
  };
}
