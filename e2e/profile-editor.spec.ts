import type { PlayerProfile } from '@lucarne/contracts';
import { createTestPlayer } from '@lucarne/server/testing/players';
import { createTestUser } from '@lucarne/server/testing/users';

import { pressButton, selectPickerOption } from './support/actions';
import { expect, test } from './support/fixtures';

test('a new player creates a profile with ordered positions and a club', async ({
  server,
  openApp,
}) => {
  const player = await createTestUser(server, { role: 'player' });
  const page = await openApp({ user: player });

  await pressButton(page, 'Create my profile');
  await page.getByLabel('Birth date', { exact: true }).fill('2004-05-20');
  await selectPickerOption(page, /^Nationality/, 'Senegal');
  await page.getByRole('checkbox', { name: 'Striker' }).click();
  await page.getByRole('checkbox', { name: 'Winger' }).click();
  await page.getByRole('radio', { name: 'Left' }).click();
  await page.getByRole('radio', { name: 'Academy' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('72,5');
  await pressButton(page, 'Add a club');
  await page.getByRole('textbox', { name: 'Club name' }).fill('AS Pikine');
  await page.getByRole('textbox', { name: 'First year' }).fill('2022');
  await page.getByRole('textbox', { name: 'Goals' }).fill('14');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(page.getByText('Your profile is public')).toBeVisible();
  expect((await player.client.get('/profile')).body).toMatchObject({
    nationality: 'SN',
    positions: ['ST', 'W'],
    weightKg: 73,
    careerEntries: [{ clubName: 'AS Pikine', fromYear: 2022, toYear: null, goalCount: 14 }],
  });
});

test('a height of 250 shows an inline error and saves nothing', async ({ server, openApp }) => {
  const player = await createTestPlayer(server, { heightCm: 180 });
  const page = await openApp({ user: player });

  await pressButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Height' }).fill('250');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(/120.*230/);
  await expect(page.getByRole('textbox', { name: 'Height' })).toBeFocused();
  expect((await player.client.get('/profile')).body).toEqual(player.profile);
});

test('a step of the checklist opens the editor at its field', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestPlayer(server, { careerEntries: [] }) });

  await pressButton(page, /^Complete your profile/);
  await pressButton(page, /^Add your clubs/);

  await expect(page.getByRole('button', { name: 'Add a club' })).toBeInViewport();
});

for (const { offset, timeZone } of [
  { offset: 'UTC-8', timeZone: 'America/Los_Angeles' },
  { offset: 'UTC+1', timeZone: 'Africa/Lagos' },
  { offset: 'UTC+14', timeZone: 'Pacific/Kiritimati' },
]) {
  test(`a birth date round-trips unchanged on a phone in ${offset}`, async ({
    server,
    openApp,
  }) => {
    const player = await createTestPlayer(server);
    const page = await openApp({ user: player, timeZone });

    await pressButton(page, 'Edit profile');
    await page.getByLabel('Birth date', { exact: true }).fill('2004-01-01');
    await pressButton(page, 'Save');
    await expect(page.getByText('Profile saved')).toBeVisible();
    await pressButton(page, 'Edit profile');

    await expect(page.getByText('1 January 2004', { exact: true })).toBeVisible();
    expect((await player.client.get<PlayerProfile>('/profile')).body.birthDate).toBe('2004-01-01');
  });
}
