import type { ShareLink } from '@lucarne/contracts';
import { createTestPlayer } from '@lucarne/server/testing/players';
import { createTestUser } from '@lucarne/server/testing/users';

import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { exportPdf, parsePdf } from './support/pdf';

test('Export PDF shares a PDF with the name, positions and career', async ({ server, openApp }) => {
  const player = await createTestPlayer(server, {
    displayName: 'Awa Koné',
    positions: ['ST', 'W'],
    careerEntries: [
      { clubName: 'Africa Sports', fromYear: 2023 },
      { clubName: 'Juventus de Yopougon', fromYear: 2019, toYear: 2023 },
    ],
  });
  const page = await openApp({ user: player });
  await pressButton(page, 'My CV');

  const { text } = await parsePdf(await exportPdf(page));

  expect(text).toContain('Awa Koné');
  expect(text).toContain('1 Striker 2 Winger');
  expect(text).toContain('2023 – present Africa Sports 2019 – 2023 Juventus de Yopougon');
});

test('a player using the app in English exports a CV in French', async ({ server, openApp }) => {
  const page = await openApp({ user: await createTestPlayer(server, { positions: ['CB'] }) });
  await pressButton(page, 'My CV');

  await page.getByRole('radio', { name: 'Français' }).click();
  const { text } = await parsePdf(await exportPdf(page));

  expect(text).toContain('Défenseur central');
  expect(text).toContain('Pied fort');
});

test('the player’s own CV links to the share page', async ({ server, openApp }) => {
  const player = await createTestPlayer(server);
  const page = await openApp({ user: player });
  await pressButton(page, 'My CV');

  const { links } = await parsePdf(await exportPdf(page));

  const { body: shareLink } = await player.client.post<ShareLink>('/profile/share-link', {});
  expect(links).toEqual([shareLink.url]);
});

test('a CV downloaded by a scout has only the deep link', async ({ server, openApp }) => {
  const { profile, client } = await createTestPlayer(server);
  await client.post('/profile/share-link', {});
  const scout = await createTestUser(server, { role: 'scout' });
  const page = await openApp({ user: scout, path: `/players/${profile.id}` });
  await pressButton(page, 'Download CV');

  const { links } = await parsePdf(await exportPdf(page));

  expect(links).toEqual([`lucarne://players/${profile.id}`]);
});
