import type { ReactElement } from 'react'
import { Choice } from '@/components/ui/choice'
import { Stepper } from '@/components/ui/stepper'
import { Toggle } from '@/components/ui/toggle'
import { RANGES, speedSettingOf } from '@/lib/model'
import { strings } from '@/lib/strings'
import { isVoiceDenied, usePermissions } from '@/stores/permissions'
import { changeSettings, useSettings } from '@/stores/settings'
import { useStudio } from '@/stores/studio'
import { studio } from '@/studio'

const text = strings.settings

export function ReadingSettings(): ReactElement {
  const { followMode, locale, mirror, landscape } = useSettings()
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
      <SettingStepper
        name={speedSettingOf(locale)}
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
  const follows = useSettings((settings) => settings.followWhileFilming)
  const percent = (share: number): string => `${Math.round(share * 100)}%`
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
