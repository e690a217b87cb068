import type { ProfileViewCounts } from '@lucarne/contracts';
import { expect, it } from 'vitest';

import { createTestApplication, getTestApplication } from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { createTestPlayer, type TestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';
import { DAY_MS, getTimestamp } from '../../infrastructure/clock';

const server = await setUpTestServer();
const scout = await createTestUser(server, { role: 'scout' });
const agent = await createTestUser(server, { role: 'agent' });
const NO_VIEWS = { clubCount: 0, scoutCount: 0, agentCount: 0 };

function getViewCounts(player: TestPlayer): Promise<ProfileViewCounts> {
  return requireSuccess(player.client.get<ProfileViewCounts>('/profile/views'));
}

it('counts each account once, under its role', async () => {
  const player = await createTestPlayer(server);

  for (const { client } of [scout, scout, agent]) {
    await requireSuccess(client.post(`/players/${player.profile.id}/views`));
  }

  expect(await getViewCounts(player)).toEqual({ clubCount: 0, scoutCount: 1, agentCount: 1 });
});

it('does not count a request for the profile', async () => {
  const player = await createTestPlayer(server);

  await requireSuccess(scout.client.get(`/players/${player.profile.id}`));

  expect(await getViewCounts(player)).toEqual(NO_VIEWS);
});

it('does not count a view that is 30 days old', async () => {
  const player = await createTestPlayer(server);
  const viewedAt = getTimestamp(server.clock, -30 * DAY_MS);

  await server.database
    .insertInto('profileViews')
    .values({ profileId: player.profile.id, viewerUserId: scout.account.id, viewedAt })
    .execute();

  expect(await getViewCounts(player)).toEqual(NO_VIEWS);
});

it('returns 404 for the view of a hidden profile', async () => {
  const player = await createTestPlayer(server, { visibility: 'hidden' });

  expect((await scout.client.post(`/players/${player.profile.id}/views`)).status).toBe(404);
});

it('marks an application as seen when its club displays it, not when it requests it', async () => {
  const { club, player, application } = await createTestApplication(server);
  await getTestApplication(club, application.id);
  expect((await getTestApplication(player, application.id)).isSeenByClub).toBe(false);

  await requireSuccess(club.client.post(`/applications/${application.id}/views`));

  expect((await getTestApplication(player, application.id)).isSeenByClub).toBe(true);
});

it('returns 404 for the view of another club’s application', async () => {
  const { application } = await createTestApplication(server);
  const otherClub = await createTestClub(server);

  expect((await otherClub.client.post(`/applications/${application.id}/views`)).status).toBe(404);
});
