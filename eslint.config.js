import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

const DEV_IMPORTS = {
  regex: '^@planner/(dev-|test)|(^|/)(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const APP_IMPORTS = {
  regex: '^@planner/(mobile|server)|(^|/)apps/',
  message: 'An app is imported only by dev/, test/ and bench/.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'This code runs on Hermes, which has no Node modules.' };
const UI_IMPORTS = {
  regex: '^@?(react|expo)',
  message: 'The core package must not import React or Expo.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const HERMES_MESSAGE = 'Not available on Hermes.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'DOMParser', 'Temporal', 'crypto', 'document', 'localStorage', 'window'].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    {
      object: 'Intl',
      allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      message: HERMES_MESSAGE,
    },
    { property: 'formatRange', message: HERMES_MESSAGE },
    { property: 'formatToParts', message: 'Heuristic on iOS Hermes. Use time/time-zone.ts.' },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '*/mobile/public', 'test-results', 'playwright-report']),
  {
    files: ['{apps,dev}/mobile/**/*.{js,ts,tsx}'],
    extends: [expoConfig],
    rules: {
      // tsc checks these, and the import plugin cannot parse React Native's Flow source.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescriptEslint.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    // Expo loads these files as CommonJS.
    files: ['{apps,dev}/mobile/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['packages/core/**/*.ts'], [DEV_IMPORTS, APP_IMPORTS, NODE_IMPORTS, UI_IMPORTS]),
  restrictImports(['apps/mobile/{index.tsx,src/**/*.{ts,tsx}}'], [DEV_IMPORTS, APP_IMPORTS, NODE_IMPORTS]),
  restrictImports(['apps/server/**/*.ts'], [DEV_IMPORTS, APP_IMPORTS]),
  {
    files: ['{packages/core,apps/mobile}/src/**/*.{ts,tsx}'],
    // Files under dom/ run in the note editor's WebView.
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}', '**/dom/**'],
    rules: hermesRules,
  },
);
