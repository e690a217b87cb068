import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTasksAdapter } from '@/device/types/backgroundTasks';

const TASK_NAME = 'background-sync';
// The smallest interval that Android allows; the library's default is 12 hours.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at the top level of the entry point: the OS can run the task without mounting React. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundTasks: BackgroundTasksAdapter = {
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
