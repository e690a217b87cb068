import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  getTestApplication,
  submitTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import {
  createTestDraft,
  createTestOpportunity,
  getTestOpportunity,
} from '../../../testing/opportunities';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

const CONTACT = { contactName: 'Awa Diop', contactPhone: '+221 77 123 45 67' };
const NO_CONTACT = { contactName: null, contactPhone: null };

it('shows every player what the club covers and requires', async () => {
  const club = await createTestClub(server);
  const { id } = await createTestOpportunity(club, {
    coveredCosts: ['housing', 'travel'],
    requiresWorkPermit: true,
  });

  const opportunity = await getTestOpportunity(await createTestPlayer(server), id);

  expect(opportunity).toMatchObject({
    coveredCosts: ['housing', 'travel'],
    requiresWorkPermit: true,
  });
});

describe('the contact', () => {
  it('is returned to its club', async () => {
    const opportunity = await createTestOpportunity(await createTestClub(server), CONTACT);

    expect(opportunity).toMatchObject(CONTACT);
  });

  it('is withheld from another club', async () => {
    const { id } = await createTestOpportunity(await createTestClub(server), CONTACT);

    expect(await getTestOpportunity(await createTestClub(server), id)).toMatchObject(NO_CONTACT);
  });

  it.each([
    { status: 'accepted', expected: CONTACT },
    { status: 'submitted', expected: NO_CONTACT },
    { status: 'shortlisted', expected: NO_CONTACT },
    { status: 'rejected', expected: NO_CONTACT },
  ] as const)('is $expected.contactName for a $status adult', async ({ status, expected }) => {
    const { player, opportunity, application } = await createTestApplication(server, {
      status,
      opportunity: CONTACT,
    });

    expect(await getTestOpportunity(player, opportunity.id)).toMatchObject(expected);
    expect((await getTestApplication(player, application.id)).opportunity).toMatchObject(expected);
  });

  it.each([
    { isVerified: true, expected: CONTACT },
    { isVerified: false, expected: NO_CONTACT },
  ])(
    'is $expected.contactName for an accepted minor when isVerified is $isVerified',
    async ({ isVerified, expected }) => {
      const club = await createTestClub(server, { isVerified });
      const player = await createTestPlayer(server, { birthDate: '2012-06-16' });
      const opportunity = await createTestOpportunity(club, CONTACT);
      const application = await submitTestApplication(player, opportunity.id);

      await updateTestApplication(club, application.id, { status: 'accepted' });

      expect(await getTestOpportunity(player, opportunity.id)).toMatchObject(expected);
      expect((await getTestApplication(player, application.id)).opportunity).toMatchObject(
        expected,
      );
    },
  );
});

describe('the country of a draft', () => {
  it('is kept without a city', async () => {
    const draft = await createTestDraft(await createTestClub(server), {
      country: 'SN',
      cityId: null,
    });

    expect(draft.country).toBe('SN');
  });

  it('is that of the city when there is one', async () => {
    const fields = { country: 'SN', cityId: CITY_IDS.lyon };

    const draft = await createTestDraft(await createTestClub(server), fields);

    expect(draft.country).toBe('FR');
  });
});
