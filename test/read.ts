import { LESSON } from './records'
import { ReadingSession } from '@/lib/reading/session'
import { parseScript } from '@/lib/script/parse'

/** A started reading, on a clock that the test moves. */
export function read(body = LESSON, overrides = {}) {
  const clock = { now: 0 }
  const options = {
    mode: 'voice',
    locale: 'zh-HK',
    terms: [],
    scrollCpm: 120,
    spokenCommands: true,
    ...overrides,
  }
  const session = new ReadingSession(parseScript(body), options, () => clock.now)
  session.start()
  return { session, clock, options, readSoFar: () => body.slice(0, session.snapshot().cursor) }
}
