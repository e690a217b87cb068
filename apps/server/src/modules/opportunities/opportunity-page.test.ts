import { MAX_OPPORTUNITY_TEXT_LENGTH, type Opportunity } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { createTestApplication } from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { getPageText, openPage } from '../../../testing/hosted-pages';
import {
  closeTestOpportunity,
  createTestDraft,
  createTestOpportunity,
} from '../../../testing/opportunities';
import { restrictTestUser } from '../../../testing/restrictions';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';

const server = await setUpTestServer();
const club = await createTestClub(server, { isVerified: true });

function openOpportunityPage({ id }: { id: string }, language = 'en') {
  return openPage(`${server.config.publicUrl}/o/${id}`, { 'accept-language': language });
}

async function readPageSource({ id }: Opportunity): Promise<string> {
  return requireSuccess(server.anonymousClient.get<string>(`/o/${id}?ui_locales=fr`));
}

describe('shareUrl', () => {
  it('is the public page of an open opportunity', async () => {
    const { id, shareUrl } = await createTestOpportunity(club);

    expect(shareUrl).toBe(`${server.config.publicUrl}/o/${id}`);
  });

  it('is null for a draft', async () => {
    expect((await createTestDraft(club)).shareUrl).toBeNull();
  });
});

describe('the page of an open opportunity', () => {
  it.each([
    { language: 'en', expected: ['20 July 2090', 'Born in 2012', 'Housing', 'are free'] },
    { language: 'fr', expected: ['20 juillet 2090', 'Génération 2012', 'Logement', 'gratuits'] },
  ])('states the facts and the no-fee notice in $language', async ({ language, expected }) => {
    const opportunity = await createTestOpportunity(club, {
      minBirthYear: 2012,
      maxBirthYear: 2012,
      coveredCosts: ['housing'],
    });

    const text = getPageText(await openOpportunityPage(opportunity, language), 'main');

    expect(expected.filter((fact) => text?.includes(fact))).toEqual(expected);
  });

  it.each([
    { isVerified: true, expected: 'Verified' },
    { isVerified: false, expected: 'Not verified' },
  ])('labels the club "$expected"', async ({ isVerified, expected }) => {
    const opportunity = await createTestOpportunity(await createTestClub(server, { isVerified }));

    expect(getPageText(await openOpportunityPage(opportunity), '.badge')).toBe(expected);
  });

  it('has a link preview with an image that is served', async () => {
    const { document } = await openOpportunityPage(await createTestOpportunity(club));
    const getProperty = (name: string) =>
      document.querySelector(`meta[property="og:${name}"]`)?.getAttribute('content') ?? '';

    const image = await server.anonymousClient.get(getProperty('image'));

    expect(getProperty('title')).toBe('Summer trial');
    expect(getProperty('description')).toMatch(/^FC Confluence \(Verified\).*2090 · Lyon, France/);
    expect(image.headers.get('content-type')).toBe('image/png');
  });

  it('links to the opportunity in the app', async () => {
    const opportunity = await createTestOpportunity(club);

    const { document } = await openOpportunityPage(opportunity);

    expect(document.querySelector('.button')?.getAttribute('href')).toBe(
      `lucarne://opportunities/${opportunity.id}`,
    );
  });

  it('shows no applicant or contact', async () => {
    const { opportunity } = await createTestApplication(server, {
      status: 'accepted',
      player: { displayName: 'Moussa Sarr' },
      opportunity: { contactName: 'Awa Diop', contactPhone: '77 123 45 67' },
    });

    expect(await readPageSource(opportunity)).not.toMatch(/Moussa|Awa Diop|77 123/);
  });

  it('keeps markup in the club’s text as text', async () => {
    const markup = '"><script>alert(1)</script>';
    const opportunity = await createTestOpportunity(club, {
      title: markup,
      description: markup,
      venueAddress: markup,
    });

    const page = await openOpportunityPage(opportunity);

    expect(page.document.querySelector('script')).toBeNull();
    expect(getPageText(page, 'h1')).toBe(markup);
  });

  it('warns about a request for money', async () => {
    const opportunity = await createTestOpportunity(club, {
      description: 'Pay 200 € for the visa.',
    });

    expect(getPageText(await openOpportunityPage(opportunity), '.alert')).toContain('Don’t pay');
  });

  it('is at most 30 KB with the longest texts, all escaped', async () => {
    const longText = '"'.repeat(MAX_OPPORTUNITY_TEXT_LENGTH);
    const longNamedClub = await createTestClub(server, { name: longText.slice(0, 80) });
    const opportunity = await createTestOpportunity(longNamedClub, {
      title: longText.slice(0, 120),
      venueAddress: longText.slice(0, 200),
      description: longText,
      requirements: longText,
    });

    expect(Buffer.byteLength(await readPageSource(opportunity))).toBeLessThanOrEqual(30_000);
  });
});

it.each<[string, () => Promise<{ id: string }>]>([
  ['a draft', () => createTestDraft(club)],
  [
    'a closed opportunity',
    async () => closeTestOpportunity(club, (await createTestOpportunity(club)).id),
  ],
  ['a truncated link', async () => ({ id: (await createTestOpportunity(club)).id.slice(0, 20) })],
  [
    'a suspended club',
    async () => {
      const suspendedClub = await createTestClub(server);
      const opportunity = await createTestOpportunity(suspendedClub);
      await restrictTestUser(server, suspendedClub, 'suspended', club);
      return opportunity;
    },
  ],
])('answers with a 404 page for %s', async (_description, createTarget) => {
  const page = await openOpportunityPage(await createTarget());

  expect(page.status).toBe(404);
  expect(getPageText(page, 'h1')).toBe('This opportunity is not open');
});
