import AsyncStorage from '@react-native-async-storage/async-storage'

const KEY = 'teleprompter/log'

/** Plain text, outside the versioned records: it can be read whatever else is damaged. */
export const logRecord = {
  load: async (): Promise<string[]> => (await AsyncStorage.getItem(KEY))?.split('\n') ?? [],
  save: (lines: string[]): Promise<void> => AsyncStorage.setItem(KEY, lines.join('\n')),
}
