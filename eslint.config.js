import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const NATIVE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-firebase/*',
  'expo-crypto',
  'expo-haptics',
  'expo-linking',
  'expo-network',
  'expo-secure-store',
  'expo-speech',
  'react-native-ble-plx',
];

const zone = (target, from, message, except) => ({ target, from, message, except });
const forbidImports = (message, group) => ['error', { patterns: [{ group, message }] }];
const switchOff = (names) => Object.fromEntries(Object.keys(names).map((name) => [name, 'off']));

export default defineConfig([
  globalIgnores(['tablet/dist*', 'tablet/android', 'tablet/ios', '**/.expo']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Expo's resolver follows the `exports` of a package; it checks no types.
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // With no type checker, these catch a misspelt import.
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            zone('core', ['tablet', 'server'], 'core depends on nothing.'),
            zone('tablet', 'server', 'The tablet reaches the server only through the API.'),
            zone('server', 'tablet', 'The server never imports the tablet.'),
            zone(
              'tablet/services',
              ['tablet/app', 'tablet/components', 'tablet/context', 'tablet/hooks'],
              'Services know nothing of screens.',
            ),
            zone(
              ['tablet/app', 'tablet/components'],
              ['tablet/services/api', 'tablet/services/records.js'],
              'Screens send intents to a service, and touch no storage or network.',
            ),
            zone(
              ['tablet/components', 'tablet/context', 'tablet/hooks', 'tablet/services'],
              'tablet/simulator',
              'Only the web root may bring in the simulator.',
            ),
          ],
        },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: ['core/src/**'],
    languageOptions: { globals: switchOff({ ...globals.browser, process: true }) },
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'core is pure: it imports only itself.' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'core has no clock of its own.' },
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'e2e/**', 'bench/**', 'core/test/**', 'tablet/test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.cjs', '**/*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['tablet/**'],
    ignores: ['tablet/services/native/**', 'tablet/test/**'],
    rules: {
      'no-restricted-imports': forbidImports(
        'Each native module is imported by one file in services/native.',
        NATIVE_MODULES,
      ),
    },
  },
  { files: ['tablet/test/**'], languageOptions: { globals: globals.jest } },
]);
