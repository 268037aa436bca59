const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

// A layer may import only the layers after it. Components and hooks share one layer.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['types', 'constants'],
].map((directoryNames) => directoryNames.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from screens to components and hooks, store, services and types.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'FinalizationRegistry',
  'Iterator',
  'process',
  'SharedArrayBuffer',
  'WebAssembly',
];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
];
const MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  ':function[async=true][generator=true]',
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
];

module.exports = defineConfig([
  { ignores: ['build/', 'android/', 'ios/', '**/.expo/', 'src/generated/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // The compiler checks these, and the plugin's versions parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**', 'ssh2-platform/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: '__DEV__', message: 'Pass the difference in through AppDependencies.' },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src'], from: ['./dev', './test'] },
            {
              target: ['./src/*.{ts,tsx}', './src/!(platform)/**'],
              from: './src/platform',
              message: 'Only index.ts imports src/platform.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/services/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|react|@react|expo|@expo|zustand$)',
              message: 'Services are plain TypeScript that runs on Hermes and on Node.js.',
            },
          ],
        },
      ],
    },
  },
]);
