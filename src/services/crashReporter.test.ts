import * as Sentry from '@sentry/react-native';

import { crashReporter, startCrashReporting } from './crashReporter';

const mockEnvelopes = [];

// The real SDK, with a transport that records instead of sending.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would keep Jest running.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => void mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  // Outside Hermes, the SDK would replace Promise with one that stalls under fake timers.
  const init = (options) => sdk.init({ ...options, transport, patchGlobalPromise: false });
  return { ...sdk, init };
});

async function sendReport(error) {
  crashReporter.reportError(error);
  await jest.advanceTimersByTimeAsync(1000);
  expect(mockEnvelopes).toHaveLength(1);
  const [[, [[, event]]]] = mockEnvelopes;
  return event;
}

test('without a DSN the SDK is not started', () => {
  startCrashReporting(undefined);

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeEach(() => {
    // In development the SDK would ask Metro to symbolicate each event.
    jest.replaceProperty(globalThis, '__DEV__', false);
    mockEnvelopes.length = 0;
    startCrashReporting('https://key@sentry.quietlink.test/1');
  });

  afterEach(() => Sentry.getCurrentScope().setClient(undefined));

  test('a report holds the error’s type and stack trace', async () => {
    const event = await sendReport(new TypeError('failed'));

    const [{ type, stacktrace }] = event.exception.values;
    expect(type).toBe('TypeError');
    expect(stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
  });

  test.each([
    ['message', () => new Error('no bike has the code K7M4QX')],
    [
      'multi-line message',
      () => new Error('failed\nK7M4QX is not valid on https://api.quietlink.test'),
    ],
    ['cause', () => new Error('failed', { cause: new Error('K7M4QX') })],
    ['thrown object', () => ({ shareCode: 'K7M4QX' })],
  ])('a report holds nothing of a %s', async (_name, createError) => {
    await sendReport(createError());

    expect(JSON.stringify(mockEnvelopes)).not.toContain('K7M4QX');
  });

  test.each([
    ['touch label', () => Sentry.addBreadcrumb({ category: 'touch', message: 'Mute Rivera' })],
    ['URL', () => Sentry.addBreadcrumb({ type: 'http', data: { url: '/v1/Rivera' } })],
    ['device name', () => Sentry.setContext('device', { name: 'Rivera’s iPhone' })],
    ['user', () => Sentry.setUser({ username: 'Rivera' })],
  ])('a report holds no %s', async (_name, recordData) => {
    recordData();

    await sendReport(new Error('failed'));

    expect(JSON.stringify(mockEnvelopes)).not.toContain('Rivera');
  });
});
