const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test-support/**', 'e2e/**', 'benchmark/**'];
const PRODUCTION_FILES = ['index.ts', 'App.tsx', 'src/**', 'modules/**'];

// A layer may import only the layers after it.
const LAYERS = ['screens', 'features', 'store', 'storage', 'services', 'domain'];
const GENERIC_DIRECTORIES = ['ui', 'theme', 'utils'];

const toSourcePath = (directory) => `./src/${directory}`;
const forbidImports = (targets, sources) => ({
  target: targets.map(toSourcePath),
  from: sources.map(toSourcePath),
});

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => forbidImports([layer], LAYERS.slice(0, index + 1))),
  forbidImports(['adapters', 'hooks'], ['screens', 'features', 'store', 'storage', 'navigation']),
  forbidImports(GENERIC_DIRECTORIES, [...LAYERS, 'navigation', 'hooks']),
  forbidImports(['navigation/types.ts'], ['screens']),
  { target: './src/features/results', from: './src/features', except: ['./results'] },
  {
    target: [
      './App.tsx',
      ...[...LAYERS, ...GENERIC_DIRECTORIES, 'navigation', 'hooks'].map(toSourcePath),
    ],
    from: ['./src/adapters', './modules'],
  },
  { target: ['./index.ts', './App.tsx', './src', './modules'], from: ['./dev', './test-support'] },
];

// Metro does not tree-shake, so this entry point would bundle every icon set.
const BARREL_PACKAGES = ['@expo/vector-icons'];
const DEVICE_PACKAGES = {
  regex: '^(expo-(?!font$|splash-screen$|status-bar$)|@react-native-community/netinfo)',
  message: 'Only src/adapters may import a device library.',
};

const BROWSER_AND_NETWORK_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
];
const INTL_APIS_MISSING_IN_HERMES = [
  'RelativeTimeFormat',
  'Segmenter',
  'PluralRules',
  'ListFormat',
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', '.ci', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // tsc checks these, and the rules parse every imported package a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-imports': ['error', { paths: BARREL_PACKAGES, patterns: [DEVICE_PACKAGES] }],
      'no-restricted-globals': ['error', ...BROWSER_AND_NETWORK_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({ object: 'Intl', property })),
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^web$/]', message: 'Browser branches belong in dev/.' },
      ],
    },
  },
  {
    files: ['src/adapters/**'],
    rules: { 'no-restricted-imports': 'off' },
  },
]);
