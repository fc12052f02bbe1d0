const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'features',
  'sync',
  'alerts',
  'components',
  'domain',
  'api',
  'services',
  'theme',
  'i18n',
];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

function restrictImports(files, forbiddenLayers) {
  const patterns = [
    {
      regex: '^(@test|(\\.{1,2}/)+(dev|test))/',
      message: 'Production code must not import from dev/ or test/.',
    },
    ...forbiddenLayers.map((layer) => ({
      regex: `^(@/|(\\.\\./)+)${layer}(/(?!routes$)|$)`,
      message: `Imports run one way: ${LAYERS.join(', ')}.`,
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'src/api/schema.d.ts',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(test)?/' },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  ...LAYERS.map((layer, index) => restrictImports([`src/${layer}/**`], LAYERS.slice(0, index))),
]);
