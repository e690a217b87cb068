import { run, type Runner, type TaskList } from 'graphile-worker';

import type { AppContext } from './context';
import { createWorkerLogger } from './infrastructure/logger';
import { AUTH_CRONTAB, createAuthTasks } from './modules/auth/auth.jobs';
import { createMediaTasks, MEDIA_CRONTAB } from './modules/media/media.jobs';
import {
  createOpportunityTasks,
  OPPORTUNITY_CRONTAB,
} from './modules/opportunities/opportunities.jobs';
import {
  createPersonalDataTasks,
  PERSONAL_DATA_CRONTAB,
} from './modules/personal-data/personal-data.jobs';
import { createVideoTasks, VIDEO_CRONTAB } from './modules/videos/videos.jobs';

const CONCURRENT_JOB_COUNT = 2;

const CRONTAB = [
  ...AUTH_CRONTAB,
  ...MEDIA_CRONTAB,
  ...OPPORTUNITY_CRONTAB,
  ...PERSONAL_DATA_CRONTAB,
  ...VIDEO_CRONTAB,
];

export function createTaskList(context: AppContext): TaskList {
  return {
    ...createAuthTasks(context),
    ...createMediaTasks(context),
    ...createOpportunityTasks(context),
    ...createPersonalDataTasks(context),
    ...createVideoTasks(context),
  };
}

export function startJobRunner(context: AppContext): Promise<Runner> {
  return run({
    connectionString: context.config.databaseUrl,
    concurrency: CONCURRENT_JOB_COUNT,
    taskList: createTaskList(context),
    crontab: CRONTAB.join('\n'),
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
  });
}
