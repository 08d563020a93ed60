import { z } from 'zod'
import { kakaoSettingsSchema } from './features/accounts/kakao/settings'
import { minutesSettingsSchema } from './features/minutes/settings'
import { appleSettingsSchema } from './features/subscription/apple/settings'
import { websiteSettingsSchema } from './features/website/settings'
import { platformSettingsSchema } from './platform/settings'
import { speechSettingsSchema } from './speech/settings'

const settingsSchema = z.object({
  ...platformSettingsSchema.shape,
  ...speechSettingsSchema.shape,
  ...minutesSettingsSchema.shape,
  ...kakaoSettingsSchema.shape,
  ...appleSettingsSchema.shape,
  ...websiteSettingsSchema.shape,
})
export type Settings = z.infer<typeof settingsSchema>

type Environment = Record<string, string | undefined>

/** Throws an error that names each missing or wrong setting. An empty one counts as missing. */
export function parseSettings<Some>(schema: z.ZodType<Some>, environment: Environment): Some {
  const given = Object.entries(environment).filter(([, value]) => value)
  const settings = schema.safeParse(Object.fromEntries(given))
  if (!settings.success)
    throw new Error(`Check these settings:\n${z.prettifyError(settings.error)}`)
  return settings.data
}

export function readSettings(environment: Environment): Settings {
  return parseSettings(settingsSchema, environment)
}
