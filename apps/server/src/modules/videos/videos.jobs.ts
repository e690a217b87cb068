import type { Resolution } from '@lucarne/contracts';
import type { Task, TaskList } from 'graphile-worker';

import type { AppContext } from '../../context';
import { cleanUpVideos, recoverRenditionJobs } from './video-maintenance';
import { createRendition } from './video-processing';

export const VIDEO_CRONTAB = [
  '* * * * * recover_rendition_jobs ?max=1',
  '40 * * * * clean_up_videos ?max=1',
];

function createRenditionTask(
  context: AppContext,
  resolution: Resolution,
): Task<`create_${Resolution}_rendition`> {
  return ({ videoId }, { abortSignal }) =>
    createRendition(context, videoId, resolution, abortSignal);
}

export function createVideoTasks(context: AppContext): TaskList {
  return {
    create_720p_rendition: createRenditionTask(context, '720p'),
    create_360p_rendition: createRenditionTask(context, '360p'),
    recover_rendition_jobs: () => recoverRenditionJobs(context),
    clean_up_videos: () => cleanUpVideos(context),
  };
}
