const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const reactNative = require('eslint-plugin-react-native');
const typescript = require('typescript-eslint');

/** Imports run one way: mobile → sync → rules ← server. */
const mayNotImport = (files, group, paths = []) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group }], paths }],
  },
});
const workspace = (name) => [`@barbershop/${name}/*`, `**/${name}/src/**`];
const platform = ['node:*', 'react', 'react-native', 'expo*'];

const missingInHermes = [
  ...[
    'PluralRules',
    'supportedValuesOf',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
].map((api) => ({ ...api, message: 'Phones (Hermes) lack this.' }));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'mobile/expo-env.d.ts'] },
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    ignores: ['mobile/**', 'eslint.config.js'],
    extends: [typescript.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['*/src/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['mobile/{app,src}/**'],
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-unused-styles': 'error',
      'react-native/no-color-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/^.appointment.\\[/], TemplateElement[value.raw=/^\\u002fappointment\\u002f/]',
          message: 'The router would cut "/app" off this. Use appointmentHref.',
        },
      ],
    },
  },
  {
    // The compiler checks imports; these rules would parse every package again.
    files: ['mobile/**'],
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{rules,sync,mobile}/src/**', 'mobile/app/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': ['error', 'crypto', 'structuredClone'],
    },
  },
  mayNotImport(
    ['rules/src/**'],
    [...platform, ...['sync', 'server', 'mobile'].flatMap(workspace)],
  ),
  mayNotImport(
    ['sync/src/**'],
    [...platform, ...['server', 'mobile'].flatMap(workspace)],
  ),
  mayNotImport(['server/src/**'], ['sync', 'mobile'].flatMap(workspace)),
  mayNotImport(['mobile/{app,src}/**'], workspace('server'), [
    {
      name: 'lucide-react-native',
      message: 'Import lucide-react-native/icons/<name>; the index is 2 MB.',
      allowTypeImports: true,
    },
    { name: 'date-fns', message: 'Import date-fns/<name>.' },
    {
      name: 'react-native',
      importNames: ['Alert'],
      message: 'Alert does nothing on the web. Use the dialog.',
    },
  ]),
  prettier,
]);
