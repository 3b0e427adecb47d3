import { act, create } from 'react-test-renderer'
import { pass } from './clock'
import { launch } from './launch'
import { CameraPreview } from '@/device/camera/camera-preview'

/** Launches the app and opens the camera. The preview comes and goes as on the Camera screen. */
export async function openStudio(data?) {
  const app = await launch(data)
  let preview

  function mount() {
    act(() => {
      preview = create(
        <CameraPreview withSound onReady={app.onCameraReady} onError={app.onCameraError} />
      )
    })
  }

  function unmount() {
    const mounted = preview
    preview = undefined
    act(() => mounted.unmount())
    app.onCameraGone()
  }

  app.useCamera.subscribe(() =>
    queueMicrotask(() => {
      const isOpen = app.useCamera.getState().status === 'open'
      if (isOpen && !preview) mount()
      else if (!isOpen && preview) unmount()
    })
  )
  app.turnScreen = () => {
    if (!preview) return
    unmount()
    mount()
  }
  app.phase = () => app.useFilming.getState().take.phase

  void app.openCamera()
  await pass(150)
  return app
}
