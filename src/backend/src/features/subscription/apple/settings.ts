import { z } from 'zod'

export const appleSettingsSchema = z.object({
  /** TestFlight and App Review buy in the sandbox, where nothing is charged. */
  APPLE_ACCEPT_SANDBOX: z.stringbool().default(false),
})
export type AppleSettings = z.infer<typeof appleSettingsSchema>
