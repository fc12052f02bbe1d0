import { NOW } from './factories';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
});

// The test renderer has no native node handles, which the bottom sheet reports on every mount.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('scrollable node handle')) printWarning(message, ...details);
};
