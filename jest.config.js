const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  'gifted-charts-core',
  '@noble',
  '@scure',
  'standard-navigation',
];

const COMMON = {
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  runtime: '<rootDir>/tests/support/appRuntime.js',
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
const SETUP = ['<rootDir>/tests/support/releaseMode.js', '<rootDir>/tests/support/standIns.js'];

function phone(platform, testPathIgnorePatterns) {
  return {
    ...COMMON,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/native/*.test.js'],
    testPathIgnorePatterns,
    // One id, one cache folder.
    id: 'phones',
    transform: { '\\.[jt]sx?$': ['<rootDir>/tests/support/phoneTransform.js', { platform }] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: SETUP,
  };
}

module.exports = {
  // A cold cache transforms all of React Native inside the first test.
  testTimeout: 240_000,
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...COMMON,
      displayName: 'rules',
      testMatch: ['<rootDir>/src/**/__tests__/*.test.js'],
      transform: { '\\.[jt]sx?$': '<rootDir>/tests/support/esbuildTransform.js' },
      setupFilesAfterEnv: ['<rootDir>/tests/support/barePlatform.js', ...SETUP],
    },
    phone('ios', []),
    // What is the same on both phones runs once.
    phone('android', ['journeys', 'buildSettings', 'layers']),
  ],
};
