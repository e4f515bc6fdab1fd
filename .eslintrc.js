const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'The phone app never imports dev/.',
};
const SERVICE_IMPORTS = {
  group: ['**/services/**'],
  message: 'Only index.js imports services/. Use the injected services.',
};
const DEVICE_IMPORTS = {
  group: [
    '@env',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-background-timer',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only services/ imports device libraries.',
};
const NON_SIMULATION_IMPORTS = {
  group: ['*', '!.', '!./*'],
  message: 'simulation/ imports only itself.',
};

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'window', 'document'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'supportedValuesOf' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name=/^(signDisplay|notation)$/]',
      message: HERMES_MESSAGE,
    },
  ],
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', '!.eslintrc.js', '!.prettierrc.js'],
  env: { es2022: true },
  rules: { 'no-nested-ternary': 'error', 'no-undef': 'error' },
  overrides: [
    {
      files: ['src/**', 'App.jsx'],
      rules: {
        ...HERMES_RULES,
        ...restrictImports(DEV_IMPORTS, SERVICE_IMPORTS, DEVICE_IMPORTS),
      },
    },
    {
      files: ['src/services/**', 'index.js'],
      rules: restrictImports(DEV_IMPORTS),
    },
    {
      files: ['src/simulation/**'],
      rules: restrictImports(NON_SIMULATION_IMPORTS),
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', '__tests__/**'],
      env: { browser: true, node: true },
    },
    { files: ['*.mjs'], parser: '@babel/eslint-parser' },
    { files: ['__tests__/**'], env: { jest: true } },
  ],
};
