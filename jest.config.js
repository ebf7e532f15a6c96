module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone: 'America/Los_Angeles' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@shopify|lucide|uuid)',
  ],
  // Without a cache, the first test of a file also transforms React Native.
  testTimeout: 120_000,
};
