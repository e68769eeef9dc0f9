/** Packages that ship only untranspiled or ES module code. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  '@exodus/bytes',
  'd3-',
  'internmap',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];
/** The presets transform .js and .ts files only, and d3 resolves to .mjs files. */
const ES_MODULE_TRANSFORM = { '\\.mjs$': 'babel-jest' };

/** Tests that need no React Native runtime. */
const NODE_TEST_PATTERNS = [
  '<rootDir>/src/{domain,store,report,i18n}/**/*.test.ts',
  '<rootDir>/src/services/__tests__/*.test.ts',
  '<rootDir>/{plugins,scripts,dev}/**/*.test.ts',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
    transform: ES_MODULE_TRANSFORM,
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first whole-app test of a file also pays for loading every screen.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TEST_PATTERNS,
      transform: { '\\.[jt]sx?$': 'babel-jest', ...ES_MODULE_TRANSFORM },
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
