const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'playwright.config.ts'];

/**
 * A layer of src/ imports only from itself and from the layers after it. Navigators import screens,
 * and screens import route types, so those two directories are one layer.
 */
const LAYERS = [
  ['App.tsx'],
  ['screens', 'navigation'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['storage'],
  ['services'],
  ['data'],
  ['lib'],
  ['domain'],
];

const getSourcePaths = (names) => names.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: `Imports follow this order: ${LAYERS.flat().join(', ')}.`,
}));

const releaseZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './scripts', './content', './plugins'],
  message: 'The release bundle contains only index.ts, src/ and assets/.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      // tsc reports the same errors without parsing every imported package again.
      'import/namespace': 'off',
      // fast-check documents its default export, whose members are also named exports.
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent'],
          pathGroups: [{ pattern: './**', group: 'parent', position: 'after' }],
          distinctGroup: false,
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // React Navigation's route types are registered through a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // The app has no method that reads `this` outside a class component.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [releaseZone, ...layerZones] }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in through Services.' },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network requests.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'src/domain/ is independent of React and Expo.',
            },
          ],
        },
      ],
    },
  },
]);
