const reactNativePreset = require('@react-native/jest-preset');

const TRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@hookform',
  'lucide-react-native',
  'standard-navigation',
  'double-metaphone',
  'uuid',
];

const iosProject = {
  displayName: 'ios',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/tests'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  transform: { ...reactNativePreset.transform, '\\.(mjs|jsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
};

const androidProject = {
  ...iosProject,
  displayName: 'android',
  haste: { ...reactNativePreset.haste, defaultPlatform: 'android' },
  testMatch: ['**/everyRoute.test.tsx'],
};

// With a cold cache, the first screen test also transpiles React Native.
module.exports = { projects: [iosProject, androidProject], testTimeout: 400_000 };
