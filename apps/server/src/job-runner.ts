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
import { createSupportTasks } from './modules/support/support-emails';
import { createTrialDayTasks, TRIAL_DAY_CRONTAB } from './modules/trial-day/trial-day.jobs';
import { createVideoTasks, VIDEO_CRONTAB } from './modules/videos/videos.jobs';
import { GRACE_PERIOD_MS } from './shutdown';

const CRONTAB = [
  ...AUTH_CRONTAB,
  ...MEDIA_CRONTAB,
  ...OPPORTUNITY_CRONTAB,
  ...PERSONAL_DATA_CRONTAB,
  ...TRIAL_DAY_CRONTAB,
  ...VIDEO_CRONTAB,
];

export function createTaskList(context: AppContext): TaskList {
  return {
    ...createAuthTasks(context),
    ...createMediaTasks(context),
    ...createOpportunityTasks(context),
    ...createPersonalDataTasks(context),
    ...createSupportTasks(context),
    ...createTrialDayTasks(context),
    ...createVideoTasks(context),
  };
}

/**
 * Encoding takes minutes, so each resolution has its own job slots. A 360p encode then never delays
 * a video from becoming ready, and no encode delays the other jobs.
 */
export async function startJobRunner(
  context: AppContext,
): Promise<Pick<Runner, 'promise' | 'stop'>> {
  const { create_720p_rendition, create_360p_rendition, ...otherTasks } = createTaskList(context);
  const runnerOptions = [
    { taskList: otherTasks, concurrency: 2, crontab: CRONTAB.join('\n') },
    { taskList: { create_720p_rendition }, concurrency: 2, parsedCronItems: [] },
    { taskList: { create_360p_rendition }, concurrency: 1, parsedCronItems: [] },
  ];
  const runners = await Promise.all(
    runnerOptions.map((options) =>
      run({
        ...options,
        connectionString: context.config.databaseUrl,
        logger: createWorkerLogger(context.logger),
        noHandleSignals: true,
        gracefulShutdownAbortTimeout: GRACE_PERIOD_MS,
      }),
    ),
  );
  return {
    promise: Promise.race(runners.map((runner) => runner.promise)),
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
