import { z } from 'zod'

export const minutesSettingsSchema = z.object({
  /** The base of an OpenAI-style API, such as http://127.0.0.1:8080/v1. Unset: the built-in writer. */
  MINUTES_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  MINUTES_API_MODEL: z.string().optional(),
  MINUTES_API_KEY: z.string().optional(),
})
export type MinutesSettings = z.infer<typeof minutesSettingsSchema>
