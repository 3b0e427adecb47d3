import type { Crew } from './crew'
import type { StudioParts } from './parts'
import type { CameraHandle } from '@/device/camera/contract'

export type CameraActions = {
  /** Also closes a take's sheet. Any take is saved first, and the preview mounts afresh. */
  openCamera(): Promise<void>
  /** After a fault: the reading goes on from the start of its sentence. */
  reopenCamera(): Promise<void>
  leaveCamera(): void
  record(): void
  /** Resolves once the take is saved. Before the recording begins, it calls the take off. */
  finishRecording(): Promise<void>
  recordAgain(): Promise<void>
  onPreviewMounted(): void
  onPreviewReady(handle: CameraHandle): void
  onPreviewError(cause: unknown): void
  onPreviewUnmounted(): void
}

export function cameraActions({ stores, log }: StudioParts, crew: Crew): CameraActions {
  const { reading, prompter, reference, camera, filming } = crew
  async function openCamera(): Promise<void> {
    prompter.cancelStart()
    prompter.fitLanguage()
    reading.pause()
    void reference.stop()
    stores.showStudio({ reviewedTakeId: null })
    await camera.open()
  }
  return {
    openCamera,
    async reopenCamera(): Promise<void> {
      await filming.stop('interrupted')
      reading.interrupt()
      await openCamera()
    },
    leaveCamera(): void {
      prompter.cancelStart()
      void filming.stop('interrupted')
      camera.leave()
      reading.pause()
    },
    record(): void {
      prompter.cancelStart()
      filming.record()
    },
    finishRecording: () => filming.stop('finished'),
    recordAgain(): Promise<void> {
      filming.returnToStartOf(stores.useStudio.getState().reviewedTakeId)
      return openCamera()
    },
    onPreviewMounted: () => camera.onMounted(),
    onPreviewReady: (handle: CameraHandle) => camera.onReady(handle),
    onPreviewError(cause: unknown): void {
      log.error('preview', cause)
      void filming.stop('interrupted')
      if (filming.state.phase !== 'idle') return
      reading.pause()
      camera.close('camera-failed')
    },
    onPreviewUnmounted(): void {
      void filming.stop('interrupted')
      camera.onUnmounted()
    },
  }
}
