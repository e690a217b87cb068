import type { Role, Shortlist } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { blockTestUser, getTestConnectionState } from '../../testing/connections';
import { listAllItems } from '../../testing/pages';
import {
  createPopulatedAccounts,
  type PopulatedAccounts,
  type PopulatedUser,
} from '../../testing/populated-accounts';
import { setUpTestServer } from '../../testing/set-up-test-server';
import { requireSuccess } from '../../testing/test-client';
import { type TestUser } from '../../testing/users';
import { suspendAccount } from '../modules/moderation/account-moderation';

const server = await setUpTestServer();

const MEDIA_URL_PATTERN = /http:[^"]+\/media\/[^"]+/g;

const RESTRICTING_ACTIONS: Record<string, (user: TestUser, viewer: TestUser) => Promise<unknown>> =
  {
    'deletes their account': (user) => requireSuccess(user.client.delete('/account')),
    'is suspended': async (user) => {
      await suspendAccount(server, user.email);
      // The warning to their contacts names them on purpose.
      await server.database
        .deleteFrom('notifications')
        .where('type', '=', 'contact_suspended')
        .execute();
    },
    'blocks the viewer': (user, viewer) => blockTestUser(user, viewer),
    'is blocked by the viewer': (user, viewer) => blockTestUser(viewer, user),
  };

/** Every route through which `viewer` can read a text of the user who has `role`. */
async function listPaths(accounts: PopulatedAccounts, role: Role, viewer: TestUser) {
  const user = accounts[role];
  const { connectionId } = await getTestConnectionState(viewer, user);
  const paths = [
    '/notifications',
    '/connections',
    `/connections/${connectionId}`,
    `/messages?connectionId=${connectionId}`,
  ];
  if (role === 'player') {
    const [shortlist] = await listAllItems<Shortlist>(viewer.client, '/shortlists');
    paths.push(
      '/players?limit=100',
      `/players/${accounts.player.profile.id}`,
      `/shortlists/${shortlist?.id}/items`,
    );
  } else {
    paths.push('/professionals?limit=100', `/professionals/${user.account.id}`);
  }
  if (role === 'club') {
    paths.push(
      `/clubs/${accounts.club.profile.id}`,
      '/opportunities?limit=100',
      `/opportunities/${accounts.opportunity.id}`,
    );
  }
  if (role === 'player' || role === 'club') {
    paths.push('/applications', `/applications/${accounts.application.id}`);
  }
  return paths;
}

async function readBody(viewer: TestUser, path: string): Promise<string> {
  return JSON.stringify((await viewer.client.get(path)).body);
}

/** The media URLs in the responses of `paths` that name one of `mediaIds`. */
async function listMediaUrls(viewer: TestUser, paths: string[], mediaIds: string[]) {
  const bodies = await Promise.all(paths.map((path) => readBody(viewer, path)));
  const urls = new Set(bodies.join().match(MEDIA_URL_PATTERN));
  return [...urls].filter((url) => mediaIds.some((id) => url.includes(id)));
}

async function filterExposingUrls(urls: string[], user: PopulatedUser, viewer: TestUser) {
  async function isExposing(url: string): Promise<boolean> {
    if (url.includes('/media/')) return (await server.anonymousClient.get(url)).status === 200;
    const body = await readBody(viewer, url);
    return user.texts.some((text) => body.includes(text));
  }
  const results = await Promise.all(urls.map(isExposing));
  return urls.filter((_url, index) => results[index]);
}

describe.each(['player', 'club', 'scout'] as const)('a %s', (role) => {
  it.each(Object.entries(RESTRICTING_ACTIONS))(
    'who %s is absent from every route and media URL',
    async (_description, restrictUser) => {
      const accounts = await createPopulatedAccounts(server);
      const user = accounts[role];
      const viewer = role === 'player' ? accounts.club : accounts.player;
      const mediaIds =
        role === 'player' ? [user.image.id, accounts.player.videoId] : [user.image.id];
      const paths = await listPaths(accounts, role, viewer);
      const urls = [...paths, ...(await listMediaUrls(viewer, paths, mediaIds))];
      expect(await filterExposingUrls(urls, user, viewer)).toEqual(urls);

      await restrictUser(user, viewer);

      expect(await filterExposingUrls(urls, user, viewer)).toEqual([]);
    },
  );
});
