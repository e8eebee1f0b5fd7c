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
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    project('ios'),
    // The rules and the build settings are the same on both, so they run once.
    {
      ...project('android'),
      testPathIgnorePatterns: ['/src/(domain|lib)/', 'buildSettings', 'layers'],
    },
  ],
};
