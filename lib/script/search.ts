import type { Script } from '@/lib/model'
import { now, wait } from '@/lib/time'

const SLICE_MS = 12
const folded = new WeakMap<Script, string>()

/** Plain text over title and body, ignoring case and width. */
export function searchScripts(scripts: Script[], query: string): Script[] {
  const wanted = foldForSearch(query).trim()
  return wanted ? scripts.filter((script) => searchTextOf(script).includes(wanted)) : scripts
}

/** Folds the scripts ahead of the first keystroke, a frame's worth at a time. */
export async function prepareSearch(scripts: Script[]): Promise<void> {
  let yieldedAt = now()
  for (const script of scripts) {
    searchTextOf(script)
    if (now() - yieldedAt < SLICE_MS) continue
    await wait(0)
    yieldedAt = now()
  }
}

function searchTextOf(script: Script): string {
  let text = folded.get(script)
  if (text === undefined)
    folded.set(script, (text = foldForSearch(`${script.title}\n${script.body}`)))
  return text
}

export function foldForSearch(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
}
