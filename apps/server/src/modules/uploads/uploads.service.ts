import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { UploadState } from '@lucarne/contracts';

import { runInTransaction, type AppContext } from '../../context';
import { AppError } from '../../errors';
import { getTimeMs, getTimestamp } from '../../infrastructure/clock';
import { assertStorageAvailable, limitToFreeSpace } from '../storage/free-space';
import { addRenditionJob } from '../videos/rendition-queue';
import { getUploadState, UPLOAD_LIFETIME_MS } from '../videos/upload-access';
import { ORIGINAL_FILE_NAME } from '../videos/video-files';
import { LeaseUnavailableError, runWithVideoLease, type VideoLease } from '../videos/video-lease';
import type { ByteRange } from './content-range';
import { readBody, skipBytes } from './request-body';

/**
 * A long request commits its offset at this interval, which bounds what a crash makes the phone
 * send again. It is shorter than a lease, so a request that has lost its lease writes no more.
 */
export const CHECKPOINT_INTERVAL_MS = 2000;

interface Chunk {
  range: ByteRange;
  body: Readable;
}

/** Creates the file if it is missing, and returns the offset of the next byte to write. */
async function prepareFile(context: AppContext, lease: VideoLease): Promise<number> {
  const { id, uploadOffset } = lease.video;
  const sizeBytes = await context.fileStore.ensureFile('videos', id, ORIGINAL_FILE_NAME);
  // After a restore from backup, the file can be shorter than the database says.
  if (sizeBytes < uploadOffset) await lease.updateVideo({ uploadOffset: sizeBytes });
  return Math.min(uploadOffset, sizeBytes);
}

/** A request that stores no byte does not postpone the expiry. */
function createProgressChanges(context: AppContext, lease: VideoLease, uploadOffset: number) {
  if (uploadOffset <= lease.video.uploadOffset) return { uploadOffset };
  return { uploadOffset, uploadExpiresAt: getTimestamp(context.clock, UPLOAD_LIFETIME_MS) };
}

/** Returns the new offset, once every byte before it is on disk. */
async function writeBuffers(
  context: AppContext,
  lease: VideoLease,
  buffers: AsyncIterable<Buffer>,
  start: number,
): Promise<number> {
  const output = context.fileStore.openWriter('videos', lease.video.id, ORIGINAL_FILE_NAME, start);

  async function* addCheckpoints() {
    let checkpointTimeMs = getTimeMs(context.clock);
    for await (const buffer of buffers) {
      const timeMs = getTimeMs(context.clock);
      if (timeMs - checkpointTimeMs >= CHECKPOINT_INTERVAL_MS) {
        await lease.updateVideo(createProgressChanges(context, lease, await output.flush()));
        checkpointTimeMs = timeMs;
      }
      yield buffer;
    }
  }

  await pipeline(addCheckpoints, output.stream);
  return output.flush();
}

async function commitOffset(context: AppContext, lease: VideoLease, offset: number): Promise<void> {
  const progress = createProgressChanges(context, lease, offset);
  if (offset < lease.video.sizeBytes)
    return lease.updateVideoAndRelease(context.database, progress);

  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    await lease.updateVideoAndRelease(database, {
      ...progress,
      status: 'processing',
      pendingResolution: '720p',
    });
    await addRenditionJob(transactionContext, lease.video.profileId, '720p');
  });
}

async function appendChunk(context: AppContext, lease: VideoLease, chunk: Chunk): Promise<number> {
  // A concurrent request can complete the upload just before this one acquires the lease.
  if (lease.video.status !== 'uploading') throw new LeaseUnavailableError(lease.video.id);

  const offset = await prepareFile(context, lease);
  if (chunk.range.start > offset) throw new AppError('upload_offset_mismatch', { offset });

  const newBytes = skipBytes(readBody(chunk.body), offset - chunk.range.start);
  const newOffset = await writeBuffers(context, lease, limitToFreeSpace(context, newBytes), offset);
  await commitOffset(context, lease, newOffset);
  return newOffset;
}

export async function receiveChunk(
  context: AppContext,
  videoId: string,
  uploadToken: string,
  chunk: Chunk,
): Promise<UploadState> {
  const state = await getUploadState(context, videoId, uploadToken);
  if (chunk.range.totalBytes !== state.sizeBytes) throw new AppError('upload_range_invalid');
  if (chunk.range.end <= state.offset) return state;
  await assertStorageAvailable(context, chunk.range.end - state.offset);

  try {
    const offset = await runWithVideoLease(context, videoId, (lease) =>
      appendChunk(context, lease, chunk),
    );
    return { ...state, offset };
  } catch (error) {
    // This throws `not_found` when the deletion of the video or of its account is the cause.
    const currentState = await getUploadState(context, videoId, uploadToken);
    throw error instanceof LeaseUnavailableError
      ? new AppError('upload_locked', currentState)
      : error;
  }
}
