import Maximize from 'lucide-react-native/icons/maximize'
import Minimize from 'lucide-react-native/icons/minimize'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RecordButton } from './record-button'
import { useReadingControls, type Control } from '@/components/prompter/use-reading-controls'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useStrings } from '@/hooks/use-strings'
import { SPACE, STAGE } from '@/lib/theme'
import { useStudio } from '@/stores/studio'

type Props = {
  isUpright: boolean
  isFullScreen: boolean
  onFullScreen(isOn: boolean): void
}

/** The shutter between two pairs of buttons, in a row or, in landscape, an upright rail. */
export function CameraControls({ isUpright, isFullScreen, onFullScreen }: Props): ReactElement {
  const { camera: text, prompter } = useStrings()
  const phase = useStudio(({ take }) => take.phase)
  const { back, reread, run } = useReadingControls({
    start: phase === 'recording' ? prompter.start : text.rehearse,
    pause: text.pauseReading,
    resume: text.resumeReading,
    startOver: phase === 'idle' ? text.rehearse : prompter.startOver,
  })
  const pair = [styles.pair, isUpright ? styles.uprightPair : styles.flatPair]
  return (
    <View style={[styles.controls, !isUpright && styles.row]}>
      <View style={pair}>
        <Tile {...back} />
        <Tile {...reread} />
      </View>
      <RecordButton />
      <View style={pair}>
        <Tile {...run} disabled={phase !== 'idle' && phase !== 'recording'} />
        <Tile
          icon={isFullScreen ? Minimize : Maximize}
          label={isFullScreen ? text.exitFullScreen : text.fullScreen}
          onPress={() => onFullScreen(!isFullScreen)}
        />
      </View>
    </View>
  )
}

function Tile({ label, icon, ...press }: Control): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.tile} {...press}>
      <Icon icon={icon} color={STAGE.current} size={20} />
      <View style={styles.caption}>
        <Text allowFontScaling={false} style={styles.name}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  controls: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.sm - 2 },
  pair: { flex: 1, borderRadius: 18, backgroundColor: STAGE.scrim },
  flatPair: { flexDirection: 'row', height: 62, maxWidth: 164, paddingHorizontal: 2 },
  uprightPair: { width: 68, maxHeight: 128 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: SPACE.xs },
  // Room for two lines keeps the icons level, whatever the names.
  caption: { minHeight: 26, justifyContent: 'center' },
  name: { fontSize: 12, lineHeight: 13, textAlign: 'center', color: STAGE.current },
})
