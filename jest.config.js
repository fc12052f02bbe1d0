const { availableParallelism } = require('node:os');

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
  // The first test of a run also compiles the modules that React Native loads lazily.
  testTimeout: 180_000,
  // The default leaves a core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 8),
  // A worker keeps the modules of each screen test that it has run.
  workerIdleMemoryLimit: '1GB',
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
