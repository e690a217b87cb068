import { describe, expect, it } from 'vitest';

import { createTestPlayer, updateTestProfile } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

describe('guardianConsent', () => {
  const MINOR = { birthDate: '2015-01-01', guardianConsent: { guardianName: 'Aya Koné' } };

  it("stores the guardian's name and the time", async () => {
    const { profile } = await createTestPlayer(server, MINOR);

    expect(profile.guardianConsent).toEqual({
      guardianName: 'Aya Koné',
      consentedAt: profile.updatedAt,
    });
  });

  it.each([
    ['repeated', { guardianName: 'Aya Koné' }],
    ['omitted', undefined],
  ])('is unchanged when it is %s', async (_description, guardianConsent) => {
    const { client, profile } = await createTestPlayer(server, MINOR);

    const updatedProfile = await updateTestProfile(client, { guardianConsent });

    expect(updatedProfile.guardianConsent).toEqual(profile.guardianConsent);
  });

  it('is withdrawn by null', async () => {
    const { client } = await createTestPlayer(server, MINOR);

    const profile = await updateTestProfile(client, { guardianConsent: null });

    expect(profile.guardianConsent).toBeNull();
  });
});
