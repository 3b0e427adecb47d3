import type { ReactElement } from 'react'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { strings } from '@/lib/strings'
import { openPermissionSettings } from '@/stores/permissions'
import { useReading, useStudio } from '@/stores/studio'
import { studio } from '@/studio'

const text = strings.prompter

/** The one thing that the reader should know or decide just now, if there is one. */
export function ReadingBanner(): ReactElement | null {
  const isDemo = useReading((reading) => reading.isDemo)
  const obstacle = useReading((reading) => reading.obstacle)
  const hasOffer = useReading((reading) => reading.offer !== null && reading.state === 'running')
  const isSilent = useStudio(({ isSilent }) => isSilent)

  if (isDemo)
    return (
      <Banner
        message={strings.demo.note}
        action={{ label: strings.demo.exit, onPress: studio.exitDemo }}
      />
    )
  if (obstacle === 'denied') {
    return (
      <Banner
        message={text.obstacles.denied}
        action={{ label: strings.common.openSettings, onPress: openPermissionSettings }}
      />
    )
  }
  if (obstacle === 'android-12-recording' || obstacle === 'off-while-filming')
    return <Banner message={text.obstacles[obstacle]} />
  if (obstacle)
    return (
      <Banner
        message={text.obstacles[obstacle]}
        action={{ label: text.tryVoice, onPress: studio.tryVoiceAgain }}
      />
    )
  if (hasOffer) {
    return <Button variant="primary" label={text.continueHere} onPress={studio.next} />
  }
  return isSilent ? (
    <Banner
      message={text.silence}
      action={{ label: text.useFixed, onPress: studio.chooseFixedScroll }}
    />
  ) : null
}
