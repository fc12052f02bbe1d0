import { openAuthSessionAsync } from 'expo-web-browser';

import { browser } from './browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../app.json').expo },
}));

test('a built app redirects to the address that the server allows by default', () => {
  expect(browser.getAuthRedirectUri()).toBe('quietlink://auth');
});

test('a completed session gives its redirect URL', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'quietlink://auth?code=abc' });

  expect(await browser.openAuthSession('https://start', 'quietlink://auth')).toBe(
    'quietlink://auth?code=abc',
  );
});

test.each(['cancel', 'dismiss'])('a session that ends with %s gives null', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await browser.openAuthSession('https://start', 'quietlink://auth')).toBeNull();
});
