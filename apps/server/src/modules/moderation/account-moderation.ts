import { calculateAge, idSchema, MINIMUM_AGE } from '@lucarne/contracts';

import { selectPublicName, selectUsersWithProfiles } from '../../access/user-summary';
import { runInTransaction, type AppContext } from '../../context';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { emailSchema, findIdentity } from '../auth/credentials.service';
import { createPasswordResetLink } from '../auth/password-reset.service';
import { notifyUsers } from '../notifications/notification-creation';
import { CommandError } from './command-error';
import { recordOperatorAction, type OperatorContext } from './operator-log';

/** A report gives the operator a user ID, and a support request gives an email. */
export async function resolveUserId(context: AppContext, emailOrId: string): Promise<string> {
  const { data: userId = null } = idSchema.safeParse(emailOrId);
  const { data: email = null } = emailSchema.safeParse(emailOrId);
  const user = await context.database
    .selectFrom('users')
    .innerJoin('identities', 'identities.id', 'users.authSubject')
    .select('users.id')
    .where((eb) => (userId === null ? eb('email', '=', email) : eb('users.id', '=', userId)))
    .executeTakeFirstOrThrow(() => new CommandError(`No user has the email or ID ${emailOrId}.`));
  return user.id;
}

/** An ended connection counts too: the conversation may have moved to another app. */
async function warnContacts({ database, clock }: AppContext, userId: string): Promise<void> {
  const { role, name } = await selectUsersWithProfiles(database)
    .select(['users.role', selectPublicName().as('name')])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  if (role === 'player') return;

  const connections = database.selectFrom('connections').where('status', '=', 'accepted');
  const applicants = database
    .selectFrom('applications')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .select('playerProfiles.userId as id')
    .where('clubs.ownerUserId', '=', userId)
    .where('applications.status', 'not in', ['rejected', 'withdrawn']);
  const contacts = await applicants
    .union(connections.select('toUserId as id').where('fromUserId', '=', userId))
    .union(connections.select('fromUserId as id').where('toUserId', '=', userId))
    .execute();
  await notifyUsers(
    database,
    contacts.map((contact) => contact.id),
    {
      type: 'contact_suspended',
      senderUserId: null,
      subjectId: userId,
      detail: name,
      createdAt: getTimestamp(clock),
    },
  );
}

export async function suspendAccount(
  context: OperatorContext,
  emailOrId: string,
  note: string | null = null,
): Promise<void> {
  const userId = await resolveUserId(context, emailOrId);
  await runInTransaction(context, async (transactionContext) => {
    const { database, clock } = transactionContext;
    const user = await database
      .updateTable('users')
      .set({ suspendedAt: getTimestamp(clock) })
      .where('id', '=', userId)
      .where('suspendedAt', 'is', null)
      .returning('authSubject')
      .executeTakeFirst();
    if (user === undefined) return;

    // A pending change of email would free the address for a new account.
    await database
      .deleteFrom('emailConfirmations')
      .where('identityId', '=', user.authSubject)
      .execute();
    await warnContacts(transactionContext, userId);
    await recordOperatorAction(transactionContext, 'suspend_account', { userId, note });
  });
}

export async function restoreAccount(context: OperatorContext, emailOrId: string): Promise<void> {
  const userId = await resolveUserId(context, emailOrId);
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    const user = await database
      .updateTable('users')
      .set({ suspendedAt: null })
      .where('id', '=', userId)
      .where('suspendedAt', 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (user === undefined) return;

    await database
      .deleteFrom('notifications')
      .where('type', '=', 'contact_suspended')
      .where('subjectId', '=', userId)
      .execute();
    await recordOperatorAction(transactionContext, 'restore_account', { userId });
  });
}

export async function createResetLink(context: OperatorContext, email: string): Promise<string> {
  const link = await createPasswordResetLink(context, email);
  if (link === null) throw new CommandError(`No account has the email ${email}.`);
  const identity = await findIdentity(context, emailSchema.parse(email));
  await recordOperatorAction(context, 'create_reset_link', { userId: identity?.userId });
  return link;
}

export async function correctBirthDate(
  context: OperatorContext,
  emailOrId: string,
  birthDate: string,
): Promise<void> {
  if (calculateAge(birthDate, getCurrentDate(context.clock)) < MINIMUM_AGE) {
    throw new CommandError(`The birth date ${birthDate} gives an age below ${MINIMUM_AGE}.`);
  }
  const userId = await resolveUserId(context, emailOrId);
  await runInTransaction(context, async (transactionContext) => {
    await transactionContext.database
      .updateTable('playerProfiles')
      .set({ birthDate, updatedAt: getTimestamp(context.clock) })
      .where('userId', '=', userId)
      .where('birthDate', 'is not', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new CommandError(`${emailOrId} has no saved player profile.`));
    await recordOperatorAction(transactionContext, 'correct_birth_date', { userId });
  });
}
