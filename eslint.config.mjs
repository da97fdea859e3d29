import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import { configs as typescript } from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];

const standIns = {
  regex: '^@linnet/(dev|test|bench)|\\.\\./(dev|test|bench)/',
  message: 'Only tests may import from dev/, test/ or bench/.',
};

/** Imports run one way: the files in `folders` may not import from the layers `above` them. */
function layer(root, folders, above, ...alsoBanned) {
  const upwards = {
    regex: `^(@/|(\\.\\./)+)(${above.join('|')})(/|$)`,
    message: `${folders.join(' and ')} may not import from a layer above.`,
  };
  return {
    files: folders.map((folder) => `${root}/${folder}/**`),
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [standIns, upwards, ...alsoBanned] }] },
  };
}

const ui = ['App', 'screens', 'navigation', 'components', 'hooks'];

const missingOnHermes = [
  ...['RelativeTimeFormat', 'Segmenter', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'toSorted' },
].map((api) => ({ ...api, message: 'Hermes, the engine on phones, does not have this.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', 'mobile/{android,ios}']),
  expo,
  // The type checker covers these, several times faster.
  { rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.config.ts'],
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/unbound-method': 'off',
      'max-lines': ['error', 220],
    },
  },
  {
    files: ['mobile/**', 'server/**'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [standIns] }] },
  },
  {
    files: ['protocol/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!zod$|\\./)', message: 'protocol/ imports only zod.' }] },
      ],
    },
  },
  layer('mobile/src', ['components', 'hooks'], ['App', 'screens']),
  layer('mobile/src', ['stores'], ui),
  layer('mobile/src', ['sync'], ui, {
    regex: '^(react$|react-native|@react-|expo)',
    message: 'sync/ is free of React and React Native.',
  }),
  layer('mobile/src', ['services'], [...ui, 'sync', 'stores']),
  layer('server/src', ['actions'], ['routes', 'socket', 'middleware']),
  layer('server/src', ['db'], ['routes', 'socket', 'middleware', 'actions']),
  {
    files: ['mobile/**', 'protocol/**'],
    ignores: tests,
    rules: { 'no-restricted-properties': ['error', ...missingOnHermes] },
  },
);
