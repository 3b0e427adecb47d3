import type { ReactElement } from 'react'
import { ReadingBanner } from '@/components/prompter/reading-banner'
import { Banner } from '@/components/ui/banner'
import { strings } from '@/lib/strings'
import { useCamera } from '@/stores/camera'
import { reopenCamera, useFilming } from '@/stores/filming'
import { useConversion } from '@/stores/takes'

const text = strings.camera

/** What has happened to the take comes before what has happened to the reading. */
export function CameraBanner(): ReactElement {
  const stop = useCamera((camera) => camera.stop)
  const isSaving = useFilming((filming) => filming.take.phase === 'saving')
  const isStalled = useFilming((filming) => filming.isStalled)
  const share = useConversion((conversion) => conversion.share)
  const action = { label: text.reopen, onPress: reopenCamera }
  if (isSaving) return <Banner message={text.saving(share)} />
  if (stop) return <Banner message={text.stops[stop]} action={action} />
  return isStalled ? <Banner message={text.stalled} action={action} /> : <ReadingBanner />
}
