import { z } from 'zod'
import { LIMITS } from '../limits'

export const idSchema = z.uuid().toLowerCase()
export const idParams = z.object({ id: idSchema })
/** Which edition or part a path names. The first is 1. */
export const ordinalParam = z.coerce.number<number>().int().min(1).max(LIMITS.highestOrdinal)

/** The body of every refusal. */
export const refusalSchema = z.object({
  code: z.string(),
  /** For the user, in the language of `Accept-Language`. */
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
})
export type RefusalBody = z.infer<typeof refusalSchema>
