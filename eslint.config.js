const { defineConfig } = require('eslint/config')
const expo = require('eslint-config-expo/flat')
const globals = require('globals')

// A layer imports only from the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['studio'],
  ['stores'],
  ['device', 'db'],
  ['lib'],
]
const zones = LAYERS.flatMap((layer, depth) =>
  layer.map((folder) => ({
    target: `./${folder}`,
    from: LAYERS.slice(0, depth + 1)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => `./${other}`),
  }))
).filter(({ from }) => from.length > 0)

const message = 'Hermes lacks this.'
const TESTS = ['**/*.test.*', 'test/**', 'e2e/**', 'bench/web/**']

module.exports = defineConfig([
  expo,
  { ignores: ['**/dist/**', '.expo/**', 'ios/**', 'android/**', 'test-results/**'] },
  {
    files: ['*.js', 'scripts/**', 'plugins/**', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: LAYERS.flat().map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message },
        { name: 'Iterator', message },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message },
        { property: 'groupBy', message },
        { object: 'Intl', property: 'Segmenter', message },
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web; use ask().' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message },
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])[property.name!="next"]',
          message: 'Hermes lacks iterator helpers.',
        },
        {
          selector: 'ImportDeclaration[source.value="lucide-react-native"][importKind="value"]',
          message: 'Import icons singly; the root adds 2 MB.',
        },
      ],
    },
  },
  {
    files: ['components/ui/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@/stores', '@/studio'], message: 'A primitive knows no store.' }] },
      ],
    },
  },
  {
    files: ['lib/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native*', 'expo*', 'zustand'],
              message: 'lib/ is plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
])
