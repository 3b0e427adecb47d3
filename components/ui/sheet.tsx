import * as Dialog from '@rn-primitives/dialog'
import { PortalHost } from '@rn-primitives/portal'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from './button'
import { useAcceptTap } from './double-tap-guard'
import { flex, Row } from './row'
import { Text } from './text'
import { OnStage, usePalette } from '@/hooks/use-palette'
import { useStrings } from '@/hooks/use-strings'
import { BACKDROP, RADIUS, SPACE } from '@/lib/theme'

type Props = {
  title: string
  /** `dialog` sits in the middle. `low` leaves the top of the screen in plain view. */
  variant?: 'sheet' | 'low' | 'dialog'
  onClose(): void
  children: ReactNode
}

const HOST_ID = 'sheets'

/** Shown for as long as it is mounted. */
export function Sheet({ title, variant = 'sheet', onClose, children }: Props): ReactElement {
  return (
    <Dialog.Root open onOpenChange={onClose} style={styles.anchor}>
      <Dialog.Portal container={Platform.OS === 'web' ? document.getElementById(HOST_ID) : null}>
        <OnStage value={false}>
          <Panel title={title} variant={variant} onClose={onClose}>
            {children}
          </Panel>
        </OnStage>
      </Dialog.Portal>
    </Dialog.Root>
  )
}

/**
 * Where sheets are drawn. It is always mounted: Android tells only of changes to the keyboard, so a
 * sheet could not learn of one that is up already.
 */
export function SheetHost(): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View id={HOST_ID} style={styles.hostRoom}>
        <PortalHost />
      </View>
    </KeyboardAvoidingView>
  )
}

function Panel({ title, variant, onClose, children }: Props): ReactElement {
  const strings = useStrings()
  const accept = useAcceptTap()
  const { sheet, rule } = usePalette()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const isDialog = variant === 'dialog'
  const isAtSide = variant === 'low' && width > height
  const room = { paddingTop: top + SPACE.lg, paddingLeft: left, paddingRight: right }
  const size = {
    width: Math.min(
      width - left - right - (isDialog ? 2 * SPACE.lg : 0),
      isDialog || isAtSide ? 380 : 560
    ),
    maxHeight: variant === 'low' && !isAtSide ? height * 0.55 : height - room.paddingTop,
  }
  return (
    <View style={styles.layer}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => accept(event) && onClose()}
        style={[StyleSheet.absoluteFill, variant !== 'low' && styles.backdrop]}
      />
      <View style={[styles.room, room, isDialog && styles.middle, isAtSide && styles.side]}>
        <Dialog.Content
          aria-describedby={undefined}
          // The dialog would claim every touch, which stops the scroll view inside it.
          onStartShouldSetResponder={undefined}
          // The backdrop closes the sheet, and knows a double tap.
          onInteractOutside={(event) => event.preventDefault()}
          style={StyleSheet.flatten([
            styles.panel,
            size,
            { backgroundColor: sheet, borderColor: rule },
            isDialog && styles.rounded,
          ])}>
          <Row style={styles.header}>
            <Dialog.Title asChild>
              <Text variant="heading" numberOfLines={2} style={flex.fill}>
                {title}
              </Text>
            </Dialog.Title>
            <Button
              size="icon"
              variant="ghost"
              icon={X}
              label={strings.common.close}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.body,
              { paddingBottom: SPACE.lg + (isDialog ? 0 : bottom) },
            ]}>
            {children}
          </ScrollView>
        </Dialog.Content>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hostRoom: { flex: 1, pointerEvents: 'box-none' },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
  backdrop: { backgroundColor: BACKDROP },
  room: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  middle: { justifyContent: 'center' },
  side: { alignItems: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
  },
  rounded: { borderBottomLeftRadius: 2 * RADIUS, borderBottomRightRadius: 2 * RADIUS },
  header: { paddingLeft: SPACE.lg, padding: SPACE.sm },
  body: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
})
