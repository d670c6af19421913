const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const prettier = require('eslint-config-prettier');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A layer imports only from itself and from the layers after it.
const layers = [
  ['device'],
  ['app'],
  ['screens'],
  ['components'],
  ['theme', 'i18n'],
  ['stores'],
  ['services'],
  ['core'],
];

const toolingPattern = {
  regex: '^(\\.\\./)+(dev|scripts|e2e)/',
  message: 'src/ must not import development tooling.',
};
const nodePattern = { regex: '^node:', message: 'Node modules do not exist on a phone.' };
const frameworkPattern = {
  regex: '^(react|expo|@expo|@react-native|zustand|i18next)',
  message: 'src/core is plain TypeScript, without React or Expo.',
};

const layerRules = layers.map((directories, index) => {
  const forbiddenDirectories = layers.slice(0, index).flat();
  const patterns = [toolingPattern, nodePattern];
  if (forbiddenDirectories.length > 0) {
    patterns.push({
      regex: `^(@/|(\\.\\./)+)(${forbiddenDirectories.join('|')})/`,
      message: 'Imports point down the layer list in eslint.config.js.',
    });
  }
  if (directories.includes('core')) patterns.push(frameworkPattern);
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

module.exports = defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/ios/',
      '**/android/',
      'dev/generated/',
      'dev/preview/public/',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.spec.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'WebAssembly', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no Array.prototype.toSorted.' },
        { object: 'Uint8Array', property: 'fromBase64', message: 'Hermes lacks this method.' },
      ],
    },
  },
  layerRules,
  prettier,
  // After `prettier`, which turns this rule off although the two do not conflict.
  { rules: { curly: ['error', 'multi-line'] } },
);
