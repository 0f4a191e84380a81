const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@noble',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/nativeModuleMocks.ts'],
  setupFilesAfterEnv: ['./test/deferredUpdates.ts', './test/resetState.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  clearMocks: true,
  // The first render of a file loads React Native's components, which is slow without a cache.
  testTimeout: 60_000,
};
