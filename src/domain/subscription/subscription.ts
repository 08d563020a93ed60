import { z } from 'zod'
import { instantSchema } from '../calendar'
import { TRIAL_DAYS } from '../limits'
import { seatLimit, seatsSchema } from './seats'
import { statusAt, subscriptionStatusSchema, type StoredStatus } from './status'

const DAY_MS = 86_400_000

export const subscriptionSchema = seatsSchema.extend({
  subStatus: subscriptionStatusSchema,
  trialEndsAt: instantSchema,
  /** `null` when nothing will be charged: on trial, cancelled, overdue or paid by invoice. */
  nextBillingAt: instantSchema.nullable(),
  accessEndsAt: instantSchema,
  isInvoiced: z.boolean(),
})
export type Subscription = z.infer<typeof subscriptionSchema>

/** What an organisation's row says of its subscription. */
export interface Plan extends StoredStatus {
  seatsPaid: number
  seatsPending: number | null
  nextBillingAt: Date | null
}

/** Applies what follows from the clock alone: the expiry, and a decrease whose date has come. */
export function planAt(plan: Plan, now: Date): Plan {
  const { seatsPaid, seatsPending, nextBillingAt, accessEndsAt } = plan
  const subStatus = statusAt(plan, now)
  const isDue = nextBillingAt !== null && now >= nextBillingAt
  return {
    subStatus,
    accessEndsAt,
    nextBillingAt: subStatus === 'expired' ? null : nextBillingAt,
    seatsPaid: isDue ? (seatsPending ?? seatsPaid) : seatsPaid,
    seatsPending: isDue ? null : seatsPending,
  }
}

/** A day that has begun counts. A phone's clock may be behind, hence the upper bound. */
export function trialDaysLeft(trialEndsAt: string, now: number): number {
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil((Date.parse(trialEndsAt) - now) / DAY_MS)))
}

/** Where the picker starts. A trial's spare seats are not pressed on anyone. */
export function suggestedSeats(subscription: Subscription): number {
  const { subStatus, seatsUsed } = subscription
  const isPaying = subStatus === 'active' || subStatus === 'grace'
  return isPaying ? Math.max(seatsUsed, seatLimit(subscription)) : seatsUsed
}

/** `keep` undoes a pending decrease or a cancellation. `tooFew` and `current` cannot be bought. */
type SeatChoice = 'subscribe' | 'increase' | 'decrease' | 'keep' | 'current' | 'tooFew'

export function seatChoice(subscription: Subscription, seats: number): SeatChoice {
  const { subStatus, seatsUsed, seatsPaid, seatsPending, nextBillingAt } = subscription
  if (seats < seatsUsed) return 'tooFew'
  if (subStatus !== 'active') return 'subscribe'
  if (nextBillingAt && seats === (seatsPending ?? seatsPaid)) return 'current'
  if (seats === seatsPaid) return 'keep'
  return seats > seatsPaid ? 'increase' : 'decrease'
}
