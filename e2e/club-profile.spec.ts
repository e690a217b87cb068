import { createSolidImage } from '@lucarne/server/testing/images';
import { createTestUser } from '@lucarne/server/testing/users';

import { chooseFile, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a new club completes its profile with a logo', async ({ server, openApp }) => {
  const user = await createTestUser(server, { role: 'club' });
  const page = await openApp({ user });
  const buffer = await createSolidImage().png().toBuffer();
  await pressButton(page, 'Complete the profile');

  await chooseFile(page, 'Add a logo', { name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Club name' }).fill('Étoile de Gerland');
  await page.getByRole('radio', { name: 'Semi-pro' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Étoile de Gerland' })).toBeVisible();
  const { body } = await user.client.get('/club');
  expect(body).toMatchObject({ level: 'semi-pro', logoId: expect.any(String) });
});
