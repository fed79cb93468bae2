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

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

const SHARED_OPTIONS = {
  clearMocks: true,
  modulePathIgnorePatterns: ['<rootDir>/.dev-data', '<rootDir>/[^/]+/dist'],
  // Jest's sandbox makes each lookup of a global slow, so modules receive these as parameters.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { [SOURCE_FILE_PATTERN]: '<rootDir>/tests/jest/esbuildTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

function createAppProject(platform, preset, testMatch) {
  const { watchPlugins: _watchPlugins, ...projectOptions } = preset;
  const compiledPackages = [...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES];
  const babelOptions = {
    configFile: require.resolve('./tests/jest/babel.config.js'),
    // The preset names no engine, so Babel would also rewrite the syntax that Hermes supports.
    caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
  };
  return {
    ...projectOptions,
    ...SHARED_OPTIONS,
    displayName: platform,
    testMatch,
    resolver: '<rootDir>/tests/jest/appResolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/jest/setUpApp.ts'],
    transform: { ...preset.transform, [SOURCE_FILE_PATTERN]: ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${compiledPackages.join('|')})`,
      // React Native publishes its renderer already compiled, as one file of 700 KB.
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

// Expo's own fetch needs native code. With this variable, Node's fetch stays in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The same on every machine, and different from every rink's time zone.
process.env.TZ = 'UTC';
// Google's auth library would otherwise look for the cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

module.exports = {
  // On a cold cache, the first test of a file also compiles the screens that it renders.
  testTimeout: 180_000,
  // Firebase Auth leaves a 30 s timer running after each request that a test cut off.
  forceExit: true,
  testSequencer: '<rootDir>/tests/jest/sequencer.js',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{admin,cli,dev,domain,functions}/**/__tests__/**/*.test.ts',
    ]),
    createNodeProject('server', ['<rootDir>/tests/{cli,functions,rules}/**/*.test.ts']),
    // Each project compiles React Native anew, so the unit and acceptance tests share this one.
    createAppProject('ios', iosPreset, ['<rootDir>/{src,tests/acceptance}/**/*.test.{ts,tsx}']),
    createAppProject('android', androidPreset, ['<rootDir>/src/**/*.platform.test.{ts,tsx}']),
  ],
};
