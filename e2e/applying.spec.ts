import { createTestClub } from '@lucarne/server/testing/clubs';
import { createTestOpportunity } from '@lucarne/server/testing/opportunities';
import { createTestPlayer } from '@lucarne/server/testing/players';
import type { Page } from '@playwright/test';

import { goOffline, goOnline, openTab, pressButton } from './support/actions';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { dropResponses } from './support/lost-responses';

async function createTrialAndPlayer(server: Backend) {
  const club = await createTestClub(server);
  await createTestOpportunity(club, { title: 'Summer trial' });
  return { club, player: await createTestPlayer(server, { displayName: 'Awa Koné' }) };
}

async function openTrial(page: Page): Promise<void> {
  await openTab(page, 'Opportunities');
  await pressButton(page, /Summer trial/);
}

async function fillApplication(page: Page, message: string): Promise<void> {
  await openTrial(page);
  await pressButton(page, 'Apply');
  await page.getByRole('textbox', { name: 'Message to the club' }).fill(message);
}

function getSubmittedStatus(page: Page) {
  return page.getByText('Submitted', { exact: true });
}

function listStoredMessages(server: Backend) {
  return server.database.selectFrom('applications').select('message').execute();
}

test('the status replaces Apply', async ({ server, openApp }) => {
  const { player } = await createTrialAndPlayer(server);
  const page = await openApp({ user: player });

  await fillApplication(page, 'Available all summer.');
  await pressButton(page, 'Send application');
  await pressButton(page, 'Back');
  await pressButton(page, /Summer trial.*Applied/);

  await expect(getSubmittedStatus(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeHidden();
});

test('the club sees a player who has applied', async ({ server, openApp }) => {
  const { club, player } = await createTrialAndPlayer(server);
  const page = await openApp({ user: player });
  await fillApplication(page, 'Available all summer.');
  await pressButton(page, 'Send application');
  await expect(getSubmittedStatus(page)).toBeVisible();

  const clubPage = await openApp({ user: club });
  await openTrial(clubPage);
  await pressButton(clubPage, 'View applicants');

  await expect(clubPage.getByRole('button', { name: /Awa Koné/ })).toBeVisible();
});

test('a retry after a lost response shows the application as submitted', async ({
  server,
  openApp,
}) => {
  const { player } = await createTrialAndPlayer(server);
  const page = await openApp({ user: player });
  await fillApplication(page, 'Available all summer.');
  const restoreResponses = await dropResponses(page, server);
  await pressButton(page, 'Send application');
  await expect(page.getByRole('alert')).toContainText('Can’t reach Lucarne');
  expect(await listStoredMessages(server)).toHaveLength(1);

  await restoreResponses();
  await pressButton(page, 'Send application');

  await expect(getSubmittedStatus(page)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('applying offline fails at once and keeps the message', async ({ server, openApp }) => {
  const { player } = await createTrialAndPlayer(server);
  const page = await openApp({ user: player });
  await fillApplication(page, 'Available all summer.');

  await goOffline(page);
  await pressButton(page, 'Send application');
  await expect(page.getByText('You’re offline. Reconnect, then try again.')).toBeVisible();
  await goOnline(page);
  await pressButton(page, 'Send application');

  await expect(getSubmittedStatus(page)).toBeVisible();
  expect(await listStoredMessages(server)).toEqual([{ message: 'Available all summer.' }]);
});
