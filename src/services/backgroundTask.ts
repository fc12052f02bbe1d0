import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'sync-and-schedule-alerts';
/** A lower bound: the system runs the task less often, or never. */
const MINIMUM_INTERVAL_MINUTES = 60;

export interface BackgroundTaskService {
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}

export const backgroundTask: BackgroundTaskService = {
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};

/**
 * Must be called at an entry point's module scope, because a background launch mounts no
 * component. `runTask` resolves with whether it succeeded.
 */
export function defineBackgroundTask(runTask: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}
