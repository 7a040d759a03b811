const eslint = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const DEVICE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-voice/*',
    'react-native-blob-util',
    'react-native-date-picker',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-notify-kit',
    'react-native-pdf',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only src/device/native/ imports a device library.',
};
const NATIVE_ADAPTERS = {
  group: ['**/device/native', '**/device/native/*'],
  message: 'Only an entry point imports the native adapters.',
};
const DEV_CODE = { group: ['**/dev/*'], message: 'Nothing in src/ imports dev/.' };
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>; the index bundles every icon.',
};

/** Forbids runtime imports from the named top-level directories of src/, and from `packages`. */
function restrictImports(files, directories, packages = []) {
  const outerLayers = {
    regex: `^((@/|(\\.\\./)+)(${directories.join('|')})/|(${['$^', ...packages].join('|')})$)`,
    allowTypeImports: true,
    message: 'Imports point one way: screens, components and hooks, stores, services, domain.',
  };
  const patterns = [DEVICE_LIBRARIES, NATIVE_ADAPTERS, DEV_CODE, ICON_INDEX];
  if (directories.length > 0) patterns.push(outerLayers);
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

module.exports = defineConfig(
  { ignores: ['.cache', 'android', 'ios', 'server', 'src/types/api.generated.ts'] },
  eslint.configs.recommended,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,bench,scripts,simulation}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  restrictImports(['src/**'], []),
  restrictImports(['src/{components,hooks}/**'], ['screens']),
  restrictImports(['src/{stores,runtime}/**'], UI_LAYERS),
  restrictImports(['src/services/**'], [...UI_LAYERS, 'stores']),
  restrictImports(
    ['src/{domain,voice}/**'],
    [...UI_LAYERS, 'stores', 'services', 'runtime', 'device'],
    ['react', 'react-native'],
  ),
  // Voice opens forms and never submits one, so it has no way to the outbox.
  {
    files: ['src/voice/**', 'src/screens/voice/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '(^|/)(services/|stores/|runtime/|useOutbox|useRecordForm|useDraft)',
              message: 'Voice code only opens forms. It must not reach the outbox or a draft.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(Identifier[name="outboxService"], Literal[value="outboxService"], ObjectPattern > Property[key.name="outbox"], MemberExpression[property.name="outbox"])',
          message: "Voice code only opens forms. It must not use the runtime's outbox.",
        },
      ],
    },
  },
  {
    files: ['src/device/native/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_CODE] }] },
  },
);
