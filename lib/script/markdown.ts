import type { MarkdownParser } from '@lezer/markdown'
import { fillSpans, findSpans, LINE, type Span } from './spans'

/** Stands where a mark was: it has no width, parts no word and changes no line break. */
export const HIDDEN = '\u200e'

export type Markdown = {
  /** The text with `HIDDEN` in place of each mark. */
  shown: string
  /** Headings, pictures' captions and struck text. */
  optional: Span[]
}

type Findings = { hidden: Span[]; spaces: Span[]; optional: Span[] }
type Node = ReturnType<MarkdownParser['parse']>['topNode']

const MARK = /[*_`\\>]|~~|\]\(|^\s*[-+#]/
const MAX_MARKS = 500
const DEEPLY_NESTED = /^(?![-*\s]*$)(?:\s*(?:>|[-+*]\s|\d+[.)]\s)){8}/
const RULE = /^\s*(?:```\w*|={3,}|\|[-:| ]+\|)\s*$/
const TABLE_ROW = /^\s*\|.*\|\s*$/
const SPACE_IN_HTML = /&nbsp;|<br ?\/?>/gi
const UNDERLINED = /^.+(?=\r?\n={3,}\s*$)/gm
const ADDRESS = /[./:#]/

let parser: MarkdownParser | undefined

/** Line breaks end sentences here, so each line is read alone, and only if it holds a mark. */
export function readMarkdown(text: string): Markdown {
  const found: Findings = {
    hidden: [],
    spaces: findSpans(text, SPACE_IN_HTML),
    optional: findSpans(text, UNDERLINED),
  }
  for (const { index, 0: line } of text.matchAll(LINE)) {
    if (RULE.test(line)) found.hidden.push({ start: index, end: index + line.length })
    else readLine(line, index, found)
  }
  const { hidden, spaces, optional } = found
  hidden.push(...spaces.map(({ start, end }) => ({ start: start + 1, end })))
  return { shown: fillSpans(fillSpans(text, spaces, ' '), hidden, HIDDEN), optional }
}

export function withoutMarks(shown: string): string {
  return shown.replaceAll(HIDDEN, '')
}

function readLine(line: string, offset: number, { hidden, spaces, optional }: Findings): void {
  const span = (from: number, to: number): Span => ({ start: offset + from, end: offset + to })
  if (TABLE_ROW.test(line)) {
    for (const { start, end } of findSpans(line, /\|/g)) spaces.push(span(start, end))
  }
  if (!MARK.test(line) || isOverloaded(line)) return

  function hideEnds({ firstChild, lastChild }: Node): void {
    hidden.push(span(firstChild!.from, firstChild!.to), span(lastChild!.from, lastChild!.to))
  }

  function hideLink(link: Node): void {
    const address = link.getChild('URL')
    // Otherwise these are directions, such as "[笑](停頓)".
    if (!address || !ADDRESS.test(line.slice(address.from, address.to))) return
    const [open, close] = link.getChildren('LinkMark')
    hidden.push(span(open.from, open.to), span(close.from, link.to))
    if (link.name === 'Image') optional.push(span(link.from, link.to))
  }

  loadParser()
    .parse(asWritersMeanIt(line))
    .iterate({
      enter({ name, from, to, node }) {
        const withSpace = span(from, /\s/.test(line[to] ?? '') ? to + 1 : to)
        if (name.startsWith('ATXHeading') || name === 'Strikethrough') optional.push(span(from, to))
        if (/^(Emphasis|StrongEmphasis|InlineCode|Strikethrough|Autolink)$/.test(name))
          hideEnds(node)
        else if (name === 'Link' || name === 'Image') hideLink(node)
        else if (name === 'Escape') hidden.push(span(from, from + 1))
        else if (/^(HeaderMark|QuoteMark|TaskMarker|HorizontalRule)$/.test(name))
          hidden.push(withSpace)
        else if (name === 'ListMark' && !/\d/.test(line[from])) hidden.push(withSpace)
      },
    })
}

/** Matching marks takes the square of their number, and no prose has so many in a line. */
function isOverloaded(line: string): boolean {
  return DEEPLY_NESTED.test(line) || line.split(/[*_`~[\]<>+-]/, MAX_MARKS).length === MAX_MARKS
}

/**
 * Puts plain characters where CommonMark reads otherwise than writers do: "**注意：**今日" is bold,
 * "2*3*4" is a sum, and "好呀~~走啦~~" strikes nothing out.
 */
function asWritersMeanIt(line: string): string {
  return line
    .replace(/\s/g, ' ')
    .replace(/(?<=\d)\*(?=\d)|(?<=\*)[^\w\s*[\]()`~\\!]|[^\w\s*[\]()`~\\](?=\*)/g, 'x')
    .replace(/^([^~]*\p{L})~~.*/u, (rest) => rest.replaceAll('~', '-'))
}

/** `require` keeps the library from running until a script holds a mark. */
function loadParser(): MarkdownParser {
  if (parser) return parser
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: typeof import('@lezer/markdown') = require('@lezer/markdown')
  return (parser = library.parser.configure([
    library.Strikethrough,
    library.TaskList,
    { remove: ['IndentedCode', 'FencedCode', 'HTMLBlock', 'LinkReference'] },
  ]))
}
