import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { phone } from '@tests/support/phone/phoneState';

import { defineBackgroundTask, phoneBackgroundTask } from './phoneBackgroundTask';

function getDefinedTask() {
  const [taskName, executeTask] = defineTask.mock.lastCall;
  return { taskName, executeTask };
}

test('registers the task under the name that it was defined with', async () => {
  defineBackgroundTask(jest.fn());

  await phoneBackgroundTask.register();

  expect([...phone.backgroundTaskNames]).toEqual([getDefinedTask().taskName]);
});

test('reports success to the system if runTask resolves', async () => {
  defineBackgroundTask(jest.fn().mockResolvedValue());

  expect(await getDefinedTask().executeTask()).toBe(BackgroundTaskResult.Success);
});

test('reports failure to the system if runTask rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  defineBackgroundTask(jest.fn().mockRejectedValue(new Error('storage is unavailable')));

  expect(await getDefinedTask().executeTask()).toBe(BackgroundTaskResult.Failed);
});
