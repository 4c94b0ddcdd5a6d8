import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

// A layer may import only from the layers after it.
const layers = ['app', 'screens', 'widgets', 'features', 'shared'].map(name => `./src/${name}`);
const importZones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  { target: './src/native', from: layers.slice(0, -1) },
  { target: layers, from: './src/native' },
  { target: './src', from: ['./dev', './test', './bench', './scripts'] },
];

const hermesMessage = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone', 'TextDecoder'].map(name => ({ name, message: hermesMessage })),
    { name: '__DEV__', message: 'Development behavior belongs in dev/.' },
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Promise', property: 'withResolvers' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Locale' },
      { object: 'Intl', property: 'Segmenter' },
      { property: 'toSorted' },
      { property: 'formatToParts' },
    ].map(restriction => ({ ...restriction, message: hermesMessage })),
  ],
};

const restrictedSyntax = [
  { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: hermesMessage },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'User-visible text belongs in shared/i18n.' },
];
const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i]',
  message: 'Color literals belong in shared/theme.',
};

export default typescriptEslint.config(
  { ignores: ['android', 'ios', 'build', 'coverage', 'screenshots', 'test-results'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks, 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.js', ...testFiles],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      ...hermesRules,
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...restrictedSyntax, colorLiteral],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', 'lucide-react-native'].map(name => ({
            name,
            message: 'Import by subpath: Metro does not tree-shake.',
            allowTypeImports: true,
          })),
        },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/shared/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    plugins: { jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
);
