const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    'android/',
    'dist/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/schema.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src'],
              from: ['./dev', './e2e', './tests'],
              message: 'Release code must not import development code.',
            },
            {
              target: ['./src/*.*', './src/!(services)/**', './src/services/*.*'],
              from: './src/services/device',
              message: 'Only entry points import device services. Call useServices() instead.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app.config.ts', 'index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
