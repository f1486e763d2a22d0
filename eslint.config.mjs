import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-community/netinfo',
    'react-native-date-picker',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-nitro-modules',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Import native libraries only in src/platform/native.',
};

const RESTRICTED_IMPORT_PATHS = [
  { name: 'date-fns', message: 'Import each function by path: Metro does not tree-shake.' },
  { name: 'react-dom', message: 'src/ runs on the phone.' },
  { name: 'react-native-web', message: 'src/ runs on the phone.' },
];

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      'server',
      'vendor',
      '**/build',
      '**/dist',
      'coverage',
      'test-results',
      'src/api/schema.ts',
      '**/*.generated.*',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  importX.flatConfigs.typescript,
  {
    plugins: { 'react-hooks': reactHooks },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['*.js', 'scripts/native/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['scripts/map/page.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ['./src', './index.js'], from: ['./dev', './test', './server', './scripts'] },
            { target: './src/!(platform)/**', from: './src/platform/native/**' },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORT_PATHS, patterns: [NATIVE_LIBRARY_IMPORTS] },
      ],
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'crypto'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
        ...['window', 'document', 'localStorage'].map(name => ({
          name,
          message: 'The phone has no DOM.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
            property => ({ object: 'Intl', property }),
          ),
        ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'Browser behaviour belongs in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/platform/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORT_PATHS }] },
  },
);
