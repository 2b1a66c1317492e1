import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const sourceFiles = ['apps/*/{src,dev}/**/*.{ts,tsx}', 'packages/*/src/**/*.ts', 'e2e/**/*.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-native', '**/.expo', '.data', '**/test-results']),
  { files: ['apps/mobile/**'], extends: [expoConfig] },
  {
    files: ['apps/mobile/**'],
    // The type checker reports the same faults, without parsing every dependency again.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: sourceFiles,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/lib/query/refresh-queries.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'invalidateQueries',
          message: 'It can reuse a fetch that is in flight. Call refreshQueries.',
        },
      ],
    },
  },
  {
    files: ['apps/*/dev/**'],
    // Stand-ins implement asynchronous ports without any I/O.
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['e2e/**'],
    // Browser tests are linted with types to catch a missing await, but need no annotations.
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
