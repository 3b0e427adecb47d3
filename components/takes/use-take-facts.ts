import { useStrings } from '@/hooks/use-strings'
import { formatBytes, formatClock } from '@/lib/format'
import type { VideoTake } from '@/lib/model'
import { scripts } from '@/stores/library'

type Facts = {
  /** The take's number and its script's title of today. */
  title: string
  /** Its length and the sentences that it covers. */
  extent: string
  /** Its date and size. */
  file: string
}

export function useTakeFacts(take: VideoTake): Facts {
  const { takes: text, formats } = useStrings()
  const { number, scriptId, scriptTitle, durationMs, sentences, createdAt, bytes } = take
  const title = scripts.useItems(() => scripts.find(scriptId)?.title) ?? scriptTitle
  return {
    title: joined(number !== null && text.numbered(number), title),
    extent: joined(
      durationMs !== null && formatClock(durationMs),
      sentences !== null && text.sentences(sentences.first + 1, sentences.last + 1)
    ),
    file: joined(formats.date(createdAt), formatBytes(bytes)),
  }
}

function joined(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}
