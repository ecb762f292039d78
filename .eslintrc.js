const BASE_LAYERS = ['domain', 'helpers', 'i18n'];
const STORE_LAYERS = ['sync', 'reports', 'services', ...BASE_LAYERS];
const VIEW_LAYERS = ['components', 'store', ...STORE_LAYERS];

/** The directories that each source directory may import. */
const ALLOWED_IMPORTS = {
  app: ['views', ...VIEW_LAYERS],
  adapters: ['services', ...BASE_LAYERS],
  views: VIEW_LAYERS,
  components: ['helpers', 'i18n'],
  store: STORE_LAYERS,
  sync: ['services', 'domain', 'helpers'],
  reports: ['domain'],
  services: ['domain'],
  helpers: ['domain'],
  i18n: [],
  domain: [],
  functions: ['domain'],
};
const SOURCE_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const TOOL_DIRECTORIES = ['dev', 'bench', 'e2e'];
const PHONE_FILES = SOURCE_DIRECTORIES.filter(name => name !== 'functions').map(
  name => `${name}/**`,
);
const TEST_FILES = ['*.test.ts', '*.test.tsx', '*.spec.ts', '**/testing/**'];

const createZone = (target, allowedDirectories) => ({
  target,
  from: [...SOURCE_DIRECTORIES, ...TOOL_DIRECTORIES].filter(
    name => name !== target && !allowedDirectories.includes(name),
  ),
  message: `${target} may import only [${allowedDirectories.join(', ')}].`,
});

const BARRELS = ['lucide-react-native', 'date-fns', 'lodash'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro bundles the whole barrel; import the single module.',
}));

const ADAPTER_LIBRARIES = {
  group: [
    'firebase',
    '@firebase/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/*',
    '@sentry/*',
    'react-native-blob-util',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-navigation',
    'react-native-notifier',
    'react-native-pdf',
    'react-native-share',
  ].map(pattern => `/${pattern}`),
  message: 'Only adapters and app/startApp import this; use a service.',
};

const UI_LIBRARIES = {
  group: ['/react', '/react-native', '/react-redux', '/@reduxjs/*'],
  message: 'This directory is independent of React and Redux.',
};

const restrictImports = patterns => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {paths: BARRELS, patterns},
  ],
});

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'functions/lib/'],
  settings: {
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-empty': 'error',
    // `void` marks a promise that handles its own rejection.
    'no-void': ['error', {allowAsStatement: true}],
    'no-warning-comments': ['error', {terms: ['todo', 'fixme']}],
  },
  overrides: [
    {
      files: ['*.js'],
      excludedFiles: ['index.js'],
      env: {node: true},
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx', '*.spec.ts'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['index.js', ...SOURCE_DIRECTORIES.map(name => `${name}/**`)],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              createZone('index.js', ['app', 'adapters']),
              ...Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) =>
                createZone(target, allowed),
              ),
            ],
          },
        ],
      },
    },
    {
      files: PHONE_FILES,
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports([ADAPTER_LIBRARIES]),
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'structuredClone'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
          ...['document', 'window', 'localStorage'].map(name => ({
            name,
            message: 'The phone has no DOM.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {property: 'toSorted'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Map', property: 'groupBy'},
            {object: 'Intl', property: 'ListFormat'},
            {object: 'Intl', property: 'RelativeTimeFormat'},
            {object: 'Intl', property: 'Segmenter'},
            {object: 'Intl', property: 'DisplayNames'},
            {object: 'crypto', property: 'randomUUID'},
            {object: 'crypto', property: 'subtle'},
          ].map(entry => ({...entry, message: HERMES_MESSAGE})),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'Identifier[name=/^(formatList|formatRelativeTime|formatDisplayName|Formatted(List|RelativeTime|DisplayName))$/]',
            message:
              'This react-intl API needs an Intl class that Hermes lacks.',
          },
        ],
      },
    },
    {
      files: ['domain/**', 'reports/**', 'sync/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports([ADAPTER_LIBRARIES, UI_LIBRARIES]),
    },
    {
      files: ['adapters/**', 'app/startApp*', 'app/native/**'],
      rules: restrictImports([]),
    },
  ],
};
