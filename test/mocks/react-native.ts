/** As much of React Native as the layers below the screens use. Its real code is slow to load. */
export const Platform = { OS: (globalThis as any).PLATFORM }

export const AppState = {}

export const Linking = { openSettings: jest.fn() }
