import { Utterances, type SpeechEvent } from '@/lib/speech/utterances'

/** Utterances that close at a pause by themselves. */
export class TimedUtterances extends Utterances {
  private timer?: ReturnType<typeof setTimeout>

  constructor(
    emit: (event: SpeechEvent) => void,
    private readonly clock: () => number
  ) {
    super(emit, clock)
  }

  override result(text: string, isFinal: boolean, confidence?: number): void {
    super.result(text, isFinal, confidence)
    if (this.closesAt === null) return
    clearTimeout(this.timer)
    this.timer = setTimeout(() => this.close(), this.closesAt - this.clock())
  }

  override close(): void {
    clearTimeout(this.timer)
    super.close()
  }
}
