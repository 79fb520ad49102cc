const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Lowest first. A layer may import itself and the layers below it. */
const LAYERS = [
  ['focuser', 'demo', 'presets'],
  ['helpers', 'i18n', 'theme', 'services'],
  ['stores'],
  ['actions'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['app'],
];

const TOOLING_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'src/ must work with the development tooling deleted.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo|i18next|zustand|nativewind)',
  message: 'The core is plain TypeScript.',
};

function restrictLayerImports(directories, index) {
  const higherLayers = {
    group: LAYERS.slice(index + 1)
      .flat()
      .flatMap((name) => [`@/${name}/*`, `../${name}/*`]),
    message: 'Imports point from routes down to the core, never up.',
  };
  const patterns = [TOOLING_IMPORTS];
  if (higherLayers.group.length > 0) patterns.push(higherLayers);
  if (index === 0) patterns.push(FRAMEWORK_IMPORTS);
  return {
    files: directories.map((name) => `src/${name}/**`),
    ignores: [...TEST_FILES, '**/*.json'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      curly: ['error', 'multi-line'],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', '{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: tseslint.parser,
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/AppRoot.tsx'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS] }],
    },
  },
  LAYERS.map(restrictLayerImports),
]);
