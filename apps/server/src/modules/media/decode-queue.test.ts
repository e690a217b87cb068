import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { createDecodeQueue, MAX_SMALL_DECODE_BYTES } from './decode-queue';

const SMALL = MAX_SMALL_DECODE_BYTES;
const LARGE = MAX_SMALL_DECODE_BYTES + 1;

/** Enqueues decodes that never end, and returns the users of those that start. */
async function listStartedUsers(requests: [userId: string, decodedBytes: number][]) {
  const enqueueDecode = createDecodeQueue();
  const userIds: string[] = [];
  for (const [userId, decodedBytes] of requests) {
    void enqueueDecode({ userId, decodedBytes }, () => new Promise(() => userIds.push(userId)));
  }
  await setImmediate();
  return userIds;
}

it('decodes the image of another user before the second image of the first', async () => {
  const userIds = await listStartedUsers([
    ['a', SMALL],
    ['a', SMALL],
    ['b', SMALL],
  ]);

  expect(userIds).toEqual(['a', 'b']);
});

it('decodes one large image at a time, and a small one beside it', async () => {
  const userIds = await listStartedUsers([
    ['a', LARGE],
    ['b', LARGE],
    ['c', SMALL],
  ]);

  expect(userIds).toEqual(['a', 'c']);
});

it('decodes two small images at a time', async () => {
  const userIds = await listStartedUsers([
    ['a', SMALL],
    ['b', SMALL],
    ['c', SMALL],
  ]);

  expect(userIds).toEqual(['a', 'b']);
});
