import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams, idSchema } from '../api/schemas'
import { calendarDateSchema } from '../calendar'
import { documentTypeSchema } from '../documents/content'
import { LIMITS } from '../limits'
import { reviewReasonSchema } from '../signing/signature'
import { nameSchema } from '../text'
import { jobTypeSchema } from './jobType'
import { rosterPreviewSchema, rosterRowSchema } from './roster'
import { workerDetailsSchema, workerPageSchema, workerQuerySchema, workerSchema } from './worker'

export const listWorkers = defineRoute({
  method: 'GET',
  path: '/workers',
  summary: 'The roster by name: those who are there, those who left, or both',
  access: 'member',
  query: workerQuerySchema.extend({ status: z.enum(['present', 'left']).optional() }),
  response: workerPageSchema.extend({ items: z.array(workerSchema) }),
})

export const listNamesakes = defineRoute({
  method: 'GET',
  path: '/workers/namesakes',
  summary: "The organisation's workers of one name, at any site",
  access: 'member',
  query: z.object({ name: nameSchema }),
  response: z.array(workerSchema),
})

export const enrolWorker = defineRoute({
  method: 'PUT',
  path: '/workers',
  summary: "Put a worker on the roster, under a new id or a namesake's, whose job type stays",
  access: 'member',
  body: workerDetailsSchema.extend({ id: idSchema }),
  response: workerSchema,
})

export const editWorker = defineRoute({
  method: 'PATCH',
  path: '/workers/:id',
  summary: "Change a worker's details, mark them as left, or undo that",
  access: 'member',
  params: idParams,
  body: workerDetailsSchema.extend({ hasLeft: z.boolean() }).partial(),
  response: workerSchema,
})

export const mergeWorkers = defineRoute({
  method: 'POST',
  path: '/workers/:id/merge',
  summary: "Give a duplicate's signatures and sites to this worker, and delete the duplicate",
  access: 'member',
  params: idParams,
  body: z.object({ duplicateId: idSchema }),
  response: workerSchema,
})

const flaggedSignatureSchema = z.object({
  id: idSchema,
  name: z.string(),
  review: reviewReasonSchema,
  documentId: idSchema,
  type: documentTypeSchema,
  date: calendarDateSchema,
  siteName: z.string(),
})
export type FlaggedSignature = z.infer<typeof flaggedSignatureSchema>

export const listFlaggedSignatures = defineRoute({
  method: 'GET',
  path: '/signatures/flagged',
  summary: 'The first page of signatures to check, those that hold back training hours first',
  access: 'member',
  query: workerQuerySchema.pick({ siteId: true }),
  response: z.object({ items: z.array(flaggedSignatureSchema), total: z.int() }),
})

export const previewRoster = defineRoute({
  method: 'POST',
  path: '/workers/import/preview',
  summary: 'Read an .xlsx or CSV roster, and say what importing it would do. Nothing is stored',
  access: 'member',
  form: z.object({ siteId: idSchema }),
  response: rosterPreviewSchema,
})

export const importRoster = defineRoute({
  method: 'POST',
  path: '/workers/import',
  summary: "Put the rows of a preview on a site's roster; a repeat adds nobody",
  access: 'member',
  body: z.object({
    siteId: idSchema,
    rows: z.array(rosterRowSchema.extend({ jobType: jobTypeSchema })).max(LIMITS.rosterWorkers),
  }),
  response: z.object({ added: z.int() }),
})
