import { assembleCrew, type Crew } from './crew'
import { Lifecycle } from './lifecycle'
import type { StudioParts } from './parts'
import type { AudioRecorderHandle } from '@/device/audio/contract'
import type { CameraHandle } from '@/device/camera/contract'
import type { Suggestion } from '@/lib/follow/mishearings'

export type Studio = ReturnType<typeof createStudio>

/** Everything that is live, in the user's words. Screens call it, and watch it through `useStudio`. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the list is the type
export function createStudio(parts: StudioParts) {
  const crew = assembleCrew(parts)
  const lifecycle = new Lifecycle(parts, crew)
  parts.stores.showStudio(parts.stores.AT_REST)
  return {
    launch: (): Promise<void> => lifecycle.launch(),
    disconnect: (): void => lifecycle.disconnect(),
    onAppState: (status: string): void => lifecycle.onAppState(status),
    ...readingActions(parts, crew),
    ...cameraActions(parts, crew),
    ...fileActions(parts, crew),
  }
}

function readingActions({ stores }: StudioParts, crew: Crew) {
  const { reading, prompter, reference, microphone, filming } = crew
  /** Back and Reread reopen a finished reading, whose reference audio may have ended. */
  const move = (action: Parameters<typeof reading.move>[0]): void => {
    const wasFinished = reading.view.state === 'finished'
    reading.move(action)
    if (wasFinished) void prompter.joinReference()
  }
  const isBeforeTake = (): boolean => ['countdown', 'preparing'].includes(filming.state.phase)
  return {
    openPrompter: (): void => prompter.fitLanguage(),
    /** Nothing runs or records out of sight. */
    leavePrompter(): void {
      prompter.cancelStart()
      reading.pause()
      void reference.stop()
      if (reading.view.isDemo) reading.setDemo(false)
    },
    /** Also Resume, and Start over once finished. */
    start: async (): Promise<void> => (isBeforeTake() ? undefined : prompter.start()),
    pause(): void {
      prompter.cancelCountdown()
      reading.pause()
    },
    finish(): void {
      prompter.cancelStart()
      reading.finish()
      void reference.stop({ isFinished: true })
    },
    back: (): void => move((session) => session.back()),
    reread: (): void => move((session) => session.reread()),
    /** Continue from here when that is offered, or else the next sentence. */
    next: (): void => move((session) => session.next()),
    chooseSentence: (index: number): void => reading.move((session) => session.tapSentence(index)),
    /** Back to the first sentence with the clock at zero. In a take the reading runs on from there. */
    startOver(): void {
      reading.beginAt({ sentence: 0, elapsedMs: 0 })
      if (filming.state.phase === 'recording') reading.run()
    },
    cancelCountdown(): void {
      prompter.cancelCountdown()
      if (isBeforeTake()) void filming.stop('finished')
    },
    elapsedMs: (): number => reading.elapsedMs,
    tryVoiceAgain: (): void => microphone.setFailure(null),
    chooseFixedScroll: (): void => microphone.setFailure('fixed-chosen'),
    setRecordReferenceAudio(isOn: boolean): void {
      stores.changeSettings({ recordReferenceAudio: isOn })
      void (isOn ? prompter.joinReference() : reference.stop())
    },
    /** It also mends the drafts of the reading that it came from. */
    acceptSuggestion(suggestion: Suggestion): void {
      if (stores.saveTerm({ kind: 'correction', ...suggestion })) return
      stores.mendDrafts(suggestion, crew.cues.draftIds, reading.view.locale)
    },
    dismissSuggestions: (): void => stores.showStudio({ suggestions: [] }),
    startDemo(): void {
      reading.setDemo(true)
      reading.run()
    },
    exitDemo: (): void => reading.setDemo(false),
  }
}

function cameraActions({ stores, log }: StudioParts, crew: Crew) {
  const { reading, prompter, reference, camera, filming } = crew
  /** Also closes a take's sheet. Any take is saved first, and the preview mounts afresh. */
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
      camera.close()
      reading.pause()
    },
    record(): void {
      prompter.cancelStart()
      filming.record()
    },
    /** Resolves once the take is saved. Before the recording begins, it calls the take off. */
    finishRecording: (): Promise<void> => filming.stop('finished'),
    recordAgain(): Promise<void> {
      filming.returnToStartOf(stores.useStudio.getState().reviewedTakeId)
      return openCamera()
    },
    onPreviewMounted: (): void => camera.onMounted(),
    onPreviewReady: (handle: CameraHandle): void => camera.onReady(handle),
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

function fileActions({ stores }: StudioParts, crew: Crew) {
  const { queue, takeFiles, audioFiles, filming, reference, microphone } = crew
  return {
    async shareTake(takeId: string): Promise<void> {
      await queue('convert', () => takeFiles.convert(takeId))
      const take = stores.takes.find(takeId)
      if (take && stores.isKept(take)) await stores.shareStoredFile(stores.takeFile(take))
    },
    /** Its draft goes with it, unless kept. The latest take also gives the reading its place back. */
    async discardTake(takeId: string, { keepsDraft = false } = {}): Promise<void> {
      await queue('discard', () => takeFiles.discard(takeId, keepsDraft))
      if (!stores.takes.find(takeId)) filming.returnToStartOf(takeId)
    },
    deleteReferenceAudio: (): Promise<void> => queue('delete', () => audioFiles.replace(null)),
    prepareToPlay: (): Promise<void> => microphone.setSession('playback'),
    onAudioRecorderReady(handle: AudioRecorderHandle): void {
      reference.handle = handle
    },
  }
}
