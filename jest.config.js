const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@gorhom|@shopify|@rnmapbox|standard-navigation|@lobehub|khmer-normalizer';
const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES})`,
    'react-native-reanimated/plugin',
    '@react-native/babel-preset',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build', '/dist/_expo'],
};

function createNodeProject(displayName, testMatch) {
  return { ...shared, displayName, testMatch, testEnvironment: 'node' };
}

function createNativeProject(displayName, { watchPlugins: _watchPlugins, ...preset }, testMatch) {
  return {
    ...preset,
    ...shared,
    displayName,
    testMatch,
    resolver: '<rootDir>/tests/jest/resolver.js',
    testEnvironment: '<rootDir>/tests/jest/nativeEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/jest/nativeSetup.js'],
  };
}

const acceptanceTests = ['<rootDir>/tests/acceptance/**/*.test.tsx'];

module.exports = {
  // With a cold cache, the first screen test also transforms the whole app.
  testTimeout: 300_000,
  // Each screen test file leaves the app's modules in memory.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{domain,backend,dev}/**/*.test.ts']),
    createNativeProject('components', iosPreset, ['<rootDir>/frontend/**/*.test.{ts,tsx}']),
    createNodeProject('backend', ['<rootDir>/tests/{backend,rules}/**/*.test.ts']),
    createNativeProject('acceptance-ios', iosPreset, acceptanceTests),
    createNativeProject('acceptance-android', androidPreset, acceptanceTests),
    createNodeProject('e2e', ['<rootDir>/tests/e2e/**/*.test.ts']),
  ],
};
