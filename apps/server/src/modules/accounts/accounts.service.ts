import type { Account, CreateAccountInput, UpdateAccountInput } from '@lucarne/contracts';
import { normalizeSearchText } from '@lucarne/geo';
import type { Selectable } from 'kysely';

import type { Caller } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import { getCityNameColumn } from '../../database/city-names';
import type { Database } from '../../database/client';
import type { Users } from '../../database/schema.generated';
import { AppError, createNotFoundError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { getCity } from '../cities/cities.service';
import { endVerificationAfterRename } from '../verification/verification.service';

export async function getAccount(context: AppContext, caller: Caller): Promise<Account> {
  const { lat, lng, ...user } = await context.database
    .selectFrom('users')
    .innerJoin('identities', 'identities.id', 'users.authSubject')
    .innerJoin('cities', 'cities.id', 'users.cityId')
    .select([
      'users.id',
      'identities.email',
      'users.role',
      'users.displayName',
      'users.isVerified',
      'users.country',
      'users.cityId',
      'users.language',
      'users.createdAt',
      `${getCityNameColumn(caller.language)} as city`,
      'cities.lat',
      'cities.lng',
    ])
    .where('identities.id', '=', caller.identityId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { ...user, geo: { lat, lng } };
}

async function insertEmptyProfile(database: Database, user: Selectable<Users>): Promise<void> {
  const { id: userId, cityId, country, searchName } = user;
  if (user.role === 'player') {
    await database
      .insertInto('playerProfiles')
      .values({ userId, searchName, cityId, country, updatedAt: user.createdAt })
      .execute();
  } else if (user.role === 'club') {
    await database
      .insertInto('clubs')
      .values({ ownerUserId: userId, name: user.displayName, cityId })
      .execute();
  } else {
    await database.insertInto('proProfiles').values({ userId }).execute();
  }
}

export async function createAccount(
  context: AppContext,
  caller: Caller,
  input: CreateAccountInput,
): Promise<Account> {
  const city = await getCity(context.database, input.cityId);
  const searchName = normalizeSearchText(input.displayName);
  await runInTransaction(context, async ({ database }) => {
    const user = await database
      .insertInto('users')
      .values({
        ...input,
        authSubject: caller.identityId,
        searchName,
        country: city.country,
        ...(input.role === 'club' && { clubSearchName: searchName, clubCountry: city.country }),
        createdAt: getTimestamp(context.clock),
      })
      .onConflict((conflict) => conflict.column('authSubject').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new AppError('account_already_exists'));
    await insertEmptyProfile(database, user);
  });
  return getAccount(context, caller);
}

export async function updateAccount(
  context: AppContext,
  caller: Caller,
  { displayName, cityId, language }: UpdateAccountInput,
): Promise<Account> {
  const city = cityId ? await getCity(context.database, cityId) : null;
  const changes = {
    ...(displayName && { displayName, searchName: normalizeSearchText(displayName) }),
    ...(city && { cityId: city.id, country: city.country }),
    ...(language && { language }),
  };

  if (Object.keys(changes).length === 0) return getAccount(context, caller);

  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    const stored = await database
      .selectFrom('users')
      .select(['id', 'role', 'displayName'])
      .where('authSubject', '=', caller.identityId)
      // The name and the city are key columns, so their update takes this lock too.
      .forUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    await database.updateTable('users').set(changes).where('id', '=', stored.id).execute();
    // A club is verified under the club's name, not its account holder's.
    if (stored.role !== 'club' && displayName && displayName !== stored.displayName) {
      await endVerificationAfterRename(transactionContext, stored.id);
    }
    return getAccount(transactionContext, caller);
  });
}
