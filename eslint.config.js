import js from '@eslint/js'
import query from '@tanstack/eslint-plugin-query'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TESTS = ['**/*.test.{ts,tsx}', 'test/**']

/** Each layer may import only from the layers after it. */
function oneWay(root, layers) {
  const paths = (names) => names.map((name) => `${root}/${name}`)
  return layers.slice(1).map((layer, above) => ({
    target: paths(layer),
    from: paths(layers.slice(0, above + 1).flat()),
  }))
}

const APPS = ['src/backend', 'src/frontend', 'src/mobile']

const ZONES = [
  { target: 'src', from: ['dev', 'test', 'bench'] },
  ...APPS.map((app) => ({ target: app, from: APPS.filter((other) => other !== app) })),
  ...oneWay('src', [['backend', 'frontend', 'mobile'], ['workbook'], ['domain']]),
  ...oneWay('src/backend/src', [['commands'], ['features'], ['speech'], ['platform']]),
  ...oneWay('src/mobile/src', [
    ['screens'],
    ['features'],
    ['components', 'device', 'api', 'i18n', 'navigation'],
  ]),
]

const NATIVE_ONLY = [
  '**/device/native/*',
  '@bam.tech/*',
  '@notifee/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-*',
  '!react-native-gesture-handler',
  '!react-native-qrcode-svg',
  '!react-native-safe-area-context',
  '!react-native-screens',
  '!react-native-svg',
]

export default defineConfig(
  globalIgnores(['**/dist', 'data', 'test-results', 'src/mobile/android', 'src/mobile/ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/metro.config.*'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**/*.{js,ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: ZONES, basePath: import.meta.dirname }],
    },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/mobile/src/**'],
    ignores: [...TESTS, 'src/mobile/src/device/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: NATIVE_ONLY, message: 'Reach the phone through `Device`.' }] },
      ],
    },
  },
  {
    files: ['{src/mobile,src/frontend,dev/preview}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended, query.configs['flat/recommended']],
  }
)
