import { selectPublicName, selectUsersWithProfiles } from '../../access/user-summary';
import { isUserActive } from '../../access/user-visibility';
import { runInTransaction, type AppContext } from '../../context';
import { lockUsers } from '../../database/user-lock';
import { getTimestamp } from '../../infrastructure/clock';
import { notifyUsers } from '../notifications/notification-creation';
import { enqueueExportRebuilds } from '../personal-data/related-exports';
import { resolveUserId } from './account-moderation';
import { CommandError } from './command-error';

interface Decision {
  status: 'verified' | 'refused' | 'revoked';
  reason: string | null;
}

const APPROVAL: Decision = { status: 'verified', reason: null };

const NOTIFICATION_TYPES = {
  verified: 'verification_approved',
  refused: 'verification_refused',
  revoked: 'verification_revoked',
} as const;

/** The pending requests, oldest first. `reason` is that of an earlier refusal or revocation. */
export function selectVerificationRequests(context: AppContext) {
  return selectUsersWithProfiles(context.database)
    .innerJoin('verifications', 'verifications.userId', 'users.id')
    .innerJoin('identities', 'identities.id', 'users.authSubject')
    .selectAll('verifications')
    .select([
      selectPublicName().as('displayName'),
      'users.role',
      'proProfiles.organisation',
      'cities.nameEn as city',
      'cities.country',
      'identities.email',
      'identities.emailConfirmedAt',
    ])
    .where('verifications.status', '=', 'pending')
    .where(isUserActive())
    .orderBy('verifications.updatedAt');
}

/** `context.database` must be a transaction that has locked `userId`. */
async function recordDecision(
  context: AppContext,
  userId: string,
  decision: Decision,
): Promise<void> {
  const { database, clock } = context;
  const changes = { ...decision, updatedAt: getTimestamp(clock) };
  await database
    .updateTable('users')
    .set({ isVerified: decision.status === 'verified' })
    .where('id', '=', userId)
    .execute();
  await database
    .insertInto('verifications')
    .values({ ...changes, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .execute();
  await notifyUsers(database, [userId], {
    type: NOTIFICATION_TYPES[decision.status],
    senderUserId: null,
    detail: decision.reason ?? undefined,
    createdAt: changes.updatedAt,
  });
}

function decideRequest(
  context: AppContext,
  requestId: string,
  decision: Decision,
): Promise<string> {
  return runInTransaction(context, async (transactionContext) => {
    const getPendingRequest = () =>
      selectVerificationRequests(transactionContext)
        .where('verifications.requestId', '=', requestId)
        .executeTakeFirstOrThrow(
          () =>
            new CommandError(`Request ${requestId} has been decided, or changed by its author.`),
        );
    const { userId } = await getPendingRequest();
    await lockUsers(transactionContext.database, [userId]);
    // A change of name can commit while the lock is awaited.
    await getPendingRequest();
    await recordDecision(transactionContext, userId, decision);
    return userId;
  });
}

/** Returns the ID of the user. */
export function approveVerificationRequest(
  context: AppContext,
  requestId: string,
): Promise<string> {
  return decideRequest(context, requestId, APPROVAL);
}

/** Returns the ID of the user, who reads `reason` and can send a new request. */
export function refuseVerificationRequest(
  context: AppContext,
  requestId: string,
  reason: string,
): Promise<string> {
  return decideRequest(context, requestId, { status: 'refused', reason });
}

/** Changes nothing when the account is already in the requested state. */
async function decideAccount(
  context: AppContext,
  emailOrId: string,
  decision: Decision,
): Promise<string> {
  const userId = await resolveUserId(context, emailOrId);
  await runInTransaction(context, async (transactionContext) => {
    await lockUsers(transactionContext.database, [userId]);
    const { role, isVerified } = await transactionContext.database
      .selectFrom('users')
      .select(['role', 'isVerified'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (role === 'player') throw new CommandError(`${emailOrId} is not a club, scout or agent.`);
    if (isVerified === (decision.status === 'verified')) return;
    await recordDecision(transactionContext, userId, decision);
  });
  return userId;
}

/** Needs no request, and approves a pending one. Returns the ID of the user. */
export function verifyAccount(context: AppContext, emailOrId: string): Promise<string> {
  return decideAccount(context, emailOrId, APPROVAL);
}

/** Returns the ID of the user. */
export async function revokeVerification(
  context: AppContext,
  emailOrId: string,
  reason: string | null = null,
): Promise<string> {
  const userId = await decideAccount(context, emailOrId, { status: 'revoked', reason });
  // A finished archive can hold messages and applications of minors.
  await enqueueExportRebuilds(context, userId);
  return userId;
}
