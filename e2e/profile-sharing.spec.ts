import type { ShareLink } from '@lucarne/contracts';
import { createTestPlayer } from '@lucarne/server/testing/players';

import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a sent link opens the profile for someone who is signed out', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestPlayer(server, { displayName: 'Awa Koné' }) });
  await pressButton(page, 'Share');
  await pressButton(page, 'Send the link');
  const url = await page.getByRole('dialog', { name: 'Share sheet' }).getByRole('link').innerText();

  const visitorPage = await openApp({ path: new URL(url).pathname });

  await expect(visitorPage.getByRole('heading', { name: 'Awa Koné' })).toBeVisible();
});

test('a replaced link shows "Profile unavailable"', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  const { body: oldLink } = await player.client.post<ShareLink>('/profile/share-link', {});
  const page = await openApp({ user: player });
  await pressButton(page, 'Share');
  await pressButton(page, /^Replace the link/);
  await pressButton(page, 'Replace');
  await expect(page.getByText('Link replaced')).toBeVisible();

  const visitorPage = await openApp({ path: new URL(oldLink.url).pathname });

  await expect(visitorPage.getByRole('heading', { name: 'Profile unavailable' })).toBeVisible();
});
