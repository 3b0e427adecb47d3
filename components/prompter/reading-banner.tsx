import { useEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useStrings } from '@/hooks/use-strings'
import { useNotices } from '@/stores/notices'
import { openPermissionSettings } from '@/stores/permissions'
import { changeSettings, useSettings } from '@/stores/settings'
import { useReading, useStudio, type StudioSnapshot } from '@/stores/studio'
import { studio } from '@/studio'

/** The one thing that the reader should know or decide just now, if there is one. */
export function ReadingBanner(): ReactElement | null {
  const { prompter: text, demo, common } = useStrings()
  const isDemo = useReading((reading) => reading.isDemo)
  const wasInterrupted = useReading((reading) => reading.wasInterrupted)
  const obstacle = useReading((reading) => reading.obstacle)
  const hasOffer = useReading((reading) => reading.offer !== null && reading.state === 'running')
  const isSilent = useStudio(({ isSilent, reading }) => isSilent && reading.state === 'running')
  const isTipDue = useSettings(
    ({ spokenCommands, hasSeenCommandsTip, followMode }) =>
      spokenCommands && !hasSeenCommandsTip && followMode !== 'fixed'
  )
  const isToasting = useNotices(({ toast }) => toast?.message === text.voiceUnavailable)
  const isWaiting = useStudio(isBeforeReading)

  if (isDemo)
    return <Banner message={demo.note} action={{ label: demo.exit, onPress: studio.exitDemo }} />
  const tryVoice = { label: text.tryVoice, onPress: studio.tryVoiceAgain }
  if (wasInterrupted)
    return <Banner message={text.interrupted} action={obstacle === 'busy' ? tryVoice : undefined} />
  if (obstacle === 'denied') {
    const action = { label: common.openSettings, onPress: openPermissionSettings }
    return <Banner message={text.obstacles.denied} action={action} />
  }
  if (obstacle === 'android-12-recording' || obstacle === 'off-while-filming')
    return <Banner message={text.obstacles[obstacle]} />
  // The banner's reason follows the toast, since a small screen has no room for both.
  if (obstacle && isToasting) return <Button {...tryVoice} style={styles.alone} />
  if (obstacle) return <Banner message={text.obstacles[obstacle]} action={tryVoice} />
  if (hasOffer) return <Button variant="primary" label={text.continueHere} onPress={studio.next} />
  if (isSilent) {
    const action = { label: text.useFixed, onPress: studio.chooseFixedScroll }
    return <Banner message={text.silence} action={action} />
  }
  return isTipDue && isWaiting ? <CommandsTip /> : null
}

/** It has been seen once it is dismissed, or the reading starts under it. */
function CommandsTip(): ReactElement {
  const text = useStrings().prompter
  const locale = useReading((reading) => reading.locale)
  useEffect(() => () => void (isBeforeReading(useStudio.getState()) || markTipSeen()), [])
  return (
    <Banner
      message={text.commandsTip(locale)}
      action={{ label: text.gotIt, onPress: markTipSeen }}
    />
  )
}

function isBeforeReading({ reading, take }: StudioSnapshot): boolean {
  return reading.state === 'idle' && take.phase === 'idle'
}

function markTipSeen(): void {
  changeSettings({ hasSeenCommandsTip: true })
}

const styles = StyleSheet.create({ alone: { alignSelf: 'flex-end' } })
