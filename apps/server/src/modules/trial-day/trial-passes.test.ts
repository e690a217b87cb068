import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  getTestApplication,
  updateTestApplication,
  type TestApplication,
} from '../../../testing/applications';
import { blockTestUser } from '../../../testing/connections';
import { getPageText, openPage } from '../../../testing/hosted-pages';
import { closeTestOpportunity } from '../../../testing/opportunities';
import { updateTestProfile } from '../../../testing/players';
import { restrictTestUser } from '../../../testing/restrictions';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { addAcceptedPlayer } from '../../../testing/trial-day';

const server = await setUpTestServer();

const CHILD = {
  displayName: 'Awa Diop',
  birthDate: '2016-01-10',
  guardianConsent: { guardianName: 'Fatou Diop' },
};

async function createPass(options: Parameters<typeof createTestApplication>[1] = {}) {
  const trial = await createTestApplication(server, { status: 'accepted', ...options });
  const { trialPassUrl, trialPassCode } = await getTestApplication(
    trial.player,
    trial.application.id,
  );
  if (!trialPassUrl) throw new Error(`Application ${trial.application.id} has no trialPassUrl`);
  return { ...trial, trialPassUrl, trialPassCode };
}

describe('the pass of an application', () => {
  it('is absent before the player is accepted', async () => {
    const { player, application } = await createTestApplication(server, { status: 'shortlisted' });

    expect(await getTestApplication(player, application.id)).toMatchObject({
      trialPassUrl: null,
      trialPassCode: null,
    });
  });

  it('has a different URL for each accepted player', async () => {
    const pass = await createPass();
    const { player, application } = await addAcceptedPlayer(server, pass);

    const { trialPassUrl } = await getTestApplication(player, application.id);

    expect(trialPassUrl).toMatch(/\/pass\/[0-9a-f]{32}$/);
    expect(trialPassUrl).not.toBe(pass.trialPassUrl);
  });

  it('comes with the requirements of the opportunity', async () => {
    const { player, application } = await createPass({ opportunity: { requirements: 'Boots' } });

    const { opportunity } = await getTestApplication(player, application.id);

    expect(opportunity.requirements).toBe('Boots');
  });
});

describe('the page of a valid pass', async () => {
  const pass = await createPass({
    club: { name: 'FC <b>Lumière</b>', isVerified: true },
    player: { displayName: 'Mamadou Diallo' },
    opportunity: {
      venueAddress: 'Stade de Gerland',
      contactName: 'Coach Martin',
      contactPhone: '+33 6 12 34 56 78',
    },
  });
  const page = await openPage(pass.trialPassUrl);

  it.each([
    'FC <b>Lumière</b>',
    '20 July 2090',
    'Stade de Gerland, Lyon, France',
    'Mamadou',
    'This trial is free.',
    'This pass is not a visa document.',
  ])('shows "%s"', (text) => {
    expect(getPageText(page, 'main')).toContain(text);
  });

  it.each(['Diallo', 'Coach Martin', '12 34 56 78', 'Not verified', 'og:'])(
    'omits "%s"',
    (text) => {
      expect(page.document.toString()).not.toContain(text);
    },
  );

  it('shows the code that the player has', () => {
    expect(getPageText(page, '.ticket-code')).toBe(pass.trialPassCode);
  });

  it('names nobody in its title', () => {
    expect(getPageText(page, 'title')).toBe('Trial pass · Lucarne');
  });

  it('is neither indexed nor cached', () => {
    expect(Object.fromEntries(page.headers)).toMatchObject({
      'x-robots-tag': 'noindex',
      'cache-control': 'no-store',
    });
  });

  it('is in French for a French browser', async () => {
    const frenchPage = await openPage(pass.trialPassUrl, { 'accept-language': 'fr' });

    expect(getPageText(frenchPage, 'main')).toMatch(/^Convocation.*jeudi 20 juillet 2090/s);
  });
});

describe('the page', () => {
  it('leads with "Not verified" for an unverified club', async () => {
    const { trialPassUrl } = await createPass();

    expect(getPageText(await openPage(trialPassUrl), 'main')).toMatch(/^Not verified/);
  });

  it.each([
    ['2012-06-15', true],
    ['2012-06-16', false],
  ])('on 2030-06-15, names a player born on %s: %s', async (birthDate, isNamed) => {
    const { trialPassUrl } = await createPass({ player: { displayName: 'Yasmine Ba', birthDate } });

    const page = await openPage(trialPassUrl);

    expect(page.status).toBe(200);
    expect(page.document.toString().includes('Yasmine')).toBe(isNamed);
  });

  it('skips a surname that is written first, in capitals', async () => {
    const { trialPassUrl } = await createPass({ player: { displayName: 'DIALLO Mamadou' } });

    expect(getPageText(await openPage(trialPassUrl), 'dd')).toBe('Mamadou');
  });

  it('stays valid after applications close', async () => {
    const { club, opportunity, trialPassUrl } = await createPass();

    await closeTestOpportunity(club, opportunity.id);

    expect((await openPage(trialPassUrl)).status).toBe(200);
  });

  it('stays valid for a hidden profile', async () => {
    const { trialPassUrl } = await createPass({ player: { visibility: 'hidden' } });

    expect((await openPage(trialPassUrl)).status).toBe(200);
  });

  it('stays valid until midnight at the venue', async () => {
    const { trialPassUrl } = await createPass();

    server.clock.setTime('2090-07-20T21:59:00Z');

    expect((await openPage(trialPassUrl)).status).toBe(200);
  });

  it.each<[string, (trial: TestApplication) => unknown]>([
    [
      'a rejection',
      ({ club, application }) =>
        updateTestApplication(club, application.id, { status: 'rejected' }),
    ],
    [
      'a decline',
      ({ player, application }) =>
        updateTestApplication(player, application.id, { attendanceStatus: 'declined' }),
    ],
    [
      'a cancellation',
      ({ club, opportunity }) => closeTestOpportunity(club, opportunity.id, 'Storm'),
    ],
    ['a block by the player', ({ club, player }) => blockTestUser(player, club)],
    ['a block by the club', ({ club, player }) => blockTestUser(club, player)],
    [
      'the suspension of the club',
      ({ club, player }) => restrictTestUser(server, club, 'suspended', player),
    ],
    [
      'the suspension of the player',
      ({ club, player }) => restrictTestUser(server, player, 'suspended', club),
    ],
    ['the deletion of the club', ({ club }) => club.client.delete('/account')],
    ['the deletion of the player', ({ player }) => player.client.delete('/account')],
    ['lost consent', ({ player }) => updateTestProfile(player.client, { guardianConsent: null })],
    ['the event', () => server.clock.setTime('2090-07-20T22:00:00Z')],
  ])('says only that the pass is not valid after %s', async (_cause, invalidatePass) => {
    const pass = await createPass({ club: { isVerified: true }, player: CHILD });

    await invalidatePass(pass);

    expect(getPageText(await openPage(pass.trialPassUrl), 'main')).toBe('This pass is not valid');
  });

  it.each(['0'.repeat(32), 'abc', '%00'])(
    'says the same for the unknown token %s',
    async (token) => {
      const page = await openPage(`${server.config.publicUrl}/pass/${token}`);

      expect([page.status, getPageText(page, 'main')]).toEqual([404, 'This pass is not valid']);
    },
  );
});
