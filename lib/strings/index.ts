import { camera } from './camera'
import { common } from './common'
import { demo } from './demo'
import { editor } from './editor'
import { errors } from './errors'
import { formats } from './formats'
import { library } from './library'
import { locales } from './locales'
import { modes } from './modes'
import { otherWindow } from './other-window'
import { prompter } from './prompter'
import { reference } from './reference'
import { settings } from './settings'
import { subtitles } from './subtitles'
import { tabs } from './tabs'
import { takes } from './takes'
import { terms } from './terms'
import type { Language } from '@/lib/model'

const AREAS = {
  camera,
  common,
  demo,
  editor,
  errors,
  formats,
  library,
  locales,
  modes,
  otherWindow,
  prompter,
  reference,
  settings,
  subtitles,
  tabs,
  takes,
  terms,
}

export type Strings = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] }

/** All user-facing text, in each language of the interface. */
export const STRINGS: Record<Language, Strings> = {
  en: stringsIn('en'),
  'zh-HK': stringsIn('zh-HK'),
  'zh-TW': stringsIn('zh-TW'),
}

function stringsIn(language: Language): Strings {
  const areas = Object.entries(AREAS).map(([name, area]) => [name, area[language]])
  return Object.fromEntries(areas) as Strings
}
