const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

// A feature may import only the features before it, so that no two depend on each other.
const FEATURES = [
  'auth',
  'paywall',
  'reminder',
  'verdict',
  'scan',
  'car-finder',
  'history',
  'account',
];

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
            ...FEATURES.map((feature, index) => ({
              target: `./src/features/${feature}`,
              from: './src/features',
              except: FEATURES.slice(0, index + 1),
              message: 'Move code that both features need to src/components, src/hooks or src/lib.',
            })),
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
