import { insertTestApplicants } from '@lucarne/server/testing/applicants';
import { submitTestApplication, updateTestApplication } from '@lucarne/server/testing/applications';
import { createTestClub } from '@lucarne/server/testing/clubs';
import { createTestPlayer } from '@lucarne/server/testing/players';
import { createTrialWithRoster, listTestRoster } from '@lucarne/server/testing/trial-day';
import type { Page } from '@playwright/test';

import { goOffline, goOnline, openTab, pressButton } from './support/actions';
import { openApplicantList } from './support/applicants';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';

const TIME_ZONE = 'Africa/Dakar';
const PLAYER_NAME = 'Abdou Diallo';
const CALLED_BACK_NAMES = [PLAYER_NAME, 'Applicant 2', 'Applicant 3', 'Applicant 4', 'Applicant 5'];
const OTHER_PRESENT_NAMES = ['Applicant 6', 'Applicant 7'];

/** Today's trial with 150 applicants: 110 new ones, and 40 shortlisted, of whom one can sign in. */
async function createTrial(server: Backend) {
  const club = await createTestClub(server);
  const { opportunity } = await createTrialWithRoster(server, 0, club);
  const player = await createTestPlayer(server, { displayName: PLAYER_NAME });
  const { id } = await submitTestApplication(player, opportunity.id);
  await updateTestApplication(club, id, { status: 'shortlisted' });
  await insertTestApplicants(server, opportunity.id, 39, 'shortlisted');
  await insertTestApplicants(server, opportunity.id, 110);
  return { club, player, opportunity };
}

function selectGroup(page: Page, name: string): Promise<void> {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

async function submitDialog(page: Page, buttonName: string | RegExp): Promise<void> {
  await pressButton(page, buttonName);
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}

async function openRoster(page: Page): Promise<void> {
  await openTab(page, 'Opportunities');
  await pressButton(page, 'Roster and check-in');
}

async function setArrivalTime(page: Page, groupName: string, time: string): Promise<void> {
  await selectGroup(page, groupName);
  await pressButton(page, 'Set a time');
  await page.getByLabel('Arrival time', { exact: true }).fill(time);
  await submitDialog(page, 'Save and notify');
}

async function checkInAndRate(page: Page, name: string, rating: number): Promise<void> {
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, `Check in ${name}`);
  await pressButton(page, `Rate ${name}`);
  await page.getByRole('radio', { name: `${rating} out of 5` }).click();
  await submitDialog(page, 'Save');
}

async function sendOutcome(page: Page, groupName: string, action: string, note: string) {
  await selectGroup(page, groupName);
  await pressButton(page, action);
  await page.getByRole('textbox', { name: 'Note to the players' }).fill(note);
  await submitDialog(page, 'Send the result');
}

/** Groups the players' names by their status, outcome entries and outcome notifications. */
async function groupNamesByOutcome({ database }: Backend): Promise<Record<string, string[]>> {
  const applications = await database
    .selectFrom('applications')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select(['applications.id', 'status', 'userId', 'displayName'])
    .orderBy('displayName')
    .execute();
  const entries = await database
    .selectFrom('applicationHistoryEntries')
    .selectAll()
    .where('outcome', 'is not', null)
    .execute();
  const notifications = await database
    .selectFrom('notifications')
    .selectAll()
    .where('type', '=', 'outcome_received')
    .execute();

  const groups: Record<string, string[]> = {};
  for (const { id, status, userId, displayName } of applications) {
    const description = [
      status,
      ...entries
        .filter((entry) => entry.applicationId === id)
        .map(({ outcome, note }) => `${outcome} (${note})`),
      ...notifications
        .filter((row) => row.userId === userId)
        .map(({ eventCount }) => `${eventCount} notification`),
    ].join(', ');
    (groups[description] ??= []).push(displayName);
  }
  return groups;
}

test('a club takes 150 applicants to 40 invited and five called back', async ({
  server,
  openApp,
}) => {
  test.slow();
  const trial = await createTrial(server);
  const clubPage = await openApp({ user: trial.club, timeZone: TIME_ZONE });

  await test.step('accepts the 40 shortlisted applicants', async () => {
    await openApplicantList(clubPage);
    await openTab(clubPage, 'Shortlisted (40)');
    await pressButton(clubPage, 'Select applicants');
    await pressButton(clubPage, 'Select all');
    await pressButton(clubPage, 'Accept');
    await submitDialog(clubPage, 'Accept 40 applicants');
    await pressButton(clubPage, 'Back');
  });

  await test.step('invites them at two times, and writes to them', async () => {
    await openRoster(clubPage);
    await openTab(clubPage, 'Invite');
    await setArrivalTime(clubPage, 'First half (20)', '09:00');
    await setArrivalTime(clubPage, 'No time (20)', '14:00');
    await pressButton(clubPage, 'Write');
    await clubPage.getByRole('textbox', { name: 'Message' }).fill('Meet at gate B.');
    await submitDialog(clubPage, 'Send');

    const arrivalTimes = (await listTestRoster(trial)).map((item) => item.arrivalTime);
    expect(arrivalTimes).toEqual([
      ...Array<string>(20).fill('09:00'),
      ...Array<string>(20).fill('14:00'),
    ]);
  });

  const playerPage = await openApp({ user: trial.player, timeZone: TIME_ZONE });
  await test.step('a player opens the pass for the first time, offline', async () => {
    await playerPage.waitForFunction(() => JSON.stringify(localStorage).includes('trialPassUrl'));
    await goOffline(playerPage);
    await playerPage.reload();
    await openTab(playerPage, 'Applications');
    await pressButton(playerPage, /Summer trial/);

    await expect(playerPage.getByRole('img', { name: 'QR code of the pass' })).toBeVisible();
    await expect(playerPage.getByText('09:00', { exact: true })).toBeVisible();
    await expect(playerPage.getByText('Meet at gate B.')).toBeVisible();
  });

  await test.step('checks in and rates offline, across a restart', async () => {
    await goOffline(clubPage);
    await openTab(clubPage, 'Check-in');
    for (const name of CALLED_BACK_NAMES) await checkInAndRate(clubPage, name, 5);
    await clubPage.reload();
    await openRoster(clubPage);
    for (const name of OTHER_PRESENT_NAMES) await checkInAndRate(clubPage, name, 2);
    await goOnline(clubPage);

    await expect
      .poll(async () => (await listTestRoster(trial)).filter((item) => item.isCheckedIn))
      .toMatchObject(
        [5, 5, 5, 5, 5, 2, 2].map((rating, index) => ({ rating, bibNumber: index + 1 })),
      );
  });

  await test.step('calls five back, and answers the others', async () => {
    await openTab(clubPage, 'Results');
    await sendOutcome(clubPage, 'Rated 4 or 5 (5)', 'Call back', 'Tuesday at 18:00');
    await sendOutcome(clubPage, 'No result yet (35)', 'Not retained', 'Thank you');

    expect(await groupNamesByOutcome(server)).toEqual({
      'accepted, called_back (Tuesday at 18:00), 1 notification': CALLED_BACK_NAMES,
      'accepted, not_retained (Thank you), 1 notification': Array(35).fill(expect.any(String)),
      submitted: Array(110).fill(expect.any(String)),
    });
  });

  await test.step('the player reads the outcome', async () => {
    await goOnline(playerPage);

    await expect(playerPage.getByRole('heading', { name: 'Called back' })).toBeVisible();
  });
});
