import { isOptional, skipOptional, type ParsedScript } from '@/lib/script/parse'

/** The sentence of the words to say next. Optional text is passed, unless it is being read. */
export function sentenceToSay(script: ParsedScript, position: number): number {
  const isBeingRead = position > 0 && isOptional(script, position - 1)
  return script.sentenceAt[isBeingRead ? position : skipOptional(script, position)]
}
