import { selectPublicName, selectUsersWithProfiles } from '../../access/user-summary';
import { isUserActive } from '../../access/user-visibility';
import { runInTransaction, type AppContext } from '../../context';
import { lockUsers } from '../../database/user-lock';
import { getTimestamp } from '../../infrastructure/clock';
import { notifyUsers } from '../notifications/notification-creation';
import { enqueueExportRebuilds } from '../personal-data/related-exports';
import { resolveUserId } from './account-moderation';
import { CommandError } from './command-error';
import { isActionRecorded, recordOperatorAction, type OperatorContext } from './operator-log';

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

const OPERATOR_ACTIONS = {
  verified: 'verify_account',
  refused: 'refuse_verification',
  revoked: 'revoke_verification',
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
  context: OperatorContext,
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
  const { requestId } = await database
    .insertInto('verifications')
    .values({ ...changes, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .returning('requestId')
    .executeTakeFirstOrThrow();
  await notifyUsers(database, [userId], {
    type: NOTIFICATION_TYPES[decision.status],
    senderUserId: null,
    detail: decision.reason ?? undefined,
    createdAt: changes.updatedAt,
  });
  await recordOperatorAction(context, OPERATOR_ACTIONS[decision.status], {
    userId,
    targetId: requestId,
    note: decision.reason,
  });
}

/** Repeating a decision changes nothing. */
async function decideRequest(
  context: OperatorContext,
  requestId: string,
  decision: Decision,
): Promise<void> {
  const isDecided = await runInTransaction(context, async (transactionContext) => {
    const pendingRequest = selectVerificationRequests(transactionContext).where(
      'verifications.requestId',
      '=',
      requestId,
    );
    const request = await pendingRequest.executeTakeFirst();
    if (request === undefined) return false;
    await lockUsers(transactionContext.database, [request.userId]);
    // A change of name or another decision can commit while the lock is awaited.
    if ((await pendingRequest.executeTakeFirst()) === undefined) return false;
    await recordDecision(transactionContext, request.userId, decision);
    return true;
  });
  if (isDecided || (await isActionRecorded(context, OPERATOR_ACTIONS[decision.status], requestId)))
    return;
  throw new CommandError(`Request ${requestId} has been decided, or changed by its author.`);
}

export function approveVerificationRequest(
  context: OperatorContext,
  requestId: string,
): Promise<void> {
  return decideRequest(context, requestId, APPROVAL);
}

/** The user reads `reason`, and can send a new request. */
export function refuseVerificationRequest(
  context: OperatorContext,
  requestId: string,
  reason: string,
): Promise<void> {
  return decideRequest(context, requestId, { status: 'refused', reason });
}

/** Changes nothing when the account is already in the requested state. Returns its user ID. */
async function decideAccount(
  context: OperatorContext,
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

/** Needs no request, and approves a pending one. */
export async function verifyAccount(context: OperatorContext, emailOrId: string): Promise<void> {
  await decideAccount(context, emailOrId, APPROVAL);
}

export async function revokeVerification(
  context: OperatorContext,
  emailOrId: string,
  reason: string | null = null,
): Promise<void> {
  const userId = await decideAccount(context, emailOrId, { status: 'revoked', reason });
  // A finished archive can hold messages and applications of minors.
  await enqueueExportRebuilds(context, userId);
}
