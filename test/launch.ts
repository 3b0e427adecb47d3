import { AppState } from 'react-native'
import { pass } from './clock'
import { storage } from './mocks/async-storage'
import { Recorder } from './mocks/expo-audio'
import { CameraView } from './mocks/expo-camera'
import { shareSheet } from './mocks/expo-sharing'
import { killApp } from './mocks/system'
import { storedRecords } from './records'
import { rememberedMedia } from './remembered-media'
import { handleOf as recorderHandleOf } from '@/device/audio/recorder-handle'
import { handleOf as cameraHandleOf } from '@/device/camera/view-handle'
import { loadStores, useNotices, usePermissions, useStudio } from '@/stores'
import { createStudio } from '@/studio/create-studio'
import { DEVICE_PARTS } from '@/studio/device-parts'

let connections: (() => void)[] = []

export const live = () => useStudio.getState()

/** Ends any running app and makes a new studio, on the phone's adapters over the mocks. */
export async function launch(data?) {
  shareSheet.close()
  await pass()
  killApp()
  for (const disconnect of connections) disconnect()
  for (const store of [useNotices, usePermissions] as any[]) store.setState(store.getInitialState())
  if (data) storage.fill(storedRecords(data))

  const meter = { isOn: false, send: (_db) => {} }
  const createLevelMeter = (onLevel) => {
    meter.send = onLevel
    return {
      start: async () => void (meter.isOn = true),
      stop: async () => void (meter.isOn = false),
      worksWhileRecording: false,
    }
  }
  let listener
  const createRecognizer = (...args: [any, any, any]) => {
    listener = args[0]
    return DEVICE_PARTS.createRecognizer(...args)
  }
  const loadMedia = async () => rememberedMedia
  const studio = createStudio({ ...DEVICE_PARTS, createLevelMeter, createRecognizer, loadMedia })
  const toasts: string[] = []
  connections = [
    studio.disconnect,
    useNotices.subscribe(({ toast }, before) => {
      if (toast && toast !== before.toast) toasts.push(toast.message)
    }),
  ]
  studio.onAudioRecorderReady(recorderHandleOf(new Recorder() as any))
  await loadStores()
  await studio.launch()
  AppState.addEventListener('change', studio.onAppState)
  return { ...studio, toasts, meter, sendLevel: (db) => listener({ type: 'level', db }) }
}

/** Also opens the camera. The mock's view is there whenever the studio asks for a preview. */
export async function launchCamera(data?) {
  const app = await launch(data)
  let view

  function mount() {
    const mounted = (view = new CameraView({
      mode: 'video',
      onCameraReady: () => app.onPreviewReady(cameraHandleOf(mounted as any)),
      onMountError: app.onPreviewError,
    }))
    mounted.componentDidMount()
    app.onPreviewMounted()
  }

  function unmount() {
    view.componentWillUnmount()
    view = undefined
    app.onPreviewUnmounted()
  }

  function follow() {
    const isWanted = live().camera === 'opening' || live().camera === 'ready'
    if (isWanted !== Boolean(view)) (isWanted ? mount : unmount)()
  }

  connections.push(
    useStudio.subscribe((now, was) => now.camera !== was.camera && queueMicrotask(follow))
  )
  void app.openCamera()
  await pass(150)
  return { ...app, turnScreen: () => view && (unmount(), mount()) }
}
