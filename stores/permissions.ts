import { create } from 'zustand'
import { ask } from './notices'
import {
  askSystem,
  openSystemSettings,
  PERMISSIONS,
  type Permission,
  type PermissionStatus,
} from '@/device/permissions/permissions'
import { strings } from '@/lib/strings'

export const usePermissions = create<Record<Permission, PermissionStatus>>(() => ({
  microphone: 'undetermined',
  speech: 'undetermined',
  camera: 'undetermined',
}))

export function isVoiceDenied({ microphone, speech } = usePermissions.getState()): boolean {
  return microphone === 'denied' || speech === 'denied'
}

export async function refreshPermissions(): Promise<void> {
  const statuses = await Promise.all(
    PERMISSIONS.map((permission) => askSystem(permission, 'check'))
  )
  usePermissions.setState(
    Object.fromEntries(PERMISSIONS.map((permission, at) => [permission, statuses[at]]))
  )
}

/** Asks for each in turn, where it is not granted yet. */
export async function requestPermissions(...wanted: Permission[]): Promise<void> {
  for (const permission of wanted) {
    if (usePermissions.getState()[permission] === 'granted') continue
    usePermissions.setState({ [permission]: await askSystem(permission, 'request') })
  }
}

export async function openPermissionSettings(): Promise<void> {
  if (await openSystemSettings()) return
  await ask({ title: strings.settings.browserTitle, message: strings.settings.browserMessage })
  await refreshPermissions()
}
