import type { Account } from '@lucarne/contracts';
import { createTestUser } from '@lucarne/server/testing/users';

import { openTab } from './support/actions';
import { expect, test } from './support/fixtures';

test('switching to French changes the interface without a restart', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });
  await openTab(page, 'Settings');
  const initialTimeOrigin = await page.evaluate(() => performance.timeOrigin);

  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Se déconnecter' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Recherche', 'Listes', 'Réseau', 'Réglages']);
  // Search was mounted before the language changed.
  await openTab(page, 'Recherche');
  await expect(page.getByRole('button', { name: 'Filtres', exact: true })).toBeVisible();
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(initialTimeOrigin);
});

test('switching to French updates the account', async ({ server, openApp }) => {
  const user = await createTestUser(server, { role: 'scout', language: 'en' });
  const page = await openApp({ user });
  await openTab(page, 'Settings');

  await page.getByRole('radio', { name: 'Français' }).click();

  await expect
    .poll(async () => (await user.client.get<Account>('/account')).body.language)
    .toBe('fr');
});

for (const role of ['player', 'club'] as const) {
  test(`the French tab labels of a ${role} fit at 320 points`, async ({ server, openApp }) => {
    const user = await createTestUser(server, { role });
    const page = await openApp({ user, language: 'fr', width: 320 });
    await openTab(page, 'Réglages');

    const overflowWidths = await page
      .getByRole('tab')
      .getByText(/\w/)
      .evaluateAll((labels) => labels.map((label) => label.scrollWidth - label.clientWidth));

    expect(overflowWidths).toEqual([0, 0, 0, 0, 0]);
  });
}
