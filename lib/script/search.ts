import type { Script } from '@/lib/model'
import { inSlices } from '@/lib/time'

const folded = new WeakMap<Script, string>()

/** Plain text over title and body, ignoring case and width. */
export function searchScripts(scripts: Script[], query: string): Script[] {
  const wanted = foldForSearch(query).trim()
  return wanted ? scripts.filter((script) => searchTextOf(script).includes(wanted)) : scripts
}

/** Folds the scripts ahead of the first keystroke. */
export function prepareSearch(scripts: Script[]): Promise<void> {
  const left = [...scripts]
  return inSlices(() => {
    const script = left.pop()
    if (script) searchTextOf(script)
    return left.length > 0
  })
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
