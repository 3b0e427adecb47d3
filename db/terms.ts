import { collection } from './records'
import { termSchema } from '@/lib/model'

export const termRecords = collection('term', termSchema)
