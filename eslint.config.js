import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**'];
const CLIENT = ['@/*', '@reef/client/*', '**/client/**'];
const SERVER = ['@reef/server/*', '**/server/**'];
const floor = (name) => [`@/${name}/*`, `../**/${name}/*`];

const mayNotImport = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [{ group, message: 'Imports only point down a floor.' }],
        paths: ['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the single module: the index bloats the bundle.',
        })),
      },
    ],
  },
});

// tsc allows these, but they crash a phone.
const NOT_IN_HERMES = [
  'toSorted',
  'Object.groupBy',
  'Map.groupBy',
  'Array.fromAsync',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
].map((name) => {
  const [property, object] = name.split('.').reverse();
  return { ...(object && { object }), property, message: 'Hermes lacks it.' };
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/test-results/',
    'client/{ios,android}/',
  ]),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  prettier,
  {
    // tsc checks these, and faster.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: TESTS,
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright's fixtures call a `use` that is not React's.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['{core,client}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  mayNotImport(['core/**'], [...CLIENT, ...SERVER, 'node:*', 'react*']),
  mayNotImport(['server/**'], CLIENT),
  mayNotImport(['client/app/**'], SERVER),
  mayNotImport(['client/components/**'], [...SERVER, ...floor('app')]),
  mayNotImport(
    ['client/hooks/**'],
    [...SERVER, ...['app', 'components'].flatMap(floor)],
  ),
  mayNotImport(
    ['client/lib/**'],
    [...SERVER, ...['app', 'components', 'hooks'].flatMap(floor)],
  ),
);
