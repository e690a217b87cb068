import { randomUUID } from 'node:crypto';

import type { Account, CreateAccountInput, Role } from '@lucarne/contracts';

import { createAccessToken } from '../src/access/access-tokens';
import type { AppContext } from '../src/context';
import { getTimestamp } from '../src/infrastructure/clock';
import { CITY_IDS } from './cities';
import { createTestClient, requireSuccess, type TestClient } from './test-client';

export interface TestIdentity {
  identityId: string;
  sessionId: string;
  email: string;
  /** Signs a new access token for each request, so it stays valid when the clock moves. */
  client: TestClient;
}

export interface TestUser extends TestIdentity {
  account: Account;
}

/** A signed-in identity with no role. It has no usable password, because hashing one is slow. */
export async function createTestIdentity(
  context: AppContext,
  email = `${randomUUID()}@lucarne.example`,
): Promise<TestIdentity> {
  const createdAt = getTimestamp(context.clock);
  const { id: identityId } = await context.database
    .insertInto('identities')
    .values({ email, passwordHash: '', createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: sessionId } = await context.database
    .insertInto('sessions')
    .values({ identityId, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const client = createTestClient(context.config.publicUrl, () => ({
    authorization: `Bearer ${createAccessToken(context, sessionId)}`,
  }));
  return { identityId, sessionId, email, client };
}

/** Writes the state directly, so no notification follows. */
export async function setTestVerification(
  context: AppContext,
  user: TestUser,
  isVerified: boolean,
): Promise<TestUser> {
  await context.database
    .updateTable('users')
    .set({ isVerified })
    .where('id', '=', user.account.id)
    .execute();
  const status = isVerified ? 'verified' : 'revoked';
  await context.database
    .insertInto('verifications')
    .values({ userId: user.account.id, status, updatedAt: getTimestamp(context.clock) })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ status }))
    .execute();
  return { ...user, account: { ...user.account, isVerified } };
}

type TestUserOptions = Partial<CreateAccountInput> & {
  role: Role;
  email?: string;
  isVerified?: boolean;
};

/** A user who has selected a role and whose profile is still empty. */
export async function createTestUser(
  context: AppContext,
  { email, isVerified, ...input }: TestUserOptions,
): Promise<TestUser> {
  const identity = await createTestIdentity(context, email);
  const account = await requireSuccess(
    identity.client.post<Account>('/account', {
      role: input.role,
      displayName: input.displayName ?? `Test ${input.role}`,
      cityId: input.cityId ?? CITY_IDS.lyon,
      language: input.language ?? 'en',
    }),
  );
  const user = { ...identity, account };
  return isVerified ? setTestVerification(context, user, true) : user;
}
