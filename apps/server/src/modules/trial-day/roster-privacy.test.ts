import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { insertTestApplicants } from '../../../testing/applicants';
import {
  createTestApplication,
  getTestApplication,
  submitTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { downloadTestExport, requestTestExport } from '../../../testing/exports';
import { createTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import {
  listTestRoster,
  postAnnouncement,
  postArrivalTime,
  postOutcome,
} from '../../../testing/trial-day';
import type { TestUser } from '../../../testing/users';

const server = await setUpTestServer();

const PRIVATE_FIELDS = { rating: 2, privateNote: 'Slow on the turn' };
const PRIVATE_PATTERN = /"rating": ?2|Slow on the turn/g;

async function createRatedApplication() {
  const trial = await createTestApplication(server, { status: 'accepted' });
  await updateTestApplication(trial.club, trial.application.id, PRIVATE_FIELDS);
  return trial;
}

async function readExportText(user: TestUser): Promise<string> {
  const { id } = await requestTestExport(user);
  await server.runJobs();
  const files = Object.values(unzipSync(await downloadTestExport(server, user, id)));
  return files.map((content) => strFromU8(content)).join();
}

const { club, player, opportunity, application } = await createRatedApplication();

describe('the player receives no rating or private note', () => {
  it.each([
    ['the application', `/applications/${application.id}`],
    ['the application list', '/applications'],
    ['the opportunity', `/opportunities/${opportunity.id}`],
    ['the notifications', '/notifications'],
  ])('in %s', async (_name, path) => {
    const body = await requireSuccess(player.client.get(path));

    expect(JSON.stringify(body).match(PRIVATE_PATTERN)).toBeNull();
  });

  it('in the response to a confirmation', async () => {
    const body = await updateTestApplication(player, application.id, {
      attendanceStatus: 'confirmed',
    });

    expect(JSON.stringify(body).match(PRIVATE_PATTERN)).toBeNull();
  });

  it('in the data export', async () => {
    expect((await readExportText(player)).match(PRIVATE_PATTERN)).toBeNull();
  });
});

it('exports the announcements that the player received, and none sent to others', async () => {
  const trial = { club, opportunity };
  const otherIds = await insertTestApplicants(server, opportunity.id, 1, 'accepted');
  await postAnnouncement(trial, { body: 'Bring boots' });
  await postAnnouncement(trial, { body: 'Bring gloves', applicationIds: otherIds });

  expect((await readExportText(player)).match(/Bring \w+/g)).toEqual(['Bring boots']);
});

describe('another club that accepted the same player', async () => {
  const otherClub = await createTestClub(server);
  const otherOpportunity = await createTestOpportunity(otherClub);
  const { id } = await submitTestApplication(player, otherOpportunity.id);
  await updateTestApplication(otherClub, id, { status: 'accepted' });
  const foreignTrial = { club: otherClub, opportunity };

  it('has no rating or note on its own roster', async () => {
    expect(await listTestRoster({ club: otherClub, opportunity: otherOpportunity })).toMatchObject([
      { rating: null, privateNote: null },
    ]);
  });

  it('has neither in its data export', async () => {
    expect((await readExportText(otherClub)).match(PRIVATE_PATTERN)).toBeNull();
  });

  it.each(['roster', 'roster.csv', 'announcements'])('gets 404 for the %s', async (name) => {
    const response = await otherClub.client.get(`/opportunities/${opportunity.id}/${name}`);

    expect(response.status).toBe(404);
  });

  it.each([
    ['a rating', () => otherClub.client.patch(`/applications/${application.id}`, { rating: 5 })],
    ['an announcement', () => postAnnouncement(foreignTrial)],
    ['an arrival time', () => postArrivalTime(foreignTrial, [application.id], '09:00')],
    ['an outcome', () => postOutcome(foreignTrial, [application.id], 'called_back')],
  ])('gets 404 when it sends %s', async (_name, sendRequest) => {
    expect((await sendRequest()).status).toBe(404);
  });
});

describe('the club that wrote them', () => {
  it('reads both with the application', async () => {
    expect(await getTestApplication(club, application.id)).toMatchObject(PRIVATE_FIELDS);
  });

  it('finds both in its data export', async () => {
    expect((await readExportText(club)).match(PRIVATE_PATTERN)).toHaveLength(2);
  });

  it('erases both with its account', async () => {
    const trial = await createRatedApplication();

    await trial.club.client.delete('/account');
    await server.runJobs();

    const rows = await server.database
      .selectFrom('applications')
      .select(['rating', 'privateNote'])
      .where('id', '=', trial.application.id)
      .execute();
    expect(rows).toEqual([{ rating: null, privateNote: null }]);
  });
});
