type Guess = { transcript: string; confidence: number }

/** The Web Speech API's `result` event. */
type ResultEvent = {
  resultIndex: number
  results: ArrayLike<ArrayLike<Guess> & { isFinal: boolean }>
}

const ENDS_IN_LATIN = /[a-z\d,.!?]$/i
const STARTS_IN_LATIN = /^[a-z\d]/i

/**
 * Reads each event of one run as one result. An event may hold several finals, or settle only the
 * head of what was showing; the text then stays whole until the rest has settled too.
 */
export class BrowserResults {
  private settled = ''

  constructor(
    private readonly emit: (text: string, isFinal: boolean, confidence?: number) => void
  ) {}

  read({ resultIndex, results }: ResultEvent): void {
    // Finals come first, and `resultIndex` passes over an interim result that has not changed.
    let from = resultIndex
    while (from > 0 && !results[from - 1].isFinal) from--
    let unsettled = ''
    let lastFinal: Guess | undefined
    for (let at = from; at < results.length; at++) {
      const guess = results[at][0]
      if (!results[at].isFinal) unsettled += guess.transcript
      else if (!isOutgrown(guess, results[at + 1]?.[0])) {
        this.settled = join(this.settled, guess.transcript)
        lastFinal = guess
      }
    }
    const text = join(this.settled, unsettled)
    const isFinal = unsettled.trim() === '' && (lastFinal !== undefined || this.settled !== '')
    if (isFinal) this.settled = ''
    this.emit(text, isFinal, lastFinal?.confidence)
  }
}

/** Chrome on Android lists each longer guess as one more final, with no confidence. */
function isOutgrown(guess: Guess, next: Guess | undefined): boolean {
  return (
    guess.confidence === 0 && next !== undefined && next.transcript.startsWith(guess.transcript)
  )
}

function join(head: string, tail: string): string {
  return ENDS_IN_LATIN.test(head) && STARTS_IN_LATIN.test(tail) ? `${head} ${tail}` : head + tail
}
