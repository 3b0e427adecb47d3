import { collection } from './records'
import { takeSchema } from '@/lib/model'

export const takeRecords = collection('take', takeSchema)
