const transformIgnorePatterns = [
  '/node_modules/(?!(.pnpm|react-native|@react-native|@rn-primitives|expo|@expo|standard-navigation|double-metaphone|linebreak|unicode-trie|subsrt-ts|mediabunny))',
]

module.exports = {
  // The first render of the routes compiles the whole app.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/lib/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      setupFiles: ['<rootDir>/test/seed.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }] },
      transformIgnorePatterns: ['/node_modules/(?!(expo|double-metaphone|linebreak|unicode-trie|subsrt-ts))'],
    },
  ],
}
