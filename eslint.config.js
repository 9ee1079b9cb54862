const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'src/testing/**', 'simulation/**'];
const UI_LAYERS = ['screens', 'components', 'navigation'];

/** Imports point one way. Each layer lists the directories of src/ that it must not import. */
const FORBIDDEN_IMPORTS = {
  screens: ['repositories', 'sync', 'session', 'services/api'],
  components: ['screens', 'navigation', 'repositories', 'sync', 'session', 'services/api'],
  hooks: UI_LAYERS,
  store: [...UI_LAYERS, 'hooks', 'session', 'sync', 'repositories', 'services'],
  session: [...UI_LAYERS, 'hooks'],
  sync: [...UI_LAYERS, 'hooks', 'store', 'session'],
  repositories: [...UI_LAYERS, 'hooks', 'store', 'session', 'sync', 'services'],
  services: [...UI_LAYERS, 'hooks', 'store', 'session', 'sync', 'repositories'],
  domain: [...UI_LAYERS, 'hooks', 'store', 'session', 'sync', 'repositories', 'services'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([layer, directories]) => ({
  target: `./src/${layer}`,
  from: directories.map((directory) => `./src/${directory}`),
}));

const releaseZone = {
  target: ['./src', './App.js', './index.js'],
  from: ['./dev', './src/testing'],
};

const COLOUR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|rgba?\\(|hsla?\\()/i';
const COLOUR_MESSAGE = 'Take colours from constants/theme.js.';

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: [...TEST_FILES, 'src/constants/theme.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR_PATTERN}]`, message: COLOUR_MESSAGE },
        { selector: `TemplateElement[value.raw=${COLOUR_PATTERN}]`, message: COLOUR_MESSAGE },
        {
          selector: 'Property[key.name=/[cC]olor$/] > Literal[value=/^(white|black)$/]',
          message: COLOUR_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/{components,screens,hooks,navigation}/**'],
    ignores: ['src/components/app/DisplayProvider.js', 'src/components/common/RecyclingList.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['useColorScheme', 'useWindowDimensions'],
          message: 'Use usePalette or useWindowMetrics, which add no listener.',
        },
        {
          name: '@shopify/flash-list',
          message: 'Use RecyclingList, which drops stale layout events.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,repositories,sync,session}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '!@tanstack/react-query', 'expo', 'expo-*'] },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: [
      '**/*.config.js',
      'plugins/**',
      'e2e/**',
      'scripts/**',
      'benchmarks/**',
      'simulation/**',
    ],
    languageOptions: { globals: globals.node },
  },
]);
