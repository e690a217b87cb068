import { CITY_IDS } from '@lucarne/server/testing/cities';
import { createTestClub } from '@lucarne/server/testing/clubs';
import { createTestDraft, createTestOpportunity } from '@lucarne/server/testing/opportunities';
import { createTestPlayer } from '@lucarne/server/testing/players';
import type { Page } from '@playwright/test';

import { findAccessibilityViolations } from './support/accessibility';
import { openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { dropResponses } from './support/lost-responses';
import { confirmPublication, fillNewTrial, filterOpportunities } from './support/opportunities';

const SAINT_ETIENNE = { latitude: 45.43, longitude: 4.39 };

async function searchAroundSaintEtienne(page: Page, radiusKm: number): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(SAINT_ETIENNE);
  await openTab(page, 'Opportunities');
  await pressButton(page, /^Filters/);
  await page.getByRole('radio', { name: `${radiusKm} km`, exact: true }).click();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await pressButton(page, 'Show results');
}

test('a player within the radius finds a draft once it is published', async ({
  server,
  openApp,
}) => {
  const club = await createTestClub(server);
  await createTestDraft(club, { title: 'Lyon trial', cityId: CITY_IDS.lyon });
  await createTestOpportunity(club, { title: 'Paris trial', cityId: CITY_IDS.paris });
  const clubPage = await openApp({ user: club });

  await openTab(clubPage, 'Opportunities');
  await openTab(clubPage, 'Drafts');
  await pressButton(clubPage, /Lyon trial/);
  await confirmPublication(clubPage);
  await expect(clubPage.getByRole('button', { name: 'Share the poster' })).toBeVisible();
  const page = await openApp({ user: await createTestPlayer(server, { cityId: CITY_IDS.paris }) });
  await searchAroundSaintEtienne(page, 100);

  await expect(page.getByRole('button', { name: / trial/ })).toHaveText([/Lyon trial.*5\d\skm/]);
});

test('a player finds a trial by country and level, also after a restart', async ({
  server,
  openApp,
}) => {
  const club = await createTestClub(server);
  const { dakar, lyon } = CITY_IDS;
  await createTestOpportunity(club, { title: 'Dakar pro trial', cityId: dakar, levels: ['pro'] });
  await createTestOpportunity(club, {
    title: 'Dakar amateur trial',
    cityId: dakar,
    levels: ['amateur'],
  });
  await createTestOpportunity(club, { title: 'Lyon pro trial', cityId: lyon, levels: ['pro'] });
  const page = await openApp({ user: await createTestPlayer(server) });
  const cards = page.getByRole('button', { name: / trial/ });

  await filterOpportunities(page, { country: 'Senegal', level: 'Pro' });
  await expect(cards).toHaveText([/Dakar pro trial/]);
  await page.reload();
  await openTab(page, 'Opportunities');

  await expect(cards).toHaveText([/Dakar pro trial/]);
});

test('widening the radius from the empty state finds a farther trial', async ({
  server,
  openApp,
}) => {
  await createTestOpportunity(await createTestClub(server), {
    title: 'Paris trial',
    cityId: CITY_IDS.paris,
  });
  const page = await openApp({ user: await createTestPlayer(server) });
  await searchAroundSaintEtienne(page, 100);
  await expect(page.getByText('No trials near you yet – widen the radius')).toBeVisible();

  await pressButton(page, 'Widen to 500 km');

  await expect(page.getByRole('button', { name: /Paris trial/ })).toBeVisible();
});

test('publishing again after a lost response creates one opportunity', async ({
  server,
  openApp,
}) => {
  const club = await createTestClub(server);
  const page = await openApp({ user: club });
  await fillNewTrial(page, 'U19 trial');

  const restoreResponses = await dropResponses(page, server);
  await confirmPublication(page);
  await expect(page.getByText('Can’t reach Lucarne')).toBeVisible();
  expect(await server.database.selectFrom('opportunities').select('id').execute()).toHaveLength(1);
  await restoreResponses();
  await confirmPublication(page);

  await expect(page.getByRole('button', { name: 'Share the poster' })).toBeVisible();
  const { body } = await club.client.get('/club/opportunities');
  expect(body.items).toMatchObject([{ title: 'U19 trial', status: 'open' }]);
});

test('the field errors of the Opportunity Editor are accessible', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestClub(server) });
  await pressButton(page, 'New opportunity');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('alert').first()).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
