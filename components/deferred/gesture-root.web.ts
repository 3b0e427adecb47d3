// Gestures need no root in a browser, and the library brings all of Reanimated with it.
export { View as GestureRoot } from 'react-native'
