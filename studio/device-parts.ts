import { randomUUID } from 'expo-crypto'
import type { StudioParts } from './parts'
import { setAudioSession } from '@/device/audio/session'
import { files } from '@/device/files/files'
import { createLevelMeter } from '@/device/level/meter'
import { canListenWhileRecording } from '@/device/recognizer/options'
import { createRecognizer } from '@/device/recognizer/recognizer'
import { createStandIn, type ScriptedStep } from '@/device/recognizer/stand-in'
import { DEMO_SPEECH } from '@/lib/reading/demo'
import { now } from '@/lib/time'
import * as stores from '@/stores'
import { log } from '@/stores/log'

const DEMO_STEPS = DEMO_SPEECH.flatMap((text): ScriptedStep[] => [
  ...[...text].map((_, at) => ({ afterMs: at === 0 ? 700 : 230, text: text.slice(0, at + 1) })),
  { afterMs: 200, text, isFinal: true },
])

/** The real parts. Only the demo, which says so, hears a stand-in. */
export const DEVICE_PARTS: StudioParts = {
  createRecognizer,
  createDemoRecognizer: (listener) => createStandIn(DEMO_STEPS, listener),
  createLevelMeter,
  canListenWhileRecording,
  setAudioSession,
  files,
  loadMedia: () => import('@/lib/take/media'),
  now,
  newId: randomUUID,
  stores,
  log,
}
