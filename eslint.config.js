const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each folder of src/, and the others that it may import. docs/architecture.md gives the reasons.
const MAY_IMPORT = {
  dsp: [],
  patch: ['dsp'],
  motion: ['patch'],
  audio: ['patch', 'dsp'],
  storage: ['audio', 'patch', 'dsp'],
  state: ['audio', 'motion', 'storage', 'patch', 'dsp'],
  device: ['state', 'audio', 'motion', 'storage'],
  theme: [],
  components: ['state', 'theme', 'patch', 'dsp'],
  screens: ['components', 'state', 'theme', 'patch', 'dsp'],
};

const SHIPPED = ['index.tsx', 'app', 'src', 'modules'];
const TESTS = ['**/*.test.ts', '**/*.test.tsx'];

const DEVICE_MODULES = [
  '@/modules/*',
  '@react-native-async-storage/*',
  'expo-audio',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-sensors',
  'expo-sharing',
];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['build', 'ios', 'android', 'dev/public', '**/.expo', '**/expo-env.d.ts']),
  expo,
  { rules: { 'max-lines': ['error', 300] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
              target: `src/${folder}`,
              from: 'src',
              except: [folder, ...allowed],
            })),
            { target: SHIPPED, from: ['dev', 'test', 'bench', 'scripts'] },
            { target: ['app', 'dev', 'src/Root.tsx'], from: 'src/device' },
          ],
        },
      ],
    },
    files: ['**/*.ts', '**/*.tsx'],
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/device/**'],
    rules: forbid({ group: DEVICE_MODULES, message: 'Devices are handed in by the entry point.' }),
  },
  {
    files: ['src/{patch,motion,audio,storage,state}/**'],
    rules: forbid({ regex: '^(@?react|expo|@/modules)', message: 'This also runs under Node.' }),
  },
  {
    files: ['src/dsp/**'],
    ignores: TESTS,
    rules: forbid({ regex: '^[^.]', message: 'The engine is compiled on its own.' }),
  },
]);
