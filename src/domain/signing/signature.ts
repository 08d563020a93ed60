import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { instantSchema } from '../calendar'
import { jobTypeSchema } from '../workers/jobType'

/** On the attendee's own phone through the QR, or on the manager's. */
const signingMethodSchema = z.enum(['qr', 'managerPhone'])
export type SigningMethod = z.infer<typeof signingMethodSchema>

/** Why a manager should look at a signature. */
export const reviewReasonSchema = z.enum(['namesakes', 'otherSite', 'jobType'])
export type ReviewReason = z.infer<typeof reviewReasonSchema>

export const signatureSchema = z.object({
  id: idSchema,
  /** `null` until a manager has said which of several namesakes signed. */
  workerId: idSchema.nullable(),
  /** As the attendee typed it. */
  name: z.string(),
  jobType: jobTypeSchema,
  method: signingMethodSchema,
  suggestion: z.string(),
  review: reviewReasonSchema.nullable(),
  signedAt: instantSchema,
})
export type Signature = z.infer<typeof signatureSchema>
