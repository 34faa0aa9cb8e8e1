import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**'];

function banWorkspaces(...names) {
  return {
    regex: `^(@chairday/|(\\.\\./)+)(${names.join('|')})(/|$)`,
    message: 'Imports run one way: dev -> frontend and backend -> domain.',
  };
}

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const FRONTEND_BANS = [
  banWorkspaces('backend', 'dev'),
  { regex: '^@expo/vector-icons$', message: 'Use Icon from components/ui: the index bundles every icon font.' },
];
const FIREBASE_BAN = { regex: '^firebase(/|$)', message: 'All Firebase use belongs in frontend/src/api.' };

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', '*/android/', '*/ios/', 'dev/.data/', 'screenshots/'] },
  eslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['{frontend,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(
    ['domain/src/**'],
    [
      banWorkspaces('frontend', 'backend', 'dev'),
      { regex: '^(react|expo|firebase|node:)', message: 'domain is pure: no React, Firebase or I/O.' },
    ],
  ),
  restrictImports(['backend/src/**'], [banWorkspaces('frontend', 'dev')]),
  restrictImports(['frontend/index.ts', 'frontend/src/**'], [...FRONTEND_BANS, FIREBASE_BAN]),
  restrictImports(['frontend/src/api/**'], FRONTEND_BANS),
  restrictImports(
    ['frontend/src/components/ui/**'],
    [
      ...FRONTEND_BANS,
      FIREBASE_BAN,
      { regex: '^\\.\\./(?!\\.\\./(theme|i18n)(/|$))', message: 'components/ui imports only the theme and i18n.' },
    ],
  ),
  {
    files: ['domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' }],
    },
  },
  {
    files: ['frontend/src/{screens,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a theme colour token.' },
        { selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]', message: 'Use Start or End.' },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'User-visible text goes through i18next.' },
      ],
    },
  },
  {
    // Tests and tool configuration are outside the type-checked projects.
    files: [...TEST_FILES, '**/*.{js,mjs,cjs}'],
    extends: [tseslint.configs.recommended, tseslint.configs.disableTypeChecked],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
