import { describe, expect, it } from 'vitest';

import { CLUB_INPUT, createTestClub } from '../../testing/clubs';
import { uploadTestImage } from '../../testing/images';
import { createTestPlayer, saveTestProfile } from '../../testing/players';
import { restrictTestUser } from '../../testing/restrictions';
import { setUpTestServer } from '../../testing/set-up-test-server';
import { createTestUser } from '../../testing/users';
import { DAY_MS, HOUR_MS } from '../infrastructure/clock';
import { getImagePathname } from './image-urls';
import { createMediaUrl } from './media-urls';
import { getActiveViewer } from './viewer';

const server = await setUpTestServer();

async function createViewedPhoto() {
  const player = await createTestPlayer(server);
  await saveTestProfile(player.client, { photoId: (await uploadTestImage(player.client)).id });
  const scout = await createTestUser(server, { role: 'scout' });
  const { body } = await scout.client.get<{ photoUrl: string }>(`/players/${player.profile.id}`);
  return { player, scout, photoUrl: body.photoUrl };
}

async function getStatus(url: string): Promise<number> {
  return (await server.anonymousClient.get(url)).status;
}

describe('a signed media URL', () => {
  it('is cacheable only by the device', async () => {
    const { photoUrl } = await createViewedPhoto();

    const { headers } = await server.anonymousClient.get(photoUrl);

    expect(headers.get('cache-control')).toBe('private, max-age=3600');
  });

  it.each([
    ['bytes=0-3', 206],
    ['bytes=999999-', 416],
  ])('answers Range %s with %i', async (range, expected) => {
    const { photoUrl } = await createViewedPhoto();

    const response = await server.anonymousClient.withHeaders({ range }).get(photoUrl);

    expect(response.status).toBe(expected);
  });

  it('is the same several hours later', async () => {
    const { player, scout, photoUrl } = await createViewedPhoto();
    server.clock.advanceTime(6 * HOUR_MS);

    const response = await scout.client.get(`/players/${player.profile.id}`);

    expect(response.body).toMatchObject({ photoUrl });
  });

  it('expires within a day', async () => {
    const { photoUrl } = await createViewedPhoto();

    server.clock.advanceTime(DAY_MS);

    expect(await getStatus(photoUrl)).toBe(404);
  });

  it.each([
    ['another path', 'large.webp', 'small.webp'],
    ['a later expiry', 'expires=', 'expires=9'],
    ['another signature', /signature=.*/, `signature=${'A'.repeat(22)}`],
    ['no signature', /&signature=.*/, ''],
  ])('returns 404 with %s', async (_description, pattern, replacement) => {
    const { photoUrl } = await createViewedPhoto();

    expect(await getStatus(photoUrl.replace(pattern, replacement))).toBe(404);
  });

  it('returns 404 with another viewer', async () => {
    const { player, scout, photoUrl } = await createViewedPhoto();

    expect(await getStatus(photoUrl.replace(scout.account.id, player.account.id))).toBe(404);
  });

  it.each(['deleted', 'suspended'] as const)('returns 404 for a %s viewer', async (restriction) => {
    const { player, scout, photoUrl } = await createViewedPhoto();

    await restrictTestUser(server, scout, restriction, player);

    expect(await getStatus(photoUrl)).toBe(404);
  });

  it('returns 404 once the photo is replaced', async () => {
    const { player, photoUrl } = await createViewedPhoto();

    await saveTestProfile(player.client, { photoId: (await uploadTestImage(player.client)).id });

    expect(await getStatus(photoUrl)).toBe(404);
  });

  it("serves a club's image to a player only once it is the logo", async () => {
    const club = await createTestClub(server);
    const logo = await uploadTestImage(club.client);
    const player = await createTestPlayer(server);
    const viewer = await getActiveViewer(server.database, player.account.id);
    const logoUrl = createMediaUrl(server, viewer, getImagePathname(logo.id, 'small'));
    expect(await getStatus(logoUrl)).toBe(404);

    await club.client.put('/club', { ...CLUB_INPUT, logoId: logo.id });

    expect(await getStatus(logoUrl)).toBe(200);
  });
});
