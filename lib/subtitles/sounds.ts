import { WEIGHTS } from './weights'
import type { Unit } from '@/lib/follow/language'

const DIGIT_NAMES = 'zero one two three four five six seven eight nine'.split(' ')
/** English spelling, brought nearer to its sound. */
const RESPELLINGS: [RegExp, string][] = [
  [/^[kgp]n/, 'n'],
  [/^wr/, 'r'],
  [/^wh/, 'w'],
  [/(?<=[aeiou])gh/g, ''],
  [/ph/g, 'f'],
  [/t?ch|sh|ti(?=on|al|ous)/g, 'S'],
  [/th/g, 'T'],
  [/c(?=[eiy])/g, 's'],
  [/qu/g, 'kw'],
  [/c/g, 'k'],
  [/x/g, 'ks'],
  [/(?<=[aeiouy].*[^aeiouy])e(?=[sd]?$)/, ''],
  [/(?<=.)y/g, 'i'],
  [/([aeiou])[aeiouw]+/g, '$1'],
  [/(.)\1/g, '$1'],
]
const FAMILIES = ['aeiouyw', 'bpfv', 'dtT', 'gkh', 'szcjqxS', 'mnlr']
const VOWELS = 1
const FAMILY = new Uint8Array(128)
FAMILIES.forEach((letters, at) => {
  for (const letter of letters) FAMILY[letter.charCodeAt(0)] = at + 1
})
/** How far the two sides may drift apart, in letters, and how low a score may sink. */
const BAND = 14
const HOPELESS = -9

const spelled = new WeakMap<Unit, readonly string[]>()

/**
 * Scores how well each start of `said` passes for each start of `script`, as log odds:
 * `scores[h][w]` is for h and w tokens. Rows stop where there is no hope left. Sounds run on across
 * word boundaries. With `isBackward`, both lists run from the last token to the first.
 */
export function scoreStarts(
  said: Unit[],
  script: Unit[],
  noise: number,
  isBackward: boolean
): number[][] {
  if (script.length === 0) return [[0]]
  const turn = (sounds: string[]): string[] =>
    isBackward ? sounds.map((sound) => sound.split('').reverse().join('')) : sounds
  const [heard, written] = [turn(soundsOf(said, script)), turn(soundsOf(script, said))]
  const leniency = WEIGHTS.leniency * noise ** 2
  const letters = written.join('')
  const ends = [0]
  for (const sound of written) ends.push(ends[ends.length - 1] + sound.length)
  const { same } = WEIGHTS
  const [extra, missing] = [WEIGHTS.extra + leniency / 2, WEIGHTS.missing + leniency / 2]
  const far = WEIGHTS.unlike + leniency
  const row = new Float32Array(letters.length + 1).fill(-Infinity)
  for (let at = 0; at <= Math.min(BAND, letters.length); at++) row[at] = at * missing
  const scores = [ends.map((end) => row[end])]
  let count = 0
  for (const sound of heard) {
    let best = -Infinity
    for (let letter = 0; letter < sound.length; letter++) {
      const code = sound.charCodeAt(letter)
      const family = FAMILY[code] || -1
      const near = (family === VOWELS ? WEIGHTS.otherVowel : WEIGHTS.likeConsonant) + leniency
      const first = Math.max(0, ++count - BAND - 1)
      const last = Math.min(letters.length, count + BAND)
      let diagonal = row[first]
      let left = (row[first] = first === 0 ? diagonal + extra : -Infinity)
      best = left
      for (let at = first + 1; at <= last; at++) {
        const other = letters.charCodeAt(at - 1)
        const paired = diagonal + (other === code ? same : FAMILY[other] === family ? near : far)
        diagonal = row[at]
        left += missing
        if (paired > left) left = paired
        if (diagonal + extra > left) left = diagonal + extra
        if (left > best) best = left
        row[at] = left
      }
    }
    if (best < HOPELESS) break
    scores.push(ends.map((end) => row[end]))
  }
  return scores
}

/** Each token's sound in letters. Of several readings, it takes the one most like `others`. */
function soundsOf(units: Unit[], others: Unit[]): string[] {
  return units.map((unit, at) => {
    const readings = readingsOf(unit)
    if (readings.length === 1) return readings[0]
    const nearby = others.slice(Math.max(0, at - 1), at + 2).flatMap(readingsOf)
    let [best, most] = [readings[0], -1]
    for (const reading of readings) {
      for (const other of nearby) {
        const shared = sharedEnds(reading, other)
        if (shared > most) [best, most] = [reading, shared]
      }
    }
    return best
  })
}

/** From 0 to 1: how much of two tokens' sounds is the same, at the start and at the end. */
export function likeness(a: Unit, b: Unit): number {
  if (a.sounds.some((sound) => b.sounds.includes(sound))) return 1
  const others = readingsOf(b)
  return Math.max(...readingsOf(a).flatMap((one) => others.map((other) => sharedEnds(one, other))))
}

function sharedEnds(a: string, b: string): number {
  const most = Math.min(a.length, b.length)
  let [head, tail] = [0, 0]
  while (head < most && a[head] === b[head]) head++
  while (head + tail < most && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++
  return (head + tail) / Math.max(a.length, b.length)
}

function readingsOf(unit: Unit): readonly string[] {
  let readings = spelled.get(unit)
  if (!readings) spelled.set(unit, (readings = spell(unit)))
  return readings
}

function spell({ key, sounds, isWord }: Unit): readonly string[] {
  if (!isWord && sounds.length > 0) return sounds.map((sound) => sound.replace('aa', 'a'))
  const word = isWord ? key : (DIGIT_NAMES[Number(key)] ?? key)
  return [RESPELLINGS.reduce((text, [pattern, sound]) => text.replace(pattern, sound), word) || key]
}
