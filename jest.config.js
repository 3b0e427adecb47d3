const ESBUILD = '<rootDir>/test/esbuild-transform.js'
/** Libraries that ship only ES modules. */
const ES_MODULES = 'double-metaphone|linebreak|unicode-trie|subsrt-ts|p-limit|yocto-queue'
/** Libraries that ship source for Metro. */
const NATIVE = 'react-native|@react-native|@rn-primitives|@shopify|expo|@expo|standard-navigation'

module.exports = {
  // The first render of the routes compiles the whole app.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/lib/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      setupFiles: ['<rootDir>/test/seed.ts'],
      transform: { '\\.[jt]s$': ESBUILD },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES}))`],
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/(components|db|device|hooks|studio|stores|test)/**/*.test.ts?(x)'],
      moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/$1',
        // These otherwise resolve to files that the preset would have to transform.
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        '^mediabunny$': '<rootDir>/node_modules/mediabunny/dist/bundles/mediabunny.cjs',
      },
      setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
      transform: {
        [`^(?!.*(node_modules|\\.test\\.|/components/)).*\\.ts$|/node_modules/(${ES_MODULES})/`]:
          ESBUILD,
      },
      transformIgnorePatterns: [`/node_modules/(?!(${NATIVE}|${ES_MODULES}))`],
    })),
  ],
}
