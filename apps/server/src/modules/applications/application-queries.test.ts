import type { ApplicationSummary } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  getTestApplication,
  submitTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import { createTestOpportunity } from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer, updateTestProfile } from '../../../testing/players';
import { RESTRICTIONS, restrictTestUser } from '../../../testing/restrictions';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

describe('GET /applications', async () => {
  const club = await createTestClub(server, { name: 'AS Pikine' });
  const trial = await createTestOpportunity(club, { title: 'Trial' });
  const event = await createTestOpportunity(club, { title: 'Event' });
  const awa = await createTestPlayer(server, { displayName: 'Awa', cityId: CITY_IDS.dakar });
  const leo = await createTestPlayer(server, { displayName: 'Léo', positions: ['GK'] });
  const yao = await createTestPlayer(server, { displayName: 'Yao', birthDate: '2013-01-01' });
  const { id: awaApplicationId } = await submitTestApplication(awa, trial.id);
  await submitTestApplication(leo, trial.id);
  await submitTestApplication(yao, event.id);
  await updateTestApplication(club, awaApplicationId, { status: 'shortlisted' });

  it.each([
    ['no filter and a limit of 1', { limit: 1 }, ['Yao', 'Léo', 'Awa']],
    ['the filter opportunityId', { opportunityId: trial.id }, ['Léo', 'Awa']],
    ['the filter status', { status: ['shortlisted', 'accepted'] }, ['Awa']],
    ['the filter position', { position: 'GK' }, ['Léo']],
    ['the filter country', { country: 'SN' }, ['Awa']],
    ['a radius around its city', { radiusKm: 50 }, ['Yao', 'Léo']],
    ['a radius around a point', { radiusKm: 50, lat: 14.7, lng: -17.4 }, ['Awa']],
    ['the filter maxAge', { maxAge: 18 }, ['Yao']],
    ['the filter displayName', { displayName: 'leo' }, ['Léo']],
    ['the filters status and position', { status: 'submitted', position: 'ST' }, ['Yao']],
  ])('lists a club’s applicants with %s', async (_description, query, expectedNames) => {
    const items = await listAllItems<ApplicationSummary>(club.client, '/applications', query);

    expect(items.map((item) => item.player?.displayName)).toEqual(expectedNames);
  });

  it('omits the message in a compact list', async () => {
    const { club: owner } = await createTestApplication(server, { message: 'Hello' });

    const items = await listAllItems(owner.client, '/applications', { isCompact: true });

    expect(items).toMatchObject([{ message: null }]);
  });

  it('truncates the private note to 80 characters in a compact list', async () => {
    const { club: owner, application } = await createTestApplication(server);
    await updateTestApplication(owner, application.id, { privateNote: '🥅'.repeat(100) });

    const items = await listAllItems(owner.client, '/applications', { isCompact: true });

    expect(items).toMatchObject([{ privateNote: '🥅'.repeat(80) }]);
  });

  it('lists a player’s applications with their opportunity and club', async () => {
    const items = await listAllItems(yao.client, '/applications');

    expect(items).toMatchObject([
      { opportunity: { title: 'Event', city: 'Lyon', club: { name: 'AS Pikine' } } },
    ]);
  });
});

describe('the applicant whom a club sees', () => {
  it('includes a hidden player', async () => {
    const { club, player, application } = await createTestApplication(server, {
      player: { visibility: 'hidden' },
    });

    expect((await getTestApplication(club, application.id)).player?.id).toBe(player.profile.id);
  });

  it('is null for a hidden player who withdrew', async () => {
    const { club, application } = await createTestApplication(server, {
      status: 'withdrawn',
      player: { visibility: 'hidden' },
    });

    expect((await getTestApplication(club, application.id)).player).toBeNull();
  });

  it('is null once guardian consent is withdrawn', async () => {
    const { club, player, application } = await createTestApplication(server, {
      club: { isVerified: true },
      player: { birthDate: '2015-01-01', guardianConsent: { guardianName: 'Fatou Diop' } },
    });

    await updateTestProfile(player.client, { guardianConsent: null });

    expect((await getTestApplication(club, application.id)).player).toBeNull();
  });

  it.each(RESTRICTIONS)('is null, with no message, for a %s player', async (restriction) => {
    const { club, player } = await createTestApplication(server, { message: 'I am Awa.' });

    await restrictTestUser(server, player, restriction, club);

    expect(await listAllItems(club.client, '/applications')).toMatchObject([
      { player: null, message: null },
    ]);
  });

  it('matches no player filter while it is null', async () => {
    const { club, player } = await createTestApplication(server, { player: { positions: ['GK'] } });

    await restrictTestUser(server, player, 'blocking', club);

    expect(await listAllItems(club.client, '/applications', { position: 'GK' })).toEqual([]);
  });
});

describe('the application that a player sees', () => {
  it.each(RESTRICTIONS)('has no club, venue or note for a %s club', async (restriction) => {
    const { club, player, application } = await createTestApplication(server, {
      opportunity: { title: 'U19 trial', venueAddress: 'Stade de Gerland' },
    });
    await updateTestApplication(club, application.id, { status: 'accepted', note: 'Call me.' });

    await restrictTestUser(server, club, restriction, player);

    expect(await getTestApplication(player, application.id)).toMatchObject({
      opportunity: { title: 'U19 trial', club: null, venueAddress: null },
      history: [{ note: null }, { status: 'accepted', note: null }],
    });
  });
});
