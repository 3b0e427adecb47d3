import { single } from './records'
import { referenceAudioSchema } from '@/lib/model'

export const referenceAudioRecord = single('reference-audio', referenceAudioSchema)
