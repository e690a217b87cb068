import type { Resolution, VideoFailureCode } from '@lucarne/contracts';

import { runInTransaction, type AppContext } from '../../context';
import { FfmpegError } from '../../infrastructure/ffmpeg';
import {
  getFileSize,
  isFilePresent,
  isStorageFullError,
  type FileStore,
} from '../../infrastructure/file-store';
import { addRenditionJob } from './rendition-queue';
import { InvalidVideoError, writeRendition } from './renditions';
import { getRenditionFileName, ORIGINAL_FILE_NAME, THUMBNAIL_FILE_NAME } from './video-files';
import { LeaseUnavailableError, runWithVideoLease, type VideoLease } from './video-lease';
import type { VideoFile } from './video-probe';

/**
 * Bounds the retries of a file that gets the worker killed, by exhausting its memory for example.
 * A restart also counts, so the limit is far above any realistic number of restarts. An attempt
 * that fails with ENOSPC is not counted.
 */
export const MAX_ATTEMPT_COUNT = 100;

/** A backup copies the files after the database, so a rendition can have replaced the original. */
async function selectInputFileName(
  fileStore: FileStore,
  videoId: string,
  resolution: Resolution,
): Promise<string> {
  const originalPath = fileStore.getPath('videos', videoId, ORIGINAL_FILE_NAME);
  const isOriginalUsed = resolution === '720p' && (await isFilePresent(originalPath));
  return isOriginalUsed ? ORIGINAL_FILE_NAME : getRenditionFileName('720p');
}

async function writeFiles(
  { config, fileStore }: AppContext,
  lease: VideoLease,
  resolution: Resolution,
  shutdownSignal: AbortSignal,
): Promise<VideoFile> {
  const videoId = lease.video.id;
  const inputFileName = await selectInputFileName(fileStore, videoId, resolution);
  const request = {
    config,
    resolution,
    inputPath: fileStore.getPath('videos', videoId, inputFileName),
    signal: AbortSignal.any([lease.signal, shutdownSignal]),
    isLowPriority: resolution === '360p',
  };
  // ffprobe would report a storage fault as an invalid video.
  await getFileSize(request.inputPath);
  await fileStore.removeFilesExcept('videos', videoId, [inputFileName, THUMBNAIL_FILE_NAME]);
  return fileStore.writeFiles('videos', videoId, (outputDirectory) =>
    writeRendition({ ...request, outputDirectory }),
  );
}

async function recordRendition(
  context: AppContext,
  lease: VideoLease,
  resolution: Resolution,
  { sizeBytes, durationSec }: VideoFile,
): Promise<void> {
  const videoId = lease.video.id;
  const pendingResolution = resolution === '720p' ? '360p' : null;
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    await lease.updateVideoAndRelease(database, {
      status: 'ready',
      durationSec: lease.video.durationSec ?? durationSec,
      pendingResolution,
      attemptCount: 0,
    });
    await database
      .insertInto('videoRenditions')
      .values({ videoId, resolution, sizeBytes })
      .execute();
    if (pendingResolution) await addRenditionJob(transactionContext, videoId, pendingResolution);
  });
  await context.fileStore.removeFile('videos', videoId, ORIGINAL_FILE_NAME);
}

/** Returns null when the cause is not the video, so that a later attempt can succeed. */
function getFailureCode(error: unknown): VideoFailureCode | null {
  if (error instanceof InvalidVideoError) return error.failureCode;
  if (!(error instanceof FfmpegError)) return null;
  if (error.reason === 'rejected') return 'file_corrupted';
  return error.reason === 'crashed' ? 'processing_failed' : null;
}

/** A video that is already ready keeps its 720p rendition. */
async function recordFailure(
  context: AppContext,
  lease: VideoLease,
  failureCode: VideoFailureCode,
): Promise<void> {
  if (lease.video.status === 'ready') {
    return lease.updateVideoAndRelease(context.database, { pendingResolution: null });
  }
  await lease.updateVideoAndRelease(context.database, {
    status: 'failed',
    failureCode,
    pendingResolution: null,
  });
  await context.fileStore.removeDirectory('videos', lease.video.id);
}

function isStorageFull(error: unknown): boolean {
  if (error instanceof FfmpegError) return error.reason === 'storage_full';
  return isStorageFullError(error);
}

async function attemptRendition(
  context: AppContext,
  lease: VideoLease,
  resolution: Resolution,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { id: videoId, attemptCount, pendingResolution } = lease.video;
  if (pendingResolution !== resolution) return lease.updateVideoAndRelease(context.database, {});
  if (attemptCount >= MAX_ATTEMPT_COUNT) return recordFailure(context, lease, 'processing_failed');

  await lease.updateVideo({ attemptCount: attemptCount + 1 });
  try {
    const rendition = await writeFiles(context, lease, resolution, shutdownSignal);
    await recordRendition(context, lease, resolution, rendition);
  } catch (error) {
    if (isStorageFull(error)) await lease.updateVideo({ attemptCount });
    const failureCode = getFailureCode(error);
    if (failureCode === null) throw error;
    context.logger.warn({ err: error, videoId, resolution, failureCode }, 'rendition failed');
    await recordFailure(context, lease, failureCode);
  }
}

/** Does nothing when the rendition exists, another worker is producing it, or the video is deleted. */
export async function createRendition(
  context: AppContext,
  videoId: string,
  resolution: Resolution,
  shutdownSignal: AbortSignal,
): Promise<void> {
  try {
    await runWithVideoLease(context, videoId, (lease) =>
      attemptRendition(context, lease, resolution, shutdownSignal),
    );
  } catch (error) {
    if (!(error instanceof LeaseUnavailableError)) throw error;
  }
}
