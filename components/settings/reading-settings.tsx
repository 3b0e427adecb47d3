import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Choice } from '@/components/ui/choice'
import { Stepper } from '@/components/ui/stepper'
import { Text } from '@/components/ui/text'
import { Toggle } from '@/components/ui/toggle'
import { useStrings } from '@/hooks/use-strings'
import { RANGES } from '@/lib/model'
import { speedSettingFor } from '@/lib/reading/running-time'
import { isVoiceDenied, usePermissions } from '@/stores/permissions'
import { changeSettings, useSettings } from '@/stores/settings'
import { useReading, useStudio } from '@/stores/studio'
import { studio } from '@/studio'

export function ReadingSettings(): ReactElement {
  const strings = useStrings()
  const text = strings.settings
  const { followMode, locale, spokenCommands, countdownSeconds, mirror, landscape } = useSettings()
  const script = useReading((reading) => reading.script)
  const isDenied = usePermissions(isVoiceDenied)
  const isFilming = useStudio(({ take }) => take.phase !== 'idle')
  return (
    <>
      <SettingStepper name="fontSize" label={text.fontSize} show={text.points} />
      <SettingStepper
        name="lineSpacing"
        label={text.lineSpacing}
        show={(value) => value.toFixed(1)}
      />
      <SettingStepper name="textWidth" label={text.textWidth} show={percent} />
      <SettingStepper
        name={speedSettingFor(script, { locale })}
        label={text.scrollSpeed}
        show={text.perMinute}
      />
      <Choice
        label={text.followMode}
        options={strings.modes}
        value={isDenied ? 'fixed' : followMode}
        disabled={isDenied ? ['voice', 'sentence'] : []}
        onChange={(mode) => {
          if (!isDenied) changeSettings({ followMode: mode })
          studio.tryVoiceAgain()
        }}
      />
      <Choice
        label={text.language}
        options={strings.locales}
        value={locale}
        onChange={(value) => changeSettings({ locale: value })}
      />
      <View>
        <Toggle
          label={text.spokenCommands}
          value={spokenCommands}
          onChange={(value) => changeSettings({ spokenCommands: value })}
        />
        <Text variant="note">{text.commands[locale]}</Text>
      </View>
      <Choice
        label={text.countdown}
        options={text.countdowns}
        value={`${countdownSeconds}`}
        onChange={(value) =>
          changeSettings({ countdownSeconds: Number(value) as typeof countdownSeconds })
        }
      />
      <Toggle
        label={text.mirror}
        value={mirror}
        onChange={(value) => changeSettings({ mirror: value })}
      />
      <Toggle
        label={text.landscape}
        value={landscape}
        disabled={isFilming}
        onChange={(value) => changeSettings({ landscape: value })}
      />
    </>
  )
}

export function CameraSettings(): ReactElement {
  const text = useStrings().settings
  const follows = useSettings((settings) => settings.followWhileFilming)
  return (
    <>
      <SettingStepper name="panelHeight" label={text.panelHeight} show={percent} />
      <SettingStepper name="panelOpacity" label={text.panelOpacity} show={percent} />
      <Toggle
        label={text.followWhileFilming}
        value={follows}
        onChange={(value) => changeSettings({ followWhileFilming: value })}
      />
    </>
  )
}

function SettingStepper({
  name,
  label,
  show,
}: {
  name: keyof typeof RANGES
  label: string
  show(value: number): string
}): ReactElement {
  const value = useSettings((settings) => settings[name])
  return (
    <Stepper
      label={label}
      value={value}
      shown={show(value)}
      range={RANGES[name]}
      onChange={(next) => changeSettings({ [name]: next })}
    />
  )
}

function percent(share: number): string {
  return `${Math.round(share * 100)}%`
}
