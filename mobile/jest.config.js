// Leaves Node's own fetch in place: Expo's needs its native half.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function onPlatform(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/../test/native/mocks.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/../test/native/noStyles.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    // These ship only as ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  // Several workers would each compile the same libraries.
  maxWorkers: 1,
  globalSetup: '<rootDir>/../test/native/startServer.mjs',
  globalTeardown: '<rootDir>/../test/native/stopServer.mjs',
  // A file's first test also compiles the parts of React Native that load on first use.
  testTimeout: 90_000,
};
