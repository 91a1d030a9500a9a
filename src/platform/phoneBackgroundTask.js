import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'windrow-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at module scope: the system runs the task without mounting a component. */
export function defineBackgroundTask(runTask) {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`background task name=${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const phoneBackgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
