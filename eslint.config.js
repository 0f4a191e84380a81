const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context', 'stores'],
  ['services'],
  ['theme', 'utils', 'types'],
].map(directories => directories.map(directory => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/services/api/generated']),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      // tsc checks imported names, and these rules would parse every dependency to repeat that.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: "Import 'lucide-react-native/icons/<name>'; the index adds 2 MB of bytecode.",
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*', '**/*.perf-test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./index.ts', './src'], from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    files: ['dev/adapters.ts', 'test/**', '**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
