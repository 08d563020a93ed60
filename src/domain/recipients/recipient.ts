import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { instantSchema } from '../calendar'
import { languageSchema } from '../language'
import { cadenceSchema } from '../reports/periods'

const recipientStatusSchema = z.enum(['pending', 'confirmed', 'revoked'])
export type RecipientStatus = z.infer<typeof recipientStatusSchema>

/**
 * A mail is `queued`, and `delayed` once an attempt has failed. It ends `sent`, `refused` by the
 * mail server, `failed` when the retries are spent, or `cancelled` when it may no longer go.
 */
const deliveryStateSchema = z.enum(['queued', 'delayed', 'sent', 'refused', 'failed', 'cancelled'])
export type DeliveryState = z.infer<typeof deliveryStateSchema>
export const WAITING_STATES: DeliveryState[] = ['queued', 'delayed']
export const UNDELIVERED_STATES: DeliveryState[] = ['refused', 'failed']

export const recipientSchema = z.object({
  id: idSchema,
  email: z.string(),
  status: recipientStatusSchema,
  cadence: cadenceSchema,
  language: languageSchema,
  /** The mail that has waited longest, or else the last one. */
  mail: z
    .object({
      kind: z.enum(['confirmation', 'report']),
      state: deliveryStateSchema.exclude(['cancelled']),
      /** When it ended, or else when it was queued. */
      at: instantSchema,
    })
    .nullable(),
})
export type Recipient = z.infer<typeof recipientSchema>
export type Preferences = Pick<Recipient, 'cadence' | 'language'>

/** What the holder of a mailed link may know. */
export const consentSchema = recipientSchema
  .pick({ email: true, status: true, cadence: true })
  .extend({ organizationName: z.string() })
export type Consent = z.infer<typeof consentSchema>
