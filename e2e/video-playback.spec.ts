import { createTestPlayer } from '@lucarne/server/testing/players';
import { createTestUser } from '@lucarne/server/testing/users';
import { createVideoFile } from '@lucarne/server/testing/video-files';
import { getTestVideo, uploadTestVideo } from '@lucarne/server/testing/videos';

import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a scout requests no video bytes before tapping a thumbnail', async ({ server, openApp }) => {
  const { client, profile } = await createTestPlayer(server);
  const file = await createVideoFile(server.config, { durationSec: 3 });
  const { id } = await uploadTestVideo(client, file, { title: 'Cup final', shirtNumber: 9 });
  await expect.poll(() => getTestVideo(client, id)).toMatchObject({ status: 'ready' });
  const page = await openApp({ user: await createTestUser(server, { role: 'scout' }) });
  const videoUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('.mp4')) videoUrls.push(request.url());
  });

  await page.goto(`/players/${profile.id}`);
  await expect(page.getByRole('button', { name: 'Watch Cup final' })).toContainText('MB');
  await expect(page.locator('video')).toHaveCount(0);
  expect(videoUrls).toEqual([]);

  await pressButton(page, 'Watch Cup final');
  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  expect(videoUrls[0]).toContain('720p');
});
