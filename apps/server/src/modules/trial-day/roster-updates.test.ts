import { describe, expect, it } from 'vitest';

import { insertTestApplicants } from '../../../testing/applicants';
import {
  createTestApplication,
  getTestApplication,
  updateTestApplication,
  type TestApplication,
} from '../../../testing/applications';
import { listTestNotifications } from '../../../testing/notifications';
import { closeTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { addAcceptedPlayer, postArrivalTime, postOutcome } from '../../../testing/trial-day';

const server = await setUpTestServer();

const DAY_AFTER_EVENT = '2030-06-17T10:00:00Z';

function createTrial(): Promise<TestApplication> {
  const opportunity = { eventDate: '2030-06-16', deadline: '2030-06-16', startTime: '10:00' };
  return createTestApplication(server, { status: 'accepted', opportunity });
}

async function createPastTrial(): Promise<TestApplication> {
  const trial = await createTrial();
  server.clock.setTime(DAY_AFTER_EVENT);
  return trial;
}

function getPlayerView({ player, application }: Pick<TestApplication, 'player' | 'application'>) {
  return getTestApplication(player, application.id);
}

describe('arrival times', () => {
  it('gives the time to the selected player, and leaves the start time to the others', async () => {
    const trial = await createTrial();
    const other = await addAcceptedPlayer(server, trial);

    await postArrivalTime(trial, [trial.application.id], '14:30');

    expect((await getPlayerView(trial)).arrivalTime).toBe('14:30');
    expect((await getPlayerView(other)).arrivalTime).toBe('10:00');
  });

  it('restores the start time for null', async () => {
    const trial = await createTrial();
    await postArrivalTime(trial, [trial.application.id], '14:30');

    await postArrivalTime(trial, [trial.application.id], null);

    expect((await getPlayerView(trial)).arrivalTime).toBe('10:00');
  });

  it('notifies once for a repeated request', async () => {
    const trial = await createTrial();

    await postArrivalTime(trial, [trial.application.id], '14:30');
    await postArrivalTime(trial, [trial.application.id], '14:30');

    expect(await listTestNotifications(trial.player, 'arrival_time_changed')).toMatchObject([
      { eventCount: 1 },
    ]);
  });

  it('skips the applications that are not on the roster', async () => {
    const [trial, otherTrial] = await Promise.all([createTrial(), createTrial()]);
    const submittedIds = await insertTestApplicants(server, trial.opportunity.id, 1);
    const skippedIds = [...submittedIds, otherTrial.application.id];

    const { body } = await postArrivalTime(trial, [trial.application.id, ...skippedIds], '14:30');

    expect(body).toEqual({ updatedCount: 1, skippedIds });
  });

  it('returns 400 for a time that does not exist', async () => {
    const trial = await createTrial();

    expect((await postArrivalTime(trial, [trial.application.id], '25:00')).status).toBe(400);
  });

  it('returns 409 after the event', async () => {
    const trial = await createPastTrial();

    expect((await postArrivalTime(trial, [trial.application.id], '14:30')).status).toBe(409);
  });

  it('returns 409 for a cancelled event', async () => {
    const trial = await createTrial();
    await closeTestOpportunity(trial.club, trial.opportunity.id, 'Storm');

    const response = await postArrivalTime(trial, [trial.application.id], '14:30');

    expect(response).toMatchObject({ status: 409, body: { code: 'opportunity_cancelled' } });
  });
});

describe('outcomes', () => {
  async function listOutcomeEntries(trial: TestApplication) {
    return (await getPlayerView(trial)).history.filter(({ outcome }) => outcome !== null);
  }

  it('sets the outcome and keeps the status', async () => {
    const trial = await createPastTrial();

    await postOutcome(trial, [trial.application.id], 'not_retained');

    expect(await getPlayerView(trial)).toMatchObject({
      status: 'accepted',
      outcome: 'not_retained',
    });
  });

  it('enters the history once, with its note, after concurrent requests', async () => {
    const trial = await createPastTrial();
    const sendRequest = () =>
      postOutcome(trial, [trial.application.id], 'called_back', 'Tuesday, 18:00');

    await Promise.all([sendRequest(), sendRequest()]);

    expect(await listOutcomeEntries(trial)).toMatchObject([
      { outcome: 'called_back', note: 'Tuesday, 18:00' },
    ]);
  });

  it('notifies once for a repeated request', async () => {
    const trial = await createPastTrial();

    await postOutcome(trial, [trial.application.id], 'called_back');
    await postOutcome(trial, [trial.application.id], 'called_back');

    expect(await listTestNotifications(trial.player, 'outcome_received')).toMatchObject([
      { eventCount: 1 },
    ]);
  });

  it('reports the same count to a repeated request', async () => {
    const trial = await createPastTrial();
    await postOutcome(trial, [trial.application.id], 'called_back');

    const { body } = await postOutcome(trial, [trial.application.id], 'called_back');

    expect(body).toEqual({ updatedCount: 1, skippedIds: [] });
  });

  it('can be corrected', async () => {
    const trial = await createPastTrial();
    await postOutcome(trial, [trial.application.id], 'not_retained');

    await postOutcome(trial, [trial.application.id], 'called_back');

    expect(await listOutcomeEntries(trial)).toMatchObject([
      { outcome: 'not_retained' },
      { outcome: 'called_back' },
    ]);
  });

  it('ends with a later rejection', async () => {
    const trial = await createPastTrial();
    await postOutcome(trial, [trial.application.id], 'called_back');

    await updateTestApplication(trial.club, trial.application.id, { status: 'rejected' });

    expect((await getPlayerView(trial)).outcome).toBeNull();
  });

  it.each([
    ['2030-06-15T21:59:00Z', 409],
    ['2030-06-15T22:00:00Z', 200],
  ])(
    'starts on the day of the event at the venue: at %s, returns %i',
    async (time, expectedStatus) => {
      const trial = await createTrial();
      server.clock.setTime(time);

      expect((await postOutcome(trial, [trial.application.id], 'called_back')).status).toBe(
        expectedStatus,
      );
    },
  );
});
