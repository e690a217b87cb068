import type { Resolution } from '@lucarne/contracts';

import type { AppContext } from '../../context';

/** A video has at most one waiting job for each resolution. */
export function addRenditionJob(
  context: AppContext,
  videoId: string,
  resolution: Resolution,
): Promise<void> {
  const taskName = `create_${resolution}_rendition` as const;
  return context.jobQueue.addJob(
    context.database,
    taskName,
    { videoId },
    { jobKey: `${taskName}:${videoId}` },
  );
}
