import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js', '*/test/**'];
const SCREENS = ['mobile/**/*.js', 'dev/preview/**/*.js'];

const mayNotImport = (target, ...folders) => ({ target, from: [...folders, 'dev', 'e2e', 'bench'] });

export default [
  { ignores: ['**/dist/', 'mobile/android/', 'mobile/ios/', '**/test-results/', '**/playwright-report/'] },
  js.configs.recommended,
  {
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { configFile: false, parserOpts: { plugins: ['jsx', 'decorators-legacy'] } },
      },
      globals: globals.node,
    },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver()], 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['core/**', 'server/**', 'mobile/**'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            mayNotImport('core', 'server', 'mobile'),
            mayNotImport('server', 'mobile'),
            mayNotImport('mobile', 'server'),
          ],
        },
      ],
    },
  },
  {
    files: SCREENS,
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme or from team data.',
        },
      ],
    },
  },
  {
    files: ['dev/preview/**', 'dev/payments/pages/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['mobile/**/*.test.js', 'mobile/test/**'], languageOptions: { globals: globals.jest } },
];
