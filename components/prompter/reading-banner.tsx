import type { ReactElement } from 'react'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { strings } from '@/lib/strings'
import { giveWayToFixedScroll, tryVoiceAgain } from '@/stores/microphone'
import { openPermissionSettings } from '@/stores/permissions'
import { setDemo, useReading, withSession } from '@/stores/reading'
import { useVoice } from '@/stores/voice'

const text = strings.prompter

/** The one thing that the reader should know or decide just now, if there is one. */
export function ReadingBanner(): ReactElement | null {
  const isDemo = useReading((reading) => reading.isDemo)
  const obstacle = useReading((reading) => reading.obstacle)
  const hasOffer = useReading((reading) => reading.offer !== null && reading.state === 'running')
  const isSilent = useVoice((voice) => voice.isSilent)

  if (isDemo)
    return (
      <Banner
        message={strings.demo.note}
        action={{ label: strings.demo.exit, onPress: () => setDemo(false) }}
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
  if (obstacle === 'cannot-share' || obstacle === 'off-while-filming')
    return <Banner message={text.obstacles[obstacle]} />
  if (obstacle)
    return (
      <Banner
        message={text.obstacles[obstacle]}
        action={{ label: text.tryVoice, onPress: tryVoiceAgain }}
      />
    )
  if (hasOffer) {
    return (
      <Button
        variant="primary"
        label={text.continueHere}
        onPress={() => withSession((session) => session.continueHere())}
      />
    )
  }
  return isSilent ? (
    <Banner
      message={text.silence}
      action={{ label: text.useFixed, onPress: giveWayToFixedScroll }}
    />
  ) : null
}
