import { cameraActions, type CameraActions } from './camera-actions'
import { assembleCrew } from './crew'
import { fileActions, type FileActions } from './file-actions'
import { Lifecycle } from './lifecycle'
import type { StudioParts } from './parts'
import { readingActions, type ReadingActions } from './reading-actions'

type Studio = ReadingActions &
  CameraActions &
  FileActions &
  Pick<Lifecycle, 'launch' | 'disconnect' | 'onAppState'>

/** Everything that is live, in the user's words. Screens call it, and watch it through `useStudio`. */
export function createStudio(parts: StudioParts): Studio {
  const crew = assembleCrew(parts)
  const lifecycle = new Lifecycle(parts, crew)
  parts.stores.showStudio(parts.stores.AT_REST)
  return {
    launch: () => lifecycle.launch(),
    disconnect: () => lifecycle.disconnect(),
    onAppState: (status) => lifecycle.onAppState(status),
    ...readingActions(parts, crew),
    ...cameraActions(parts, crew),
    ...fileActions(parts, crew),
  }
}
