import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/row'
import { strings } from '@/lib/strings'

export type EditorAction = 'save' | 'saveAsNew' | 'setCurrent' | 'openPrompter'

type Props = { isStored: boolean; isCurrent: boolean; onAction(action: EditorAction): void }

const text = strings.editor

/** Memoised, so that a keystroke does not render the buttons. */
export const EditorActions = memo(function EditorActions({
  isStored,
  isCurrent,
  onAction,
}: Props): ReactElement {
  return (
    <Row variant="wrap">
      <Button style={styles.action} label={strings.common.save} onPress={() => onAction('save')} />
      <Button
        style={styles.action}
        label={text.saveAsNew}
        disabled={!isStored}
        onPress={() => onAction('saveAsNew')}
      />
      <Button
        style={styles.action}
        label={isCurrent ? text.isCurrent : text.setCurrent}
        disabled={isCurrent}
        onPress={() => onAction('setCurrent')}
      />
      <Button
        style={styles.action}
        variant="primary"
        label={text.openPrompter}
        onPress={() => onAction('openPrompter')}
      />
    </Row>
  )
})

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '45%' },
})
