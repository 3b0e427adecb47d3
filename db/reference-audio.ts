import { single } from './records'
import { referenceAudioSchema, unfinishedAudioSchema } from '@/lib/model'

export const referenceAudioRecord = single('reference-audio', referenceAudioSchema)

export const unfinishedAudioRecord = single('unfinished-audio', unfinishedAudioSchema)
