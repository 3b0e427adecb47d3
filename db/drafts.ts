import { collection } from './records'
import { draftSchema } from '@/lib/model'

export const draftRecords = collection('draft', draftSchema)
