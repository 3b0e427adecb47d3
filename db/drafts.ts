import pLimit from 'p-limit'
import { z } from 'zod'
import { collection, type Collection, type Loaded } from './records'
import { cueSchema, draftSchema, type Cue, type SubtitleDraft } from '@/lib/model'

type Page = { number: number; cues: Cue[] }

const CUES_PER_PAGE = 20

/** A draft's own record names its pages in order, and holds the cues that follow the last. */
const headRecords = collection('draft', draftSchema.extend({ pages: z.array(z.int()).default([]) }))
const pageRecords = collection('draft-cues', z.object({ id: z.string(), cues: z.array(cueSchema) }))

/**
 * A save writes only the pages that changed, under new numbers, and then the draft's own record.
 * That one write takes the draft from its old cues to its new ones, so a crash leaves it whole.
 */
class DraftRecords implements Collection<SubtitleDraft> {
  readonly kind = 'draft'
  private stored = new Map<string, Page[]>()
  private inTurn = pLimit(1)

  async load(): Promise<Loaded<SubtitleDraft[]>> {
    this.stored = new Map()
    this.inTurn = pLimit(1)
    const [heads, pages] = await Promise.all([headRecords.load(), pageRecords.load()])
    const unclaimed = new Map(pages.value.map(({ id, cues }) => [id, cues]))
    const value: SubtitleDraft[] = []
    for (const { pages: numbers, ...draft } of heads.value) {
      const found = numbers.flatMap((number) => {
        const cues = unclaimed.get(pageId(draft.id, number))
        unclaimed.delete(pageId(draft.id, number))
        return cues ? [{ number, cues }] : []
      })
      if (found.length < numbers.length) continue
      this.stored.set(draft.id, found)
      value.push({ ...draft, cues: [...found.flatMap(({ cues }) => cues), ...draft.cues] })
    }
    // A crash can leave pages that no draft names, but an unreadable draft may name any of them.
    if (heads.unreadable === 0)
      await Promise.allSettled([...unclaimed.keys()].map(pageRecords.remove))
    return { value, unreadable: heads.unreadable + heads.value.length - value.length }
  }

  save(draft: SubtitleDraft): Promise<void> {
    return this.inTurn(async () => {
      const before = this.stored.get(draft.id) ?? []
      const { pages, added, rest } = paginate(draft.cues, before)
      for (const { number, cues } of added)
        await pageRecords.save({ id: pageId(draft.id, number), cues })
      await headRecords.save({ ...draft, pages: pages.map(({ number }) => number), cues: rest })
      await this.keepOnly(draft.id, pages)
    })
  }

  remove(id: string): Promise<void> {
    return this.inTurn(async () => {
      await headRecords.remove(id)
      await this.keepOnly(id, [])
    })
  }

  private async keepOnly(id: string, pages: Page[]): Promise<void> {
    const kept = new Set(pages)
    const dropped = this.stored.get(id)?.filter((page) => !kept.has(page)) ?? []
    this.stored.set(id, pages)
    for (const { number } of dropped) await pageRecords.remove(pageId(id, number))
  }
}

export const draftRecords: Collection<SubtitleDraft> = new DraftRecords()

/** Keeps each stored page whose cues are still there, together. Cues are compared by identity. */
function paginate(cues: Cue[], stored: Page[]): { pages: Page[]; added: Page[]; rest: Cue[] } {
  const byFirstCue = new Map(stored.map((page) => [page.cues[0], page]))
  const lastNumber = Math.max(0, ...stored.map(({ number }) => number))
  const pages: Page[] = []
  const added: Page[] = []
  let rest: Cue[] = []
  for (let at = 0; at < cues.length;) {
    const page = byFirstCue.get(cues[at])
    const isKept = page?.cues.every((cue, offset) => cue === cues[at + offset])
    if (rest.length === CUES_PER_PAGE || (isKept && rest.length > 0)) {
      added.push({ number: lastNumber + added.length + 1, cues: rest })
      pages.push(added.at(-1)!)
      rest = []
    }
    if (page && isKept) {
      pages.push(page)
      byFirstCue.delete(cues[at])
      at += page.cues.length
    } else rest.push(cues[at++])
  }
  return { pages, added, rest }
}

function pageId(draftId: string, number: number): string {
  return `${draftId}/${number}`
}
