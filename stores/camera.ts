import { create } from 'zustand'
import { setHold } from './microphone'
import { requestPermissions } from './permissions'
import { pauseReading } from './reading'
import { stopReferenceAudio } from './reference-audio'
import { useSettings } from './settings'
import { voiceSettled } from './voice'
import type { CameraHandle } from '@/device/camera/contract'
import type { strings } from '@/lib/strings'

export type CameraStop = keyof typeof strings.camera.stops

type Camera = {
  /** Whether the screen may show the preview. Each opening is a fresh mount. */
  status: 'closed' | 'preparing' | 'open'
  handle: CameraHandle | null
  /** Why the camera closed by itself. */
  stop: CameraStop | null
}

export const useCamera = create<Camera>(() => ({ status: 'closed', handle: null, stop: null }))

let openings = 0

/**
 * Everything else lets go of the microphone before the camera mounts. Permissions come first
 * too, since Android counts a prompt as leaving the app.
 */
export async function openCamera(): Promise<void> {
  const opening = ++openings
  useCamera.setState({ status: 'preparing', handle: null, stop: null })
  pauseReading()
  await stopReferenceAudio()
  setHold('camera', true)
  await voiceSettled()
  await requestPermissions('camera', 'microphone')
  if (useSettings.getState().followMode !== 'fixed') await requestPermissions('speech')
  if (opening === openings) useCamera.setState({ status: 'open' })
  else if (useCamera.getState().status === 'closed') setHold('camera', false)
}

export function closeCamera(stop: CameraStop | null = null): void {
  openings++
  useCamera.setState({ status: 'closed', handle: null, stop })
  pauseReading()
  setHold('camera', false)
}

export function onCameraReady(handle: CameraHandle): void {
  if (useCamera.getState().status !== 'open') return
  useCamera.setState({ handle })
  setHold('camera', false)
}
