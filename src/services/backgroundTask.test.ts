import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask, defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
}));

test('the defined task is registered with a minimum interval of an hour', async () => {
  defineBackgroundTask(async () => true);
  const [taskName] = defineTask.mock.lastCall;

  await backgroundTask.registerTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 60 });
});

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('a task that resolves with %s reports %s', async (hasSucceeded, expectedResult) => {
  defineBackgroundTask(async () => hasSucceeded);
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult[expectedResult]);
});
