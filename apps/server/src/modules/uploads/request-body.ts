import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

const INACTIVITY_TIMEOUT_MS = 30_000;

/**
 * Yields every byte that arrives. A cut connection ends the sequence with no error, and so does an
 * inactive one, which is closed. Stopping early leaves the connection open for the response.
 */
export async function* readBody(body: Readable): AsyncGenerator<Buffer> {
  const inactivityTimer = setTimeout(() => body.destroy(), INACTIVITY_TIMEOUT_MS).unref();
  try {
    for await (const buffer of body.iterator({ destroyOnReturn: false })) {
      inactivityTimer.refresh();
      yield buffer;
    }
  } catch (error) {
    if (!body.destroyed) throw error;
    // The iterator of a destroyed stream omits the bytes that are still buffered.
    if (body.readableLength > 0) yield body.read();
  } finally {
    clearTimeout(inactivityTimer);
  }
}

export async function* skipBytes(
  buffers: AsyncIterable<Buffer>,
  byteCount: number,
): AsyncGenerator<Buffer> {
  let remainingByteCount = byteCount;
  for await (const buffer of buffers) {
    if (buffer.length > remainingByteCount) yield buffer.subarray(remainingByteCount);
    remainingByteCount = Math.max(0, remainingByteCount - buffer.length);
  }
}

export async function discardBody(body: Readable): Promise<void> {
  await finished(Readable.from(readBody(body)).resume());
}
