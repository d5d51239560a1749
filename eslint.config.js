const expo = require('eslint-config-expo/flat');
const {defineConfig} = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  {ignores: ['dist', 'build', '.expo', 'android', 'ios', 'test-results']},
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map(
          property => ({
            object: 'Intl',
            property,
            message: 'Hermes lacks it.',
          }),
        ),
      ],
    },
  },
  {files: ['**/*.js', '**/*.mjs'], languageOptions: {globals: globals.node}},
  {files: ['__tests__/**'], languageOptions: {globals: globals.jest}},
]);
