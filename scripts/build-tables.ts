// Derives the language tables that ship with the app. Run with `npm run tables`.
import { readFileSync, writeFileSync } from 'node:fs'
import { create, type Font } from 'fontkit'
import { polyphonic } from 'pinyin-pro'
import { getJyutpingCandidates } from 'to-jyutping'

const HAN_BLOCKS = [
  [0x3007, 0x3007],
  [0x3400, 0x9fff],
  [0x20000, 0x2ffff],
]
const FONT_FILE = '@expo-google-fonts/noto-sans-hk/500Medium/NotoSansHK_500Medium.ttf'

const font = create(readFileSync(require.resolve(FONT_FILE))) as Font
const forms = buildForms()
// Beyond the basic plane, only the characters in use in Hong Kong are worth their bytes.
const characters = HAN_BLOCKS.flatMap(([first, last]) => range(first, last))
  .filter((code) => code <= 0xffff || font.hasGlyphForCodePoint(code))
  .map((code) => String.fromCodePoint(code))

save('lib/follow/tables/forms.json', forms)
save('lib/follow/tables/jyutping.json', buildSounds(jyutpingOf))
save('lib/follow/tables/pinyin.json', buildSounds(pinyinOf))
save('lib/script/glyph-widths.json', buildGlyphWidths())

/** Maps each Traditional or variant character to one form that its whole family shares. */
function buildForms(): Record<string, string> {
  const parents = new Map<string, string>()
  const root = (char: string): string => (parents.has(char) ? root(parents.get(char)!) : char)
  for (const [from, to] of ['TSCharacters', 'HKVariants', 'TWVariants'].flatMap(readDictionary)) {
    if (root(from) !== root(to)) parents.set(root(from), root(to))
  }
  return Object.fromEntries([...parents.keys()].map((char) => [char, root(char)]))
}

/** Maps each toneless syllable to the folded characters that can be read that way. */
function buildSounds(readingsOf: (char: string) => string[]): Record<string, string> {
  const bySound = new Map<string, Set<string>>()
  for (const char of characters) {
    for (const sound of readingsOf(char)) {
      bySound.set(sound, (bySound.get(sound) ?? new Set<string>()).add(forms[char] ?? char))
    }
  }
  return Object.fromEntries([...bySound].map(([sound, chars]) => [sound, [...chars].join('')]))
}

/** Merges what Hong Kong speakers merge: n/l, ng/none, gw/g, and final ng/n and k/t. */
function jyutpingOf(char: string): string[] {
  return getJyutpingCandidates(char)[0][1]
    .filter((reading) => !reading.includes(' '))
    .map((reading) =>
      reading
        .replace(/\d/, '')
        .replace(/^ng$/, 'm')
        .replace(/^ng/, '')
        .replace(/^n/, 'l')
        .replace(/^([gk])w/, '$1')
        .replace(/ng$/, 'n')
        .replace(/k$/, 't')
    )
}

/** Merges what Taiwan speakers merge: zh/z, ch/c, sh/s, and final eng/en and ing/in. */
function pinyinOf(char: string): string[] {
  return polyphonic(char, { toneType: 'none', type: 'array' })
    .flat()
    .filter((reading) => /^[a-zü]+$/.test(reading))
    .map((reading) => reading.replace(/^([zcs])h/, '$1').replace(/([ei])ng$/, '$1n'))
}

/** Widths in thousandths of an em, for the alphabets and symbols of the script font. */
function buildGlyphWidths(): Record<number, number> {
  const widths = font.characterSet
    .filter((code) => code >= 0x20 && (code < 0x1100 || (code >= 0x1e00 && code < 0x2e80)))
    .map((code) => [code, font.glyphForCodePoint(code).advanceWidth])
  return Object.fromEntries(widths)
}

function readDictionary(name: string): string[][] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the name is not static
  const text: string = require(`opencc-js/dict/${name}`).default
  return text.split('|').map((entry) => entry.split(' '))
}

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}

function save(path: string, value: unknown): void {
  writeFileSync(path, `${JSON.stringify(value)}\n`)
}
