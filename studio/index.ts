import { createStudio } from './create-studio'
import { DEVICE_PARTS } from './device-parts'

export const studio = createStudio(DEVICE_PARTS)
