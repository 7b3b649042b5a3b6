import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// A layer imports only from the layers after it.
const MOBILE_LAYERS = [
  'navigation',
  'screens',
  'components',
  'state',
  'services',
  'api',
  'database',
  'i18n',
  'platform',
];
const SERVER_LAYERS = ['modules', 'database', 'http', 'mail'];

const DEV_IMPORTS = { regex: '^(\\.\\./)+(dev|test)/', message: 'Production code does not import dev/ or test/.' };
const UI_IMPORTS = {
  regex: '^(react|expo|@expo|@react|jotai)',
  message: 'This layer runs without React, React Native and Expo.',
};
const IO_IMPORTS = { regex: '^node:', message: 'The domain package does no I/O.' };

function restrictImports(directory, forbiddenLayers, ...otherPatterns) {
  const layerPatterns = forbiddenLayers.map((layer) => ({
    regex: `^(\\.\\./)+${layer}/`,
    message: `${directory} is below the ${layer} layer.`,
  }));
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...layerPatterns, ...otherPatterns] }] },
  };
}

// Jest runs on Node, which has all of these, so no test would catch their use.
const HERMES_GAPS = [
  ...['toSorted', 'toHuman', 'toRelative', 'toRelativeCalendar', 'modifyEnd'].map((property) => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Array', property: 'fromAsync' },
].map((gap) => ({ ...gap, message: 'Hermes lacks this, or an API that it calls.' }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'apps/mobile/{ios,android}']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', '**/*.config.{ts,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.js', '**/*.cjs', 'apps/mobile/test/support/setup.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/{mobile,mobile-preview,console}/**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/domain/src/**/*.ts'],
    rules: {
      'no-restricted-properties': ['error', ...HERMES_GAPS],
      'no-restricted-globals': ['error', 'crypto', 'Buffer'],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/domain/src/**/*.ts'],
    ignores: ['packages/domain/src/statistics/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='toFormat'] Literal[value=/LLL|MMM|ccc|EEE/]",
          message: "On iOS, luxon finds no Spanish month or weekday name. Use the formatters of the domain's time.ts.",
        },
      ],
    },
  },
  restrictImports('apps/*/src', []),
  restrictImports('packages/domain/src', [], UI_IMPORTS, IO_IMPORTS),
  SERVER_LAYERS.map((layer, index) => restrictImports(`apps/server/src/${layer}`, SERVER_LAYERS.slice(0, index))),
  MOBILE_LAYERS.map((layer, index) =>
    restrictImports(
      `apps/mobile/src/${layer}`,
      MOBILE_LAYERS.slice(0, index),
      ...(['services', 'api', 'database'].includes(layer) ? [UI_IMPORTS] : []),
    ),
  ),
  restrictImports('apps/mobile/src/ui', MOBILE_LAYERS),
);
