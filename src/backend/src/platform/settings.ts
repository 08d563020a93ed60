import { z } from 'zod'

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, abort: true, error: `Expected an address such as ${example}` })

const port = z.coerce.number().int().min(0).max(65_535)

const proxy = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected addresses, ranges, loopback, linklocal or uniquelocal'
)

export const platformSettingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/musarok'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  /** Where phones and browsers reach this server. Links and QR codes start with it. */
  PUBLIC_URL: address(/^https?$/, 'https://musarok.example')
    .transform((url) => new URL(url))
    .refine(({ pathname }) => pathname === '/', 'Expected a host with no path')
    .transform(({ origin }) => origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  /** The proxies whose `X-Forwarded-For` is believed. */
  TRUSTED_PROXIES: z
    .string()
    .default('loopback')
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(proxy)),
  /** Whether the API's process takes jobs too. */
  RUN_WORKER: z.stringbool().default(true),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.email(),
  FILES_DIR: z.string().default('data/files'),
  /** When set, files are kept there and not in `FILES_DIR`. */
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://storage.example').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  WEBSITE_DIR: z.string().default('dist/website'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
})
export type PlatformSettings = z.infer<typeof platformSettingsSchema>
