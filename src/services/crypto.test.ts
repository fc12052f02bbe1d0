import { crypto } from './crypto';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));

test('hashSha256 returns the SHA-256 digest in base64', async () => {
  expect(await crypto.hashSha256('abc')).toBe('ungWv48Bz+pBQUDeXa4iI7ADYaOWF3qctBD/YfIAFa0=');
});
