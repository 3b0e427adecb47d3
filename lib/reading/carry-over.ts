import { clamp } from '@/lib/collections'
import { sentenceAround, type ParsedScript } from '@/lib/script/parse'

/**
 * Where an offset stands after its script was edited: at the same word if its sentence is
 * unchanged, else at the start of what took that sentence's place, or of a wholly new script.
 */
export function carryOffset(before: ParsedScript, offset: number, after: ParsedScript): number {
  if (before.sentences.length === 0 || after.sentences.length === 0) return 0
  const index = sentenceAround(before, offset)
  const [old, edited] = [before, after].map(({ body, sentences }) =>
    sentences.map(({ start, end }) => body.slice(start, end).trim())
  )
  const found = findAgain(old, index, edited)
  const { start, end } = after.sentences[found]
  const into = old[index] === edited[found] ? offset - before.sentences[index].start : 0
  return clamp(start + into, start, end)
}

function findAgain(old: string[], index: number, edited: string[]): number {
  // The ends that the two share come first, since a refrain may stand anywhere.
  const most = Math.min(old.length, edited.length)
  const growth = edited.length - old.length
  let head = 0
  while (head < most && old[head] === edited[head]) head++
  let tail = 0
  while (head + tail < most && old.at(-1 - tail) === edited.at(-1 - tail)) tail++
  if (index < head) return index
  if (index >= old.length - tail) return index + growth

  const places = new Map<string, number>()
  for (let at = head; at < edited.length - tail; at++) {
    const rival = places.get(edited[at]) ?? Infinity
    if (Math.abs(at - index) < Math.abs(rival - index)) places.set(edited[at], at)
  }
  const same = places.get(old[index])
  if (same !== undefined) return same
  if (head + tail === 0 && !old.some((text) => places.has(text))) return 0

  // It was changed or deleted: count from the nearest sentences on each side that were not.
  let previous = index
  while (previous >= head && !places.has(old[previous])) previous--
  let next = index
  while (next < old.length - tail && !places.has(old[next])) next++
  const first = (places.get(old[previous]) ?? previous) + 1
  const last = (next < old.length - tail ? places.get(old[next])! : next + growth) - 1
  return Math.min(first + clamp(last - first, 0, index - previous - 1), edited.length - 1)
}
