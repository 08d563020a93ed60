import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { instantSchema } from '../calendar'
import { languageSchema } from '../language'
import { subscriptionStatusSchema } from '../subscription/status'

export const roleSchema = z.enum(['supervisor', 'manager'])
export type Role = z.infer<typeof roleSchema>

const siteSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The language of its last recording. */
  spokenLanguage: languageSchema,
})
export type Site = z.infer<typeof siteSchema>

const membershipSchema = z.object({
  role: roleSchema,
  organization: z.object({
    id: idSchema,
    name: z.string(),
    timeZone: z.string(),
    subStatus: subscriptionStatusSchema,
    trialEndsAt: instantSchema,
  }),
  /** The sites that this user may work on. */
  sites: z.array(siteSchema),
})
export type Membership = z.infer<typeof membershipSchema>

/** Who is signed in. The phone keeps it, so that it opens with no network. */
export const accountSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  language: languageSchema,
  hasPassword: z.boolean(),
  /** `null` until the user creates an organisation or accepts an invite. */
  membership: membershipSchema.nullable(),
})
export type Account = z.infer<typeof accountSchema>

export const signedInSchema = z.object({ token: z.string(), account: accountSchema })
export type SignedIn = z.infer<typeof signedInSchema>
