const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

module.exports = defineConfig(
  globalIgnores(['server', '**/dist', '**/generated', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  // TypeScript and dependency-cruiser check imports; these rules parse every imported package again.
  {
    rules: Object.fromEntries(
      ['namespace', 'default', 'named', 'no-named-as-default', 'no-named-as-default-member', 'no-unresolved'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'app.config.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'Buffer'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro does not tree-shake: import from "date-fns/<function>".' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted: sort a copy.' },
        { property: 'formatToParts', message: 'Hermes on iOS implements formatToParts incompletely.' },
        ...['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
          (property) => ({ object: 'Intl', property, message: `Hermes lacks Intl.${property}.` }),
        ),
      ],
    },
  },
);
