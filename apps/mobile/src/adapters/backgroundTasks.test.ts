import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTasks, defineBackgroundTask } from './backgroundTasks';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

function runDefinedTask() {
  const executor = jest.mocked(defineTask).mock.lastCall?.[1];
  return executor?.({ data: null, error: null, executionInfo: { eventId: '1', taskName: 'task' } });
}

it('registers the defined task with a 15-minute interval', async () => {
  defineBackgroundTask(jest.fn());

  await backgroundTasks.registerTask();

  const taskName = jest.mocked(defineTask).mock.lastCall?.[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('reports success to the OS when the handler resolves', async () => {
  defineBackgroundTask(() => Promise.resolve());

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure to the OS when the handler rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  defineBackgroundTask(() => Promise.reject(new Error('Network Error')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});
