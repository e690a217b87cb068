import { getLatestBirthDate, getUtcDate } from '@lucarne/contracts';
import { createOperatorLink } from '@lucarne/server/modules/moderation/operator-sessions';
import { getTestConnectionState } from '@lucarne/server/testing/connections';
import { createTestPlayer } from '@lucarne/server/testing/players';
import { createTestUser } from '@lucarne/server/testing/users';
import { VERIFICATION_INPUT } from '@lucarne/server/testing/verification';

import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a scout goes from a request to an approval to contacting a 17-year-old', async ({
  server,
  openApp,
}) => {
  const birthDate = getLatestBirthDate(17, getUtcDate(new Date()));
  const player = await createTestPlayer(server, { displayName: 'Awa Koné', birthDate });
  const scout = await createTestUser(server, { role: 'scout' });
  const page = await openApp({ user: scout });

  await test.step('the scout is refused, and requests verification', async () => {
    await pressButton(page, /^Awa Koné/);
    await expect(
      page.getByText('Only verified clubs and scouts can contact a player under 18.'),
    ).toBeVisible();
    await pressButton(page, 'Get verified');
    await page.getByRole('textbox', { name: 'Federation or licence number' }).fill('2544 018 733');
    await page
      .getByRole('textbox', { name: 'How can we confirm it?' })
      .fill(VERIFICATION_INPUT.confirmationMethod);
    await pressButton(page, 'Send the request');
    await expect(page.getByText(/^Request sent on/)).toBeVisible();
  });

  await test.step('the operator approves', async () => {
    const operatorPage = await openApp({ path: await createOperatorLink(server, 'Nadia') });
    await pressButton(operatorPage, 'Sign in');
    await operatorPage.getByRole('link', { name: 'Verification' }).click();
    await pressButton(operatorPage, 'Approve');
    await expect(page.getByText(/^Verified on/)).toBeVisible();
  });

  await test.step('the scout connects', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Connect');
    await expect
      .poll(() => getTestConnectionState(player, scout))
      .toMatchObject({ state: 'incoming' });
  });
});
