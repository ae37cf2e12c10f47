import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', 'test/**', 'bench/**'];

/** Imports point inward: these files may not reach the named top-level folders. */
function boundary(files, folders, ...patterns) {
  const outward = {
    regex: `^(\\.\\.?/)+(${folders.join('|')})(/|$)`,
    message: `This code may not import from: ${folders.join(', ')}.`,
  };
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [outward, ...patterns] }] },
  };
}

const UNSHIPPED = ['dev', 'test', 'bench'];

export default defineConfig(
  globalIgnores(['dist', 'ios', 'android', 'test-results', 'playwright-report', '.*/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,admin,web,dev}/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['App.tsx', '{src,admin,web,core}/**'], rules: { 'no-console': 'error' } },
  {
    files: ['*.config.js', '.prettierrc.js', 'test/**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly', jest: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  boundary(['core/**'], ['src', 'server', 'admin', 'web', ...UNSHIPPED], {
    regex: '^(node:|react|@react)',
    message: 'core/ is pure: no React and no I/O.',
  }),
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seed as an argument.' },
      ],
    },
  },
  boundary(['App.tsx', 'index.js', 'src/**'], ['server', 'admin', 'web', ...UNSHIPPED]),
  boundary(['web/**'], ['server', 'admin', ...UNSHIPPED]),
  boundary(['admin/**'], ['server', ...UNSHIPPED]),
  boundary(['server/**', 'content/**'], ['src', 'App', ...UNSHIPPED]),
);
