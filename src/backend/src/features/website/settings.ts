import { z } from 'zod'

const text = z.string().optional()
const storeLink = z.url({ protocol: /^https$/ }).optional()
const fingerprint = z
  .string()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Expected 32 hex pairs with colons')

export const websiteSettingsSchema = z.object({
  OPERATOR_NAME: text,
  OPERATOR_REPRESENTATIVE: text,
  OPERATOR_REGISTRATION_NUMBER: text,
  OPERATOR_MAIL_ORDER_NUMBER: text,
  OPERATOR_ADDRESS: text,
  OPERATOR_PHONE: text,
  OPERATOR_EMAIL: z.email().optional(),
  OPERATOR_PRIVACY_OFFICER: text,
  /** Who handles personal data for the operator, as the privacy policy should name them. */
  OPERATOR_PROCESSORS: text,
  APP_STORE_URL: storeLink,
  GOOGLE_PLAY_URL: storeLink,
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'Expected 10 capitals and digits')
    .optional(),
  /** SHA-256 fingerprints of the keys that sign the Android app. */
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim().toUpperCase()))
    .pipe(z.array(fingerprint))
    .optional(),
})
