/** A dead input gives exact zeros. Phones report nothing under -60 dB, as a quiet room can be. */
const NOTHING = [
  { db: -95, ms: 3000 },
  { db: -60, ms: 8000 },
]
/** A gap this long is worth a mark on the take even when the sound comes back. */
const LONG_GAP_MS = 15_000
/** A sound track that ends this long before the picture has lost something. */
const SHORT_TRACK_MS = 1500

/** Tells from the microphone's levels whether a take is getting sound. */
export class SoundWatch {
  private readonly quietSince: (number | null)[] = NOTHING.map(() => null)
  private silentSince: number | null = null
  private disconnectedAt: number | null = null
  private longGapAt: number | null = null

  /** The clock time since which there has been no sound, or null while there is. */
  get lostAt(): number | null {
    return this.disconnectedAt ?? this.silentSince
  }

  /** Silence counts only while the reader should be speaking. */
  level(db: number, at: number, isReading: boolean): void {
    NOTHING.forEach((nothing, index) => {
      this.quietSince[index] = isReading && db <= nothing.db ? (this.quietSince[index] ?? at) : null
      const since = this.quietSince[index]
      if (since !== null && at - since >= nothing.ms) this.silentSince ??= since
    })
    if (this.silentSince === null || db <= NOTHING[1].db) return
    if (at - this.silentSince >= LONG_GAP_MS) this.longGapAt ??= this.silentSince
    this.silentSince = null
  }

  disconnected(at: number): void {
    this.disconnectedAt ??= at
  }

  /** The time in the finished file, which began at `zeroAt`, from which sound is first missing. */
  lostAtMs(zeroAt: number): number | null {
    const at = this.longGapAt ?? this.lostAt
    return at === null ? null : Math.max(0, Math.round(at - zeroAt))
  }
}

/** Where the sound track ends, if that is well before the picture does. */
export function earlyEndOfSound(audioMs: number | null, durationMs: number): number | null {
  return audioMs !== null && durationMs - audioMs > SHORT_TRACK_MS ? audioMs : null
}
