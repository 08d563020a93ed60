import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams, idSchema } from '../api/schemas'
import { calendarDateSchema, instantSchema } from '../calendar'
import { documentSchema } from '../documents/document'
import { LIMITS } from '../limits'
import { textSchema } from '../text'
import { jobTypeSchema } from '../workers/jobType'
import { signatureSchema } from './signature'
import { pageSignatureSchema, phoneSignatureSchema } from './submission'

export const openSignSession = defineRoute({
  method: 'POST',
  path: '/sign-sessions',
  summary: 'Open signing for a document, or give the session that is open already',
  access: 'member',
  body: z.object({ documentId: idSchema }),
  response: z.object({ id: idSchema, url: z.string(), expiresAt: instantSchema }),
})

const sessionStateSchema = z.enum(['open', 'closed', 'expired'])
export type SessionState = z.infer<typeof sessionStateSchema>

export const listSessionSignatures = defineRoute({
  method: 'GET',
  path: '/sign-sessions/:id/signatures',
  summary: "A session's state, and all signatures of its document",
  access: 'member',
  params: idParams,
  response: z.object({
    state: sessionStateSchema,
    /** By the server's clock, since a phone's may be wrong. */
    secondsLeft: z.int(),
    /** The document's, which tells a phone whether these are newer than what it holds. */
    revision: z.int(),
    signatures: z.array(signatureSchema),
  }),
})

export const closeSignSession = defineRoute({
  method: 'POST',
  path: '/sign-sessions/:id/close',
  summary: 'End a session, so that its QR code takes no more signatures',
  access: 'member',
  worksWhenExpired: true,
  params: idParams,
})

// Any text is looked up, so that a mistyped address gets the page that says so.
const tokenParams = z.object({ token: textSchema(100) })

export const getSignPage = defineRoute({
  method: 'GET',
  path: '/s/:token',
  summary: "The attendee's sign page, whole in one answer",
  access: 'public',
  params: tokenParams,
  produces: 'text/html; charset=utf-8',
})

/** `duplicate` stores nothing: ask "same person?", and send it again with the answer. */
const signingOutcomeSchema = z.enum(['signed', 'duplicate', 'merged'])
export type SigningOutcome = z.infer<typeof signingOutcomeSchema>

export const submitSignature = defineRoute({
  method: 'POST',
  path: '/s/:token',
  summary: 'Sign from the sign page',
  access: 'public',
  params: tokenParams,
  body: pageSignatureSchema,
  response: z.object({ outcome: signingOutcomeSchema }),
})

export const addSignature = defineRoute({
  method: 'POST',
  path: '/documents/:id/signatures',
  summary: "Add a signature that was made on the manager's phone, perhaps long before",
  access: 'member',
  params: idParams,
  body: phoneSignatureSchema,
  response: documentSchema,
})

export const getSignatureImages = defineRoute({
  method: 'GET',
  path: '/documents/:id/signature-images',
  summary: 'Every drawn signature of a document and its editions, as base64 PNG by signature id',
  access: 'member',
  params: idParams,
  query: z.object({
    /** Ids with commas between them, for a phone that holds the others. */
    only: z
      .string()
      .transform((ids) => ids.split(','))
      .pipe(z.array(idSchema).max(LIMITS.pageSize))
      .optional(),
  }),
  response: z.record(z.string(), z.string()),
})

const crewMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  jobType: jobTypeSchema,
  employer: z.string(),
})
export type CrewMember = z.infer<typeof crewMemberSchema>

export const listCrew = defineRoute({
  method: 'GET',
  path: '/sites/:id/crew',
  summary: "The site's workers who have not left, and so are expected to sign",
  access: 'member',
  params: idParams,
  response: z.array(crewMemberSchema),
})

const candidateSchema = crewMemberSchema.extend({
  siteNames: z.array(z.string()),
  /** In another document. */
  lastSignedOn: calendarDateSchema.nullable(),
})
export type Candidate = z.infer<typeof candidateSchema>

export const listCandidates = defineRoute({
  method: 'GET',
  path: '/signatures/:id/candidates',
  summary: "Whose a signature may be: its worker, namesakes, then the rest of the site's crew",
  access: 'member',
  params: idParams,
  query: z.object({ search: textSchema(LIMITS.searchLength).optional() }),
  response: z.array(candidateSchema),
})

export const moveSignature = defineRoute({
  method: 'PUT',
  path: '/signatures/:id/worker',
  summary: 'Say whose a signature is, also in a final document',
  access: 'member',
  params: idParams,
  body: z.object({
    workerId: idSchema,
    /** Makes a worker under that id, with the signature's name and job type. */
    isNew: z.boolean().default(false),
  }),
  response: documentSchema,
})

export const reviewSignature = defineRoute({
  method: 'POST',
  path: '/signatures/:id/review',
  summary: "Confirm a worker from another site, or say which job type is the worker's",
  access: 'member',
  params: idParams,
  body: z.discriminatedUnion('reason', [
    z.object({ reason: z.literal('otherSite') }),
    z.object({ reason: z.literal('jobType'), jobType: jobTypeSchema }),
  ]),
  response: documentSchema,
})

export const voidSignature = defineRoute({
  method: 'DELETE',
  path: '/signatures/:id',
  summary: 'Void a signature of a draft',
  access: 'member',
  params: idParams,
  response: documentSchema,
})
