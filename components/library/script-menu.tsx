import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { TitleSheet } from './title-sheet'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import type { Script } from '@/lib/model'
import { strings } from '@/lib/strings'
import { exportScript, saveScript, scripts } from '@/stores/library'
import { askToDelete } from '@/stores/notices'

const text = strings.library

export function ScriptMenu({ script, onClose }: { script: Script; onClose(): void }): ReactElement {
  const [isRenaming, setRenaming] = useState(false)

  async function remove(): Promise<void> {
    onClose()
    if (await askToDelete(text.deleteTitle, text.deleteMessage(script.title)))
      await scripts.remove(script.id)
  }

  if (isRenaming) {
    return (
      <TitleSheet
        heading={text.rename}
        label={strings.editor.title}
        initial={script.title}
        onSave={(title) => saveScript({ ...script, title })}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet title={script.title} onClose={onClose}>
      <Button icon={Pencil} label={text.rename} onPress={() => setRenaming(true)} />
      <Button icon={Share} label={text.exportTxt} onPress={() => exportScript(script)} />
      <Button variant="danger" icon={Trash} label={strings.common.delete} onPress={remove} />
    </Sheet>
  )
}
