const { transform } = require('jest-expo/ios/jest-preset');

const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'burnt',
  'immer',
  'lucide',
  '@noble',
  'p-map',
  'p-timeout',
  'pretty-bytes',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/node_modules/@react-native/babel-preset/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testEnvironmentOptions: { customExportConditions: ['react-native'], globalsCleanup: 'off' },
  // The limit only ends a hung test: no test measures time.
  testTimeout: 240_000,
};
