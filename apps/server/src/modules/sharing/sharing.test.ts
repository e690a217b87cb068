import type { PlayerDetail, ShareLink } from '@lucarne/contracts';
import { parse } from 'node-html-parser';
import { describe, expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { blockTestUser, createTestPair } from '../../../testing/connections';
import { openPage } from '../../../testing/hosted-pages';
import { uploadTestImage } from '../../../testing/images';
import {
  createTestPlayer,
  createTestShareToken,
  updateTestProfile,
  type TestPlayerOptions,
} from '../../../testing/players';
import { insertReadyVideo } from '../../../testing/ready-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';

const server = await setUpTestServer();
const { anonymousClient } = server;

async function createSharedPlayer(options?: TestPlayerOptions) {
  const player = await createTestPlayer(server, options);
  return { ...player, token: await createTestShareToken(player.client) };
}

async function loadSharePage(token: string, language = 'en') {
  const client = anonymousClient.withHeaders({ 'accept-language': language });
  return parse((await client.get<string>(`/p/${token}`)).body);
}

describe('POST /profile/share-link', () => {
  it('returns the same link each time', async () => {
    const { client, token } = await createSharedPlayer();

    const response = await client.post<ShareLink>('/profile/share-link', {});

    expect(response.body.url).toBe(`${server.config.publicUrl}/p/${token}`);
  });

  it('replaces the earlier link when shouldRotateToken is true', async () => {
    const { client, token } = await createSharedPlayer();

    const { body } = await client.post<ShareLink>('/profile/share-link', {
      shouldRotateToken: true,
    });

    expect((await anonymousClient.get(body.url)).status).toBe(200);
    expect((await anonymousClient.get(`/p/${token}`)).status).toBe(404);
  });

  it('invalidates the media URLs of a replaced link', async () => {
    const { client, profile, token } = await createSharedPlayer();
    await insertReadyVideo(server, profile.id);
    const { videos } = await requireSuccess(
      anonymousClient.get<PlayerDetail>(`/shared-profiles/${token}`),
    );
    const videoUrl = String(videos[0]?.renditions[0]?.url);
    await requireSuccess(anonymousClient.get(videoUrl));

    await client.post('/profile/share-link', { shouldRotateToken: true });

    expect((await anonymousClient.get(videoUrl)).status).toBe(404);
  });
});

describe('the share page', () => {
  it('has link-preview tags in the request language', async () => {
    const { client, token } = await createSharedPlayer({
      displayName: 'Awa Diop',
      cityId: CITY_IDS.dakar,
      birthDate: '2011-01-01',
      positions: ['CB'],
    });
    await updateTestProfile(client, { photoId: (await uploadTestImage(client)).id });

    const page = await loadSharePage(token, 'fr');

    const getTag = (name: string) =>
      String(page.querySelector(`meta[property="og:${name}"]`)?.getAttribute('content'));
    expect(getTag('title')).toBe('Awa Diop');
    expect(getTag('description')).toBe('Défenseur central · 19\u00a0ans · Dakar, Sénégal');
    expect((await anonymousClient.get(getTag('image'))).status).toBe(200);
  });

  it('is excluded from search engines', async () => {
    const page = await loadSharePage((await createSharedPlayer()).token);

    expect(page.querySelector('meta[name="robots"]')?.getAttribute('content')).toBe('noindex');
  });

  it('links into the app', async () => {
    const { token } = await createSharedPlayer();

    const page = await loadSharePage(token);

    expect(page.querySelector(`a[href="lucarne://p/${token}"]`)?.text).toBe('Open in Lucarne');
  });

  it('does not preload a video', async () => {
    const { profile, token } = await createSharedPlayer();
    await insertReadyVideo(server, profile.id);

    const page = await loadSharePage(token);

    expect(page.querySelector('video')?.getAttribute('preload')).toBe('none');
  });

  it('links to the 360p rendition, with its size', async () => {
    const { profile, token } = await createSharedPlayer();
    const videoId = await insertReadyVideo(server, profile.id);
    await server.database
      .insertInto('videoRenditions')
      .values({ videoId, resolution: '360p', sizeBytes: 2_500_000 })
      .execute();

    const link = (await loadSharePage(token)).querySelector('a[href*="360p"]');

    expect(link?.textContent).toBe('Use less data: watch in 360p (2.5 MB)');
  });

  it('has video URLs that need no sign-in', async () => {
    const { profile, token } = await createSharedPlayer();
    await insertReadyVideo(server, profile.id);

    const source = (await loadSharePage(token)).querySelector('video source');

    expect((await anonymousClient.get(String(source?.getAttribute('src')))).status).toBe(200);
  });

  it('shows markup in every text field as text', async () => {
    const createMarkup = (field: string) => `"'></title><img data-injected> ${field} &amp;`;
    const { profile, token } = await createSharedPlayer({
      displayName: createMarkup('name'),
      objectives: createMarkup('objectives'),
      careerEntries: [
        { clubName: createMarkup('club'), notes: createMarkup('notes'), fromYear: 2028 },
      ],
    });
    await insertReadyVideo(server, profile.id, {
      title: createMarkup('title'),
      description: createMarkup('description'),
    });

    const page = await loadSharePage(token);

    expect(page.querySelector('[data-injected]')).toBeNull();
    for (const field of ['name', 'objectives', 'club', 'notes', 'title', 'description']) {
      expect(page.querySelector('main')?.text).toContain(createMarkup(field));
    }
  });
});

async function createDeletedProfileToken(): Promise<string> {
  const { client, token } = await createSharedPlayer();
  await requireSuccess(client.delete('/account'));
  return token;
}

describe.each([
  ['to a hidden profile', async () => (await createSharedPlayer({ visibility: 'hidden' })).token],
  ['to a deleted profile', createDeletedProfileToken],
  ['with a malformed token', () => Promise.resolve('%00')],
])('a link %s', (_description, createToken) => {
  const UNKNOWN_TOKEN = '0'.repeat(32);

  it('opens the same page as an unknown link', async () => {
    const page = await loadSharePage(await createToken());

    const unknownPage = await loadSharePage(UNKNOWN_TOKEN);
    expect(page.querySelector('h1')?.text).toBe('Profile unavailable');
    expect(page.text).toBe(unknownPage.text);
  });

  it('gives the app the same 404 as an unknown link', async () => {
    const response = await anonymousClient.get(`/shared-profiles/${await createToken()}`);

    expect(response.status).toBe(404);
    expect(response.body).toEqual(
      (await anonymousClient.get(`/shared-profiles/${UNKNOWN_TOKEN}`)).body,
    );
  });
});

it('refuses the link to a signed-in user whom the player has blocked', async () => {
  const { scout, player } = await createTestPair(server);
  const shareToken = await createTestShareToken(player.client);

  await blockTestUser(player, scout);

  expect((await scout.client.get(`/shared-profiles/${shareToken}`)).status).toBe(404);
});

it('opens a link that ends with a slash', async () => {
  const shareToken = await createTestShareToken((await createTestPlayer(server)).client);

  expect((await openPage(`${server.config.publicUrl}/p/${shareToken}/`)).status).toBe(200);
});
