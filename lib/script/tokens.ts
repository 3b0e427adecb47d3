import { replaceRadicals } from './radicals'

/** A Han character, a digit or a whole word, normalised, with its UTF-16 span in the text. */
export type Token = { key: string; start: number; end: number; isWord: boolean }

type Character = { kind: 'single' | 'letter' | 'silent' | 'gap'; key: string }

const characters = new Map<number, Character>()

/** Drops punctuation, spaces and emoji, and ignores width, case and accents. */
export function tokenize(text: string, from = 0, to = text.length): Token[] {
  const tokens: Token[] = []
  let word: Token | null = null
  for (let start = from, end = from; start < to; start = end) {
    const code = text.codePointAt(start)!
    end = start + (code > 0xffff ? 2 : 1)
    const { kind, key } = characters.get(code) ?? classify(code)
    if (kind === 'silent') continue
    if (kind === 'letter' && word) {
      word.key += key
      word.end = end
      continue
    }
    word = null
    if (kind === 'gap') continue
    const token = { key, start, end, isWord: kind === 'letter' }
    tokens.push(token)
    if (token.isWord) word = token
  }
  return tokens
}

export function normalize(text: string): string {
  return joinKeys(tokenize(text))
}

function joinKeys(tokens: readonly Token[]): string {
  return tokens.map((token) => token.key).join('')
}

/** The spec counts normalised characters: a word is as long as its letters. */
export function sizeOf(token: Token): number {
  return token.isWord ? token.key.length : 1
}

function classify(code: number): Character {
  const char = String.fromCodePoint(code)
  const key = replaceRadicals(char).normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase()
  const character = { kind: kindOf(char, key), key }
  characters.set(code, character)
  return character
}

function kindOf(char: string, key: string): Character['kind'] {
  if (/[\p{M}\p{Cf}'’＇]/u.test(char)) return 'silent'
  if (/^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Nd}]$/u.test(key)) return 'single'
  return /\p{L}/u.test(char) ? 'letter' : 'gap'
}
