import { z } from 'zod'

export const idSchema = z.uuid().toLowerCase()
export const idParams = z.object({ id: idSchema })

/** The body of every refusal. */
export const refusalSchema = z.object({
  code: z.string(),
  /** For the user, in the language of `Accept-Language`. */
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
})
export type RefusalBody = z.infer<typeof refusalSchema>
