import { collection } from './records'
import { progressSchema } from '@/lib/model'

export const progressRecords = collection('progress', progressSchema)
