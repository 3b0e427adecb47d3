// Parts of libraries that the app never runs, but that each library's index imports.
const UNUSED = [
  // Messages in other languages, and turning schemas into code, JSON or text, and back.
  /\/zod\/v4\/locales\/index\.js$/,
  /\/zod\/v4\/[a-z]+\/(compile|(de)?serialize|from-json-schema|json-schema-generator)\.js$/,
  // Every container but MP4 and QuickTime, and WebM for reading.
  /\/mediabunny\/.*\/src\/(hls|mpeg-ts|wave|mp3)\//,
  /\/mediabunny\/.*\/src\/((ogg|flac|adts)\/[a-z]+-(de)?muxer|matroska\/matroska-muxer|id3|segmented-input)\.js$/,
  // The ready-made entering, exiting, layout and screen animations.
  /\/react-native-reanimated\/.*\/(defaultAnimations|defaultTransitions|screenTransition)\/index\.[jt]s$/,
]

/** Metro bundles such a file as an empty module. */
exports.isUnusedModule = (path) =>
  UNUSED.some((pattern) => pattern.test(path.replaceAll('\\', '/')))
