import type { LevelSource } from './contract'

export const WORKS_WHILE_RECORDING: boolean = true

/** About 85 ms at 48 kHz, so that the readings miss little between them. */
const SAMPLES = 4096

export async function openLevelSource(): Promise<LevelSource | null> {
  // In a phone's browser a second capture silences the first, be it the recogniser's or the take's.
  if (/Android|iPhone|iPad/.test(navigator.userAgent)) return null
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
  const context = new AudioContext()
  const analyser = new AnalyserNode(context, { fftSize: SAMPLES })
  context.createMediaStreamSource(stream).connect(analyser)
  const samples = new Float32Array(SAMPLES)

  return {
    read() {
      analyser.getFloatTimeDomainData(samples)
      return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0))
    },
    close() {
      for (const track of stream.getTracks()) track.stop()
      return context.close()
    },
  }
}
