import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { CLUB_INPUT, createTestClub } from '../../../testing/clubs';
import { uploadTestImage } from '../../../testing/images';
import { createTestPlayer, saveTestProfile } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { DAY_MS, HOUR_MS } from '../../infrastructure/clock';
import { lockOwnImage } from './image-ownership';
import { removeUnusedImages } from './media.jobs';

const server = await setUpTestServer();
const { client, account } = await createTestPlayer(server);

describe('removeUnusedImages', () => {
  async function listImageIdsAfterJob(delayMs: number): Promise<string[]> {
    server.clock.advanceTime(delayMs);
    await removeUnusedImages(server);
    return server.fileStore.listIds('images');
  }

  it('removes an image that is still unattached after a day', async () => {
    const image = await uploadTestImage(client);

    expect(await listImageIdsAfterJob(DAY_MS)).not.toContain(image.id);
  });

  it('keeps a recent unattached image', async () => {
    const image = await uploadTestImage(client);

    expect(await listImageIdsAfterJob(HOUR_MS)).toContain(image.id);
  });

  it("keeps a player's photo", async () => {
    const photo = await uploadTestImage(client);
    await saveTestProfile(client, { photoId: photo.id });

    expect(await listImageIdsAfterJob(DAY_MS)).toContain(photo.id);
  });

  it("keeps a club's logo", async () => {
    const club = await createTestClub(server);
    const logo = await uploadTestImage(club.client);
    await club.client.put('/club', { ...CLUB_INPUT, logoId: logo.id });

    expect(await listImageIdsAfterJob(DAY_MS)).toContain(logo.id);
  });

  it('keeps an image that a concurrent save is attaching', async () => {
    const image = await uploadTestImage(client);

    const imageIds = await server.database.transaction().execute(async (transaction) => {
      await lockOwnImage(transaction, account.id, image.id, 'photoId');
      return listImageIdsAfterJob(DAY_MS);
    });

    expect(imageIds).toContain(image.id);
  });

  it('removes a directory that has no row', async () => {
    const orphanId = randomUUID();
    await server.fileStore.createDirectory('images', orphanId);

    expect(await listImageIdsAfterJob(0)).not.toContain(orphanId);
  });
});
