import { builtinModules } from 'node:module';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];
const tooling = ['**/*.{js,mjs,cjs}', '**/vite*.config.{ts,mts}'];

export default defineConfig(
  { ignores: ['dist', 'data', 'coverage', '.expo', 'android', 'ios', 'expo-env.d.ts'] },
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      // Prettier wraps the code, and leaves comments as they are.
      'max-len': ['error', { comments: 100, code: Number.MAX_SAFE_INTEGER }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['app/**', 'src/**', 'website/src/**'],
    extends: [reactHooks.configs.flat.recommended],
    // Whatever the app logs could hold a minor's location.
    rules: { 'no-console': 'error' },
  },
  {
    files: ['app/**/*.tsx', 'src/**/*.tsx', 'website/src/**/*.tsx'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules,
          patterns: [
            {
              regex:
                '^(node:|react|expo|@expo|@react|@/|@logbook/(server|website)|hono|kysely|pg$|better-)|\\.\\./(app|src|server|website)/',
              message: 'core/ holds no React and no I/O, and imports no other part.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'fetch',
        'console',
        'process',
        'window',
        'document',
        'setTimeout',
        'setInterval',
      ],
    },
  },
  {
    files: [...tests, ...tooling],
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
