import { createTestApplication, updateTestApplication } from '@lucarne/server/testing/applications';
import type { Page } from '@playwright/test';

import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

/** A notification that is unread at the first poll after sign-in causes no alert. */
async function enableAlerts(page: Page): Promise<void> {
  await page.context().grantPermissions(['notifications']);
  await page.waitForFunction(() =>
    localStorage.getItem('lucarne.seenNotifications.v2')?.includes('"hasPolled":true'),
  );
}

async function runWhileAppIsClosed(page: Page, operation: () => Promise<unknown>): Promise<void> {
  await page.goto('about:blank');
  await operation();
  await page.goto('/');
}

function getNotificationsButton(page: Page, unreadCount: number) {
  const name = unreadCount === 0 ? 'Notifications' : `Notifications (${unreadCount})`;
  return page.getByRole('button', { name, exact: true });
}

test('an alert appears once across a restart', async ({ server, openApp }) => {
  const { club, player, application } = await createTestApplication(server);
  const page = await openApp({ user: player });
  const alerts = page.getByTestId('system-notification');
  await enableAlerts(page);

  await runWhileAppIsClosed(page, () =>
    updateTestApplication(club, application.id, { status: 'shortlisted' }),
  );
  await expect(alerts).toHaveText([/FC Confluence shortlisted you/]);

  // The first notification is still unread, so a repeated alert would appear beside the second.
  await runWhileAppIsClosed(page, () =>
    updateTestApplication(club, application.id, { status: 'accepted' }),
  );
  await expect(alerts).toHaveText([/FC Confluence accepted your application/]);
});

test('a tap on an alert opens its application', async ({ server, openApp }) => {
  const { club, player, application } = await createTestApplication(server);
  const page = await openApp({ user: player });
  await enableAlerts(page);
  await updateTestApplication(club, application.id, { status: 'accepted' });

  await page.getByTestId('system-notification').click();

  await expect(page.getByRole('img', { name: 'QR code of the pass' })).toBeVisible();
});

test('a club opens a new applicant from its inbox', async ({ server, openApp }) => {
  const { club } = await createTestApplication(server, {
    player: { displayName: 'Awa Koné' },
    message: 'Free all summer',
  });
  const page = await openApp({ user: club });

  await getNotificationsButton(page, 1).click();
  await pressButton(page, /^Awa Koné applied/);

  await expect(page.getByText('Free all summer')).toBeVisible();
});

test('opening a notification resets the unread count', async ({ server, openApp }) => {
  const { club } = await createTestApplication(server);
  const page = await openApp({ user: club });

  await getNotificationsButton(page, 1).click();
  await pressButton(page, /applied/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(getNotificationsButton(page, 0)).toBeVisible();
});
