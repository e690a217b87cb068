import { postOAuthForm } from '@lucarne/server/testing/oauth';
import { createTestUser } from '@lucarne/server/testing/users';

import { createUserWithPassword } from './support/accounts';
import { goOffline, openTab, signIn, signOut } from './support/actions';
import { readStorage } from './support/app-storage';
import { expect, test } from './support/fixtures';

test('signing in through the hosted page opens the tabs of the role', async ({
  server,
  openApp,
}) => {
  const scout = await createUserWithPassword(server, { role: 'scout', displayName: 'Inès Diallo' });
  const page = await openApp();

  await signIn(page, scout.credentials);

  await expect(page.getByRole('tab')).toHaveText(['Search', 'Shortlists', 'Network', 'Settings']);
});

test('a cold start offline keeps the user signed in', async ({ server, openApp }) => {
  const user = await createTestUser(server, { role: 'agent', displayName: 'Inès Diallo' });
  const page = await openApp({ user });
  await openTab(page, 'Network');

  await goOffline(page);
  await page.reload();
  await openTab(page, 'Settings');

  await expect(page.getByText('Inès Diallo')).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Offline');
});

test('signing out leaves nothing of the account in storage', async ({ server, openApp }) => {
  const user = await createTestUser(server, { role: 'scout', displayName: 'Inès Diallo' });
  const page = await openApp({ user });

  await signOut(page);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/Diallo|refreshToken/);
});

test('signing out revokes the refresh token', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });
  const revocation = page.waitForResponse('**/auth/revoke');

  await signOut(page);

  const { token } = (await revocation).request().postDataJSON() as { token: string };
  const fields = { grant_type: 'refresh_token', refresh_token: token };
  const { body } = await postOAuthForm(server, '/auth/token', fields);
  expect(body.error).toBe('invalid_grant');
});

test('a revoked session returns to Welcome with an explanation', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });
  await server.database.deleteFrom('sessions').execute();

  await page.reload();

  await expect(page.getByText('Your session has ended')).toBeVisible();
});
