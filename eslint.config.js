const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/*',
  '@rnmapbox/*',
  'expo-audio',
  'expo-battery',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-secure-store',
  'expo-sharing',
  'expo-sms',
  'expo-speech',
  'expo-sqlite',
  'expo-task-manager',
];
const UI_PACKAGES = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', '@tanstack/*'];

/** Forbids imports from `layers` and `packages`, and value imports from `typeOnlyLayers`. */
function restrictImports(files, { layers = [], typeOnlyLayers = [], packages = DEVICE_PACKAGES }) {
  const toRegex = (names) => `^(\\.\\.?/)+(${names.join('|')})(/|$)`;
  const message = 'Imports point downward; see docs/architecture.md.';
  const patterns = [{ regex: toRegex(['dev', ...layers]), message }];
  if (packages.length > 0) patterns.push({ group: packages, message });
  if (typeOnlyLayers.length > 0) {
    patterns.push({ regex: toRegex(typeOnlyLayers), allowTypeImports: true, message });
  }
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'theme'];
const NATIVE_PACKAGES = [...DEVICE_PACKAGES, ...UI_PACKAGES];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/ios', '**/android', 'test-results']),
  expoConfig,
  { rules: { 'no-empty': 'error', 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // `jest.mock` factories are hoisted above the imports and must call `require`.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['index.ts'], { packages: [] }),
  restrictImports(['src/*.tsx', 'src/navigation/**', 'src/screens/**'], {
    layers: ['device', 'storage'],
    typeOnlyLayers: ['services'],
  }),
  restrictImports(['src/components/**'], {
    layers: ['device', 'storage', 'screens'],
    typeOnlyLayers: ['services', 'navigation'],
  }),
  restrictImports(['src/hooks/**'], {
    layers: ['device', 'storage', 'screens'],
    typeOnlyLayers: ['components', 'navigation'],
  }),
  restrictImports(['src/theme/**'], {
    layers: ['device', 'screens', 'navigation', 'components', 'hooks', 'services', 'storage'],
  }),
  restrictImports(['src/services/**'], {
    layers: ['device', ...UI_LAYERS],
    packages: NATIVE_PACKAGES,
  }),
  restrictImports(['src/storage/**'], {
    layers: ['device', 'services', ...UI_LAYERS],
    packages: NATIVE_PACKAGES,
  }),
  restrictImports(['src/domain/**'], {
    layers: ['device', 'services', 'storage', ...UI_LAYERS],
    packages: NATIVE_PACKAGES,
  }),
  restrictImports(['src/device/**'], { layers: ['screens', 'navigation'], packages: [] }),
]);
