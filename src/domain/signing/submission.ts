import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { instantSchema } from '../calendar'
import { LIMITS } from '../limits'
import { matchKey, nameSchema, textSchema } from '../text'
import { jobTypeSchema } from '../workers/jobType'
import type { Signature } from './signature'
import { PAD, strokesProblem } from './strokes'

const pointSchema = z.tuple([z.int().min(0).max(PAD.width), z.int().min(0).max(PAD.height)])

const strokesSchema = z.array(z.array(pointSchema).min(1)).superRefine((strokes, context) => {
  const problem = strokesProblem(strokes)
  if (problem) context.addIssue(problem)
})

/** What an attendee fills in. */
export const attendanceSchema = z.object({
  name: nameSchema,
  jobType: z.enum(jobTypeSchema.options, 'job_type_missing'),
  strokes: strokesSchema,
  suggestion: textSchema(LIMITS.suggestionLength).trim(),
})
export type Attendance = z.infer<typeof attendanceSchema>

const submissionSchema = attendanceSchema.extend({
  /** A repeat under the same id changes nothing. */
  id: idSchema,
  /** The answer to "same person?", once it was asked. */
  samePerson: z.boolean().optional(),
})
export type Submission = z.infer<typeof submissionSchema>

export const pageSignatureSchema = submissionSchema.extend({
  /** Random, and kept by the browser, so that namesakes are told apart tomorrow. */
  browserId: idSchema,
})
export type PageSignature = z.infer<typeof pageSignatureSchema>

export const phoneSignatureSchema = submissionSchema.extend({ signedAt: instantSchema })
export type PhoneSignature = z.infer<typeof phoneSignatureSchema>

/** The first signature under that name, about which "same person?" is asked. */
export function signatureNamed(signatures: Signature[], name: string): Signature | undefined {
  const key = matchKey(name)
  return signatures.find((signature) => matchKey(signature.name) === key)
}

/** Someone who signs again keeps the first signature, and both suggestions. */
export function joinSuggestions(first: string, second: string): string {
  return first.includes(second) ? first : `${first}\n${second}`.trim()
}

/** A document's signatures, with one that the phone has not sent yet. */
export function withSignature(signatures: Signature[], unsent: PhoneSignature): Signature[] {
  const { id, name, jobType, suggestion, signedAt } = unsent
  if (signatures.some((signature) => signature.id === id)) return signatures
  const first = unsent.samePerson && signatureNamed(signatures, name)
  if (first) {
    const merged = { ...first, suggestion: joinSuggestions(first.suggestion, suggestion) }
    return signatures.map((signature) => (signature === first ? merged : signature))
  }
  const unmatched = { method: 'managerPhone', workerId: null, review: null } as const
  return [...signatures, { id, name, jobType, suggestion, signedAt, ...unmatched }]
}
