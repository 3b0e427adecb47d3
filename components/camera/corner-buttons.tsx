import { router } from 'expo-router'
import Film from 'lucide-react-native/icons/film'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { useStrings } from '@/hooks/use-strings'
import { SPACE, STAGE, TARGET } from '@/lib/theme'
import { useStudio } from '@/stores/studio'

type Props = { isHidden: boolean; children?: ReactNode; onSettings(): void }

/** The ways out of the Camera, at the two ends of a row. `children` lie between them, and stay. */
export function CornerButtons({ isHidden, children, onSettings }: Props): ReactElement {
  const { camera, takes, prompter } = useStrings()
  const isFilming = useStudio(({ take }) => take.phase !== 'idle')
  const round = { size: 'icon', variant: 'ghost', style: styles.round } as const
  return (
    <Row style={styles.row}>
      <View style={styles.corner}>
        {!isHidden && <Button {...round} icon={X} label={camera.close} onPress={router.back} />}
      </View>
      {children}
      <View style={[styles.corner, styles.end, !isFilming && styles.forTwo]}>
        {!isHidden && !isFilming && (
          <Button
            {...round}
            icon={Film}
            label={takes.title}
            onPress={() => router.push('/takes')}
          />
        )}
        {!isHidden && (
          <Button
            {...round}
            icon={SlidersHorizontal}
            label={prompter.readingSettings}
            onPress={onSettings}
          />
        )}
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, gap: SPACE.xs, pointerEvents: 'box-none' },
  corner: {
    flex: 1,
    minWidth: TARGET,
    flexDirection: 'row',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  end: { justifyContent: 'flex-end' },
  forTwo: { minWidth: 2 * TARGET + SPACE.xs },
  round: { borderRadius: 999, backgroundColor: STAGE.scrim },
})
