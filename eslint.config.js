const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const TOOL_DIRECTORIES = ['dev', 'tests', 'bench', 'scripts'];

/** From the top down. A directory can import those on its own line and on later lines. */
const LAYERS = [
  ['app'],
  ['components', 'hooks'],
  ['services'],
  ['stores'],
  ['lib', 'platform', 'theme', 'locales'],
  ['domain'],
];

function restrictImports(files, directories, packages = []) {
  const directoryPatterns = [...directories, ...TOOL_DIRECTORIES].map(
    (name) => `^(@/|(\\.\\./)+)${name}(/|$)`,
  );
  const patterns = [...directoryPatterns, ...packages].map((regex) => ({
    regex,
    message: 'See "Layers" in docs/architecture.md.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function listForbiddenPackages(directory) {
  if (directory === 'lib') return [];
  const isFreeOfReact = ['services', 'stores', 'domain'].includes(directory);
  return isFreeOfReact ? ['^firebase', '^react', '^expo'] : ['^firebase'];
}

const layerRules = LAYERS.flatMap((directories, index) =>
  directories.map((directory) =>
    restrictImports(
      [`${directory}/**`],
      [...LAYERS.slice(0, index).flat(), 'functions'],
      listForbiddenPackages(directory),
    ),
  ),
);

module.exports = defineConfig([
  globalIgnores([
    'build',
    'dev/dist',
    'functions/lib',
    '**/.expo',
    'test-results',
    'android',
    'ios',
  ]),
  expoConfig,
  {
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These rules parse every imported package; the type checker already covers them.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  ...layerRules,
  restrictImports(['index.ts'], ['functions']),
  restrictImports(['functions/**'], LAYERS.slice(0, -1).flat(), ['^firebase/', '^react']),
  { files: TOOL_DIRECTORIES.map((name) => `${name}/**`), rules: { 'no-console': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
