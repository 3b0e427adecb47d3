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
/** Consonants that differ only in voice, breath or where the nose is shut. */
const TWIN = new Uint8Array(128)
for (const [one, other] of ['bp', 'dt', 'gk', 'fv', 'zc', 'sS', 'mn']) {
  TWIN[one.charCodeAt(0)] = other.charCodeAt(0)
  TWIN[other.charCodeAt(0)] = one.charCodeAt(0)
}
/** Sounds that come and go with an accent or a hurry. */
const FAINT = new Uint8Array(128)
for (const letter of 'aeiouywhr') FAINT[letter.charCodeAt(0)] = 1
/** How far the two sides may drift apart, in letters, and how low a score may sink. */
const BAND = 12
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
  const leniency = WEIGHTS.leniency * noise ** 2
  const lone = (weight: number, code: number): number =>
    weight + leniency / 2 + (FAINT[code] ? WEIGHTS.faint : 0)
  const twin = WEIGHTS.twin + leniency
  const unlike = WEIGHTS.unlike + leniency
  // An aside is soon hopeless, so the script is spelled only as far as the band has come.
  const letters: number[] = []
  const missing: number[] = []
  const ends = [0]
  const row = [0]
  let allMissing = 0
  function spellUpTo(count: number): void {
    for (let at = ends.length - 1; letters.length < count && at < script.length; at++) {
      const sound = soundOf(script[at], said[at])
      for (let letter = 0; letter < sound.length; letter++) {
        const code = sound.charCodeAt(isBackward ? sound.length - 1 - letter : letter)
        letters.push(code)
        missing.push(lone(WEIGHTS.missing, code))
        allMissing += missing[missing.length - 1]
        row.push(letters.length <= BAND ? allMissing : -Infinity)
      }
      ends.push(letters.length)
    }
  }

  spellUpTo(BAND)
  const scores = [ends.map((end) => row[end])]
  for (let token = 0, count = 0; token < said.length; token++) {
    const sound = soundOf(said[token], script[token])
    spellUpTo(count + sound.length + BAND)
    let best = -Infinity
    for (let letter = 0; letter < sound.length; letter++) {
      const code = sound.charCodeAt(isBackward ? sound.length - 1 - letter : letter)
      const family = FAMILY[code] || -1
      const extra = lone(WEIGHTS.extra, code)
      const same = family === VOWELS ? WEIGHTS.sameVowel : WEIGHTS.sameConsonant
      const like = (family === VOWELS ? WEIGHTS.otherVowel : WEIGHTS.likeConsonant) + leniency
      const first = Math.max(0, ++count - BAND - 1)
      const last = Math.min(letters.length, count + BAND)
      if (first > last) return scores
      let diagonal = row[first]
      let left = (row[first] = first === 0 ? diagonal + extra : -Infinity)
      best = left
      for (let at = first + 1; at <= last; at++) {
        const other = letters[at - 1]
        const near = other === TWIN[code] ? twin : FAMILY[other] === family ? like : unlike
        const paired = diagonal + (other === code ? same : near)
        diagonal = row[at]
        left += missing[at - 1]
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

/** A token's sound in letters. Of several readings, it takes the one most like the other token's. */
function soundOf(unit: Unit, other: Unit | undefined): string {
  const readings = readingsOf(unit)
  if (readings.length === 1 || !other) return readings[0]
  const rivals = readingsOf(other)
  let best = readings[0]
  let most = -1
  for (let at = 0; at < readings.length; at++) {
    for (let index = 0; index < rivals.length; index++) {
      const shared = sharedEnds(readings[at], rivals[index])
      if (shared > most) best = readings[at]
      if (shared > most) most = shared
    }
  }
  return best
}

/** From 0 to 1: how much of two tokens' sounds is the same, at the start and at the end. */
export function likeness(a: Unit, b: Unit): number {
  if (a.sounds.some((sound) => b.sounds.includes(sound))) return 1
  const others = readingsOf(b)
  return Math.max(...readingsOf(a).flatMap((one) => others.map((other) => sharedEnds(one, other))))
}

function sharedEnds(a: string, b: string): number {
  const most = Math.min(a.length, b.length)
  let head = 0
  let tail = 0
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
