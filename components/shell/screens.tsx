import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { BackButton } from './back-button'
import { useStrings } from '@/hooks/use-strings'

/** The screens that open over the tabs. */
export function Screens(): ReactElement {
  const { editor, reference, tabs, takes } = useStrings()
  return (
    <Stack screenOptions={{ headerLeft: () => <BackButton />, headerTitleAlign: 'center' }}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Screen name="camera" options={{ headerShown: false, gestureEnabled: false }} />
      <Stack.Screen
        name="editor"
        options={({ route }) => ({
          title: route.params && 'id' in route.params ? editor.editTitle : editor.newTitle,
        })}
      />
      <Stack.Screen name="draft/[id]" options={{ title: tabs.subtitles }} />
      <Stack.Screen name="takes" options={{ title: takes.title }} />
      <Stack.Screen name="reference-audio" options={{ title: reference.title }} />
      <Stack.Screen name="+not-found" options={{ headerShown: false }} />
    </Stack>
  )
}
