module.exports = {
  dependencies: {
    // Only iOS needs it, and on Android it would add five permissions and a file provider.
    'react-native-blob-util': { platforms: { android: null } },
  },
}
