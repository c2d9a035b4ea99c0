// Jest runs only the tests that render the app as a phone does, since Vitest cannot load
// expo-router.
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.native.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/src/test/nativeModules.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@hookform|flatbush|make-plural|'),
  ),
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 180_000,
  maxWorkers: '100%',
};
