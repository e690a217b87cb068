import { insertTestApplicants } from '@lucarne/server/testing/applicants';
import { createTestApplication, getTestApplication } from '@lucarne/server/testing/applications';
import { createTestClub } from '@lucarne/server/testing/clubs';
import { createTestOpportunity } from '@lucarne/server/testing/opportunities';

import { goOffline, goOnline, openTab, pressButton } from './support/actions';
import { openApplicantList } from './support/applicants';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';

async function createClubWithTrial(server: Backend, { applicantCount = 0, places = 20 }) {
  const club = await createTestClub(server);
  const { id } = await createTestOpportunity(club, { places });
  await insertTestApplicants(server, id, applicantCount);
  return club;
}

/** Counts the players by their whole history and their notification, which has the last status. */
async function countPlayerOutcomes({ database }: Backend): Promise<Record<string, number>> {
  const applications = await database
    .selectFrom('applications')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .select(['applications.id', 'playerProfiles.userId'])
    .execute();
  const entries = await database
    .selectFrom('applicationHistoryEntries')
    .selectAll()
    .orderBy('id')
    .execute();
  const notifications = await database
    .selectFrom('notifications')
    .selectAll()
    .orderBy('createdAt')
    .execute();

  const counts: Record<string, number> = {};
  for (const { id, userId } of applications) {
    const history = entries
      .filter((entry) => entry.applicationId === id)
      .map(({ status, note }) => (note ? `${status} (${note})` : status));
    const notifiedStatuses = notifications
      .filter((notification) => notification.userId === userId)
      .map((notification) => notification.applicationStatus);
    const outcome = `history: ${history.join(', ')}; notified: ${notifiedStatuses.join(', ')}`;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('a club takes 400 applicants to 20 accepted and 380 rejected', async ({ server, openApp }) => {
  const page = await openApp({
    user: await createClubWithTrial(server, { applicantCount: 400, places: 20 }),
  });
  const noteField = page.getByRole('textbox', { name: 'Note to the players' });
  await openApplicantList(page);

  await test.step('shortlist the 50 goalkeepers', async () => {
    await pressButton(page, 'Filters');
    await page.getByRole('checkbox', { name: 'Goalkeeper' }).click();
    await pressButton(page, 'Show results');
    await pressButton(page, 'Select applicants');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Shortlist');
    await pressButton(page, 'Shortlist 50 applicants');
  });
  await test.step('accept 20 of them', async () => {
    await openTab(page, 'Shortlisted (50)');
    await pressButton(page, 'Select applicants');
    // Every eighth applicant is a goalkeeper.
    for (let index = 1; index <= 20; index += 1) {
      await page.getByRole('checkbox', { name: new RegExp(`^Applicant ${index * 8} `) }).click();
    }
    await pressButton(page, 'Accept');
    await noteField.fill('Bring gloves');
    await pressButton(page, 'Accept 20 applicants');
  });
  await test.step('close when prompted, and reject the remaining 350', async () => {
    const prompt = page.getByRole('dialog', { name: 'All places are filled' });
    await prompt.getByRole('button', { name: 'Close applications' }).click();
    await noteField.fill('Keepers only');
    await pressButton(page, 'Reject 350 applicants');
  });
  await test.step('reject the rest of the shortlist', async () => {
    await pressButton(page, 'Select applicants');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Reject');
    await pressButton(page, 'Reject 30 applicants');
  });

  await expect(page.getByRole('tab', { name: 'Rejected (380)' })).toBeVisible();
  expect(await countPlayerOutcomes(server)).toEqual({
    'history: submitted, shortlisted, accepted (Bring gloves); notified: accepted': 20,
    'history: submitted, shortlisted, rejected; notified: rejected': 30,
    'history: submitted, rejected (Keepers only); notified: rejected': 350,
  });
});

test('a decided applicant keeps their index for Next and Previous', async ({ server, openApp }) => {
  const page = await openApp({ user: await createClubWithTrial(server, { applicantCount: 3 }) });
  const rows = page.getByRole('button', { name: /^Applicant \d/ });
  await openApplicantList(page);
  await openTab(page, 'New (3)');
  await pressButton(page, /^Applicant 2/);

  await pressButton(page, 'Reject');

  await expect(rows).toHaveText([/Applicant 3/]);
  await pressButton(page, 'Previous applicant');
  await expect(rows).toHaveText([/Applicant 2/]);
  await pressButton(page, 'Back');
  await expect(rows).toHaveText([/Applicant 1/, /Applicant 3/]);
});

test('Next continues past the first page of 20', async ({ server, openApp }) => {
  const page = await openApp({ user: await createClubWithTrial(server, { applicantCount: 45 }) });
  await openApplicantList(page);
  await pressButton(page, /^Applicant 1 /);

  for (let index = 1; index <= 20; index += 1) await pressButton(page, 'Next applicant');

  await expect(page.getByRole('heading', { name: '21 of 45' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Applicant 21 / })).toBeVisible();
});

test('a private note written offline survives a restart and reaches the server', async ({
  server,
  openApp,
}) => {
  const { club, application } = await createTestApplication(server, {
    player: { displayName: 'Awa Koné' },
  });
  const page = await openApp({ user: club });
  const noteField = page.getByRole('textbox', { name: 'Private note' });
  await openApplicantList(page);
  await pressButton(page, /Awa Koné/);
  await pressButton(page, 'Add a private note');

  await goOffline(page);
  await noteField.fill('Strong left foot');
  await pressButton(page, 'Save');
  await expect(noteField).toHaveCount(0);
  await page.reload();
  await goOnline(page);

  await expect
    .poll(() => getTestApplication(club, application.id))
    .toMatchObject({ privateNote: 'Strong left foot' });
});
