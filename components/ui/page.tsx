import type { ReactElement, ReactNode } from 'react'
import {
  FlatList,
  InteractionManager,
  Platform,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CONTENT_WIDTH, SPACE } from '@/lib/theme'

// With a deadline a list adds rows on a timer, as on phones. Without one it waits for an idle
// callback, which Chromium can withhold after a scroll, and the list ends early.
if (Platform.OS === 'web') InteractionManager.setDeadline(1)

/** A screen's scrolling content, clear of the notch and the home bar. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView {...usePageProps(SPACE.md)}>{children}</ScrollView>
}

export function PageList<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList {...usePageProps(SPACE.sm)} windowSize={3} {...props} />
}

function usePageProps(gap: number): ScrollViewProps {
  const { left, right, bottom } = useSafeAreaInsets()
  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that has nothing else to focus.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    style: { marginLeft: left, marginRight: right },
    contentContainerStyle: [styles.content, { gap, paddingBottom: SPACE.lg + bottom }],
  }
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACE.lg,
  },
})
