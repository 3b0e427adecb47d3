import { Tabs } from 'expo-router'
import BookA from 'lucide-react-native/icons/book-a'
import Captions from 'lucide-react-native/icons/captions'
import LibraryBig from 'lucide-react-native/icons/library-big'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { Platform, StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { enableScreens } from 'react-native-screens'
import { Icon } from '@/components/ui/icon'
import { usePalette } from '@/hooks/use-palette'
import { useStrings } from '@/hooks/use-strings'
import { STAGE } from '@/lib/theme'
import { useReading } from '@/stores/studio'

const TABS = [
  { name: 'index', title: 'library', icon: LibraryBig },
  { name: 'prompter', title: 'prompter', icon: ScrollText },
  { name: 'subtitles', title: 'subtitles', icon: Captions },
  { name: 'terms', title: 'terms', icon: BookA },
  { name: 'settings', title: 'settings', icon: Settings },
] as const
const TAB_BAR_HEIGHT = 56
/** In less, as on a small phone on its side, names beside their icons are cut short. */
const WIDTH_FOR_NAMES_BESIDE = 700

// The default on phones. Without it a browser paints a tab that was left, and lets keys reach it.
if (Platform.OS === 'web') enableScreens()

export default function TabsLayout(): ReactElement {
  const titles = useStrings().tabs
  const { mutedText } = usePalette()
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom
  const screen = useWindowDimensions()
  // While reading, the bar is empty but keeps its room, so the controls above it stay under the
  // finger. On its side the screen has the controls elsewhere.
  const whileReading = screen.width > screen.height ? styles.hidden : styles.emptyBar
  const isReading = useReading((reading) => reading.state === 'running')
  return (
    <Tabs
      screenOptions={{
        headerTitleAlign: 'center',
        tabBarInactiveTintColor: mutedText,
        tabBarLabelPosition: screen.width < WIDTH_FOR_NAMES_BESIDE ? 'below-icon' : 'beside-icon',
        tabBarStyle: [{ height }, isReading && whileReading],
        tabBarItemStyle: isReading && styles.hidden,
      }}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: titles[title],
            headerShown: name !== 'prompter',
            tabBarIcon: ({ color }) => <Icon icon={icon} color={color as string} size={22} />,
          }}
        />
      ))}
    </Tabs>
  )
}

const styles = StyleSheet.create({
  emptyBar: { backgroundColor: STAGE.ground, borderColor: STAGE.ground, elevation: 0 },
  hidden: { display: 'none' },
})
