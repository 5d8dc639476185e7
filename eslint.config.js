const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// Each layer may import only the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'services', 'storage', 'device'];
const BASE_LAYERS = ['domain', 'i18n', 'theme'];

const toDirectory = (layer) => `./src/${layer}`;
const layerZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toDirectory(layer),
    from: LAYERS.slice(0, index + 1).map(toDirectory),
  })),
  { target: BASE_LAYERS.map(toDirectory), from: [...LAYERS, 'providers'].map(toDirectory) },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
];

const NETWORK_MESSAGE = 'The app makes no network requests.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    // The adapters and fakes put synchronous calls behind asynchronous interfaces.
    files: ['src/device/**', 'dev/fakes/**'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    // React Navigation's documented typing needs type aliases and a global namespace.
    files: ['src/navigation/routes.ts'],
    rules: {
      '@typescript-eslint/no-empty-object-type': 'off',
      '@typescript-eslint/no-namespace': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: NETWORK_MESSAGE,
        })),
        ...['Worker', 'WebAssembly', 'crypto', 'Iterator', 'Buffer', 'window', 'document'].map(
          (name) => ({ name, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-imports': ['error', { name: 'expo/fetch', message: NETWORK_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...[
          'fetch',
          'sendBeacon',
          'downloadFileAsync',
          'createDownloadTask',
          'createUploadTask',
        ].map((property) => ({ property, message: NETWORK_MESSAGE })),
        { property: 'throwIfAborted', message: HERMES_MESSAGE },
        ...['RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
]);
