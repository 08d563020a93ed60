import { APP_ID } from '@musarok/domain/brand'
import type { Payment, Renewal } from '@musarok/domain/subscription/events'
import { seatsOfProduct } from '@musarok/domain/subscription/products'
import { seatCountSchema } from '@musarok/domain/subscription/seats'
import { z } from 'zod'

export const APPLE = 'apple'

const productSeats = z.string().transform(seatsOfProduct).pipe(seatCountSchema)

const transactionSchema = z.object({
  bundleId: z.literal(APP_ID),
  // A family member's copy would let one payment serve a second organisation.
  inAppOwnershipType: z.literal('PURCHASED'),
  originalTransactionId: z.string(),
  transactionId: z.string(),
  appAccountToken: z.guid().toLowerCase().optional(),
  productId: productSeats,
  signedDate: z.number(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
})

/** It has no bundle id. It counts only beside a transaction of ours with the same original id. */
const renewalInfoSchema = z.object({
  originalTransactionId: z.string(),
  autoRenewProductId: productSeats,
  autoRenewStatus: z.literal([0, 1]),
  isInBillingRetryPeriod: z.boolean().optional(),
  gracePeriodExpiresDate: z.number().optional(),
  signedDate: z.number(),
})

export const notificationSchema = z.object({
  data: z
    .object({
      bundleId: z.literal(APP_ID),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
})

export function paymentOf(payload: object): Payment {
  const transaction = transactionSchema.parse(payload)
  return {
    kind: 'payment',
    store: APPLE,
    purchaseId: transaction.originalTransactionId,
    paymentId: transaction.transactionId,
    buyerId: transaction.appAccountToken ?? null,
    signedAt: transaction.signedDate,
    seats: transaction.productId,
    startsAt: transaction.purchaseDate,
    endsAt: transaction.expiresDate,
    refundedAt: transaction.revocationDate ?? null,
  }
}

export function renewalOf(payload: object): Renewal {
  const info = renewalInfoSchema.parse(payload)
  const whileOn = info.isInBillingRetryPeriod ? 'overdue' : 'renews'
  return {
    kind: 'renewal',
    store: APPLE,
    purchaseId: info.originalTransactionId,
    signedAt: info.signedDate,
    nextSeats: info.autoRenewProductId,
    outlook: info.autoRenewStatus === 1 ? whileOn : 'cancelled',
    graceEndsAt: info.gracePeriodExpiresDate ?? null,
  }
}
