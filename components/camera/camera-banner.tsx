import type { ReactElement } from 'react'
import { ReadingBanner } from '@/components/prompter/reading-banner'
import { Banner } from '@/components/ui/banner'
import { strings } from '@/lib/strings'
import { useStudio } from '@/stores/studio'
import { studio } from '@/studio'

const text = strings.camera

/** What has happened to the take comes before what has happened to the reading. */
export function CameraBanner(): ReactElement {
  const stop = useStudio(({ cameraStop }) => cameraStop)
  const isSaving = useStudio(({ take }) => take.phase === 'saving')
  const isStalled = useStudio(({ take }) => take.phase === 'recording' && take.isStalled)
  const share = useStudio(({ conversion }) => conversion?.progress ?? 0)
  const action = { label: text.reopen, onPress: studio.reopenCamera }
  if (isSaving) return <Banner message={text.saving(share)} />
  if (stop) return <Banner message={text.stops[stop]} action={action} />
  return isStalled ? <Banner message={text.stalled} action={action} /> : <ReadingBanner />
}
