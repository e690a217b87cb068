import type { Club, ClubInput } from '@lucarne/contracts';

import type { AppContext } from '../src/context';
import { CITY_IDS } from './cities';
import { requireSuccess } from './test-client';
import { createTestUser, type TestUser } from './users';

export interface TestClub extends TestUser {
  profile: Club;
}

export const CLUB_INPUT: ClubInput = {
  name: 'FC Confluence',
  kind: 'club',
  cityId: CITY_IDS.lyon,
  level: 'semi-pro',
  description: '',
  logoId: null,
};

/** A club account with a saved profile. */
export async function createTestClub(
  context: AppContext,
  {
    email,
    isVerified,
    ...fields
  }: Partial<ClubInput> & { email?: string; isVerified?: boolean } = {},
): Promise<TestClub> {
  const input = { ...CLUB_INPUT, ...fields };
  const account = { displayName: input.name, cityId: input.cityId, email, isVerified };
  const user = await createTestUser(context, { role: 'club', ...account });
  return { ...user, profile: await requireSuccess(user.client.put<Club>('/club', input)) };
}
