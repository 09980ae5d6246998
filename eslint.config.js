import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const APPS = ['server', 'hub', 'mobile', 'web'];

function listForbiddenApps(app) {
  const allowedApps = app === 'web' ? ['web', 'mobile'] : [app];
  return APPS.filter((other) => !allowedApps.includes(other)).map((other) => `apps/${other}`);
}

const PRODUCT_BOUNDARIES = [
  { target: ['apps', 'packages'], from: ['dev', 'test', 'bench', 'scripts'] },
  { target: 'packages', from: 'apps' },
  ...APPS.map((app) => ({ target: `apps/${app}`, from: listForbiddenApps(app) })),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'test-results/',
    'apps/mobile/{android,ios}/',
  ]),
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { import: importPlugin },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/resolver': { typescript: true },
    },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Services are closures that never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: PRODUCT_BOUNDARIES }] },
  },
  {
    files: ['apps/mobile/**', 'packages/core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy instead.' },
      ],
    },
  },
  {
    files: ['apps/{mobile,web}/**'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon by its own path: the root adds 2,200 modules.',
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs,mjs}', '**/*.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
