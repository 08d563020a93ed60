import { z } from 'zod'
import { accountSchema } from '../accounts/account'
import { defineRoute } from '../api/route'
import { LIMITS } from '../limits'
import { subscriptionSchema } from './subscription'

const signedSchema = z.string().max(LIMITS.storeProofLength, 'purchase_unverified')

export const getSubscription = defineRoute({
  method: 'GET',
  path: '/subscription',
  summary: "The organisation's subscription and seats",
  access: 'supervisor',
  response: subscriptionSchema,
})

export const sendProof = defineRoute({
  method: 'POST',
  path: '/subscription/proofs',
  summary: 'Hand in what a store has signed. The server reads seats and dates from it',
  access: 'supervisor',
  worksWhenExpired: true,
  body: z.object({ store: z.string().max(LIMITS.nameLength), signed: signedSchema }),
  response: z.object({
    /** False for a proof that came before, or that a later one has replaced. */
    changed: z.boolean(),
    account: accountSchema,
  }),
})

export const notifyFromApple = defineRoute({
  method: 'POST',
  path: '/subscription/notifications/apple',
  summary: 'Where the App Store sends its server notifications (version 2)',
  access: 'public',
  body: z.object({ signedPayload: signedSchema }),
})
