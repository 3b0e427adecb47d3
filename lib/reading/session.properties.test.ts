import * as fc from 'fast-check'
import { chineseText } from '@/test/random'
import { read } from '@/test/read'

const PIECES = [
  ...'我們哋是係今天日好一二十百𨋢𠝹山水。，！\n',
  ...[' go ', ' the ', 'iPhone ', '25', '3.5', '😀', '[望鏡頭]', '（笑）', '**', '\n# '],
]
const text = (maxLength) =>
  fc.array(fc.constantFrom(...PIECES), { maxLength, size: 'max' }).map((pieces) => pieces.join(''))
const setting = fc.record({
  mode: fc.constantFrom('voice', 'sentence', 'fixed'),
  locale: fc.constantFrom('zh-HK', 'en-US'),
})

test('whatever is said or pressed, the places stay in order and only Back or Reread goes back', () => {
  const action = fc.tuple(
    fc.constantFrom(
      ...['partial', 'partial', 'final', 'tick', 'pause', 'resume'],
      ...['back', 'reread', 'continueHere', 'next']
    ),
    fc.oneof(text(12), fc.nat())
  )
  const actions = fc.array(action, { maxLength: 40, size: 'max' })
  fc.assert(
    fc.property(text(80), setting, actions, (body, options, steps) => {
      const { session, clock } = read(body, options)
      const broken = []
      for (const [name, input] of steps) {
        const before = session.snapshot().cursor
        clock.now += 700
        session[name](
          typeof input === 'string' ? input : body.substr(input % (body.length + 1), 14)
        )
        const { cursor, view, brightSentence, sentenceIndex } = session.snapshot()
        const { matches, tokens } = session.alignment()
        const rules = {
          inRange: view >= 0 && view <= cursor && cursor <= body.length,
          partsNoPair: [view, cursor].every((at) => !/^[\udc00-\udfff]/.test(body.slice(at))),
          onlyForward: ['back', 'reread', 'next'].includes(name) || cursor >= before,
          brightIsReached: brightSentence <= sentenceIndex,
          matchesInOrder: matches.every(
            ({ heardTo }, at) => heardTo <= (matches[at + 1]?.heardFrom ?? tokens.length)
          ),
        }
        broken.push(...Object.keys(rules).filter((rule) => !rules[rule]))
      }
      expect(broken).toEqual([])
    })
  )
})

test('a perfect reading always ends finished', () => {
  const mode = fc.constantFrom('voice', 'sentence')
  fc.assert(
    fc.property(text(120), mode, fc.boolean(), (body, mode, hasFinals) => {
      const { session } = read(body, { mode })
      const { tokens, sentences } = session.script
      fc.pre(tokens.length > 0)
      let said = ''
      for (const { from, to } of sentences) {
        for (const { start, end } of tokens.slice(from, to)) {
          session.partial((said += `${body.slice(start, end)} `))
        }
        if (hasFinals) session.final(said)
        if (hasFinals) said = ''
      }
      expect(session.snapshot().state).toBe('finished')
    }),
    { numRuns: 300 }
  )
})

test('an utterance is aligned the same, however its results arrive and are revised', () => {
  fc.assert(
    fc.property(text(60), fc.array(text(20), { maxLength: 6 }), text(20), (body, guesses, tail) => {
      const said = body.slice(0, 20) + tail
      const [whole, piecemeal] = [read(body).session, read(body).session]
      guesses.forEach((guess, at) => piecemeal.partial(said.slice(0, 4 * at) + guess))
      for (const session of [whole, piecemeal]) session.final(said)
      expect(piecemeal.alignment().matches).toEqual(whole.alignment().matches)
    })
  )
})

test('wherever a sentence is fluffed, saying it again brings the view back and leads to the end', () => {
  const fluff = fc.record({
    seed: fc.integer({ min: 1, max: 999 }),
    sentence: fc.integer({ min: 2, max: 5 }),
    said: fc.integer({ min: 12, max: 16 }),
    back: fc.integer({ min: 0, max: 2 }),
  })
  fc.assert(
    fc.property(fluff, ({ seed, sentence, said, back }) => {
      const body = chineseText(18 * 8, { seed, lineBreaks: false })
      const { session } = read(body)
      const startOf = (index) => session.script.sentences[index].start
      session.final(body.slice(0, startOf(sentence) + said))
      const { cursor } = session.snapshot()
      const again = startOf(sentence - back)
      session.partial(body.slice(again, again + 7))
      expect(session.snapshot()).toMatchObject({ cursor, view: again + 7 })
      session.final(body.slice(again))
      expect(session.snapshot().state).toBe('finished')
    }),
    { numRuns: 60 }
  )
})
