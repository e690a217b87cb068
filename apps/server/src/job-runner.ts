import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { run, type Runner, type TaskList, type WorkerEvents } from 'graphile-worker';

import type { AppContext } from './context';
import { createPool, sendHeartbeats } from './database/pool';
import { EMAIL_CRONTAB, isEmailTask, recoverEmailJobs } from './infrastructure/email-jobs';
import { createWorkerLogger } from './infrastructure/logger';
import { AUTH_CRONTAB, createAuthTasks } from './modules/auth/auth.jobs';
import { createMediaTasks, MEDIA_CRONTAB } from './modules/media/media.jobs';
import {
  createOpportunityTasks,
  OPPORTUNITY_CRONTAB,
} from './modules/opportunities/opportunities.jobs';
import { createOpportunityAlertTasks } from './modules/opportunity-alerts/opportunity-alerts.jobs';
import {
  createPersonalDataTasks,
  PERSONAL_DATA_CRONTAB,
} from './modules/personal-data/personal-data.jobs';
import {
  createProfileViewTasks,
  PROFILE_VIEW_CRONTAB,
} from './modules/profile-views/profile-views.jobs';
import { createSupportTasks } from './modules/support/support-emails';
import { createTrialDayTasks, TRIAL_DAY_CRONTAB } from './modules/trial-day/trial-day.jobs';
import { createVideoTasks, VIDEO_CRONTAB } from './modules/videos/videos.jobs';
import { GRACE_PERIOD_MS } from './shutdown';

const DRAIN_INTERVAL_MS = 10;

const CRONTAB = [
  ...AUTH_CRONTAB,
  ...EMAIL_CRONTAB,
  ...MEDIA_CRONTAB,
  ...OPPORTUNITY_CRONTAB,
  ...PERSONAL_DATA_CRONTAB,
  ...PROFILE_VIEW_CRONTAB,
  ...TRIAL_DAY_CRONTAB,
  ...VIDEO_CRONTAB,
];

export function createTaskList(context: AppContext): TaskList {
  return {
    recover_email_jobs: () => recoverEmailJobs(context.database),
    ...createAuthTasks(context),
    ...createMediaTasks(context),
    ...createOpportunityAlertTasks(context),
    ...createOpportunityTasks(context),
    ...createPersonalDataTasks(context),
    ...createProfileViewTasks(context),
    ...createSupportTasks(context),
    ...createTrialDayTasks(context),
    ...createVideoTasks(context),
  };
}

function filterTasks(tasks: TaskList, isIncluded: (taskName: string) => boolean): TaskList {
  return Object.fromEntries(Object.entries(tasks).filter(([taskName]) => isIncluded(taskName)));
}

/**
 * Encoding takes minutes, so each resolution has its own job slots. A 360p encode then never delays
 * a video from becoming ready, and no encode delays the other jobs. Emails have their own slots
 * too, because an SMTP server can hang.
 */
export async function startJobRunner(
  context: AppContext,
): Promise<Pick<Runner, 'promise' | 'stop'>> {
  const { create_720p_rendition, create_360p_rendition, ...tasks } = createTaskList(context);
  const otherTasks = filterTasks(tasks, (taskName) => !isEmailTask(taskName));
  const runnerOptions = [
    { taskList: otherTasks, concurrency: 2, crontab: CRONTAB.join('\n') },
    { taskList: filterTasks(tasks, isEmailTask), concurrency: 4, parsedCronItems: [] },
    { taskList: { create_720p_rendition }, concurrency: 2, parsedCronItems: [] },
    { taskList: { create_360p_rendition }, concurrency: 1, parsedCronItems: [] },
  ];
  const pgPool = createPool(context.config.databaseUrl, context.logger);
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client }) => void sendHeartbeats(client));
  const runners = await Promise.all(
    runnerOptions.map((options) =>
      run({
        ...options,
        pgPool,
        events,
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
      // No runner awaits the query that records a job's result, and `end` drops a queued one.
      while (pgPool.waitingCount > 0) await delay(DRAIN_INTERVAL_MS);
      await pgPool.end();
    },
  };
}
