import type { Message, Page as ApiPage } from '@lucarne/contracts';
import {
  connectTestUsers,
  createTestPair,
  sendTestMessage,
} from '@lucarne/server/testing/connections';
import { createTestPlayer } from '@lucarne/server/testing/players';
import { requireSuccess } from '@lucarne/server/testing/test-client';
import { createTestUser, type TestUser } from '@lucarne/server/testing/users';
import type { Page } from '@playwright/test';

import { goOffline, goOnline, openTab, pressButton } from './support/actions';
import { readStorage } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { openThread, sendMessage } from './support/messages';

async function listMessageBodies(user: TestUser, connectionId: string): Promise<string[]> {
  const response = user.client.get<ApiPage<Message>>('/messages', { connectionId });
  return (await requireSuccess(response)).items.map(({ body }) => body);
}

/** The server handles each message request, and the app receives no response. */
function dropMessageResponses(page: Page) {
  return page.route('**/messages*', async (route) => {
    await route.fetch();
    await route.abort();
  });
}

test('a player and a scout connect and exchange messages', async ({ server, openApp }) => {
  const scout = await createTestUser(server, { role: 'scout', displayName: 'Inès Diallo' });
  const player = await createTestPlayer(server, { displayName: 'Awa Koné' });

  const playerPage = await openApp({ user: player });
  await openTab(playerPage, 'Network');
  await playerPage.getByRole('button', { name: 'Find professionals' }).first().click();
  await pressButton(playerPage, /Inès Diallo/);
  await pressButton(playerPage, 'Connect');
  await expect(playerPage.getByText('Request sent.')).toBeVisible();

  const scoutPage = await openApp({ user: scout });
  await openTab(scoutPage, 'Network');
  await openTab(scoutPage, 'Received (1)');
  await pressButton(scoutPage, 'Accept');
  await expect(scoutPage.getByText('No requests to answer')).toBeVisible();
  await openThread(scoutPage, /Awa Koné/);
  await sendMessage(scoutPage, 'Can you come on Saturday?');

  await pressButton(playerPage, 'Back');
  await pressButton(playerPage, 'Back');
  await openThread(playerPage, /Inès Diallo/);
  await expect(playerPage.getByRole('button', { name: /^Can you come/ })).toBeVisible();
  await sendMessage(playerPage, 'Yes, with my father.');

  await expect(scoutPage.getByRole('button', { name: /^Yes, with my father/ })).toBeVisible();
});

test('a retried message whose response was lost is stored once', async ({ server, openApp }) => {
  const { scout, player } = await createTestPair(server, { displayName: 'Awa Koné' });
  const connection = await connectTestUsers(scout, player);
  const page = await openApp({ user: scout });
  await openThread(page, /Awa Koné/);
  await expect(page.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
  // Aborted polls prevent the app from fetching the stored message.
  await page.route(`**/connections/${connection.id}`, (route) => route.abort());
  await dropMessageResponses(page);
  await sendMessage(page, 'See you on Saturday');
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  expect(await listMessageBodies(player, connection.id)).toHaveLength(1);

  await page.unroute('**/messages*');
  await pressButton(page, 'Retry');

  await expect(page.getByText(/Not sent|Sending|Waiting/)).toHaveCount(0);
  expect(await listMessageBodies(player, connection.id)).toEqual(['See you on Saturday']);
});

test('a message written offline is sent after a restart', async ({ server, openApp }) => {
  const { scout, player } = await createTestPair(server, { displayName: 'Awa Koné' });
  const connection = await connectTestUsers(scout, player);
  const page = await openApp({ user: scout });
  await openThread(page, /Awa Koné/);
  await goOffline(page);
  await sendMessage(page, 'See you on Saturday');
  await expect(page.getByText('Waiting to be sent').last()).toBeVisible();

  await goOnline(page);
  await page.reload();

  await expect
    .poll(() => listMessageBodies(player, connection.id))
    .toEqual(['See you on Saturday']);
});

test('blocking a user evicts their data from the offline cache', async ({ server, openApp }) => {
  const { scout, player } = await createTestPair(server, { displayName: 'Awa Koné' });
  await sendTestMessage(player, (await connectTestUsers(scout, player)).id, 'Answer me');
  const page = await openApp({ user: scout });
  await pressButton(page, /Awa Koné/);
  await pressButton(page, 'Send a message');
  await expect(page.getByText('Answer me')).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain('Koné');

  await pressButton(page, 'Report or block');
  await pressButton(page, 'Block this account');
  await pressButton(page, 'Block');

  await expect(page.getByRole('heading', { name: 'Profile unavailable' })).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/Koné|Answer me/);
});
