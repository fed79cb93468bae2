const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that publish no CommonJS build. */
const ES_MODULE_PACKAGES = ['kdbush'];

/** Prefixes of the packages that publish source for Metro to compile. */
const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify/flash-list',
  'expo',
  'react-native',
  'standard-navigation',
];

const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/.dev-data', '<rootDir>/[^/]+/dist'],
};

function createNodeProject(displayName, testMatch, setupFilesAfterEnv = []) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch,
    setupFilesAfterEnv,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.[jt]sx?$': '<rootDir>/tests/jest/esbuildTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

function createAppProject(displayName, preset, testMatch, setupFilesAfterEnv = []) {
  const { watchPlugins: _watchPlugins, ...projectOptions } = preset;
  const compiledPackages = [...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES];
  return {
    ...projectOptions,
    ...SHARED_OPTIONS,
    displayName,
    testMatch,
    resolver: '<rootDir>/tests/jest/appResolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/jest/setUpApp.ts', ...setupFilesAfterEnv],
    transformIgnorePatterns: [`/node_modules/(?!${compiledPackages.join('|')})`],
  };
}

// Expo's own fetch needs native code. With this variable, Node's fetch stays in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  testTimeout: 60_000,
  // Firebase Auth leaves a 30 s timer running after each request that a test cut off.
  forceExit: true,
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{admin,cli,dev,domain,functions}/**/__tests__/**/*.test.ts',
    ]),
    createAppProject('app', iosPreset, ['<rootDir>/src/**/*.test.{ts,tsx}']),
    createAppProject('android', androidPreset, ['<rootDir>/src/**/*.platform.test.{ts,tsx}']),
    createNodeProject('server', ['<rootDir>/tests/{cli,functions,rules}/**/*.test.ts']),
    createAppProject(
      'acceptance',
      iosPreset,
      ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
      ['<rootDir>/tests/jest/setUpAcceptance.ts'],
    ),
  ],
};
