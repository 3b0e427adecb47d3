import { collection } from './records'
import { scriptSchema } from '@/lib/model'

export const scriptRecords = collection('script', scriptSchema)
