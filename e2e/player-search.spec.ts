import { getLatestBirthDate, getUtcDate } from '@lucarne/contracts';
import type { AppContext } from '@lucarne/server/context';
import { CITY_IDS } from '@lucarne/server/testing/cities';
import { createTestPlayer, type TestPlayerOptions } from '@lucarne/server/testing/players';
import { createTestUser } from '@lucarne/server/testing/users';
import type { Page } from '@playwright/test';

import { goOffline, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function createPlayers(
  server: AppContext,
  players: (TestPlayerOptions & { age?: number })[],
) {
  for (const { age = 20, ...options } of players) {
    const birthDate = getLatestBirthDate(age, getUtcDate(new Date()));
    await createTestPlayer(server, { ...options, birthDate });
  }
}

function getResultRows(page: Page) {
  return page.getByRole('button', { name: /\d+\syears/ });
}

function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

async function selectCountries(page: Page, countryNames: string[]): Promise<void> {
  await pressButton(page, 'Country of residence');
  for (const countryName of countryNames) {
    await page.getByRole('searchbox', { name: 'Search for a country' }).fill(countryName);
    await selectOption(page, countryName);
  }
  await pressButton(page, /^Done/);
}

test('lists only the public strikers aged 16 to 18', async ({ server, openApp }) => {
  await createPlayers(server, [
    { displayName: 'Young Striker', age: 17, positions: ['ST'] },
    { displayName: 'Adult Striker', age: 25, positions: ['ST'] },
    { displayName: 'Young Goalkeeper', age: 17, positions: ['GK'] },
    { displayName: 'Hidden Striker', age: 17, positions: ['ST'], visibility: 'hidden' },
  ]);
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });

  await pressButton(page, 'Filters');
  await page.getByLabel('Minimum age').fill('16');
  await page.getByLabel('Maximum age').fill('18');
  await selectOption(page, 'Striker');
  await pressButton(page, 'Show results');

  await expect(getResultRows(page)).toHaveText([/Young Striker/]);
});

test('finds left-footed centre-backs under 19 in three countries', async ({ server, openApp }) => {
  const matchingFields = { age: 17, positions: ['CB' as const], strongFoot: 'left' as const };
  await createPlayers(server, [
    { ...matchingFields, displayName: 'In Senegal', cityId: CITY_IDS.dakar },
    { ...matchingFields, displayName: 'In Mali', cityId: CITY_IDS.bamako },
    { ...matchingFields, displayName: 'In France', cityId: CITY_IDS.paris },
    { ...matchingFields, displayName: 'In England', cityId: CITY_IDS.london },
    { ...matchingFields, displayName: 'Right Footed', cityId: CITY_IDS.dakar, strongFoot: 'right' },
    { ...matchingFields, displayName: 'Too Old', cityId: CITY_IDS.dakar, age: 20 },
  ]);
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });

  await pressButton(page, 'Filters');
  await selectOption(page, 'Centre-back');
  await page.getByRole('radio', { name: 'U19' }).click();
  await selectOption(page, 'Left foot');
  await selectCountries(page, ['Senegal', 'Mali', 'France']);
  await pressButton(page, 'Show results');

  await expect(getResultRows(page)).toHaveText([/In France/, /In Mali/, /In Senegal/]);
});

test('disables the radius with a hint when location is denied', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });
  // Chromium denies every permission that is missing from the list.
  await page.context().grantPermissions([]);
  await page.reload();

  await pressButton(page, 'Filters');
  await pressButton(page, 'More filters');

  await expect(page.getByRole('radio', { name: /^50\skm/ })).toBeDisabled();
  await expect(page.getByText('The radius needs your location')).toBeVisible();
});

test('measures the radius from the phone’s position', async ({ server, openApp }) => {
  await createPlayers(server, [
    { displayName: 'Near The Phone', cityId: CITY_IDS.dakar },
    { displayName: 'Near The Account', cityId: CITY_IDS.lyon },
  ]);
  const user = await createTestUser(server, { role: 'scout', cityId: CITY_IDS.lyon });
  const page = await openApp({ user });
  await page.context().setGeolocation({ latitude: 14.72, longitude: -17.27 });
  await page.context().grantPermissions(['geolocation']);

  await pressButton(page, 'Filters');
  await pressButton(page, 'More filters');
  await page.getByRole('radio', { name: /^50\skm/ }).click();
  await expect(page.getByRole('radio', { name: /^50\skm/ })).toBeChecked();
  await pressButton(page, 'Show results');

  await expect(getResultRows(page)).toHaveText([/Near The Phone.*19\skm/]);
});

test('restores the last search and its results after an offline restart', async ({
  server,
  openApp,
}) => {
  await createPlayers(server, [
    { displayName: 'Moussa Diop', positions: ['GK'] },
    { displayName: 'Lamine Diop', positions: ['ST'] },
    { displayName: 'Hugo Martin', positions: ['GK'] },
  ]);
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });
  await page.getByRole('searchbox').fill('diop');
  await pressButton(page, 'Filters');
  await selectOption(page, 'Goalkeeper');
  await pressButton(page, 'Show results');
  await expect(getResultRows(page)).toHaveText([/Moussa Diop/]);

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('diop');
  await expect(page.getByRole('button', { name: 'Remove Goalkeeper' })).toBeVisible();
  await expect(getResultRows(page)).toHaveText([/Moussa Diop/]);
});
