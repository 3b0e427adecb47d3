import { single } from './records'
import { settingsSchema } from '@/lib/model'

export const settingsRecord = single('settings', settingsSchema)
