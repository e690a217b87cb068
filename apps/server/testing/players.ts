import type { createPlayerProfileInputSchema, PlayerProfile, ShareLink } from '@lucarne/contracts';
import type { z } from 'zod';

import type { AppContext } from '../src/context';
import { requireSuccess, type TestClient } from './test-client';
import { createTestUser, type TestUser } from './users';

export type ProfileFields = z.input<ReturnType<typeof createPlayerProfileInputSchema>>;

export type TestPlayerOptions = Partial<ProfileFields> &
  Omit<Parameters<typeof createTestUser>[1], 'role'>;

export interface TestPlayer extends TestUser {
  profile: PlayerProfile;
}

/** The required fields of a public adult profile. */
export const PROFILE_INPUT: ProfileFields = {
  birthDate: '2005-03-10',
  nationality: 'FR',
  positions: ['ST'],
  strongFoot: 'right',
  level: 'amateur',
  available: true,
  visibility: 'public',
};

/** Saves `PROFILE_INPUT` and `fields`. */
export function saveTestProfile(
  client: TestClient,
  fields: Partial<ProfileFields> = {},
): Promise<PlayerProfile> {
  return requireSuccess(client.put<PlayerProfile>('/profile', { ...PROFILE_INPUT, ...fields }));
}

/** Changes `fields` and keeps the rest of the saved profile. */
export function updateTestProfile(
  client: TestClient,
  fields: Partial<ProfileFields>,
): Promise<PlayerProfile> {
  return requireSuccess(client.put<PlayerProfile>('/profile', fields));
}

/** A player with a saved profile. */
export async function createTestPlayer(
  context: AppContext,
  { displayName, cityId, language, email, ...fields }: TestPlayerOptions = {},
): Promise<TestPlayer> {
  const account = { displayName, cityId, language, email };
  const user = await createTestUser(context, { role: 'player', ...account });
  return { ...user, profile: await saveTestProfile(user.client, fields) };
}

export async function createTestShareToken(client: TestClient): Promise<string> {
  const { url } = await requireSuccess(client.post<ShareLink>('/profile/share-link'));
  return url.slice(url.lastIndexOf('/') + 1);
}
