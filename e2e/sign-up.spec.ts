import { createCredentials } from '@lucarne/server/testing/oauth';
import { createTestIdentity } from '@lucarne/server/testing/users';

import { findAccessibilityViolations } from './support/accessibility';
import { goOffline, goOnline, pressButton, selectRole, signUp } from './support/actions';
import { expect, test } from './support/fixtures';

test('signing up as a player opens the profile editor over the tabs', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, createCredentials());
  await selectRole(page, 'Player', 'Awa Koné');

  await expect(page.getByRole('heading', { level: 1, name: /profile/i })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
});

test('the Role Picker keeps its input through a lost connection', async ({ server, openApp }) => {
  const identity = await createTestIdentity(server);
  const page = await openApp({ user: identity });
  await expect(page.getByRole('radio', { name: 'Scout' })).toBeVisible();

  await goOffline(page);
  await selectRole(page, 'Scout', 'Inès Diallo');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await goOnline(page);
  await pressButton(page, 'Continue');

  await expect
    .poll(async () => (await identity.client.get('/account')).body)
    .toMatchObject({ role: 'scout', displayName: 'Inès Diallo', city: 'Dakar' });
});

test('the Role Picker has no accessibility violation', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestIdentity(server) });
  await page.getByRole('radio', { name: 'Club' }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert').first()).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
