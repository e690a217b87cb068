import { createCredentials } from '@lucarne/server/testing/oauth';
import { createTestIdentity } from '@lucarne/server/testing/users';

import { findAccessibilityViolations } from './support/accessibility';
import { goOffline, goOnline, pressButton, selectRole, signUp } from './support/actions';
import { expect, test } from './support/fixtures';

test('signing up as a player opens an empty profile editor over the tabs', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, createCredentials());
  await selectRole(page, 'Player', 'Awa Koné');

  await expect(page.getByRole('heading', { name: 'Create your profile' })).toBeVisible();
  for (const label of ['Birth date', 'Height', 'Weight', 'Objectives']) {
    await expect(page.getByLabel(label, { exact: true })).toHaveValue('');
  }
  await expect(page.getByRole('button', { name: /^Nationality/ })).toHaveText('Senegal');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Public');
  await expect(page.getByRole('button', { name: 'Add a photo' })).toBeVisible();
  await expect(page.getByText('Your current club and the ones before it')).toBeVisible();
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

test('the field errors of the Role Picker are accessible', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestIdentity(server) });
  await page.getByRole('radio', { name: 'Club' }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert').first()).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
