import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOW } from '@test/factories';

import { notifications } from './notifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// The remaining functions are the library's own, over jest-expo's mocks of its native modules.
jest.mock('expo-notifications', () => {
  jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule');
  return {
    ...jest.requireActual('expo-notifications'),
    addNotificationResponseReceivedListener: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

/** Returns the mock that the library received; jest-expo creates a new one for each caller. */
function getNativeModule(name) {
  const { calls, results } = jest.requireMock('expo-modules-core').requireNativeModule.mock;
  return results[calls.findIndex(([moduleName]) => moduleName === name)].value;
}

const nativeEmitter = getNativeModule('ExpoNotificationsEmitter');
const nativePermissions = getNativeModule('ExpoNotificationPermissionsModule');
const nativePresenter = getNativeModule('ExpoNotificationPresenter');
const nativeScheduler = getNativeModule('ExpoNotificationScheduler');
const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;

const TARGET = { bikeId: 'bike-1', tab: 'Chains' };
const NOTIFICATION = {
  id: 'key',
  channel: 'chains',
  title: 'Wax due',
  body: 'Chain A',
  target: TARGET,
  fireAtMs: null,
};

const buildRequest = (identifier, data = {}) => ({ identifier, content: { data } });
const buildResponse = (data) => ({ notification: { request: buildRequest('key', data) } });
const getCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);

afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test('a notification is shown while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('a future notification gets a date trigger', async () => {
  const fireAtMs = NOW.getTime() + 60_000;

  await notifications.scheduleNotification({ ...NOTIFICATION, fireAtMs });

  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'key',
    { title: 'Wax due', body: 'Chain A', data: TARGET, sound: true },
    { type: 'date', timestamp: fireAtMs, channelId: 'chains' },
  );
});

test.each([
  ['no time', null],
  ['a past time', NOW.getTime() - 1],
  ['a time within this second', NOW.getTime() + 500],
])('a notification with %s gets no date trigger', async (_, fireAtMs) => {
  await notifications.scheduleNotification({ ...NOTIFICATION, fireAtMs });

  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'key',
    expect.anything(),
    null,
  );
});

test('a notification shown at once first cancels the scheduled one with its id', async () => {
  await notifications.scheduleNotification(NOTIFICATION);

  expect(nativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('key');
  expect(getCallOrder(nativeScheduler.cancelScheduledNotificationAsync)).toBeLessThan(
    getCallOrder(nativeScheduler.scheduleNotificationAsync),
  );
});

test('Android’s channel is created before scheduling', async () => {
  Platform.OS = 'android';

  await notifications.scheduleNotification(NOTIFICATION);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'chains',
    expect.objectContaining({ name: 'Wax and oil' }),
  );
  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(nativeScheduler.scheduleNotificationAsync),
  );
});

test('Android’s channels are created before the permission is requested', async () => {
  Platform.OS = 'android';
  nativePermissions.requestPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });

  await notifications.requestPermission();

  expect(getCallOrder(Notifications.setNotificationChannelAsync)).toBeLessThan(
    getCallOrder(nativePermissions.requestPermissionsAsync),
  );
});

test.each([
  ['granted', 'allowed', { status: 'granted', granted: true, canAskAgain: true }],
  [
    'requestable',
    'iOS has not asked',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'requestable',
    'Android 13 has not asked',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  [
    'denied',
    'the system will not ask again',
    { status: 'denied', granted: false, canAskAgain: false },
  ],
  [
    'denied',
    'Android has notifications disabled',
    { status: 'denied', granted: true, canAskAgain: true },
  ],
])('the permission is %s when %s', async (expected, _, nativeStatus) => {
  nativePermissions.getPermissionsAsync.mockResolvedValueOnce(nativeStatus);

  expect(await notifications.getPermission()).toBe(expected);
});

test('the listed ids cover scheduled and presented notifications', async () => {
  nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    buildRequest('scheduled'),
  ]);
  nativePresenter.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: buildRequest('presented') },
  ]);

  expect(await notifications.listNotificationIds()).toEqual({
    scheduledIds: ['scheduled'],
    presentedIds: ['presented'],
  });
});

test('removing a notification cancels and dismisses it', async () => {
  await notifications.removeNotification('key');

  expect(nativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('key');
  expect(nativePresenter.dismissNotificationAsync).toHaveBeenCalledWith('key');
});

test('the tap that launched the app is reported and cleared', () => {
  nativeEmitter.getLastNotificationResponse.mockReturnValueOnce(buildResponse(TARGET));
  const listener = jest.fn();

  notifications.onTap(listener);

  expect(listener).toHaveBeenCalledWith(TARGET);
  expect(nativeEmitter.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported only when it names a bike', () => {
  nativeEmitter.getLastNotificationResponse.mockReturnValueOnce(null);
  const listener = jest.fn();
  notifications.onTap(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(buildResponse({}));
  handleResponse(buildResponse(TARGET));

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
