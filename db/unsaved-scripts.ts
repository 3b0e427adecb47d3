import { collection } from './records'
import { unsavedScriptSchema } from '@/lib/model'

export const unsavedScriptRecords = collection('unsaved-script', unsavedScriptSchema)
