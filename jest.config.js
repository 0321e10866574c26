/** Runs the app's tests under React Native's preset, and the acceptance tests on both platforms. */
// A zone other than UTC exposes code that confuses local time with UTC.
process.env.TZ = 'Pacific/Auckland';

const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@rnmapbox',
  'react-redux',
  'immer',
  'uuid',
  'quick-lru',
  'd3-',
  'internmap',
  'p-timeout',
  'vlq',
  '@turf',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    ],
  };
}

const PLATFORM_TESTS = [
  '<rootDir>/test/**/*.test.ts?(x)',
  '<rootDir>/src/device/**/*.test.ts?(x)',
];

module.exports = {
  testTimeout: 60000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', [...PLATFORM_TESTS, '<rootDir>/src/**/*.test.ts?(x)']),
    createProject('android', PLATFORM_TESTS),
  ],
};
