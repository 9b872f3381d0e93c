const UI = ['components', 'design-system', 'hooks', 'navigation', 'screens'];

// Inside game/, a folder imports only those before it, and the loose files import none.
const GAME_ORDER = ['rules', 'round', 'stored', 'moves', 'stats', 'forms', 'text'].map(
  (folder) => `game/${folder}`,
);

// Each layer, and the folders it may not import from.
const OUT_OF_REACH = {
  utils: ['scoring', 'game', 'services', 'store', ...UI],
  scoring: ['game', 'services', 'store', 'utils', ...UI],
  game: ['services', 'store', ...UI],
  'game/*.js': GAME_ORDER,
  ...Object.fromEntries(GAME_ORDER.map((folder, at) => [folder, GAME_ORDER.slice(at + 1)])),
  services: ['scoring', 'game', 'store', ...UI],
  store: UI,
  'design-system': ['scoring', 'game', 'store', 'components', 'hooks', 'navigation', 'screens'],
  hooks: ['components', 'design-system/components', 'navigation', 'screens', 'services/storage'],
  components: ['navigation', 'screens', 'services/storage'],
  screens: ['navigation', 'services/storage'],
};

const banImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

module.exports = {
  root: true,
  reportUnusedDisableDirectives: true,
  extends: ['airbnb', 'plugin:react-hooks/recommended', 'plugin:react/jsx-runtime', 'prettier'],
  parserOptions: { ecmaVersion: 'latest' },
  ignorePatterns: ['dist/', 'coverage/', 'vendor/', 'android/', 'ios/', '!.*rc.js'],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: Object.entries(OUT_OF_REACH).flatMap(([layer, folders]) =>
          folders.map((folder) => ({ target: `./src/${layer}`, from: `./src/${folder}` })),
        ),
      },
    ],
    // The resolver reads neither `exports` maps nor libraries' TypeScript, and runs before a build.
    'import/no-unresolved': [
      'error',
      {
        ignore: [
          '^fontkit$',
          '^uuid$',
          '^vite$',
          '^virtual:',
          '^unicode-segmenter/',
          '/ionicons/',
          '/NativeKCKeepAwake$',
          '/generated/',
        ],
      },
    ],
    'import/prefer-default-export': 'off',
    // Storage calls and taps must run one after another.
    'no-await-in-loop': 'off',
    'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement'],
    'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
    // Primitives pass props through, and a form hands each field its own.
    'react/jsx-props-no-spreading': 'off',
    // React Compiler memoises them.
    'react/jsx-no-constructed-context-values': 'off',
    'react/require-default-props': ['error', { functions: 'defaultArguments' }],
  },
  overrides: [
    {
      files: ['src/scoring/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value=/^[^.]/]',
            message: 'scoring/ imports no library.',
          },
        ],
      },
    },
    banImports(
      ['src/game/**'],
      ['react', 'react-*', '@react-*', 'zustand'],
      'game/ imports no React.',
    ),
    { files: ['__tests__/**'], env: { jest: true } },
    { files: ['web/**', 'e2e/**', 'webkit/**', 'bench/**', 'scripts/**'], env: { browser: true } },
    {
      files: [
        '*.config.js',
        '__tests__/**',
        'web/**',
        'e2e/**',
        'webkit/**',
        'bench/**',
        'scripts/**',
      ],
      rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: true }] },
    },
    {
      files: ['hermes/**'],
      env: { es2020: true },
      rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: true }] },
    },
    {
      files: ['*.mjs'],
      rules: { 'import/extensions': ['error', 'ignorePackages'], 'no-console': 'off' },
    },
  ],
};
