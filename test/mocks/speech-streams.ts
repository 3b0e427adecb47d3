import * as fc from 'fast-check'

/** A recogniser's raw result, or the end of its run. */
export type StreamStep = { afterMs: number } & (
  { text: string; isFinal?: boolean; confidence?: number } | { end: true }
)

const VOCABULARIES = [
  {
    gap: '',
    stop: '。',
    words: [
      ...'早晨各位同學今日上地理堂請打開課本第一頁我哋講香港嘅山水天氣交通好多人都鍾意行街食飯',
    ],
  },
  {
    gap: ' ',
    stop: '.',
    words:
      'good morning we need more time today the camera has a great lens and it is one of my own so let us see how this works in low light before you buy'.split(
        ' '
      ),
  },
]
const WRONG_GUESSES = { '': '咦', ' ': 'uh' }

const spokenWord = fc.record({
  index: fc.nat(),
  ms: fc.integer({ min: 150, max: 600 }),
  /** Sent first as another word, and put right by the next result. */
  isMisheard: fc.integer({ min: 0, max: 5 }).map((roll) => roll === 0),
})

/** A few phrases with rests between them. */
export const speeches = fc
  .record({
    vocabulary: fc.constantFrom(...VOCABULARIES),
    phrases: fc.array(
      fc.record({
        words: fc.array(spokenWord, { minLength: 2, maxLength: 14 }),
        restMs: fc.integer({ min: 750, max: 5000 }),
        finalAfterMs: fc.integer({ min: 100, max: 2500 }),
      }),
      { minLength: 1, maxLength: 6 }
    ),
  })
  .map(({ vocabulary: { gap, stop, words: known }, phrases }) => ({
    gap,
    stop,
    phrases: phrases.map((phrase) => ({
      ...phrase,
      words: phrase.words.map((word) => ({ ...word, text: known[word.index % known.length] })),
    })),
  }))

type Speech = typeof speeches extends fc.Arbitrary<infer Value> ? Value : never

/** The ways in which platforms send the same speech. */
export const STREAMS: Record<string, (speech: Speech) => StreamStep[]> = {
  'iOS 17: all text since the start, and one final': (speech) => {
    const steps = speech.phrases.flatMap((phrase, at) =>
      partials(speech, phrase, textOf(speech, speech.phrases.slice(0, at)) + speech.gap)
    )
    const text = speech.phrases.map((phrase) => sentence(speech, phrase)).join(speech.gap)
    return [...steps, { afterMs: 3000, text, isFinal: true }, END]
  },
  'iOS 18: a final at each pause, and the last again at the stop': (speech) => [
    ...segments(speech, ' '),
    { ...final(speech, speech.phrases.at(-1)), afterMs: 3000 },
    END,
  ],
  'iOS 18: an empty final at the stop': (speech) => [
    ...segments(speech, ' '),
    { afterMs: 500, text: '', isFinal: true },
    END,
  ],
  'iOS 18: text dropped at each pause, and a final only at the stop': (speech) => [
    ...speech.phrases.flatMap((phrase) => partials(speech, phrase)),
    final(speech, speech.phrases.at(-1)),
    END,
  ],
  'Android 13: a final for each segment, and none at the stop': (speech) => [
    ...segments(speech).slice(0, -1),
    END,
  ],
  'Android 12: a run for each utterance': (speech) =>
    speech.phrases.flatMap((phrase) => [...partials(speech, phrase), final(speech, phrase), END]),
  'a server that sends no partials': (speech) => [
    ...speech.phrases.map((phrase) => ({ ...final(speech, phrase), afterMs: phrase.restMs + 500 })),
    END,
  ],
  'Edge: partials, and finals with no confidence': (speech) => [
    ...segments(speech).map((step) => ({ ...step, confidence: 0 })),
    END,
  ],
  'Chrome on Android: every guess a final with no confidence': (speech) => [
    ...segments(speech).map((step) => ({
      ...step,
      isFinal: true,
      confidence: step.isFinal ? 0.9 : 0,
    })),
    END,
  ],
}

export function textOf({ gap }: Speech, phrases: Speech['phrases']): string {
  return phrases.flatMap(({ words }) => words.map(({ text }) => text)).join(gap)
}

const END = { afterMs: 50, end: true } as const

function segments(speech, lead = '') {
  return speech.phrases.flatMap((phrase, at) => [
    ...partials(speech, phrase, at > 0 ? lead : ''),
    final(speech, phrase),
  ])
}

function partials({ gap }, { words, restMs }, head = '') {
  return words.flatMap(({ text, ms, isMisheard }, at) => {
    const before = words.slice(0, at).map((word) => word.text)
    const [guess, right] = [WRONG_GUESSES[gap], text].map(
      (last) => head + [...before, last].join(gap)
    )
    const afterMs = at === 0 ? restMs : ms
    if (!isMisheard) return [{ afterMs, text: right }]
    return [
      { afterMs, text: guess },
      { afterMs: 100, text: right },
    ]
  })
}

function final(speech, phrase) {
  return { afterMs: phrase.finalAfterMs, text: sentence(speech, phrase), isFinal: true }
}

function sentence(speech, phrase) {
  return textOf(speech, [phrase]).replace(/^./, (first) => first.toUpperCase()) + speech.stop
}
