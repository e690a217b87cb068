import { describe, expect, it } from 'vitest';

import { insertTestApplicants } from '../../../testing/applicants';
import {
  createTestApplication,
  getTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { RESTRICTIONS, restrictTestUser } from '../../../testing/restrictions';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { addAcceptedPlayer, listTestRoster } from '../../../testing/trial-day';

const server = await setUpTestServer();

function createTrial(options: Parameters<typeof createTestApplication>[1] = {}) {
  return createTestApplication(server, { status: 'accepted', ...options });
}

describe('GET /opportunities/:id/roster', () => {
  it('lists the accepted players by name, ignoring accents', async () => {
    const trial = await createTrial({ player: { displayName: 'Zoé Martin' } });
    await addAcceptedPlayer(server, trial, { displayName: 'Émile Ba' });
    await insertTestApplicants(server, trial.opportunity.id, 2, 'shortlisted');

    const items = await listTestRoster(trial);

    expect(items.map(({ player }) => player.displayName)).toEqual(['Émile Ba', 'Zoé Martin']);
  });

  it('returns a long roster whole', async () => {
    const trial = await createTrial();
    await insertTestApplicants(server, trial.opportunity.id, 249, 'accepted');

    expect(await listTestRoster(trial)).toHaveLength(250);
  });

  it('has the code of each pass', async () => {
    const trial = await createTrial();
    const { trialPassCode } = await getTestApplication(trial.player, trial.application.id);

    expect(await listTestRoster(trial)).toMatchObject([{ trialPassCode }]);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('with isCheckedIn %s, lists %i player who declined', async (isCheckedIn, expectedCount) => {
    const trial = await createTrial();
    await updateTestApplication(trial.player, trial.application.id, {
      attendanceStatus: 'declined',
    });

    await updateTestApplication(trial.club, trial.application.id, { isCheckedIn });

    expect(await listTestRoster(trial)).toHaveLength(expectedCount);
  });

  it.each(RESTRICTIONS)('omits a %s player', async (restriction) => {
    const trial = await createTrial();

    await restrictTestUser(server, trial.player, restriction, trial.club);

    expect(await listTestRoster(trial)).toEqual([]);
  });
});

describe('the roster fields of PATCH /applications/:id', () => {
  it('merges concurrent changes from two phones by field', async () => {
    const trial = await createTrial();
    const { club, application } = trial;

    await Promise.all([
      updateTestApplication(club, application.id, { isCheckedIn: true, bibNumber: 7 }),
      updateTestApplication(club, application.id, { rating: 4, privateNote: 'Quick' }),
    ]);

    expect(await listTestRoster(trial)).toMatchObject([
      { id: application.id, isCheckedIn: true, bibNumber: 7, rating: 4, privateNote: 'Quick' },
    ]);
  });

  it('keeps a duplicate bib, so that neither check-in is lost', async () => {
    const trial = await createTrial();
    const other = await addAcceptedPlayer(server, trial);

    await updateTestApplication(trial.club, trial.application.id, { bibNumber: 7 });
    await updateTestApplication(trial.club, other.application.id, { bibNumber: 7 });

    expect(await listTestRoster(trial)).toMatchObject([{ bibNumber: 7 }, { bibNumber: 7 }]);
  });

  it('undoes a check-in, a bib and a rating', async () => {
    const { club, application } = await createTrial();
    await updateTestApplication(club, application.id, {
      isCheckedIn: true,
      bibNumber: 7,
      rating: 4,
    });
    const changes = { isCheckedIn: false, bibNumber: null, rating: null };

    expect(await updateTestApplication(club, application.id, changes)).toMatchObject(changes);
  });

  it('keeps the rating when a decision sends it as null', async () => {
    const { club, application } = await createTrial();
    await updateTestApplication(club, application.id, { rating: 4 });

    const input = { status: 'rejected', rating: null } as const;

    expect(await updateTestApplication(club, application.id, input)).toMatchObject({ rating: 4 });
  });

  it.each([
    { rating: 0 },
    { rating: 6 },
    { rating: 3.5 },
    { bibNumber: 0 },
    { bibNumber: 40_000 },
    { isCheckedIn: 'yes' },
  ])('returns 400 for %o', async (input) => {
    const { club, application } = await createTrial();

    expect((await club.client.patch(`/applications/${application.id}`, input)).status).toBe(400);
  });

  it.each([{ isCheckedIn: false }, { bibNumber: 10 }, { rating: 5 }])(
    'returns 403 when the player sends %o',
    async (input) => {
      const { player, application } = await createTrial();

      expect((await player.client.patch(`/applications/${application.id}`, input)).status).toBe(
        403,
      );
    },
  );

  it('keeps the rating when the player sends it as null', async () => {
    const trial = await createTrial();
    await updateTestApplication(trial.club, trial.application.id, { rating: 1 });

    await trial.player.client.patch(`/applications/${trial.application.id}`, { rating: null });

    expect(await listTestRoster(trial)).toMatchObject([{ rating: 1 }]);
  });

  it('returns 409 for a player who is not accepted', async () => {
    const { club, application } = await createTrial({ status: 'shortlisted' });

    const response = await club.client.patch(`/applications/${application.id}`, {
      isCheckedIn: true,
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'player_not_on_roster' } });
  });
});
