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

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/__tests__/*.test.js', '<rootDir>/tests/native/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/standIns.js'],
  };
}

module.exports = {
  // A cold cache transforms all of React Native inside the first test.
  testTimeout: 240_000,
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '2GB',
  projects: [
    project('ios'),
    // The rules, the stores and the build settings are the same on both, so they run once.
    {
      ...project('android'),
      testPathIgnorePatterns: ['<rootDir>/src/', 'buildSettings', 'layers'],
    },
  ],
};
