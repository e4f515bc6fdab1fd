const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.{js,jsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    '<rootDir>/__tests__/support/canvasKitSetup.js',
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup',
    '<rootDir>/__tests__/support/layoutSetup.js',
  ],
  transform: {
    '\\.jsx$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  fakeTimers: { enableGlobally: true },
  // React Native loads modules lazily, so a cold transform cache is filled during a test.
  testTimeout: 300000,
};
