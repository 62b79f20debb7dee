const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Forbids the app's source `directories` to import from the layers in `forbiddenLayers`. */
function restrictImports(directories, forbiddenLayers) {
  return {
    files: directories.map((directory) => `apps/mobile/src/${directory}/**`),
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...forbiddenLayers.map((layer) => `@/${layer}/*`), '**/dev/*'] },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/.venv/', '**/.expo/', '**/dist/', '**/*.generated.ts', 'output/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc reports the same errors without parsing every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{test,spec}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  restrictImports(['features'], ['navigation']),
  restrictImports(['sync', 'session', 'crypto'], ['navigation', 'features', 'ui']),
  restrictImports(['ui'], ['navigation', 'features', 'sync', 'session', 'crypto']),
  restrictImports(['api', 'device'], ['navigation', 'features', 'ui', 'sync', 'session', 'crypto']),
]);
