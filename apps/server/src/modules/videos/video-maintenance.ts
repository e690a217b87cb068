import type { NotNull } from 'kysely';

import type { AppContext } from '../../context';
import { getTimestamp } from '../../infrastructure/clock';
import { quarantineOrphanDirectories } from '../storage/quarantine';
import { addRenditionJob } from './rendition-queue';
import { isLeaseAvailable } from './video-lease';

/** graphile-worker keeps the job of a killed worker locked for 4 hours, so this adds a new one. */
export async function recoverRenditionJobs(context: AppContext): Promise<void> {
  const queues = await context.database
    .selectFrom('videos')
    .select(['profileId', 'pendingResolution'])
    .where('pendingResolution', 'is not', null)
    .groupBy(['profileId', 'pendingResolution'])
    .having((eb) => eb.fn<boolean>('bool_and', [isLeaseAvailable(context.clock)]))
    .orderBy((eb) => eb.fn.min('createdAt'))
    .$narrowType<{ pendingResolution: NotNull }>()
    .execute();
  for (const { profileId, pendingResolution } of queues) {
    await addRenditionJob(context, profileId, pendingResolution);
  }
}

async function expireIdleUploads(context: AppContext): Promise<void> {
  await context.database
    .updateTable('videos')
    .set({ status: 'failed', failureCode: 'upload_expired', uploadOffset: 0, leaseId: null })
    .where('status', '=', 'uploading')
    .where('uploadExpiresAt', '<=', getTimestamp(context.clock))
    .where(isLeaseAvailable(context.clock))
    .execute();
}

async function removeFailedVideoFiles(context: AppContext): Promise<void> {
  const directoryIds = new Set(await context.fileStore.listIds('videos'));
  const failedVideos = await context.database
    .selectFrom('videos')
    .select('id')
    .where('status', '=', 'failed')
    .where('failureCode', '!=', 'processing_failed')
    .execute();
  for (const { id } of failedVideos) {
    if (directoryIds.has(id)) await context.fileStore.removeDirectory('videos', id);
  }
}

export async function cleanUpVideos(context: AppContext): Promise<void> {
  await quarantineOrphanDirectories(context, 'videos');
  await expireIdleUploads(context);
  await removeFailedVideoFiles(context);
}
