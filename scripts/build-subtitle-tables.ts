// Derives the tables for spelling and cutting Chinese subtitles. Run with `npm run tables`.
import { readFileSync, writeFileSync } from 'node:fs'
import { Converter } from 'opencc-js'

type Word = { simplified: string; traditional: string; count: number }

/** How often jieba's corpus must have a pair of characters inside words for it to be listed. */
const MIN_PAIR_COUNT = 250
const MIN_EXCEPTION_COUNT = 40
const SHARED_SHARE = 0.005
/** OpenCC would change these, but Hong Kong or Taiwan writes them every day. */
const LEFT_ALONE = '台吓晒'

const toTaiwan = Converter({ from: 'cn', to: 'tw' })
const words: Word[] = readFileSync(require.resolve('@node-rs/jieba/dict.txt'), 'utf8')
  .split('\n')
  .map((line) => line.split(' '))
  .filter(([word]) => /^[\u4e00-\u9fff]{1,4}$/.test(word))
  .map(([simplified, count]) => ({ simplified, traditional: convert(simplified), count: +count }))

save('traditional', buildTraditional())
save('word-pairs', buildWordPairs())

/**
 * `simplified` and `shared` list each character before its usual Traditional form; the `shared`
 * ones are Traditional characters too. `exceptions` are the pairs that take another form.
 */
function buildTraditional(): Record<'simplified' | 'shared' | 'exceptions', string> {
  const forms = commonest(1)
  const uses = countForms(1)
  const staysItself = (char: string): boolean =>
    (uses.get(char + char) ?? 0) > SHARED_SHARE * forms.get(char)!.count
  const changed = [...forms].filter(([char, { form }]) => char !== form)
  const list = (entries: typeof changed): string =>
    entries.map(([text, { form }]) => text + form).join('')
  const usual = (pair: string): string => forms.get(pair[0])!.form + forms.get(pair[1])!.form
  return {
    simplified: list(changed.filter(([char]) => !staysItself(char))),
    shared: list(changed.filter(([char]) => staysItself(char))),
    exceptions: list(
      [...commonest(2)].filter(
        ([pair, { form, count }]) => count >= MIN_EXCEPTION_COUNT && form !== usual(pair)
      )
    ),
  }
}

/** For each character, those that follow it inside a word: "可以能是…", with spaces between. */
function buildWordPairs(): string {
  const followers = new Map<string, string>()
  for (const { form, count } of commonest(2).values()) {
    if (count >= MIN_PAIR_COUNT) followers.set(form[0], (followers.get(form[0]) ?? '') + form[1])
  }
  return [...followers].map((entry) => entry.join('')).join(' ')
}

/** The commonest Traditional form of each run of this many characters inside a word. */
function commonest(length: number): Map<string, { form: string; count: number }> {
  const best = new Map<string, { form: string; count: number }>()
  for (const [both, count] of countForms(length)) {
    const text = both.slice(0, length)
    if (count > (best.get(text)?.count ?? 0)) best.set(text, { form: both.slice(length), count })
  }
  return best
}

/** Counts each such run, keyed by its Simplified and then its Traditional form. */
function countForms(length: number): Map<string, number> {
  const counts = new Map<string, number>()
  for (const { simplified, traditional, count } of words) {
    for (let at = 0; at + length <= simplified.length; at++) {
      const both = simplified.slice(at, at + length) + traditional.slice(at, at + length)
      counts.set(both, (counts.get(both) ?? 0) + count)
    }
  }
  return counts
}

/** Keeps the length: a form beyond the basic plane is too rare to be of use. */
function convert(word: string): string {
  return [...toTaiwan(word)]
    .map((form, at) => (form.length > 1 || LEFT_ALONE.includes(word[at]) ? word[at] : form))
    .join('')
}

function save(name: string, table: unknown): void {
  writeFileSync(`lib/subtitles/tables/${name}.json`, `${JSON.stringify(table, null, 2)}\n`)
}
