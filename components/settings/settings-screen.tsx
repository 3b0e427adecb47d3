import { router } from 'expo-router'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import FileInput from 'lucide-react-native/icons/file-input'
import FileText from 'lucide-react-native/icons/file-text'
import Film from 'lucide-react-native/icons/film'
import Share from 'lucide-react-native/icons/share'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CameraSettings, ReadingSettings } from './reading-settings'
import { ScriptSample } from '@/components/script-view/script-sample'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Choice } from '@/components/ui/choice'
import { Page } from '@/components/ui/page'
import { flex } from '@/components/ui/row'
import { Touchable } from '@/components/ui/touchable'
import { Text } from '@/components/ui/text'
import { PERMISSIONS } from '@/device/permissions/permissions'
import { useStrings } from '@/hooks/use-strings'
import { parseScript } from '@/lib/script/parse'
import { RADIUS, SPACE, STAGE } from '@/lib/theme'
import { exportAllScripts, importFiles } from '@/stores/backup'
import { shareLog } from '@/stores/exports'
import { openPermissionSettings, requestPermissions, usePermissions } from '@/stores/permissions'
import { changeSettings, useSettings } from '@/stores/settings'

export function SettingsScreen(): ReactElement {
  const strings = useStrings()
  const text = strings.settings
  const language = useSettings((settings) => settings.language)
  const statuses = usePermissions()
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
      <Card title={text.interfaceLanguage}>
        <Choice
          variant="bare"
          label={text.interfaceLanguage}
          options={text.languages}
          value={language ?? 'device'}
          onChange={(value) => changeSettings({ language: value === 'device' ? null : value })}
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
        <Button icon={Share} label={text.exportAll} onPress={exportAllScripts} />
        <Button icon={FileInput} label={text.import} onPress={importFiles} />
        <Text variant="note">{text.importNote}</Text>
        <Text tone="mutedText">{text.privacy}</Text>
      </Card>
      <Card title={text.help}>
        <Button icon={FileText} label={text.shareLog} onPress={shareLog} />
        <Text variant="note">{text.logNote}</Text>
      </Card>
    </Page>
  )
}

function Preview(): ReactElement {
  const locale = useSettings((settings) => settings.locale)
  const sample = useStrings().settings.preview[locale]
  const script = useMemo(() => parseScript(sample), [sample])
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
