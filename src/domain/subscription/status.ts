import { z } from 'zod'

export const subscriptionStatusSchema = z.enum(['trial', 'active', 'grace', 'expired'])
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>

export interface StoredStatus {
  subStatus: SubscriptionStatus
  /** When access ends unless a payment is reported first. */
  accessEndsAt: Date
}

/** Expiry follows from the clock, so it needs no job and no message from a store. */
export function statusAt({ subStatus, accessEndsAt }: StoredStatus, now: Date): SubscriptionStatus {
  return now >= accessEndsAt ? 'expired' : subStatus
}
