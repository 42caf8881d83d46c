import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', 'test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test|benchmarks)/',
  message: 'Production code imports nothing from dev/, test/ or benchmarks/.',
};
const APP_IMPORTS = { regex: '(^|/)src/', message: 'Server code imports nothing from src/.' };
const SERVER_IMPORTS = {
  regex: '^(\\.\\./)+(functions|importer)/',
  message: 'Share code with the server through @embellie/domain.',
};
const PLATFORM_IMPORTS = {
  regex: '/platform/|^react-native-maps$',
  message: 'Only entry points import native adapters; read them with useServices().',
};
const FIREBASE_IMPORTS = {
  regex: '^firebase/',
  message: "Call Firebase from the feature's services/ directory.",
};
const IO_IMPORTS = { regex: '^(node:|firebase|react)', message: 'The domain package has no I/O.' };

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'formatRange' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.dev-data/', 'screenshots/']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      complexity: ['warn', { max: 10, variant: 'modified' }],
      'max-depth': ['warn', 4],
      'max-lines': ['warn', 300],
      'max-lines-per-function': ['warn', 120],
      'no-empty': 'error',
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // These rules parse every imported package, which multiplies the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The resolver does not read package "exports"; the bundler and Jest check package paths.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['functions/**', 'importer/**', 'dev/**', 'test/**', 'benchmarks/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'max-lines-per-function': 'off' },
  },
  {
    files: ['src/**', 'functions/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'window', 'document', '__DEV__'],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: {
            exclude: ['t', '(.+\\.)?formatDate', '.+\\.(navigate|push|replace|includes)'],
          },
          'jsx-attributes': {
            include: ['label', 'title', 'subtitle', 'message', 'placeholder', 'accessibilityLabel'],
          },
        },
      ],
    },
  },
  restrictImports(['index.js', 'src/platform/**'], [DEVELOPMENT_IMPORTS, SERVER_IMPORTS]),
  restrictImports(
    ['src/**'],
    [DEVELOPMENT_IMPORTS, SERVER_IMPORTS, PLATFORM_IMPORTS, FIREBASE_IMPORTS],
    ['src/platform/**'],
  ),
  restrictImports(['src/**/services/**'], [DEVELOPMENT_IMPORTS, SERVER_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(['functions/**', 'importer/**'], [DEVELOPMENT_IMPORTS, APP_IMPORTS]),
  restrictImports(['functions/domain/**'], [DEVELOPMENT_IMPORTS, APP_IMPORTS, IO_IMPORTS]),
]);
