import { PassThrough, Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { readBody, skipBytes } from './request-body';

describe('readBody', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('ends with the received prefix after 30 s of inactivity', async () => {
    const body = new PassThrough();
    const receivedText = text(readBody(body));
    body.write('abc');

    await vi.advanceTimersByTimeAsync(30_000);

    expect(await receivedText).toBe('abc');
    expect(body.destroyed).toBe(true);
  });

  it('does not time out while bytes keep arriving', async () => {
    const body = new PassThrough();
    const receivedText = text(readBody(body));

    await vi.advanceTimersByTimeAsync(29_000);
    body.write('a');
    await vi.advanceTimersByTimeAsync(29_000);
    body.end('b');

    expect(await receivedText).toBe('ab');
  });
});

describe('skipBytes', () => {
  it('gives the same bytes however the input is split', async () => {
    const property = fc.asyncProperty(
      fc.array(fc.uint8Array()),
      fc.nat(60),
      async (arrays, byteCount) => {
        const buffers = arrays.map((array) => Buffer.from(array));

        const result = await buffer(skipBytes(Readable.from(buffers), byteCount));

        expect(result).toEqual(Buffer.concat(buffers).subarray(byteCount));
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});
