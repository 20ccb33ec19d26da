import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['index.js', 'src/**/*.{js,jsx}'];
const REACT_FILES = [...APP_FILES, 'dev/{preview,testing}/**/*.{js,jsx}'];
const TEST_FILES = ['**/*.test.{js,jsx,mjs}', '**/testing/**/*.{js,jsx}'];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|e2e|benchmarks)/',
  message: 'Production code does not import from dev/, e2e/ or benchmarks/.',
};

const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  message: 'Import one file, such as date-fns/format: the barrel doubles the module count.',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-share',
    'react-native-signature-canvas',
    'react-native-vision-camera',
    'react-native-webview',
  ],
  message: 'Only src/platform imports native libraries. Use the adapter from usePlatform().',
};

const FEATURE_NAMES = readdirSync(new URL('src/features', import.meta.url));

const FEATURE_INTERNALS_IMPORTS = {
  regex: `^(\\.\\./)+(features/)?(${FEATURE_NAMES.join('|')})/`,
  message: 'Import another feature through its index.js.',
};

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

function restrictImports(...patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

export default defineConfig([
  globalIgnores([
    'android/',
    'ios/',
    'vendor/',
    '.data/',
    'dist/',
    'screenshots/',
    'test-results/',
    'playwright-report/',
    '**/coverage/',
    '**/*.d.ts',
  ]),

  {
    name: 'Node code',
    files: ['**/*.{js,mjs,cjs}'],
    ignores: REACT_FILES,
    extends: [js.configs.recommended],
    languageOptions: {globals: globals.node},
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'allow-null'],
      // Playwright requires a destructuring pattern in a fixture without dependencies.
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
      'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    name: 'React Native code',
    files: REACT_FILES,
    extends: [reactNativeConfig],
    rules: {curly: 'error', 'prefer-const': 'error'},
  },
  {
    name: 'Code that runs in the browser',
    files: ['dev/preview/**/*.{js,jsx}', 'e2e/**/*.mjs', 'benchmarks/**/*.{js,mjs}'],
    languageOptions: {globals: globals.browser},
  },
  {
    name: 'Tests',
    files: TEST_FILES,
    ignores: ['server/**'],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
    rules: {'react-native/no-inline-styles': 'off'},
  },

  {
    name: 'Text that the production preview renders, but a phone refuses',
    files: ['src/**/*.jsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'React Native accepts a string only inside a Text element.',
        },
      ],
    },
  },
  {
    name: 'Imports of the app',
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, BARREL_IMPORTS, NATIVE_LIBRARY_IMPORTS),
  },
  {
    name: 'Imports of the features',
    files: ['src/features/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(
      DEV_IMPORTS,
      BARREL_IMPORTS,
      NATIVE_LIBRARY_IMPORTS,
      FEATURE_INTERNALS_IMPORTS,
    ),
  },
  {
    name: 'Imports of the native adapters',
    files: ['index.js', 'src/platform/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, BARREL_IMPORTS),
  },
  {
    name: 'Imports of the server and the domain package',
    files: ['server/src/**/*.js', 'domain/**/*.js'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS),
  },
  {
    name: 'APIs that Node and the preview have, but Hermes lacks',
    files: [...APP_FILES, 'domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'structuredClone', 'document'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: HERMES_MESSAGE},
        {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
        {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
        ...MISSING_INTL_APIS.map(property => ({object: 'Intl', property, message: HERMES_MESSAGE})),
      ],
    },
  },
]);
