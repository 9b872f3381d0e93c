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
  testTimeout: 60000,
};
