import { createTestClub } from '@lucarne/server/testing/clubs';
import { createTestOpportunity } from '@lucarne/server/testing/opportunities';
import { createTestUser } from '@lucarne/server/testing/users';

import { openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a goalkeeper goes from her profile to an alert to an application', async ({
  server,
  openApp,
}) => {
  const club = await createTestClub(server);
  await createTestOpportunity(club, { title: 'Men’s trial', genderCategory: 'men' });
  const page = await openApp({ user: await createTestUser(server, { role: 'player' }) });

  await test.step('she saves a profile', async () => {
    await pressButton(page, 'Create my profile');
    await page.getByLabel('Birth date', { exact: true }).fill('2004-05-20');
    await page.getByRole('checkbox', { name: 'Goalkeeper' }).click();
    for (const name of ['Women', 'Right', 'Amateur', 'Free agent'])
      await page.getByRole('radio', { name }).click();
    await pressButton(page, 'Save');
    await expect(page.getByText('Your profile is public')).toBeVisible();
  });

  await test.step('she finds nothing for her, and sets an alert', async () => {
    await openTab(page, 'Opportunities');
    await pressButton(page, 'Notify me when there is one');
    await expect(page.getByRole('checkbox', { name: 'Notify me' })).toBeChecked();
  });

  await test.step('she applies from the notification of a matching trial', async () => {
    await createTestOpportunity(club, { title: 'Women’s trial', genderCategory: 'women' });
    await pressButton(page, 'Notifications (1)');
    await pressButton(page, /matches your alert.*Women’s trial/);
    await pressButton(page, 'Apply');
    await pressButton(page, 'Send application');
    await expect(page.getByRole('button', { name: 'View application' })).toBeVisible();
  });
});
