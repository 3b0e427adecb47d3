/** Takes fixed words and codes only, never the text of a script or of speech. */
export type Log = {
  error(where: string, cause: unknown): void
  note(where: string, state: string): void
}

const MAX_CAUSE_LENGTH = 200
/** Where a library's message can repeat what it was given: in quotes, in a path, or not in ASCII. */
const USERS_TEXT = /["“‘«].*|(?<!\w)'.*|\S*[/\\].*|[^\x20-\x7e].*/s

/** An error's kind, code and message, cut off where the message might start to quote the user. */
export function describeCause(cause: unknown): string {
  const { name, code, message = cause } = Object(cause)
  const text = String(message).replace(USERS_TEXT, '…').slice(0, MAX_CAUSE_LENGTH)
  return [name, code, text].filter(Boolean).join(' ')
}
