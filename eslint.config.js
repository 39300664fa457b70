import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const APP_LAYERS = ['pages', 'widgets', 'features', 'entities', 'shared'];

/** Forbids the source under `folder` to import whatever matches one of `patterns`. */
function mayNotImport(folder, patterns) {
  const message = 'Imports point down the layers only: see docs/architecture.md.';
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: patterns.map((regex) => ({ regex, message })) }],
    },
  };
}

const appLayerRules = APP_LAYERS.map((layer, depth) => {
  const above = ['app', ...APP_LAYERS.slice(0, depth)].join('|');
  // A feature reaches its own files by relative path; pages and widgets compose features.
  const siblings = layer === 'features' ? ['^@/features/', '^\\.\\./\\.\\./'] : [];
  return mayNotImport(`apps/mobile/src/${layer}`, [
    `^(@/|(\\.\\./)+)(${above})/`,
    '^@port-tally/server',
    ...siblings,
  ]);
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/test-results',
    'apps/mobile/{android,ios,public}',
    '**/expo-env.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/{src,app,modules}/**/*.{ts,tsx}', 'proving/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      'max-lines': ['error', 300],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  // Metro and Expo load their configuration as CommonJS.
  { files: ['apps/mobile/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  appLayerRules,
  mayNotImport('packages/{domain,tokens}/src', ['^@port-tally/', '^(node:|react|expo)']),
  mayNotImport('packages/sync/src', ['^@port-tally/(?!domain)', '^(node:|react|expo)']),
  mayNotImport('apps/server/src', ['^@port-tally/(?!domain)']),
  mayNotImport('apps/server/src/routes', ['^@port-tally/(?!domain)', '/repositories/', '^kysely']),
  mayNotImport('apps/server/src/services', ['^@port-tally/(?!domain)', '/routes/', '^(fastify|kysely)']),
  mayNotImport('apps/server/src/repositories', [
    '^@port-tally/(?!domain)',
    '/(routes|services)/',
    '^fastify',
  ]),
);
