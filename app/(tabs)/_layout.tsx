import { Tabs } from 'expo-router'
import BookA from 'lucide-react-native/icons/book-a'
import Captions from 'lucide-react-native/icons/captions'
import LibraryBig from 'lucide-react-native/icons/library-big'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { enableScreens } from 'react-native-screens'
import { Icon } from '@/components/ui/icon'
import { usePalette } from '@/hooks/use-palette'
import { strings } from '@/lib/strings'
import { useReading } from '@/stores/studio'

const TABS = [
  { name: 'index', title: strings.tabs.library, icon: LibraryBig },
  { name: 'prompter', title: strings.tabs.prompter, icon: ScrollText },
  { name: 'subtitles', title: strings.tabs.subtitles, icon: Captions },
  { name: 'terms', title: strings.tabs.terms, icon: BookA },
  { name: 'settings', title: strings.tabs.settings, icon: Settings },
]
const TAB_BAR_HEIGHT = 56

// The default on phones. Without it a browser paints a tab that was left, and lets keys reach it.
if (Platform.OS === 'web') enableScreens()

export default function TabsLayout(): ReactElement {
  const { mutedText } = usePalette()
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom
  const isReading = useReading((reading) => reading.state === 'running')
  return (
    <Tabs
      screenOptions={{
        headerTitleAlign: 'center',
        tabBarInactiveTintColor: mutedText,
        tabBarStyle: { height, display: isReading ? 'none' : 'flex' },
      }}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            headerShown: name !== 'prompter',
            // The Prompter draws nothing until it is opened, but its modules are slow to load.
            lazy: name !== 'prompter',
            tabBarIcon: ({ color }) => <Icon icon={icon} color={color as string} size={22} />,
          }}
        />
      ))}
    </Tabs>
  )
}
