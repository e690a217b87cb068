import { calculateAge, idSchema, MINIMUM_AGE } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { emailSchema } from '../auth/credentials.service';
import { CommandError } from './command-error';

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

export async function setSuspension(
  context: AppContext,
  emailOrId: string,
  isSuspended: boolean,
): Promise<void> {
  await context.database
    .updateTable('users')
    .set({ suspendedAt: isSuspended ? getTimestamp(context.clock) : null })
    .where('id', '=', await resolveUserId(context, emailOrId))
    .execute();
}

export async function correctBirthDate(
  context: AppContext,
  emailOrId: string,
  birthDate: string,
): Promise<void> {
  if (calculateAge(birthDate, getCurrentDate(context.clock)) < MINIMUM_AGE) {
    throw new CommandError(`The birth date ${birthDate} gives an age below ${MINIMUM_AGE}.`);
  }
  await context.database
    .updateTable('playerProfiles')
    .set({ birthDate, updatedAt: getTimestamp(context.clock) })
    .where('userId', '=', await resolveUserId(context, emailOrId))
    .where('birthDate', 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new CommandError(`${emailOrId} has no saved player profile.`));
}
