/** Lint rules: React Native's defaults, accessibility, import layers, and features that Hermes lacks. */
const NATIVE_LIBRARIES = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@rnmapbox/*',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-sensors',
  'react-native-share',
  'react-native-sound',
  'react-native-vision-camera',
  'react-native-webview',
  'react-native-youtube-iframe',
];

const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const GLOBALS_MISSING_FROM_HERMES = [
  'Buffer',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'crypto',
  'document',
  'structuredClone',
  'window',
];

const HERMES_MESSAGE = 'It is missing or incomplete on Hermes.';
const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** Each directory, and the directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  'src/types': ['types'],
  'src/theme': ['theme', 'types'],
  'src/domain': ['domain', 'types'],
  'src/device': ['device', 'domain', 'theme', 'types'],
  'src/services': ['services', 'store', 'domain', 'types'],
  'src/store': ['store', 'services', 'domain', 'types'],
  'src/hooks': [
    'hooks',
    'context',
    'navigation',
    'store',
    'services',
    'domain',
    'theme',
    'types',
  ],
  'src/components': [
    'components',
    'hooks',
    'context',
    'navigation',
    'store',
    'services',
    'domain',
    'theme',
    'types',
  ],
  'src/screens': [
    'screens',
    'components',
    'hooks',
    'navigation',
    'domain',
    'theme',
    'types',
  ],
  backend: ['domain', 'theme', 'types'],
  publisher: ['domain', 'theme', 'types'],
  vision: ['domain', 'theme', 'types'],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, except]) => ({
    target,
    from: 'src',
    except,
  })),
  { target: 'src', from: ['backend', 'publisher', 'vision'] },
  {
    target: ['index.js', 'src', 'backend', 'publisher', 'vision'],
    from: ['bench', 'dev', 'test'],
  },
  { target: 'dev', from: 'src/device' },
];

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  ignorePatterns: ['!.ci', 'android/', 'build/', 'ios/', '.venv/'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: { 'no-nested-ternary': 'error' },
  overrides: [
    {
      files: ['*.ts', '*.tsx', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      extends: ['plugin:react-native-a11y/basic'],
      rules: {
        'react-native-a11y/has-accessibility-hint': 'off',
        'react-native/no-color-literals': 'error',
        'import/no-nodejs-modules': 'error',
        'no-restricted-globals': [
          'error',
          ...GLOBALS_MISSING_FROM_HERMES.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...PROPERTIES_MISSING_FROM_HERMES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['src/**', 'dev/**'],
      excludedFiles: ['src/device/**', ...TEST_FILES],
      rules: {
        'no-restricted-imports': ['error', { patterns: NATIVE_LIBRARIES }],
      },
    },
  ],
};
