const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// What each directory of src/ may import from src/, besides itself.
const ALLOWED_IMPORTS = {
  domain: [],
  sql: [],
  api: ['domain', 'services.ts'],
  database: ['domain', 'sql'],
  device: ['domain', 'services.ts'],
  ui: ['domain', 'sql', 'services.ts', 'services-context.ts'],
  state: ['api', 'database', 'domain', 'sql', 'services.ts', 'services-context.ts'],
  shell: ['api', 'database', 'domain', 'sql', 'state', 'ui', 'services.ts', 'services-context.ts'],
};
for (const featureName of readdirSync(path.join(__dirname, 'src', 'features'))) {
  ALLOWED_IMPORTS[`features/${featureName}`] = [...ALLOWED_IMPORTS.shell, 'shell'];
}

const IMPORT_ZONES = [
  { target: ['./app', './src', './index.ts'], from: './dev' },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, imports]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...imports],
  })),
];

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by its path.' },
  { name: 'date-fns', message: 'Import each function by its path.' },
];

const WEB_BRANCH_RESTRICTION = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'Pass a stand-in from dev/ instead.',
};

// Jest and the preview run on V8, and the types include Node and the DOM, so only these rules find such a use.
// The lists follow the release notes and doc/IntlAPIs.md of Hermes 260318099. Review them with each React Native upgrade.
const HERMES_MESSAGE = 'Hermes in React Native 0.88 does not document support for this.';
const UNSUPPORTED_GLOBALS = [
  ...['AsyncDisposableStack', 'Atomics', 'DisposableStack', 'SharedArrayBuffer', 'Temporal', 'WebAssembly'],
  ...['Buffer', 'crypto', 'document', 'indexedDB', 'localStorage', 'sessionStorage'],
];
const UNSUPPORTED_PROPERTIES = [
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'] },
  { object: 'JSON', allowProperties: ['parse', 'stringify'] },
  { object: 'Promise', property: 'try' },
  { object: 'RegExp', property: 'escape' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { property: 'fromBase64' },
  { property: 'fromHex' },
  { property: 'getOrInsert' },
  { property: 'getOrInsertComputed' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { property: 'toSorted' },
];
const UNSUPPORTED_SELECTORS = [
  ':function[async=true][generator=true]',
  'ImportDeclaration[source.value=/^node:/]',
  // The v flag, and inline modifiers such as (?i:a).
  'Literal[regex.flags=/v/]',
  '[callee.name="RegExp"][arguments.1.value=/v/]',
  String.raw`Literal[regex.pattern=/\(\?[ims-]+:/]`,
  // iOS lacks these options.
  '[callee.property.name=/^(NumberFormat|toLocaleString)$/] Property[key.name=/^(notation|compactDisplay|signDisplay)$/]',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: __dirname } } },
    rules: {
      curly: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // TypeScript checks these, and they are the slowest rules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        jest: 'readonly',
        beforeEach: 'readonly',
        afterEach: 'readonly',
        expect: 'readonly',
      },
    },
  },
  {
    files: ['{app,dev,src}/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        WEB_BRANCH_RESTRICTION,
        ...UNSUPPORTED_SELECTORS.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/{api,database,domain,sql}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            { regex: '^(react|expo|@expo|@react-native|@tanstack)', message: 'This layer runs in plain Node.' },
          ],
        },
      ],
    },
  },
]);
