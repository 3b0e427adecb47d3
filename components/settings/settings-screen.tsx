import { router } from 'expo-router'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Film from 'lucide-react-native/icons/film'
import Share from 'lucide-react-native/icons/share'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CameraSettings, ReadingSettings } from './reading-settings'
import { ScriptSample } from '@/components/script-view/script-sample'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Page } from '@/components/ui/page'
import { flex } from '@/components/ui/row'
import { Touchable } from '@/components/ui/touchable'
import { Text } from '@/components/ui/text'
import { PERMISSIONS } from '@/device/permissions/permissions'
import { parseScript } from '@/lib/script/parse'
import { strings } from '@/lib/strings'
import { RADIUS, SPACE, STAGE } from '@/lib/theme'
import { exportAllScripts, scripts } from '@/stores/library'
import { openPermissionSettings, requestPermissions, usePermissions } from '@/stores/permissions'
import { useSettings } from '@/stores/settings'

const text = strings.settings

export function SettingsScreen(): ReactElement {
  const statuses = usePermissions()
  const hasScripts = scripts.useItems((list) => list.items.length > 0)
  return (
    <Page>
      <Card title={text.reading}>
        <Preview />
        <ReadingSettings />
      </Card>
      <Card title={text.filming}>
        <CameraSettings />
      </Card>
      <Card title={text.recordings}>
        <Button icon={Film} label={strings.takes.title} onPress={() => router.push('/takes')} />
        <Button
          icon={AudioLines}
          label={strings.reference.title}
          onPress={() => router.push('/reference-audio')}
        />
      </Card>
      <Card title={text.permissions}>
        {PERMISSIONS.map((permission) => (
          <Touchable
            key={permission}
            style={styles.permission}
            // The system lists a permission only once it has been asked for.
            onPress={
              statuses[permission] === 'undetermined'
                ? () => requestPermissions(permission)
                : openPermissionSettings
            }>
            <Text style={flex.fill}>{text.permission[permission]}</Text>
            <Chip
              label={text.status[statuses[permission]]}
              variant={statuses[permission] === 'granted' ? 'calm' : 'mutedText'}
            />
          </Touchable>
        ))}
      </Card>
      <Card title={text.yourData}>
        <Text tone="mutedText">{strings.library.backupNote}</Text>
        <Button
          icon={Share}
          label={text.exportAll}
          disabled={!hasScripts}
          onPress={exportAllScripts}
        />
        <Text tone="mutedText">{text.privacy}</Text>
      </Card>
    </Page>
  )
}

function Preview(): ReactElement {
  const locale = useSettings((settings) => settings.locale)
  const script = useMemo(() => parseScript(text.preview[locale]), [locale])
  return (
    <View style={styles.preview}>
      <ScriptSample script={script} />
    </View>
  )
}

const styles = StyleSheet.create({
  preview: { height: 220, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: STAGE.ground },
  permission: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
})
