import { runInTransaction, type AppContext } from '../../context';
import { DAY_MS, getTimestamp } from '../../infrastructure/clock';
import { createKeyedHash, createOpaqueToken, hashToken } from '../auth/opaque-tokens';
import { CommandError } from './command-error';
import { recordOperatorAction } from './operator-log';

const LINK_LIFETIME_MS = DAY_MS;
export const OPERATOR_SESSION_LIFETIME_MS = 7 * DAY_MS;

export async function createOperatorLink(
  context: AppContext,
  operatorName: string,
): Promise<string> {
  const token = createOpaqueToken();
  await context.database
    .insertInto('operatorSessions')
    .values({
      linkTokenHash: hashToken(token),
      operatorName,
      expiresAt: getTimestamp(context.clock, LINK_LIFETIME_MS),
    })
    .execute();
  return `${context.config.publicUrl}/operator/sign-in?token=${token}`;
}

function selectUnexpiredSessions({ database, clock }: AppContext) {
  return database
    .selectFrom('operatorSessions')
    .selectAll()
    .where('expiresAt', '>', getTimestamp(clock));
}

/** Returns undefined when `linkToken` is unknown, expired, revoked or already used. */
export async function findLinkOperatorName(
  context: AppContext,
  linkToken: string,
): Promise<string | undefined> {
  const link = await selectUnexpiredSessions(context)
    .where('linkTokenHash', '=', hashToken(linkToken))
    .where('sessionTokenHash', 'is', null)
    .executeTakeFirst();
  return link?.operatorName;
}

/**
 * Returns the session token, or null when the link is invalid or another browser has used it. The
 * token derives from `browserSecret`, so a form submitted twice gives the same session twice.
 */
export function exchangeOperatorLink(
  context: AppContext,
  linkToken: string,
  browserSecret: string,
): Promise<string | null> {
  const sessionToken = createKeyedHash(context, `operator-session:${linkToken}:${browserSecret}`);
  const sessionTokenHash = hashToken(sessionToken);

  return runInTransaction(context, async (transactionContext) => {
    const link = await selectUnexpiredSessions(transactionContext)
      .where('linkTokenHash', '=', hashToken(linkToken))
      .forUpdate()
      .executeTakeFirst();
    if (link?.sessionTokenHash === sessionTokenHash) return sessionToken;
    if (link?.sessionTokenHash !== null) return null;

    await transactionContext.database
      .updateTable('operatorSessions')
      .set({
        sessionTokenHash,
        expiresAt: getTimestamp(context.clock, OPERATOR_SESSION_LIFETIME_MS),
      })
      .where('linkTokenHash', '=', link.linkTokenHash)
      .execute();
    await recordOperatorAction(
      { ...transactionContext, operatorName: link.operatorName },
      'sign_in',
    );
    return sessionToken;
  });
}

export async function findSessionOperatorName(
  context: AppContext,
  sessionToken: string,
): Promise<string | undefined> {
  const session = await selectUnexpiredSessions(context)
    .where('sessionTokenHash', '=', hashToken(sessionToken))
    .executeTakeFirst();
  return session?.operatorName;
}

export async function endOperatorSession(context: AppContext, sessionToken: string): Promise<void> {
  await context.database
    .deleteFrom('operatorSessions')
    .where('sessionTokenHash', '=', hashToken(sessionToken))
    .execute();
}

/** Ends every session and unused link of `operatorName`. */
export async function revokeOperator(context: AppContext, operatorName: string): Promise<void> {
  await context.database
    .deleteFrom('operatorSessions')
    .where('operatorName', '=', operatorName)
    .returning('operatorName')
    .executeTakeFirstOrThrow(() => new CommandError(`${operatorName} has no session or link.`));
  await recordOperatorAction(context, 'revoke_operator', { note: operatorName });
}
