declare module 'react-native-blob-util/ios' {
  const ios: import('react-native-blob-util').IOSApi
  export default ios
}
