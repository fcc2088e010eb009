import { existsSync, readdirSync } from 'node:fs';
import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const layers = ['tabs', 'components', 'ui', 'api', 'stores', 'device'].map((name) => `./app/${name}`);
const features = existsSync('app/components') ? readdirSync('app/components') : [];

const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  ...features.map((name) => ({
    target: `./app/components/!(${name})/**`,
    from: `./app/components/${name}`,
    except: ['./index.js'],
    message: 'Use another feature through its index.js.',
  })),
  ...features.map((name) => ({
    target: './app/tabs/**',
    from: `./app/components/${name}`,
    except: ['./index.js', './screens.js'],
  })),
  { target: './domain', from: ['./app', './server'] },
  { target: './app', from: './server' },
  { target: './server', from: './app' },
  { target: './fitting', from: ['./bench', './scripts'] },
];

// Node and Chromium have these and Hermes does not, so no test would notice them.
const missingOnHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
].map((rule) => ({ ...rule, message: 'Hermes lacks this.' }));

const missingSyntaxOnHermes = [
  'Literal[regex.flags=/v/]',
  "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]",
].map((selector) => ({ selector, message: 'Hermes lacks this.' }));

const tests = ['**/*.test.js', '**/testing/**'];

export default [
  { ignores: ['dist', 'data', 'android', 'ios', '.expo', '.tools', 'test-results'] },
  js.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { './scripts/lint-resolver.cjs': {} },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-unresolved': ['error', { commonjs: true, ignore: ['^[^.#]'] }],
    },
  },
  { ignores: ['app/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['**/*.cjs'], languageOptions: { sourceType: 'commonjs' } },
  { files: ['domain/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  { files: ['**/*.web.js', 'e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**', 'modules/**'],
    plugins: { react, 'react-hooks': hooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        process: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        __DEV__: 'readonly',
      },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['app/**', 'domain/**'],
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-syntax': [
        'error',
        ...missingSyntaxOnHermes,
        { selector: "JSXAttribute[name.name='maxLength']", message: 'It breaks Japanese input: show a counter.' },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Words belong in the locale files.' },
      ],
    },
  },
  {
    files: ['app/components/**', 'app/tabs/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text', 'TextInput', 'Alert'], message: 'Use the one in app/ui.' },
        { name: 'react-native-paper', message: 'Use the controls in app/ui.' },
        { name: 'lodash', message: 'Import lodash/<name>.js.' },
      ],
    },
  },
  {
    files: tests,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
];
