import { create } from 'zustand'
import { currentStrings } from './language'
import { log } from './log'
import { ask } from './notices'
import {
  askSystem,
  openSystemSettings,
  PERMISSIONS,
  type Permission,
  type PermissionStatus,
} from '@/device/permissions/permissions'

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
    PERMISSIONS.map((permission) => askSystem(permission, 'check', log))
  )
  usePermissions.setState(
    Object.fromEntries(PERMISSIONS.map((permission, at) => [permission, statuses[at]]))
  )
}

/** Asks for each in turn, where it is not granted yet. */
export async function requestPermissions(...wanted: Permission[]): Promise<void> {
  for (const permission of wanted) {
    if (usePermissions.getState()[permission] === 'granted') continue
    usePermissions.setState({ [permission]: await askSystem(permission, 'request', log) })
  }
}

export async function openPermissionSettings(): Promise<void> {
  if (await openSystemSettings()) return
  const { browserTitle: title, browserMessage: message } = currentStrings().settings
  await ask({ title, message })
  await refreshPermissions()
}
