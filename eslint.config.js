const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const typescriptEslint = require('typescript-eslint');

/** Top to bottom. A layer imports values only from the layers after it; types are exempt. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['report'],
  ['store'],
  ['services'],
  ['theme', 'i18n'],
  ['domain'],
];
const LAYERS_WITHOUT_REACT_NATIVE = ['report', 'store', 'i18n', 'domain'];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'playwright.config.ts'];

function createLayerConfig(layer, layerIndex) {
  const upperLayers = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    { regex: '^(\\.\\./)+(dev|test)/', message: 'The phone bundle excludes dev/ and test/.' },
    { regex: '^\\..*/device/', message: 'Only index.ts imports src/services/device/.' },
    {
      regex: `^(\\.\\./)+(${['App$', ...upperLayers.map((name) => `${name}/`)].join('|')})`,
      allowTypeImports: true,
      message: `src/${layer}/ imports only from lower layers; see docs/architecture.md.`,
    },
  ];
  if (LAYERS_WITHOUT_REACT_NATIVE.includes(layer)) {
    patterns.push({
      regex: '^(react$|react-native|expo)',
      message: `src/${layer}/ also runs under Node and must not import React Native.`,
    });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/', 'test-results/'] },
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // TypeScript checks these, and the rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        { 'newlines-between': 'always', alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeCheckedOnly.at(-1).rules,
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  ...LAYERS.flatMap((layers, index) => layers.map((layer) => createLayerConfig(layer, index))),
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['title', 'label', 'message', 'placeholder', 'aria-label', 'hint', 'caption'],
          },
        },
      ],
    },
  },
]);
