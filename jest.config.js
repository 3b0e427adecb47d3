const ESBUILD = '<rootDir>/test/esbuild-transform.js'
/** Libraries that ship only ES modules. */
const ES_MODULES = 'double-metaphone|linebreak|unicode-trie|subsrt-ts|p-limit|yocto-queue'
/** Libraries that ship source for Metro. */
const NATIVE = 'react-native|@react-native|@rn-primitives|@shopify|expo|@expo|standard-navigation'
/** Flow, and tests that count on hoisted mocks or replace a mock's exports. */
const NEEDS_BABEL =
  'node_modules/(react-native|@react-native[^/]*)/|\\.test\\.|/test/(mocks/|set-up)'
/** These need the real React Native or Babel, as every `.tsx` test does. */
const WITH_PRESET = '<rootDir>/device/(keys|level)/'

const plain = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.[jt]s$': ESBUILD },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}))`],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
}

const belowScreens = (platform) => ({
  ...plain,
  displayName: platform,
  testMatch: ['<rootDir>/(db|device|studio|stores)/**/*.test.ts'],
  testPathIgnorePatterns: [WITH_PRESET],
  globals: { PLATFORM: platform },
  moduleFileExtensions: [`${platform}.ts`, 'ts', 'js', 'json'],
  moduleNameMapper: {
    ...plain.moduleNameMapper,
    '^react-native$': '<rootDir>/test/mocks/react-native.ts',
  },
  setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
})

const screens = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx', `${WITH_PRESET}*.test.ts`],
  modulePathIgnorePatterns: plain.modulePathIgnorePatterns,
  moduleNameMapper: {
    ...plain.moduleNameMapper,
    // These otherwise resolve to files that the preset would have to transform.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^mediabunny$': '<rootDir>/node_modules/mediabunny/dist/bundles/mediabunny.cjs',
  },
  setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
  transform: { [`^(?!.*(${NEEDS_BABEL})).*\.[jt]sx?$`]: [ESBUILD, { platform }] },
  transformIgnorePatterns: [`/node_modules/(?!(${NATIVE}|${ES_MODULES}))`],
})

module.exports = {
  // The first render of the routes compiles the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...plain,
      displayName: 'logic',
      testMatch: ['<rootDir>/(lib|components)/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/seed.ts'],
    },
    ...['ios', 'android'].flatMap((platform) => [belowScreens(platform), screens(platform)]),
  ],
}
