const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory of src/ may import only from itself and from the directories after it.
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'actions',
  'stores',
  'storage',
  'rendering',
  'services',
  'theme',
  'i18n',
  'locales',
  'types',
  'domain',
];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: layers.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: 'Imports must follow the layer order in eslint.config.js.',
}));

const iconBarrelImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'The barrel adds 2 MB to the bundle. Import lucide-react-native/icons/<name>.',
};

const missingHermesBuiltIns = [
  ...['toSorted', 'toReversed', 'toBase64', 'fromBase64', 'groupBy'].map((property) => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement it.' }));

const testFiles = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '**/.expo', 'dev/public']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [iconBarrelImport] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-properties': ['error', ...missingHermesBuiltIns],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src'], from: './dev', message: 'Only tests import dev/.' },
            {
              target: [
                './src/App.tsx',
                ...layers.filter((layer) => layer !== 'services').map((layer) => `./src/${layer}`),
              ],
              from: './src/services/device',
              message: 'Only the entry points import device services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['dev/index.ts', 'src/services/device/crashlyticsReporter.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/domain/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|@shopify)', message: 'domain/ is pure TypeScript.' }] },
      ],
    },
  },
  {
    files: ['src/stores/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(\\.|@/stores)/.*Store$', message: 'A store imports no other store.' }] },
      ],
    },
  },
]);
