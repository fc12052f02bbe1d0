// A zone with daylight saving, so that date rules are tested across clock changes.
process.env.TZ = 'Europe/Berlin';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    // Metro compiles these from source; their CommonJS builds have no working worklets.
    moduleNameMapper: {
      ...moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@sentry/react-native|gifted-charts-core|standard-navigation))',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createAppProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createAppProject('android', ['**/*.test.tsx']),
    {
      displayName: 'dev',
      roots: ['<rootDir>/dev', '<rootDir>/bench'],
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      moduleNameMapper,
    },
  ],
};
