import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';
import { createTestUpload, getUploadState, sendChunk } from '../../../testing/videos';
import { createAccessToken } from '../../access/access-tokens';
import { DAY_MS } from '../../infrastructure/clock';
import { suspendAccount } from '../moderation/account-moderation';

const server = await setUpTestServer();

describe('upload token', () => {
  it.each([
    ['accepted', 6, 200],
    ['refused', 8, 401],
  ])('is %s after %i days', async (_description, dayCount, expectedStatus) => {
    const { client } = await createTestUser(server, { role: 'player' });
    const upload = await createTestUpload(client);

    server.clock.advanceTime(dayCount * DAY_MS);

    expect(await getUploadState(upload)).toMatchObject({ status: expectedStatus });
  });

  it('is renewed by repeating POST /videos', async () => {
    const { client } = await createTestUser(server, { role: 'player' });
    const { id } = await createTestUpload(client);
    server.clock.advanceTime(8 * DAY_MS);

    const upload = await createTestUpload(client, { id });

    expect(await getUploadState(upload)).toMatchObject({ status: 200 });
  });

  it('is refused for another video of the same player', async () => {
    const { client } = await createTestUser(server, { role: 'player' });
    const { uploadToken } = await createTestUpload(client);
    const otherUpload = await createTestUpload(client);

    const response = await sendChunk({ ...otherUpload, uploadToken }, 0, 'abc');

    expect(response.status).toBe(404);
  });

  it('is refused once the owner is suspended', async () => {
    const { client, account } = await createTestUser(server, { role: 'player' });
    const upload = await createTestUpload(client);
    await suspendAccount(server, account.id);

    const response = await sendChunk(upload, 0, 'abc');

    expect(response.status).toBe(404);
  });

  it('cannot be replaced by an access token', async () => {
    const { client, sessionId } = await createTestUser(server, { role: 'player' });
    const upload = await createTestUpload(client);

    const response = await getUploadState({
      ...upload,
      uploadToken: createAccessToken(server, sessionId),
    });

    expect(response.status).toBe(401);
  });
});
