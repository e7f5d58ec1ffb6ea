const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** A feature may import only those listed before it, so features form no cycle. */
const FEATURE_ORDER = [
  'preferences',
  'totals',
  'auth',
  'route',
  'workday',
  'sync',
  'schedule',
  'money',
  'statistics',
  'cargo',
  'maintenance',
  'export',
  'daily-report',
  'settings',
  'home',
];
const SHARED_DIRECTORIES = ['api', 'components', 'db', 'i18n', 'lib', 'services', 'theme'];

const importZones = [
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e'] },
  { target: SHARED_DIRECTORIES.map((name) => `src/${name}`), from: 'src/features' },
  ...FEATURE_ORDER.map((name, index) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: FEATURE_ORDER.slice(0, index + 1),
  })),
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      'server',
      'android',
      'ios',
      'test-results',
      '**/*.generated.ts',
    ],
  },
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'simple-import-sort/imports': 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['*.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react-native*', 'expo*'] }] },
  },
]);
