import type { Resolution } from '@lucarne/contracts';

import type { AppContext } from '../../context';

/**
 * Queues the next of a player's videos that lack `resolution`. A player has one waiting job for
 * each resolution, and a finished job queues the next at the back, so players take turns.
 */
export async function addRenditionJob(
  context: AppContext,
  profileId: string,
  resolution: Resolution,
): Promise<void> {
  const video = await context.database
    .selectFrom('videos')
    .select('id')
    .where('profileId', '=', profileId)
    .where('pendingResolution', '=', resolution)
    // The expired lease of a killed worker blocks the player's other encodes until it is replaced.
    .orderBy('leaseId', (order) => order.asc().nullsLast())
    .orderBy('attemptCount')
    .orderBy('sortIndex')
    .executeTakeFirst();
  if (video === undefined) return;

  const taskName = `create_${resolution}_rendition` as const;
  await context.jobQueue.addJob(
    context.database,
    taskName,
    { videoId: video.id },
    { jobKey: `${taskName}:${profileId}` },
  );
}
