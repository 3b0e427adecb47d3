import { z } from 'zod'

export const timestamp = z.iso.datetime()
export const duration = z.number().nonnegative()
