import { segmentSchema, type Resolution, type VideoFailureCode } from '@lucarne/contracts';

import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { getTimestamp } from '../../infrastructure/clock';
import { hasFailureReason } from '../../infrastructure/ffmpeg';
import {
  getFileSize,
  isFilePresent,
  isStorageError,
  type FileStore,
} from '../../infrastructure/file-store';
import { notifyUsers } from '../notifications/notification-creation';
import { assertMediaDirectory } from '../storage/installation';
import { addRenditionJob } from './rendition-queue';
import { InvalidVideoError, writeRendition } from './renditions';
import { getRenditionFileName, ORIGINAL_FILE_NAME, THUMBNAIL_FILE_NAME } from './video-files';
import { LeaseUnavailableError, runWithVideoLease, type VideoLease } from './video-lease';
import type { VideoFile } from './video-probe';

/**
 * Bounds the retries of a file that gets the worker killed, by exhausting its memory for example.
 * A restart also counts, so the limit is far above any realistic number of restarts. An attempt
 * that fails with a storage error is not counted.
 */
export const MAX_ATTEMPT_COUNT = 100;

/** A crash or a timeout usually repeats, and can take an encoder for 20 minutes each time. */
const MAX_CRASHED_ATTEMPT_COUNT = 3;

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
  const segments = segmentSchema.array().nullable().parse(lease.video.segments);
  const request = {
    config,
    resolution,
    inputPath: fileStore.getPath('videos', videoId, inputFileName),
    segments: inputFileName === ORIGINAL_FILE_NAME ? segments : null,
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

/** A video that becomes ready follows those that already are, so it never replaces the featured one. */
async function getReadySortIndex(database: Database, { video }: VideoLease): Promise<number> {
  if (video.status === 'ready') return video.sortIndex;
  const readyVideos = await database
    .selectFrom('videos')
    .select('sortIndex')
    .where('profileId', '=', video.profileId)
    .where('status', '=', 'ready')
    .execute();
  return Math.max(video.sortIndex, ...readyVideos.map(({ sortIndex }) => sortIndex + 1));
}

async function recordRendition(
  context: AppContext,
  lease: VideoLease,
  resolution: Resolution,
  { sizeBytes, durationSec }: VideoFile,
): Promise<void> {
  const { id: videoId, profileId } = lease.video;
  const pendingResolution = resolution === '720p' ? '360p' : null;
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    await lease.updateVideoAndRelease(database, {
      status: 'ready',
      sortIndex: await getReadySortIndex(database, lease),
      durationSec: lease.video.durationSec ?? durationSec,
      pendingResolution,
      attemptCount: 0,
    });
    await database
      .insertInto('videoRenditions')
      .values({ videoId, resolution, sizeBytes })
      .execute();
    if (pendingResolution) await addRenditionJob(transactionContext, profileId, pendingResolution);
  });
  await context.fileStore.removeFile('videos', videoId, ORIGINAL_FILE_NAME);
}

/** Returns null when a later attempt can succeed. */
function getFailureCode(error: unknown, attemptCount: number): VideoFailureCode | null {
  if (error instanceof InvalidVideoError) return error.failureCode;
  if (hasFailureReason(error, 'rejected')) return 'file_corrupted';
  const isLastCrash =
    hasFailureReason(error, 'crashed') && attemptCount >= MAX_CRASHED_ATTEMPT_COUNT;
  return isLastCrash ? 'processing_failed' : null;
}

async function notifyPlayerOfFailure(context: AppContext, { video }: VideoLease): Promise<void> {
  const { userId } = await context.database
    .selectFrom('playerProfiles')
    .select('userId')
    .where('id', '=', video.profileId)
    .executeTakeFirstOrThrow();
  await notifyUsers(context.database, [userId], {
    type: 'video_failed',
    senderUserId: null,
    videoId: video.id,
    detail: video.title,
    createdAt: getTimestamp(context.clock),
  });
}

/** A ready video keeps its 720p rendition. The original is kept unless it is the cause. */
async function recordFailure(
  context: AppContext,
  lease: VideoLease,
  failureCode: VideoFailureCode,
): Promise<void> {
  // An unmount during the encode can look like a damaged file.
  await assertMediaDirectory(context);
  if (lease.video.status === 'ready') {
    return lease.updateVideoAndRelease(context.database, { pendingResolution: null });
  }
  await runInTransaction(context, async (transactionContext) => {
    await notifyPlayerOfFailure(transactionContext, lease);
    await lease.updateVideoAndRelease(transactionContext.database, {
      status: 'failed',
      failureCode,
      pendingResolution: null,
    });
  });
  if (failureCode !== 'processing_failed') {
    await context.fileStore.removeDirectory('videos', lease.video.id);
  }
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
    if (isStorageError(error) || hasFailureReason(error, 'storage')) {
      await lease.updateVideo({ attemptCount });
    }
    const failureCode = getFailureCode(error, attemptCount + 1);
    // The job queue retries a thrown error after a delay, in which the system can recover.
    if (failureCode === null && !hasFailureReason(error, 'crashed')) throw error;
    context.logger.warn({ err: error, videoId, resolution, failureCode }, 'rendition failed');
    if (failureCode === null) return lease.updateVideoAndRelease(context.database, {});
    await recordFailure(context, lease, failureCode);
  }
}

/** Does nothing when the rendition exists, the player has an encode running, or the video is deleted. */
export async function createRendition(
  context: AppContext,
  videoId: string,
  resolution: Resolution,
  shutdownSignal: AbortSignal,
): Promise<void> {
  try {
    await runWithVideoLease(context, videoId, async (lease) => {
      await attemptRendition(context, lease, resolution, shutdownSignal);
      await addRenditionJob(context, lease.video.profileId, resolution);
    });
  } catch (error) {
    if (!(error instanceof LeaseUnavailableError)) throw error;
  }
}
