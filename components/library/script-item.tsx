import { router } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { memo, type ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { ListItem } from '@/components/ui/list-item'
import { useStrings } from '@/hooks/use-strings'
import type { Script } from '@/lib/model'
import { firstLineOf } from '@/lib/script/first-line'
import { countCharacters } from '@/lib/script/limits'
import { scripts } from '@/stores/library'
import { useSettings } from '@/stores/settings'
import { unsavedScripts } from '@/stores/unsaved-scripts'

export const ScriptItem = memo(function ScriptItem({
  script,
  onMenu,
}: {
  script: Script
  onMenu(script: Script): void
}): ReactElement {
  const strings = useStrings()
  const text = strings.library
  const { id, title, body, updatedAt } = script
  const isCurrent = useSettings((settings) => settings.currentScriptId === id)
  const toSecond = scripts.useItems((list) =>
    list.items.some((other) => other.title === title && other.id !== id)
  )
  const isUnwritten = scripts.useIsUnwritten(id)
  const hasUnsavedText = unsavedScripts.useItems(({ items }) =>
    items.some((left) => left.id === id && (left.body !== body || left.title.trim() !== title))
  )
  return (
    <ListItem
      title={title}
      badge={
        <>
          {isCurrent && <Chip variant="live" label={text.current} />}
          {(isUnwritten || hasUnsavedText) && <Chip label={text.unsaved} />}
        </>
      }
      detail={firstLineOf(body)}
      note={`${text.characters(countCharacters(body))} · ${strings.formats[toSecond ? 'dateToSecond' : 'date'](updatedAt)}`}
      onPress={() => router.push({ pathname: '/editor', params: { id } })}
      onLongPress={() => onMenu(script)}
      action={
        <Button
          size="icon"
          variant="ghost"
          icon={Ellipsis}
          label={strings.common.on(text.actions, title)}
          onPress={() => onMenu(script)}
        />
      }
    />
  )
})
