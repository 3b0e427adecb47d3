import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { TitleSheet } from './title-sheet'
import { Button } from '@/components/ui/button'
import { Sheet } from '@/components/ui/sheet'
import { useStrings } from '@/hooks/use-strings'
import type { Script } from '@/lib/model'
import { deleteScript, exportScript, renameScript } from '@/stores/library'
import { askToDelete } from '@/stores/notices'

export function ScriptMenu({ script, onClose }: { script: Script; onClose(): void }): ReactElement {
  const strings = useStrings()
  const text = strings.library
  const [isRenaming, setRenaming] = useState(false)

  async function remove(): Promise<void> {
    onClose()
    if (await askToDelete(text.deleteTitle, text.deleteMessage(script.title)))
      deleteScript(script.id)
  }

  if (isRenaming) {
    return (
      <TitleSheet
        heading={text.rename}
        label={strings.editor.title}
        initial={script.title}
        onSave={(title) => renameScript(script, title)}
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
