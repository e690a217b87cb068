import { describe, expect, it } from 'vitest';

import { createTestApplication } from '../../testing/applications';
import {
  connectTestUsers,
  createTestPair,
  getTestConnectionState,
  postConnection,
  requestTestConnection,
} from '../../testing/connections';
import { uploadTestImage } from '../../testing/images';
import { listAllItems } from '../../testing/pages';
import { createTestPlayer, updateTestProfile } from '../../testing/players';
import { setUpTestServer } from '../../testing/set-up-test-server';
import { createTestUser, setTestVerification } from '../../testing/users';

const server = await setUpTestServer();

// Ages on 2030-06-15, the date of the test clock.
const AGE_15_WITH_CONSENT = { birthDate: '2015-01-01', guardianConsent: { guardianName: 'Aya' } };
const AGE_17 = { birthDate: '2012-06-16' };
const AGE_18 = { birthDate: '2012-06-15' };

describe('the agent rule', async () => {
  const agent = await createTestUser(server, { role: 'agent' });

  it('refuses a request in either direction with a player of 17', async () => {
    const player = await createTestPlayer(server, AGE_17);

    expect((await postConnection(agent, player)).body.code).toBe('connection_not_allowed');
    expect((await postConnection(player, agent)).body.code).toBe('connection_not_allowed');
  });

  it('reports the state not_allowed with a player of 17', async () => {
    const player = await createTestPlayer(server, AGE_17);

    expect(await getTestConnectionState(agent, player)).toMatchObject({ state: 'not_allowed' });
  });

  it('allows a connection from the 18th birthday', async () => {
    const player = await createTestPlayer(server, AGE_18);

    expect(await connectTestUsers(agent, player)).toMatchObject({ status: 'accepted' });
  });

  it('allows a connection between two agents', async () => {
    const otherAgent = await createTestUser(server, { role: 'agent' });

    expect(await connectTestUsers(agent, otherAgent)).toMatchObject({ status: 'accepted' });
  });

  it('stops messages in both directions when a contact corrects their age to 17', async () => {
    const player = await createTestPlayer(server, AGE_18);
    const message = { connectionId: (await connectTestUsers(agent, player)).id, body: 'Hello' };

    await updateTestProfile(player.client, AGE_17);

    expect((await agent.client.post('/messages', message)).status).toBe(404);
    expect((await player.client.post('/messages', message)).status).toBe(404);
  });
});

describe('a scout who is not verified and a player of 17', () => {
  it.each([
    ['scout', 'player', 'verification_required'],
    ['player', 'scout', 'professional_not_verified'],
  ] as const)('tells the %s why they cannot contact the %s', async (sender, recipient, code) => {
    const pair = await createTestPair(server, AGE_17);

    expect(await getTestConnectionState(pair[sender], pair[recipient])).toMatchObject({
      state: 'not_allowed',
      refusalReason: code,
    });
    expect((await postConnection(pair[sender], pair[recipient])).body).toMatchObject({
      status: 403,
      code,
    });
  });
});

describe('players who are not visible', () => {
  it.each([
    ['hidden', { visibility: 'hidden' }],
    ['under 16 without consent', { birthDate: '2015-01-01' }],
  ] as const)('returns 404 for a request to a player who is %s', async (_description, profile) => {
    const { scout, player } = await createTestPair(server, profile);

    expect((await postConnection(scout, player)).status).toBe(404);
  });

  it('returns 404 for a request between two players', async () => {
    const response = await postConnection(
      await createTestPlayer(server),
      await createTestPlayer(server),
    );

    expect(response.status).toBe(404);
  });

  it('lets a club send a request to its hidden applicant', async () => {
    const { club, player } = await createTestApplication(server, {
      player: { visibility: 'hidden' },
    });

    expect((await postConnection(club, player)).status).toBe(201);
  });

  it('refuses a request from a player whose profile is unsaved', async () => {
    const player = await createTestUser(server, { role: 'player' });
    const agent = await createTestUser(server, { role: 'agent' });

    expect((await postConnection(player, agent)).body.code).toBe('profile_incomplete');
  });

  it('refuses a request from a player under 16 without consent', async () => {
    const { scout, player } = await createTestPair(server, { birthDate: '2015-01-01' });

    expect((await postConnection(player, scout)).body.code).toBe('guardian_consent_required');
  });

  it('connects a hidden player who sends the request', async () => {
    const { scout, player } = await createTestPair(server, { visibility: 'hidden' });

    expect(await connectTestUsers(player, scout)).toMatchObject({ status: 'accepted' });
  });

  it('keeps a contact who hides their profile, without their photo or profile', async () => {
    const { scout, player } = await createTestPair(server, { displayName: 'Awa' });
    await connectTestUsers(scout, player);
    const photo = await uploadTestImage(player.client);

    await updateTestProfile(player.client, { visibility: 'hidden', photoId: photo.id });

    expect(await listAllItems(scout.client, '/connections')).toMatchObject([
      { otherUser: { displayName: 'Awa', photoUrl: null, playerProfileId: null } },
    ]);
  });

  it('omits an outgoing request once its recipient hides their profile', async () => {
    const { scout, player } = await createTestPair(server);
    await requestTestConnection(scout, player);

    await updateTestProfile(player.client, { visibility: 'hidden' });

    expect(await listAllItems(scout.client, '/connections')).toEqual([]);
  });

  it.each(['/connections', '/notifications'])(
    'omits a contact from %s once guardian consent is withdrawn',
    async (path) => {
      const { scout, player } = await createTestPair(server, AGE_15_WITH_CONSENT);
      await setTestVerification(server, scout, true);
      await connectTestUsers(scout, player);

      await updateTestProfile(player.client, { guardianConsent: null });

      expect(await listAllItems(scout.client, path)).toEqual([]);
    },
  );

  it('refuses a message from a player whose guardian consent is withdrawn', async () => {
    const { scout, player } = await createTestPair(server, AGE_15_WITH_CONSENT);
    await setTestVerification(server, scout, true);
    const { id: connectionId } = await connectTestUsers(scout, player);
    await updateTestProfile(player.client, { guardianConsent: null });

    const response = await player.client.post('/messages', { connectionId, body: 'Hello' });

    expect(response.status).toBe(404);
  });
});
