import type { PlayerDetail } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { createTestApplication, updateTestApplication } from '../../testing/applications';
import { blockTestUser } from '../../testing/connections';
import { uploadTestImage } from '../../testing/images';
import { createTestShareToken, updateTestProfile } from '../../testing/players';
import { insertReadyVideo } from '../../testing/ready-videos';
import { restrictTestUser } from '../../testing/restrictions';
import { setUpTestServer } from '../../testing/set-up-test-server';
import { addTestShortlistItem, createTestShortlist } from '../../testing/shortlists';
import { requireSuccess, type TestClient } from '../../testing/test-client';
import { createTestUser } from '../../testing/users';

const server = await setUpTestServer();
const { anonymousClient } = server;

/** Resolves to true when its request reveals the player. */
type ExposureCheck = () => Promise<boolean>;

/** The URLs are obtained while the player is visible, as a viewer could have kept them. */
async function createMediaChecks(viewerName: string, client: TestClient, detailPath: string) {
  const { photoUrl, videos } = await requireSuccess(client.get<PlayerDetail>(detailPath));
  const createCheck = (url?: string | null) => async () =>
    (await anonymousClient.get(String(url))).status === 200;
  return {
    [`${viewerName} photo`]: createCheck(photoUrl),
    [`${viewerName} thumbnail`]: createCheck(videos[0]?.thumbUrl),
    [`${viewerName} rendition`]: createCheck(videos[0]?.renditions[0]?.url),
  };
}

/** A public player of 15, with consent, who appears in every route that can show a player. */
async function createExposedPlayer() {
  const { player, club, application } = await createTestApplication(server, {
    club: { isVerified: true },
    player: { birthDate: '2015-01-01', guardianConsent: { guardianName: 'Aya Koné' } },
  });
  const displayName = `Player ${player.identityId}`;
  await requireSuccess(player.client.patch('/account', { displayName }));
  await updateTestProfile(player.client, { photoId: (await uploadTestImage(player.client)).id });
  await insertReadyVideo(server, player.profile.id);
  const shareToken = await createTestShareToken(player.client);
  const scout = await createTestUser(server, { role: 'scout', isVerified: true });
  const shortlist = await createTestShortlist(scout);
  const itemsPath = `/shortlists/${shortlist.id}/items`;
  await addTestShortlistItem(scout, shortlist.id, player);

  const detailPath = `/players/${player.profile.id}`;
  const createCheck = (client: TestClient, path: string) => async () =>
    JSON.stringify((await client.get(path, { limit: 100 })).body).includes(displayName);
  const checks: Record<string, ExposureCheck> = {
    'scout search': createCheck(scout.client, '/players'),
    'scout detail': createCheck(scout.client, detailPath),
    'scout shortlist': createCheck(scout.client, itemsPath),
    'club search': createCheck(club.client, '/players'),
    'club detail': createCheck(club.client, detailPath),
    'club applicants': createCheck(club.client, '/applications'),
    'club application': createCheck(club.client, `/applications/${application.id}`),
    'club inbox': createCheck(club.client, '/notifications'),
    'anonymous page': createCheck(anonymousClient, `/p/${shareToken}`),
    'anonymous detail': createCheck(anonymousClient, `/shared-profiles/${shareToken}`),
    ...(await createMediaChecks('scout', scout.client, detailPath)),
    ...(await createMediaChecks('club', club.client, detailPath)),
    ...(await createMediaChecks('anonymous', anonymousClient, `/shared-profiles/${shareToken}`)),
  };
  return { player, club, scout, application, checks };
}

async function listExposures(checks: Record<string, ExposureCheck>): Promise<string[]> {
  const names = [];
  for (const [name, isExposed] of Object.entries(checks)) {
    if (await isExposed()) names.push(name);
  }
  return names;
}

describe('player visibility across routes and media URLs', () => {
  it('exposes a public under-16 player with consent everywhere', async () => {
    const { checks } = await createExposedPlayer();

    expect(await listExposures(checks)).toEqual(Object.keys(checks));
  });

  it('exposes an under-16 player without consent nowhere', async () => {
    const { player, checks } = await createExposedPlayer();

    await updateTestProfile(player.client, { guardianConsent: null });

    expect(await listExposures(checks)).toEqual([]);
  });

  it('exposes a hidden applicant only to that club, and not in its search', async () => {
    const { player, checks } = await createExposedPlayer();

    await updateTestProfile(player.client, { visibility: 'hidden' });

    expect(await listExposures(checks)).toEqual([
      'club detail',
      'club applicants',
      'club application',
      'club inbox',
      'club photo',
      'club thumbnail',
      'club rendition',
    ]);
  });

  it('exposes a hidden player nowhere once the application is withdrawn', async () => {
    const { player, application, checks } = await createExposedPlayer();

    await updateTestProfile(player.client, { visibility: 'hidden' });
    await updateTestApplication(player, application.id, { status: 'withdrawn' });

    expect(await listExposures(checks)).toEqual([]);
  });

  it.each(['suspended', 'deleted'] as const)('exposes a %s player nowhere', async (restriction) => {
    const { player, scout, checks } = await createExposedPlayer();

    await restrictTestUser(server, player, restriction, scout);

    expect(await listExposures(checks)).toEqual([]);
  });

  it('hides a player from a blocked scout, and from nobody else', async () => {
    const { player, scout, checks } = await createExposedPlayer();

    await blockTestUser(player, scout);

    const expected = Object.keys(checks).filter((name) => !name.startsWith('scout'));
    expect(await listExposures(checks)).toEqual(expected);
  });
});
