import { router } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { memo, type ReactElement } from 'react'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { ListItem } from '@/components/ui/list-item'
import { formatDate } from '@/lib/format'
import type { Script } from '@/lib/model'
import { countCharacters } from '@/lib/script/limits'
import { strings } from '@/lib/strings'
import { scripts } from '@/stores/library'
import { useSettings } from '@/stores/settings'

const text = strings.library

export const ScriptItem = memo(function ScriptItem({
  script,
  onMenu,
}: {
  script: Script
  onMenu(script: Script): void
}): ReactElement {
  const { id, title, body, updatedAt } = script
  const isCurrent = useSettings((settings) => settings.currentScriptId === id)
  const toSecond = scripts.useItems((list) =>
    list.items.some((other) => other.title === title && other.id !== id)
  )
  return (
    <ListItem
      title={title}
      badge={isCurrent && <Chip variant="live" label={text.current} />}
      detail={/\S.{0,80}/u.exec(body)?.[0]}
      note={`${text.characters(countCharacters(body))} · ${formatDate(updatedAt, { toSecond })}`}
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
