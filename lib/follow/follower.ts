import { Aligner } from './aligner'
import type { Alignment } from './alignment'
import { oddsAtOrPast, originAt, type Link } from './chains'
import { Coverage } from './coverage'
import { Mishearings, type Suggestion } from './mishearings'
import { WINDOW_AHEAD } from './scope'
import type { ScriptIndex } from './script-index'
import { TermHelp } from './term-help'
import { TUNING } from './tuning'
import { clamp } from '@/lib/collections'
import type { TermInput } from '@/lib/model'

const MIN_MATCH = 4
const MIN_MATCH_WITH_TERM = 3
/** A reader this few tokens short of a position is as good as there. */
const LEEWAY = 3
const KEPT_LINKS = 64

/** Tells where in the script the reader was last heard. Positions count tokens. */
export class Follower {
  readonly coverage: Coverage
  private aligner: Aligner
  private readonly mishearings: Mishearings
  private readonly credited = new WeakSet<Link>()
  private asWritten = new Set<number>()
  termHelp: TermHelp
  private closed: Aligner | null = null
  private best: Link | null = null
  private isOverhearing = false
  private isOpen = false

  constructor(
    readonly index: ScriptIndex,
    terms: readonly TermInput[]
  ) {
    this.aligner = new Aligner(index)
    this.coverage = new Coverage(index)
    this.mishearings = new Mishearings(index)
    this.termHelp = new TermHelp(index, terms)
  }

  get hints(): string[] {
    return this.termHelp.hints
  }

  setTerms(terms: readonly TermInput[]): void {
    this.termHelp = new TermHelp(this.index, terms)
  }

  /** Takes the utterance so far. Returns the reader's position, or null when it is in doubt. */
  hear(text: string, cursor: number): number | null {
    if (this.isOverhearing) this.aligner.restartAt(cursor)
    this.isOverhearing = false
    this.isOpen = true
    const links = this.aligner.align(text, this.termHelp.corrections, cursor)
    this.best = links[0]
    const link =
      links.find((ahead) => ahead.position > cursor && this.isSure(ahead, links, cursor)) ??
      (links[0].position <= cursor && this.isLongEnough(links[0], cursor) ? links[0] : null)
    if (!link) return null
    this.credit(link)
    return link.position
  }

  /** Takes speech that must not move the cursor, now or when the recogniser sends it again. */
  overhear(text: string, cursor: number): void {
    this.isOpen = true
    this.isOverhearing = true
    this.aligner.align(text, this.termHelp.corrections, cursor)
    this.best = null
  }

  /** The latest utterance, open or just closed. `heardFrom` spares tracing a long one whole. */
  alignment(heardFrom = 0): Alignment {
    const aligner = this.isOpen ? this.aligner : (this.closed ?? this.aligner)
    return { ...aligner.trace(heardFrom), command: null }
  }

  /** Aligns any text as if it were read from this position. It moves nothing. */
  alignFrom(position: number, text: string): Alignment {
    const aligner = new Aligner(this.index, [originAt(position, 0)])
    aligner.align(text, this.termHelp.corrections, position)
    return { ...aligner.trace(0), command: null }
  }

  /** Ends the utterance, and returns it with the corrections applied. */
  closeUtterance(): string {
    const { text, tokens } = this.aligner.transcript
    const wording = this.termHelp.correct(text, tokens, this.asWritten)
    this.mishearings.collect(this.best, this.aligner)
    this.closed = this.aligner
    this.aligner = this.aligner.next()
    this.isOpen = false
    this.asWritten = new Set()
    forgetOldLinks(this.best, this.closed)
    return wording
  }

  /** The reader has been put at this position; nothing heard so far may move them from it. */
  restartAt(position: number): void {
    this.mishearings.collect(this.best, this.aligner)
    this.aligner.restartAt(position)
    this.coverage.clearFrom(position)
    this.best = null
  }

  suggestions(): Suggestion[] {
    return this.mishearings.suggest()
  }

  private isSure(link: Link, links: Link[], cursor: number): boolean {
    if (!this.isLongEnough(link, cursor)) return false
    const distance = link.position - cursor
    const needed =
      clamp(TUNING.caution * Math.log(distance / TUNING.easyStep), 0, TUNING.maxCaution) +
      (distance > WINDOW_AHEAD ? TUNING.farCaution : 0)
    const odds = oddsAtOrPast(links, link.position - Math.min(LEEWAY, distance - 1))
    return odds >= needed || this.meetsPlainRule(link, links, cursor)
  }

  /** The spec's rule is the floor: a match in its window needs no odds if nothing speaks against it. */
  private meetsPlainRule(link: Link, links: Link[], cursor: number): boolean {
    const { sizeBefore } = this.index
    return (
      sizeBefore[link.position] - sizeBefore[cursor] <= WINDOW_AHEAD &&
      link === links.find((other) => this.aligner.endOf(other) > 0) &&
      this.aligner.isVerbatim(link.position, cursor)
    )
  }

  /** The spec's threshold: four characters, three in a term, or a whole shorter sentence. */
  private isLongEnough({ match, position, support, runStart }: Link, cursor: number): boolean {
    if (!match) return false
    if (support >= MIN_MATCH) return true
    const recent = Math.max(runStart, position - MIN_MATCH_WITH_TERM)
    if (support >= MIN_MATCH_WITH_TERM && this.termHelp.overlapsTerm(recent, position)) return true
    const { script, sizeBefore } = this.index
    const { from, to } = script.sentences[script.sentenceAt[cursor]]
    return position === to && runStart <= from && support >= sizeBefore[to] - sizeBefore[from]
  }

  private credit(last: Link): void {
    const unseen: Link[] = []
    for (let link: Link | null = last; link && !this.credited.has(link); link = link.previous) {
      unseen.push(link)
    }
    for (const link of unseen.reverse()) {
      this.credited.add(link)
      this.coverage.add(link)
      if (link.match?.kind !== 'exact') continue
      const end = this.aligner.endOf(link)
      for (let at = end - link.match.length; at < end; at++) this.asWritten.add(at)
    }
  }
}

/** Cuts the chain, so that an hour of reading holds no more memory than a minute. */
function forgetOldLinks(last: Link | null, closed: Aligner): void {
  let link = last
  while (link && closed.endOf(link) > 0) link = link.previous
  for (let kept = 0; link && kept < KEPT_LINKS; kept++) link = link.previous
  if (link) link.previous = null
}
