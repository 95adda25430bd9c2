const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const APP = ['app', 'components', 'hooks', 'repositories', 'services', 'stores', 'lib'];
const folders = (names) => names.map((name) => `./${name}`);
const forbid = (target, from, message) => ({ target: folders(target), from: folders(from), message });

const layers = [
  forbid(
    ['domain'],
    [...APP, 'constants', 'server', 'console', 'content', 'scripts', 'bench'],
    'domain/ stands alone.',
  ),
  forbid(APP, ['server', 'console', 'content', 'scripts', 'bench'], 'The app shares only domain/ and constants/.'),
  forbid(['server'], [...APP, 'console'], 'The server shares only domain/ and constants/.'),
  forbid(['console'], [...APP, 'server'], 'The console shares only domain/ and constants/.'),
  forbid(['app', 'components'], ['repositories', 'lib/api.ts'], 'Screens reach the server through hooks.'),
  forbid(['hooks', 'stores'], ['lib/api.ts'], 'Only repositories know URLs.'),
  forbid(['hooks', 'repositories', 'services', 'stores', 'lib'], ['app', 'components'], 'Data flows one way.'),
  forbid(['repositories', 'services', 'stores', 'lib'], ['hooks'], 'Data flows one way.'),
];

module.exports = defineConfig([
  { ignores: ['dist', 'generated', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: layers }],
      // tsc covers these, and they are slow.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], ignores: ['tests/**'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*', '@expo/*'] }] },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9a-fA-F]{6}/]', message: 'Colours come from constants/palette.ts.' },
      ],
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
