import { spawnSync } from 'node:child_process';

import { EXPO_OFFLINE_VARIABLES, ROOT_DIRECTORY } from './scripts/environment';

/** Evaluates the production configuration with its plugins, as a native build does. */
function introspectConfig(apiUrl) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_OFFLINE_VARIABLES, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

test.each(['', 'http://api.quietlink.example'])('a build with the API URL %j fails', (apiUrl) => {
  expect(introspectConfig(apiUrl).status).toBe(1);
});

describe('with an https API URL', () => {
  let nativeFiles;

  beforeAll(() => {
    nativeFiles = JSON.parse(introspectConfig('https://api.quietlink.example').stdout)._internal
      .modResults;
  });

  test('the Android manifest requests only the permissions in use', () => {
    const requested = nativeFiles.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(requested.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  test('iOS asks for the camera only', () => {
    // The development client adds the local network key, and strips it from a release build.
    const keys = Object.keys(nativeFiles.ios.infoPlist).filter(
      (key) => !key.startsWith('NSLocalNetwork'),
    );

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
  });
});
