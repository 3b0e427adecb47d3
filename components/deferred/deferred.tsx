import { useEffect, useState, type ComponentType, type ReactElement } from 'react'
import { ActivityIndicator, AppState, StyleSheet } from 'react-native'
import { create } from 'zustand'
import { loadContents, type Contents } from './load'
import { usePalette } from '@/hooks/use-palette'

const useContents = create<{ contents: Contents | null }>(() => ({ contents: null }))

/** Loads and starts the rest of the app once the first screen is up. Mount it once, above the screens. */
export function Deferred(): ReactElement | null {
  const { contents } = useContents()
  const [failure, setFailure] = useState<unknown>()

  useEffect(() => {
    async function start(): Promise<void> {
      const loaded = await loadContents()
      await loaded.start()
      useContents.setState({ contents: loaded })
    }
    start().catch(setFailure)
    return () => useContents.setState({ contents: null })
  }, [])

  useEffect(() => {
    const subscription = contents && AppState.addEventListener('change', contents.studio.onAppState)
    return () => subscription?.remove()
  }, [contents])

  if (failure) throw failure
  return contents && <contents.AudioRecorder onReady={contents.studio.onAudioRecorderReady} />
}

/** A route's screen, which waits for the rest of the app. */
export function deferredScreen(name: Extract<keyof Contents, `${string}Screen`>): ComponentType {
  return function DeferredScreen() {
    const Screen = useContents(({ contents }) => contents?.[name])
    return Screen ? <Screen /> : <Loading />
  }
}

/** For the Library, which must not import the studio. */
export function withStudio(action: (studio: Contents['studio']) => void): void {
  const { contents } = useContents.getState()
  if (contents) return action(contents.studio)
  const unsubscribe = useContents.subscribe(() => {
    unsubscribe()
    withStudio(action)
  })
}

function Loading(): ReactElement {
  return <ActivityIndicator aria-hidden color={usePalette().mutedText} style={styles.loading} />
}

const styles = StyleSheet.create({ loading: { flex: 1 } })
