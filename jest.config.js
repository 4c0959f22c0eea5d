// Date tests expect one time zone on every machine.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

module.exports = {
  // The first render on a cold transform cache exceeds the default 5 s.
  testTimeout: 120_000,
  // A worker otherwise grows past 2 GB, and then takes too long to exit.
  workerIdleMemoryLimit: '768MB',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test-support/setupJest.ts'],
    testMatch: ['<rootDir>/**/__tests__/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/.ci/', '<rootDir>/dist/'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
