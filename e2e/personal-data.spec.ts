import { connectTestUsers, sendTestMessage } from '@lucarne/server/testing/connections';
import { createTestPlayer, saveTestProfile } from '@lucarne/server/testing/players';
import { createTestUser } from '@lucarne/server/testing/users';

import { createUserWithPassword } from './support/accounts';
import {
  goOffline,
  goOnline,
  openTab,
  pressButton,
  selectRole,
  signIn,
  signOut,
  signUp,
} from './support/actions';
import { readStorage } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { openThread, sendMessage } from './support/messages';

test('a deleted account signs up again with the same email and starts empty', async ({
  server,
  openApp,
}) => {
  const player = await createUserWithPassword(server, { role: 'player', displayName: 'Awa Koné' });
  await saveTestProfile(player.client, { heightCm: 171, objectives: 'Join an academy' });
  const page = await openApp();
  await signIn(page, player.credentials);
  await expect(page.getByText('Join an academy')).toBeVisible();

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('delete ');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await signUp(page, player.credentials);
  await selectRole(page, 'Player', 'Awa Koné');

  await expect(page.getByRole('heading', { name: 'Create your profile' })).toBeVisible();
  for (const label of ['Birth date', 'Height', 'Objectives']) {
    await expect(page.getByLabel(label, { exact: true })).toHaveValue('');
  }
  const activeUsers = await server.database
    .selectFrom('users')
    .select('id')
    .where('deletedAt', 'is', null)
    .execute();
  expect(activeUsers).toHaveLength(1);
  expect(activeUsers).not.toContainEqual({ id: player.account.id });
});

test('a requested export opens in the share sheet once it is ready', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createTestPlayer(server) });
  await openTab(page, 'Settings');
  await pressButton(page, /^Your data/);

  await pressButton(page, 'Request an export');
  await pressButton(page, /^Download/);

  await expect(page.getByRole('link', { name: 'lucarne-my-data.zip' })).toBeVisible();
});

for (const connectivity of ['online', 'offline']) {
  test(`the next account sees nothing of the previous one, ${connectivity}`, async ({
    server,
    openApp,
  }) => {
    const previousData = /Diallo|Lefort|U18 strikers|Received offer|Unsent answer/;
    const scout = await createTestUser(server, { role: 'scout', displayName: 'Inès Diallo' });
    const contact = await createTestUser(server, { role: 'agent', displayName: 'Marc Lefort' });
    await sendTestMessage(contact, (await connectTestUsers(scout, contact)).id, 'Received offer');
    await scout.client.post('/shortlists', { name: 'U18 strikers' });
    const nextScout = await createUserWithPassword(server, { role: 'scout', displayName: 'Yao' });
    const page = await openApp({ user: scout });
    await openTab(page, 'Shortlists');
    await expect(page.getByText('U18 strikers')).toBeVisible();
    await openThread(page, /Marc Lefort/);
    await expect(page.getByRole('button', { name: /^Received offer/ })).toBeVisible();
    await page.context().setOffline(true);
    await sendMessage(page, 'Unsent answer');
    await pressButton(page, 'Back');

    await signOut(page);
    await pressButton(page, 'Sign out anyway');
    await goOnline(page);
    await signIn(page, nextScout.credentials);
    await openTab(page, 'Search');
    if (connectivity === 'offline') await goOffline(page);

    for (const tabName of ['Shortlists', 'Network', 'Settings']) {
      await openTab(page, tabName);
      await expect(page.getByRole('heading', { name: tabName, exact: true })).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(page.getByText(previousData)).toHaveCount(0);
    }
    expect(await readStorage(page)).not.toMatch(previousData);
  });
}
