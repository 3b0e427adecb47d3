const transformIgnorePatterns = [
  '/node_modules/(?!(.pnpm|react-native|@react-native|@rn-primitives|expo|@expo|standard-navigation|double-metaphone|linebreak|unicode-trie|subsrt-ts|mediabunny|p-limit|yocto-queue))',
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
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
        ],
      },
      transformIgnorePatterns: [
        '/node_modules/(?!(expo|double-metaphone|linebreak|unicode-trie|subsrt-ts))',
      ],
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/(db|device|hooks|studio|stores|test)/**/*.test.ts?(x)'],
      moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/$1',
        // These otherwise resolve to .mjs files, which the preset does not transform.
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
      transformIgnorePatterns,
    })),
  ],
}
