import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';
import { phoneRules } from './tools/lint/phoneRules.js';

const tests = ['fixtures/**', '**/*.test.*', '**/test/**', 'e2e/**'];

const iconIndex = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/NAME': the index makes Metro bundle every icon.",
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', 'app/ios/', 'app/android/', 'test-results/']),
  js.configs.recommended,
  ts.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...tests, '*.config.ts', '*/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['app/**/*.{ts,tsx}'], ignores: tests, extends: [reactHooks.configs.flat.recommended] },
  { files: ['{app,core}/src/**/*.{ts,tsx}'], ignores: tests, extends: [phoneRules] },
  {
    files: ['app/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [iconIndex] }] },
  },
);
