import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const IMPORT_LAYERS = [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@tapsake/'], ['^@app/'], ['^\\.']];

export default defineConfig(
  globalIgnores(['**/dist', '.data', 'App/ios', 'App/android', 'screenshots', 'test-results']),
  js.configs.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': ['error', { groups: IMPORT_LAYERS }],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,mts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  // Tests need no type annotations, so their rules use no type information.
  { files: ['**/*.test.{ts,mts,tsx}'], extends: [tseslint.configs.strict] },
  {
    files: ['App/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
);
