import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';
import { HERMES_GAPS } from './scripts/native/hermesGaps.js';

const NATIVE_MODULES = {
  message: 'Each native module is imported by one file in services/native.',
  group: [
    '@react-native-async-storage/*',
    '@react-native-firebase/*',
    'expo-audio',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-keep-awake',
    'expo-linking',
    'expo-localization',
    'expo-network',
    'expo-secure-store',
    'expo-speech',
    'react-native-ble-plx',
  ],
};

const SCREENS = ['tablet/app', 'tablet/components', 'tablet/context', 'tablet/hooks'];
const NO_IO = 'Screens send intents to a service, and touch no storage or network.';
const IO_FILES = [
  'api',
  'records.js',
  'native/fileStorage.js',
  'native/fileStorage.web.js',
  'native/storage.js',
  'native/secrets.js',
  'native/secrets.web.js',
];
const IO_PACKAGES = { message: NO_IO, group: ['axios', 'reconnecting-websocket'] };
const IO_GLOBALS = ['fetch', 'localStorage', 'WebSocket', 'XMLHttpRequest'];

const WORDS_FROM_LOCALES = {
  message: 'Words belong in locales/',
  mode: 'jsx-only',
  'should-validate-template': true,
  'jsx-attributes': {
    include: [
      '.*[lL]abel',
      '.*[tT]itle',
      'detail',
      'error',
      'hint',
      'message',
      'placeholder',
      'unit',
    ],
  },
  // What is passed to a function or set in an object is a name, not a word to show.
  callees: { exclude: ['.*'] },
  'object-properties': { exclude: ['variant'] },
  // Signs and the symbols of units are the same in every language.
  words: { exclude: [/^\P{L}*[A-Z]?\P{L}*$/u, 'cm', 's', 'm/s', 'kJ', 'kcal'] },
};

const NOT_IN_HERMES = 'Hermes, the tablet’s engine, does not have it.';
const hermesPaths = HERMES_GAPS.map((path) => path.split('.'));
const globalsNotInHermes = hermesPaths
  .filter((path) => path.length === 1)
  .map(([name]) => ({ name, message: NOT_IN_HERMES }));
const propertiesNotInHermes = hermesPaths
  .filter((path) => path.length > 1)
  .map((path) => ({
    ...(!path.includes('prototype') && { object: path[0] }),
    property: path.at(-1),
    message: NOT_IN_HERMES,
  }));

const SIMULATOR = {
  message: 'Only the web root may bring in the simulator.',
  group: ['**/simulator/**', '@gym-station/core/simulation'],
};

// Each part of the server may import only those before it.
const SERVER_LAYERS = [
  ...[
    'version.js',
    'secrets.js',
    'time.js',
    'turns.js',
    'groupedBy.js',
    'spelling.js',
    'translations.js',
    'csv.js',
    'readTable.js',
  ],
  ...[
    'database',
    'http',
    'access',
    'access.js',
    'records',
    'totals',
    'accounts',
    'gyms',
    'tablets',
  ],
  ...[
    'machines',
    'sessions',
    'reports',
    'plans',
    'trainers',
    'roster',
    'logins',
    'challenges',
    'me',
  ],
  ...['phone', 'identify.js', 'housekeeping.js', 'app.js', 'listen.js', 'replay', 'demo', 'cli'],
];
const unplaced = readdirSync(new URL('server/src', import.meta.url)).filter(
  (name) => !SERVER_LAYERS.includes(name),
);
if (unplaced.length > 0) throw new Error(`SERVER_LAYERS has no place for ${unplaced.join(', ')}.`);

const zone = (target, from, message) => ({ target, from, message });
const serverZones = SERVER_LAYERS.map((name) => `server/src/${name}`).flatMap((layer, at, layers) =>
  layers.slice(at + 1).map((above) => zone(layer, above, 'The server’s imports run one way.')),
);
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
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
            zone('tablet/services', SCREENS, 'Services know nothing of screens.'),
            ...serverZones,
            ...IO_FILES.map((file) => zone(SCREENS, `tablet/services/${file}`, NO_IO)),
          ],
        },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: ['core/src/**'],
    languageOptions: {
      globals: switchOff({ ...globals.browser, ...globals.node, globalThis: true }),
    },
    rules: {
      ...forbidImports({ regex: '^[^.]', message: 'core is pure: it imports only itself.' }),
      'no-restricted-syntax': [
        'error',
        ...[
          'ImportExpression',
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'MemberExpression[object.name="Date"][property.name="now"]',
          'MemberExpression[object.name="Math"][property.name="random"]',
        ].map((selector) => ({ selector, message: 'core is pure: no I/O, clock or chance.' })),
      ],
    },
  },
  {
    // In a workspace every package resolves, but an installed copy has only those that it lists.
    files: ['server/**', 'tablet/**'],
    ignores: ['*/test/**'],
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-relative-packages': 'error',
    },
  },
  {
    files: ['core/src/**', 'tablet/**'],
    ignores: ['tablet/test/**'],
    rules: {
      'no-restricted-globals': ['error', ...globalsNotInHermes],
      'no-restricted-properties': ['error', ...propertiesNotInHermes],
    },
  },
  { files: ['tablet/**'], rules: forbidImports(NATIVE_MODULES, SIMULATOR) },
  {
    files: SCREENS.map((folder) => `${folder}/**`),
    rules: {
      ...forbidImports(NATIVE_MODULES, SIMULATOR, IO_PACKAGES),
      'no-restricted-globals': [
        'error',
        ...globalsNotInHermes,
        ...IO_GLOBALS.map((name) => ({ name, message: NO_IO })),
      ],
    },
  },
  {
    files: SCREENS.map((folder) => `${folder}/**`),
    ignores: ['tablet/app/Root.web.jsx', 'tablet/components/ui/Wordmark.jsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', WORDS_FROM_LOCALES],
      // That rule looks only inside JSX. This finds a sentence on its way there.
      'no-restricted-syntax': [
        'error',
        ...['Literal[value', 'TemplateElement[value.raw'].map((text) => ({
          selector: `:not(JSXAttribute) > ${text}=/[A-Za-z]{2},? [a-z]{2}/]`,
          message: WORDS_FROM_LOCALES.message,
        })),
      ],
    },
  },
  { files: ['tablet/services/native/**'], rules: forbidImports(SIMULATOR) },
  {
    files: ['tablet/simulator/**', 'tablet/app/Root.web.jsx'],
    rules: forbidImports(NATIVE_MODULES),
  },
  {
    files: ['server/**', 'scripts/**', 'e2e/**', 'bench/**', 'core/test/**', 'tablet/test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.cjs', '**/*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['tablet/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { 'no-restricted-imports': 'off' },
  },
]);
