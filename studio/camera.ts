import type { Lease, Microphone } from './microphone'
import type { StudioParts } from './parts'
import type { Queue } from './queue'
import type { CameraHandle } from '@/device/camera/contract'
import type { CameraStop, StudioSnapshot } from '@/stores/studio'

/** On Android a camera that another app holds never becomes ready, and sends no error. */
const READY_TIMEOUT_MS = 8000

/** The camera's comings and goings. The screen mounts the preview, which hands over a handle. */
export class Camera {
  handle: CameraHandle | null = null
  private status: StudioSnapshot['camera'] = 'closed'
  private isLeft = true
  private lease: Lease | null = null
  private opening?: AbortController
  private timeout?: ReturnType<typeof setTimeout>

  constructor(
    private readonly parts: StudioParts,
    private readonly microphone: Microphone,
    private readonly queue: Queue
  ) {}

  /**
   * Any take is saved and everything lets go of the microphone before the preview mounts.
   * Permissions come first too, since Android counts a prompt as leaving the app.
   */
  async open(): Promise<void> {
    const { stores } = this.parts
    this.opening?.abort()
    const { signal } = (this.opening = new AbortController())
    this.isLeft = false
    this.enter('preparing')
    // A browser that goes offline during the take must still be able to check it.
    this.parts.loadMedia().catch((cause) => this.parts.log.error('media', cause))
    await this.queue('camera', async () => {
      if (!signal.aborted) await (this.lease ??= this.microphone.acquire('camera')).excludeOthers()
    })
    if (signal.aborted) return
    await stores.requestPermissions('camera', 'microphone')
    if (stores.useSettings.getState().followMode !== 'fixed')
      await stores.requestPermissions('speech')
    if (!signal.aborted) this.enter('opening')
  }

  close(stop: CameraStop | null = null): void {
    this.opening?.abort()
    this.enter('closed', stop)
    this.lease?.release()
    this.lease = null
  }

  leave(): void {
    this.isLeft = true
    this.close()
  }

  /** Says why a closed camera closed, wherever the user is, unless it is being opened again. */
  explain(cameraStop: CameraStop): void {
    const { showStudio, showToast, currentStrings } = this.parts.stores
    if (this.isLeft) showToast(currentStrings().camera.stops[cameraStop])
    else if (this.status === 'closed') showStudio({ cameraStop })
  }

  onMounted(): void {
    clearTimeout(this.timeout)
    if (this.status !== 'opening') return
    this.timeout = setTimeout(() => this.close('camera-failed'), READY_TIMEOUT_MS)
  }

  onReady(handle: CameraHandle): void {
    if (this.status !== 'opening' && this.status !== 'ready') return
    this.enter('ready')
    this.handle = handle
    void this.lease?.admitOthers()
  }

  /** The preview has unmounted, as it does when the screen turns, and its handle is dead. */
  onUnmounted(): void {
    if (this.status !== 'opening' && this.status !== 'ready') return
    this.enter('opening')
    void this.lease?.excludeOthers()
  }

  private enter(status: StudioSnapshot['camera'], cameraStop: CameraStop | null = null): void {
    clearTimeout(this.timeout)
    this.handle = null
    this.status = status
    this.parts.log.note('camera', cameraStop ?? status)
    this.parts.stores.showStudio({ camera: status, cameraStop })
  }
}
