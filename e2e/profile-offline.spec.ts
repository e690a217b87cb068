import { createSolidImage } from '@lucarne/server/testing/images';
import { createTestPlayer, updateTestProfile } from '@lucarne/server/testing/players';
import { createTestUser } from '@lucarne/server/testing/users';

import { chooseFile, goOffline, goOnline, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('an offline edit with a photo survives a restart and syncs automatically', async ({
  server,
  openApp,
}) => {
  const player = await createTestPlayer(server, { heightCm: 170 });
  const buffer = await createSolidImage().jpeg().toBuffer();
  const page = await openApp({ user: player });
  await expect(page.getByText('170 cm')).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Edit profile');
  await chooseFile(page, 'Add a photo', { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Height' }).fill('183');
  await pressButton(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await page.reload();

  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await expect(page.getByText('183 cm')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('Saved on this phone', { exact: true })).toBeHidden();
  expect((await player.client.get('/profile')).body).toMatchObject({
    heightCm: 183,
    photoId: expect.any(String),
  });
});

test('an offline edit replaces a newer save only after the player confirms', async ({
  server,
  openApp,
}) => {
  const player = await createTestPlayer(server, { heightCm: 170 });
  const page = await openApp({ user: player });
  await pressButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Height' }).fill('183');
  await goOffline(page);
  await pressButton(page, 'Save');
  await updateTestProfile(player.client, { heightCm: 175 });

  await goOnline(page);

  await expect(page.getByText('Your profile changed on another phone')).toBeVisible();
  expect((await player.client.get('/profile')).body).toMatchObject({ heightCm: 175 });
  await pressButton(page, 'Keep this phone’s version');
  await expect
    .poll(async () => (await player.client.get('/profile')).body)
    .toMatchObject({ heightCm: 183 });
});

test('a viewed player opens offline after a cold start', async ({ server, openApp }) => {
  const { profile } = await createTestPlayer(server, { displayName: 'Awa Koné' });
  const scout = await createTestUser(server, { role: 'scout' });
  const page = await openApp({ user: scout, path: `/players/${profile.id}` });
  await expect(page.getByRole('heading', { name: 'Awa Koné' })).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Awa Koné' })).toBeVisible();
  await expect(page.getByText('Saved content only').last()).toBeVisible();
});

test('an uncached list shows its offline state', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestPlayer(server) });
  await expect(page.getByText('Your profile is public')).toBeVisible();
  await goOffline(page);

  await openTab(page, 'Opportunities');

  await expect(page.getByRole('heading', { name: 'Not saved on this phone yet' })).toBeVisible();
});
