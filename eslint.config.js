const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'tests/**'];

/** Maps each directory of src/ to the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  data: ['domain'],
  services: ['domain'],
  sync: ['services', 'domain'],
  repositories: ['sync', 'services', 'data', 'domain'],
  stores: ['repositories', 'sync', 'services', 'data', 'domain'],
  platform: ['components', 'context', 'themes', 'i18n', 'domain'],
  themes: [],
  i18n: ['context', 'domain'],
  context: ['themes'],
  components: ['context', 'themes', 'i18n', 'domain'],
  hooks: ['stores', 'repositories', 'sync', 'services', 'context', 'themes', 'i18n', 'data', 'domain'],
  screens: ['hooks', 'repositories', 'sync', 'components', 'context', 'themes', 'i18n', 'data', 'domain'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories],
  })),
  { target: ['./src', './index.js'], from: './office' },
  { target: ['./src', './office', './index.js'], from: ['./dev', './tests', './benchmarks'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const ITERATOR_HELPERS = 'map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray';

const hermesRules = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { property: 'formatToParts', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    { property: 'localeCompare', message: 'localeCompare builds a Collator per call; use getCollator.' },
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
      'Property[key.name=/^(signDisplay|notation)$/]',
      `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]`,
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
    {
      selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
      message: 'Pass a browser adapter in through the platform object.',
    },
  ],
  'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'location', 'localStorage', 'name', 'status'],
};

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'src/services/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      curly: 'error',
      'import/named': 'error',
      // Both flag the documented imports of big.js and fast-check.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'office/**', 'index.js'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  { files: ['src/**'], ignores: TEST_FILES, rules: hermesRules },
  {
    files: ['src/{repositories,sync,services,domain,data}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer runs in Node; pass the dependency in.' }] },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: [...TEST_FILES, '*.config.js', 'benchmarks/**', 'dev/**'], languageOptions: { globals: globals.node } },
]);
