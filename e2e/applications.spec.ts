import { createTestApplication, getTestApplication } from '@lucarne/server/testing/applications';
import { closeTestOpportunity } from '@lucarne/server/testing/opportunities';
import type { Page } from '@playwright/test';

import { openTab, pressButton } from './support/actions';
import { decideWithNote, openApplicantList } from './support/applicants';
import { expect, test } from './support/fixtures';

async function openApplication(page: Page): Promise<void> {
  await openTab(page, 'Applications');
  await pressButton(page, /Summer trial/);
}

test('a rejection reaches the player with its note', async ({ server, openApp }) => {
  const { club, player } = await createTestApplication(server, {
    player: { displayName: 'Awa Koné' },
  });
  const clubPage = await openApp({ user: club });
  await openApplicantList(clubPage);
  await pressButton(clubPage, /Awa Koné/);

  await decideWithNote(clubPage, 'Reject', 'We already have three strikers.');

  const page = await openApp({ user: player });
  await openApplication(page);
  await expect(page.getByRole('heading', { name: 'Rejected' })).toBeVisible();
  await expect(page.getByText('We already have three strikers.')).toBeVisible();
});

test('a rejected application cannot be withdrawn', async ({ server, openApp }) => {
  const { player } = await createTestApplication(server, { status: 'rejected' });
  const page = await openApp({ user: player });

  await openApplication(page);

  await expect(page.getByRole('heading', { name: 'Rejected' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Withdraw/ })).toHaveCount(0);
});

test('a player withdraws after reading that it is final', async ({ server, openApp }) => {
  const { player } = await createTestApplication(server, { status: 'in_review' });
  const page = await openApp({ user: player });
  await openApplication(page);

  await pressButton(page, 'Withdraw application');
  await expect(page.getByText(/^This is final/)).toBeVisible();
  await pressButton(page, 'Withdraw');

  await expect(page.getByRole('heading', { name: 'Withdrawn' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Summer trial.*Withdrawn/ })).toBeVisible();
});

test('an accepted player confirms attendance to the club', async ({ server, openApp }) => {
  const { club, player, application } = await createTestApplication(server, { status: 'accepted' });
  const page = await openApp({ user: player });
  await openApplication(page);

  await pressButton(page, 'I’ll be there');

  await expect
    .poll(() => getTestApplication(club, application.id))
    .toMatchObject({ attendanceStatus: 'confirmed' });
});

test('an unanswered application says that the opportunity closed', async ({ server, openApp }) => {
  const { club, player, opportunity } = await createTestApplication(server);
  await closeTestOpportunity(club, opportunity.id);
  const page = await openApp({ user: player });

  await openApplication(page);

  await expect(page.getByRole('heading', { name: 'Closed without a decision' })).toBeVisible();
});
