import {readdirSync} from 'node:fs';
import path from 'node:path';
import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import globals from 'globals';

const APP_FILES = ['index.js', 'src/**/*.{js,jsx}'];
const REACT_FILES = [...APP_FILES, 'dev/{preview,testing}/**/*.{js,jsx}'];
const TEST_FILES = ['**/*.test.{js,jsx,mjs}', '**/testing/**/*.{js,jsx}'];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|e2e|benchmarks)/',
  message: 'Production code does not import from dev/, e2e/ or benchmarks/.',
};

const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|lucide-react-native/icons|date-fns|date-fns/locale)$',
  message: 'Import one file, such as date-fns/format: the barrel doubles the module count.',
};

const ICON_IMPORTS = {
  regex: '^lucide-react-native/icons/',
  message: 'Import the icon from src/design-system/icons.js, and add it there if it is new.',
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

// The directories of src/, lowest first. Each imports only those before it.
const LAYER_ORDER = [
  'api',
  'platform',
  'sync',
  'contexts',
  'i18n',
  'design-system',
  'hooks',
  'forms',
  'components',
  'features',
  'navigation',
  'app',
];

// The directories of src/features/, lowest first. Each imports only those before it.
const FEATURE_ORDER = [
  'auth',
  'followUps',
  'forwarding',
  'syncStatus',
  'invitation',
  'earlierValues',
  'materials',
  'attendeeImport',
  'exports',
  'duplicates',
  'conversation',
  'attendees',
  'scan',
  'mail',
  'report',
  'branding',
  'retention',
  'integrations',
  'settings',
  'events',
  'guide',
  'team',
  'leads',
];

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

/** Returns the zones that forbid each directory of `order` to import a later one. */
function createOrderZones(parentDirectory, order) {
  const unlistedNames = readdirSync(path.join(import.meta.dirname, parentDirectory), {
    withFileTypes: true,
  })
    .filter(entry => entry.isDirectory() && !order.includes(entry.name))
    .map(entry => entry.name);
  if (unlistedNames.length > 0) {
    throw new Error(`Add ${unlistedNames.join(', ')} to the import order of ${parentDirectory}/`);
  }
  return order.flatMap((name, index) =>
    order.slice(0, index).map(lowerName => ({
      target: `${parentDirectory}/${lowerName}`,
      from: `${parentDirectory}/${name}`,
      // The route names import nothing, so every layer may use them.
      except: name === 'navigation' ? ['routes.js'] : [],
      message: `${lowerName} is below ${name} in the import order of eslint.config.mjs.`,
    })),
  );
}

function createFeatureIndexZones() {
  return FEATURE_ORDER.map(name => ({
    target: FEATURE_ORDER.filter(other => other !== name).map(other => `src/features/${other}`),
    from: `src/features/${name}`,
    except: ['index.js'],
    message: 'Import another feature through its index.js.',
  }));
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
    name: 'Relative imports of the app',
    files: APP_FILES,
    plugins: {'import-x': importX},
    settings: {'import-x/resolver-next': [createNodeResolver({extensions: ['.js', '.jsx']})]},
    // no-restricted-paths skips an import that does not resolve.
    rules: {'import-x/no-unresolved': ['error', {ignore: ['^[^.]']}]},
  },
  {
    name: 'Import direction of the app',
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...createOrderZones('src', LAYER_ORDER),
            ...createOrderZones('src/features', FEATURE_ORDER),
            ...createFeatureIndexZones(),
          ],
        },
      ],
    },
  },
  {
    name: 'Imports of the app',
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, BARREL_IMPORTS, ICON_IMPORTS, NATIVE_LIBRARY_IMPORTS),
  },
  {
    name: 'Imports of the icon module',
    files: ['src/design-system/icons.js'],
    rules: restrictImports(BARREL_IMPORTS),
  },
  {
    name: 'Imports of the native adapters',
    files: ['index.js', 'src/platform/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, BARREL_IMPORTS, ICON_IMPORTS),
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
