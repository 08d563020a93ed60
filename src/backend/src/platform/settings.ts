import { z } from 'zod'

const address = (protocol: RegExp): z.ZodURL => z.url({ protocol })

export const platformSettingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  /** Where phones and browsers reach this server. Links and QR codes start with it. */
  PUBLIC_URL: address(/^https?$/).transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** The proxies whose `X-Forwarded-For` is believed. */
  TRUSTED_PROXIES: z.string().default('loopback'),
  SMTP_URL: address(/^smtps?$/),
  MAIL_FROM: z.email(),
  FILES_DIR: z.string().default('data/files'),
  WEBSITE_DIR: z.string().default('dist/website'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
})
export type PlatformSettings = z.infer<typeof platformSettingsSchema>
