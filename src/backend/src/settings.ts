import { z } from 'zod'
import { kakaoSettingsSchema } from './features/accounts/kakao/settings'
import { minutesSettingsSchema } from './features/minutes/settings'
import { appleSettingsSchema } from './features/subscription/apple/settings'
import { websiteSettingsSchema } from './features/website/settings'
import { reasonOf } from './platform/reason'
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
export const SETTING_NAMES = settingsSchema.keyof().options

export type Environment = Record<string, string | undefined>

/** A setting that is given makes no sense without those beside it. */
const NEEDS: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  KAKAO_CLIENT_ID: ['KAKAO_CLIENT_SECRET', 'KAKAO_ADMIN_KEY'],
  KAKAO_CLIENT_SECRET: ['KAKAO_CLIENT_ID'],
  KAKAO_ADMIN_KEY: ['KAKAO_CLIENT_ID'],
  MINUTES_API_KEY: ['MINUTES_API_URL'],
  MINUTES_API_MODEL: ['MINUTES_API_URL'],
  S3_BUCKET: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  S3_ENDPOINT: ['S3_BUCKET'],
  S3_ACCESS_KEY_ID: ['S3_BUCKET'],
  S3_SECRET_ACCESS_KEY: ['S3_BUCKET'],
  SPEECH_API_KEY: ['SPEECH_API_URL'],
  SPEECH_API_MODEL: ['SPEECH_API_URL'],
}

/** Something that the operator can mend. Each problem starts with the name of its setting. */
export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(['Check these settings:', ...problems].join('\n  '))
  }
}

/** For `catch`: turns a failure at start-up into a problem with that setting. */
export function blame(setting: string, problem: string): (error: unknown) => never {
  return (error) => {
    throw new SettingsError([`${setting}: ${problem}. ${reasonOf(error)}`])
  }
}

/** Throws an error that names each missing or wrong setting. An empty one counts as missing. */
export function parseSettings<Some>(schema: z.ZodType<Some>, environment: Environment): Some {
  const given = Object.entries(environment).filter(([, value]) => value)
  const settings = schema.safeParse(Object.fromEntries(given))
  if (settings.success) return settings.data
  throw new SettingsError(
    settings.error.issues.map(({ path, message }) => {
      const name = String(path[0])
      return `${name}: ${environment[name] ? message : 'Missing'}`
    })
  )
}

export function readSettings(environment: Environment): Settings {
  const settings = parseSettings(settingsSchema, environment)
  const problems = Object.entries(NEEDS).flatMap(([given, needed]) =>
    needed
      .filter((name) => environment[given] && !environment[name])
      .map((name) => `${name}: Missing, though ${given} is set`)
  )
  if (problems.length > 0) throw new SettingsError(problems)
  return settings
}
