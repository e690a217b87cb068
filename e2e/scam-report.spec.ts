import { createOperatorLink } from '@lucarne/server/modules/moderation/operator-sessions';
import { connectTestUsers, sendTestMessage } from '@lucarne/server/testing/connections';
import { createTestPlayer } from '@lucarne/server/testing/players';
import { createTestUser } from '@lucarne/server/testing/users';

import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openThread } from './support/messages';

const SCAM_MESSAGE = 'I have a trial for you in Paris. Send 300 € for the visa.';

test('a scam message leads from a block and a report to a suspension', async ({
  server,
  openApp,
}) => {
  const scout = await createTestUser(server, { role: 'scout', displayName: 'Max Faure' });
  const player = await createTestPlayer(server);
  await sendTestMessage(scout, (await connectTestUsers(scout, player)).id, SCAM_MESSAGE);

  const playerPage = await openApp({ user: player });
  await openThread(playerPage, /Max Faure/);
  await expect(playerPage.getByText('This could be a scam')).toBeVisible();
  await pressButton(playerPage, 'Report or block');
  await pressButton(playerPage, 'Block this account');
  await playerPage.getByRole('checkbox', { name: 'Also report this account' }).click();
  await playerPage.getByRole('radio', { name: 'Asked me for money' }).click();
  await pressButton(playerPage, 'Block and report');
  await expect(playerPage.getByText('You blocked and reported Max Faure.')).toBeVisible();

  const operatorPage = await openApp({ path: await createOperatorLink(server, 'Nadia') });
  await pressButton(operatorPage, 'Sign in');
  await operatorPage.getByRole('link', { name: 'Asking for money · Max Faure' }).click();
  await expect(operatorPage.getByText(SCAM_MESSAGE)).toBeVisible();
  await pressButton(operatorPage, 'Suspend the account');
  await expect(operatorPage.getByRole('status')).toHaveText('Account suspended');

  expect((await scout.client.get('/account')).status).toBe(401);
  await playerPage.reload();
  await pressButton(playerPage, /^Notifications/);
  await expect(
    playerPage.getByRole('button', { name: /suspended the account “Max Faure”/ }),
  ).toBeVisible();
});
