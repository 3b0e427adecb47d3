import { AudioFiles } from './audio-files'
import { Camera } from './camera'
import { CueLog } from './cue-log'
import { Filming } from './filming'
import { Microphone } from './microphone'
import type { StudioParts } from './parts'
import { Prompter } from './prompter'
import { createQueue, type Queue } from './queue'
import { Reading } from './reading'
import { ReferenceRecorder } from './reference-recorder'
import { TakeFiles } from './take-files'

export type Crew = {
  queue: Queue
  cues: CueLog
  microphone: Microphone
  reading: Reading
  camera: Camera
  takeFiles: TakeFiles
  filming: Filming
  audioFiles: AudioFiles
  reference: ReferenceRecorder
  prompter: Prompter
}

/** Each member knows only those made before it. The microphone and the reading report back through this file. */
export function assembleCrew(parts: StudioParts): Crew {
  const queue = createQueue(parts.log)
  const cues = new CueLog(parts)
  const microphone: Microphone = new Microphone(parts, {
    onChange: () => reading.sync(),
    onInterrupted: () => reading.interrupt({ wasInterrupted: true }),
    onLevel(db) {
      cues.level(db)
      filming.onLevel(db)
      if (camera.handle) parts.stores.showStudio({ level: db })
    },
  })
  const reading: Reading = new Reading(parts, microphone, cues, (...read) =>
    filming.onRead(...read)
  )
  const camera = new Camera(parts, microphone, queue)
  const takeFiles = new TakeFiles(parts)
  const filming = new Filming(parts, { microphone, reading, camera, cues, takeFiles, queue })
  const audioFiles = new AudioFiles(parts)
  const reference = new ReferenceRecorder(parts, { microphone, reading, cues, audioFiles, queue })
  const prompter = new Prompter(parts, { microphone, reading, reference })
  return {
    queue,
    cues,
    microphone,
    reading,
    camera,
    takeFiles,
    filming,
    audioFiles,
    reference,
    prompter,
  }
}
