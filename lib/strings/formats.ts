import { translated } from './translated'

type Formats = Record<'date' | 'dateToSecond', (isoDate: string) => string>

const TO_MINUTE = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
} as const

export const formats = translated(formatsFor('en-GB'), formatsFor('zh-HK'), formatsFor('zh-TW'))

function formatsFor(tag: string): Formats {
  return {
    date: dateFormat(tag, TO_MINUTE),
    dateToSecond: dateFormat(tag, { ...TO_MINUTE, second: '2-digit' }),
  }
}

function dateFormat(tag: string, options: Intl.DateTimeFormatOptions): Formats['date'] {
  let format: Intl.DateTimeFormat | undefined
  return (isoDate) => (format ??= new Intl.DateTimeFormat(tag, options)).format(new Date(isoDate))
}
