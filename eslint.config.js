const reactNativeConfig = require('@react-native/eslint-config/flat');

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**'],
  message: 'Release code must not import development code.',
};
const DEVICE_IMPORTS = {
  group: [
    '**/services/**',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-voice/*',
    'react-native-geolocation-service',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-quick-crypto',
  ],
  message: 'Device access goes through the services passed to <App>.',
};
const VIEW_IMPORTS = {
  group: ['**/screens/**', '**/components/**', '**/navigation/**'],
  message: 'Imports point from views to state, never back.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native', '**/hooks/**', '**/context/**'],
  message: 'This layer must run without React.',
};
const STATE_IMPORTS = {
  group: ['**/state/**', '**/storage/**'],
  message: 'This layer may import only src/domain/ and its own modules.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{js,jsx}`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['test/**', '**/*.test.{js,jsx}'],
    languageOptions: {
      globals: Object.fromEntries(
        ['afterEach', 'beforeEach', 'describe', 'expect', 'jest', 'test'].map(
          name => [name, 'readonly'],
        ),
      ),
    },
  },
  restrictImports('src', [DEVICE_IMPORTS]),
  restrictImports('src/services', [VIEW_IMPORTS, STATE_IMPORTS]),
  restrictImports('src/{context,hooks}', [DEVICE_IMPORTS, VIEW_IMPORTS]),
  restrictImports('src/state', [DEVICE_IMPORTS, VIEW_IMPORTS, REACT_IMPORTS]),
  restrictImports('src/{domain,storage}', [
    DEVICE_IMPORTS,
    VIEW_IMPORTS,
    REACT_IMPORTS,
    STATE_IMPORTS,
  ]),
  {
    // These APIs pass under Node and throw on the phone.
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'Iterator', 'TextDecoder', 'structuredClone'].map(
          name => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'RegExp', property: 'escape' },
          { property: 'groupBy' },
          { property: 'toSorted' },
        ].map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/][callee.object.callee.property.name=/^(matchAll|keys|values|entries)$/]:not([callee.object.callee.object.name="Object"])',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
];
