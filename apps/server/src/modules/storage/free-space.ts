import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { assertMediaDirectory } from './installation';

/** Reserved for encodes, and for PostgreSQL when it shares the volume. */
export const MIN_FREE_BYTES = 1024 ** 3;

/** Bounds how far each concurrent write can go past `MIN_FREE_BYTES`. */
export const FREE_SPACE_CHECK_INTERVAL_BYTES = 8 * 1024 ** 2;

async function assertFreeSpace(context: AppContext, sizeBytes: number): Promise<void> {
  const freeBytes = await context.fileStore.getFreeBytes();
  if (freeBytes - sizeBytes < MIN_FREE_BYTES) throw new AppError('storage_full');
}

/** Refuses, before any byte is received, a write of `sizeBytes` that cannot or must not succeed. */
export async function assertStorageAvailable(
  context: AppContext,
  sizeBytes: number,
): Promise<void> {
  await assertMediaDirectory(context);
  await assertFreeSpace(context, sizeBytes);
}

/** Yields `buffers`, and throws `storage_full` once other writes have used the free space. */
export async function* limitToFreeSpace(
  context: AppContext,
  buffers: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  let uncheckedBytes = 0;
  for await (const buffer of buffers) {
    uncheckedBytes += buffer.length;
    if (uncheckedBytes >= FREE_SPACE_CHECK_INTERVAL_BYTES) {
      await assertFreeSpace(context, buffer.length);
      uncheckedBytes = 0;
    }
    yield buffer;
  }
}
