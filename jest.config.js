module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['nativeModules', 'memoryFiles', 'strictRendering'].map(
    (name) => `<rootDir>/__tests__/support/${name}.js`,
  ),
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@sayem314|react-error-boundary|uuid))',
  ],
  maxWorkers: '100%',
  // Jest gives a worker half a second to exit, which one of 1.5 GB can miss on a busy machine.
  workerIdleMemoryLimit: '500MB',
  // With a cold cache, a suite's first test also compiles the screens that it opens.
  testTimeout: 180000,
};
