const expoPreset = require('jest-expo/jest-preset');

const appProject = {
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    // The React Native export condition selects axios's XMLHttpRequest build, which Jest cannot run.
    '^axios$': require.resolve('axios'),
    // Metro takes this module from its source, where Babel marks the gesture callbacks as worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    ...expoPreset.transformIgnorePatterns,
    // These builds are already CommonJS.
    '/node_modules/expo-router/build/',
    '/node_modules/react-native-(screens|svg)/lib/commonjs/',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/library-mocks.js', '<rootDir>/tests/support/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/.data/'],
};

module.exports = {
  globalSetup: '<rootDir>/tests/support/global-setup.js',
  globalTeardown: '<rootDir>/tests/support/global-teardown.js',
  maxWorkers: '100%',
  testSequencer: '<rootDir>/tests/support/test-sequencer.js',
  testTimeout: 120_000,
  // Without a limit, a worker grows beyond 2 GB and can miss the 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: '600MB',
  projects: [
    { ...appProject, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts?(x)'] },
    { ...appProject, preset: 'jest-expo/android', testMatch: ['**/tests/acceptance/*.test.ts?(x)'] },
  ],
};
