import { createTestPlayer } from '@lucarne/server/testing/players';
import { createTestUser } from '@lucarne/server/testing/users';

import { openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { exportPdf, parsePdf } from './support/pdf';

test('saves a player to a new shortlist from their profile', async ({ server, openApp }) => {
  await createTestPlayer(server, { displayName: 'Moussa Diop' });
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });
  await pressButton(page, /Moussa Diop/);

  await pressButton(page, 'Save to shortlist');
  await page.getByRole('textbox', { name: 'New shortlist' }).fill('U18 strikers');
  await pressButton(page, 'Create and save');
  await pressButton(page, 'Back');
  await openTab(page, 'Shortlists');
  await pressButton(page, 'U18 strikers 1 player');

  await expect(page.getByRole('heading', { name: 'U18 strikers' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Moussa Diop/ })).toBeVisible();
});

test('a scout goes from a search to an exported shortlist', async ({ server, openApp }) => {
  await createTestPlayer(server, { displayName: 'Martin Ødegård' });
  await createTestPlayer(server, { displayName: 'Moussa Diop' });
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });
  await page.getByRole('searchbox').fill('Odegaard');
  await expect(page.getByText(/^No exact match for “Odegaard”/)).toBeVisible();
  await pressButton(page, 'Save to shortlist');
  await page.getByRole('textbox', { name: 'New shortlist' }).fill('Playmakers');
  await pressButton(page, 'Create and save');
  await openTab(page, 'Shortlists');
  await pressButton(page, /^Playmakers/);
  await pressButton(page, /^Add a note/);
  await page.getByRole('textbox', { name: 'Note' }).fill('Scans <twice> before each pass');
  await pressButton(page, 'Save');

  const { text } = await parsePdf(await exportPdf(page));

  expect(text).toMatch(/Playmakers 1 player .* Martin Ødegård .* Scans <twice> before each pass/);
});
