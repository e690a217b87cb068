import { CITY_IDS } from '@lucarne/server/testing/cities';
import { createTestClub } from '@lucarne/server/testing/clubs';
import { createTestOpportunity } from '@lucarne/server/testing/opportunities';
import { createTestUser } from '@lucarne/server/testing/users';
import { createVideoFile } from '@lucarne/server/testing/video-files';

import { openTab, pressButton, selectPickerOption } from './support/actions';
import { decideWithNote, openApplicantList } from './support/applicants';
import { expect, test } from './support/fixtures';
import { confirmPublication, fillNewTrial, filterOpportunities } from './support/opportunities';
import { pickVideo, submitVideo } from './support/videos';

test('a new player uploads a clip, applies and is accepted by a new club', async ({
  server,
  openApp,
}) => {
  test.slow();
  const otherClub = await createTestClub(server);
  await createTestOpportunity(otherClub, { cityId: CITY_IDS.lyon, levels: ['academy'] });
  await createTestOpportunity(otherClub, { cityId: CITY_IDS.dakar, levels: ['pro'] });
  const player = await createTestUser(server, { role: 'player', displayName: 'Awa Koné' });
  const club = await createTestUser(server, { role: 'club', cityId: CITY_IDS.dakar });
  const playerPage = await openApp({ user: player });
  const clubPage = await openApp({ user: club });

  await test.step('the player saves a profile', async () => {
    await pressButton(playerPage, 'Create my profile');
    await playerPage.getByLabel('Birth date', { exact: true }).fill('2004-05-20');
    await selectPickerOption(playerPage, /^Nationality/, 'Mali');
    await playerPage.getByRole('checkbox', { name: 'Striker' }).click();
    await playerPage.getByRole('radio', { name: 'Left' }).click();
    await playerPage.getByRole('radio', { name: 'Academy' }).click();
    await pressButton(playerPage, 'Save');
    await expect(playerPage.getByText('Your profile is public')).toBeVisible();
  });

  await test.step('the player uploads a clip', async () => {
    await pressButton(playerPage, 'Highlights');
    await pickVideo(playerPage, await createVideoFile(server.config, { durationSec: 3 }));
    await submitVideo(playerPage, 'Cup final');
    await expect
      .poll(() => player.client.get('/videos'))
      .toMatchObject({ body: { items: [{ status: 'ready' }] } });
    await pressButton(playerPage, 'Back');
  });

  await test.step('the club fills in its profile and publishes a trial', async () => {
    await pressButton(clubPage, 'Complete the profile');
    await clubPage.getByRole('textbox', { name: 'Club name' }).fill('Étoile de Yoff');
    await clubPage.getByRole('radio', { name: 'Semi-pro' }).click();
    await pressButton(clubPage, 'Save');
    await fillNewTrial(clubPage, 'Yoff trial');
    await confirmPublication(clubPage);
    await expect(clubPage.getByRole('button', { name: 'Share the poster' })).toBeVisible();
    await pressButton(clubPage, 'Back');
    await expect(clubPage.getByRole('button', { name: /Yoff trial/ })).toBeVisible();
  });

  await test.step('the player finds it by country and level, and applies', async () => {
    await filterOpportunities(playerPage, { country: 'Senegal', level: 'Academy' });
    await expect(playerPage.getByRole('button', { name: / trial/ })).toHaveText([/Yoff trial/]);
    await pressButton(playerPage, /Yoff trial/);
    await pressButton(playerPage, 'Apply');
    await pressButton(playerPage, 'Send application');
    await expect(playerPage.getByRole('button', { name: 'View application' })).toBeVisible();
    await pressButton(playerPage, 'Back');
  });

  await test.step('the club watches the clip and accepts with a note', async () => {
    await openApplicantList(clubPage, 'Yoff trial');
    await pressButton(clubPage, /Awa Koné/);
    await pressButton(clubPage, 'Watch Cup final');
    await expect(clubPage.locator('video')).not.toHaveJSProperty('currentTime', 0);
    await pressButton(clubPage, 'Back');
    await decideWithNote(clubPage, 'Accept', 'Great finish. See you at 9.');
  });

  await test.step('the player sees the decision', async () => {
    await openTab(playerPage, 'Applications');
    await pressButton(playerPage, /Yoff trial.*Accepted/);
    await expect(playerPage.getByText('Great finish. See you at 9.')).toBeVisible();
  });
});
