import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { instantSchema } from '../calendar'
import { DRAFTED_FIELDS } from '../minutes/draft'
import { processingProblemSchema, processingSchema, recordingSchema } from '../recordings/recording'
import { signatureSchema } from '../signing/signature'
import {
  contentSchema,
  differingKeys,
  documentTypeSchema,
  hasText,
  sourceSchema,
  type Content,
  type Fields,
} from './content'

export const documentStatusSchema = z.enum(['processing', 'draft', 'final'])
export type DocumentStatus = z.infer<typeof documentStatusSchema>

const photoSchema = z.object({
  id: idSchema,
  caption: z.string(),
  takenAt: instantSchema,
})
export type Photo = z.infer<typeof photoSchema>

/** A line that the AI wrote into a flat field, and where it was said. */
const evidenceSchema = z.object({
  field: z.enum(DRAFTED_FIELDS),
  text: z.string(),
  sources: z.array(sourceSchema),
  doubtful: z.boolean(),
})
export type Evidence = z.infer<typeof evidenceSchema>

/** One time that a document was made final. */
export const finalizationSchema = z.object({
  /** 1 for the first. */
  edition: z.int(),
  at: instantSchema,
  byName: z.string(),
  /** Of the snapshot. */
  sha256: z.string(),
})
export type Finalization = z.infer<typeof finalizationSchema>

/** All that a printed form shows. A snapshot holds exactly this. */
export const formSchema = contentSchema.extend({
  id: idSchema,
  /** Counts up within the organisation. `null` until the server has the document. */
  number: z.int().nullable(),
  type: documentTypeSchema,
  organizationName: z.string(),
  timeZone: z.string(),
  siteName: z.string(),
  authorName: z.string(),
  createdAt: instantSchema,
  recordedSeconds: z.number(),
  recordings: z.array(recordingSchema),
  photos: z.array(photoSchema),
  signatures: z.array(signatureSchema),
  aiDrafted: z.boolean(),
  /** Its content changed after it was first final. */
  changedAfterFinal: z.boolean(),
})
export type Form = z.infer<typeof formSchema>

export const documentSchema = formSchema.extend({
  status: documentStatusSchema,
  /** Rises with every change. An edit names the one that it was made on. */
  revision: z.int(),
  updatedAt: instantSchema,
  /** As spoken. Empty while the first recording is being processed. */
  transcript: z.string(),
  evidence: z.array(evidenceSchema),
  processing: processingSchema.nullable(),
  problem: processingProblemSchema.nullable(),
  /** The latest one, which a reopened draft keeps. */
  finalization: finalizationSchema.nullable(),
})
export type SafetyDocument = z.infer<typeof documentSchema>

/** A row of a list. */
export const documentSummarySchema = documentSchema
  .pick({
    id: true,
    type: true,
    status: true,
    siteId: true,
    siteName: true,
    date: true,
    createdAt: true,
    recordedSeconds: true,
    enteredMinutes: true,
    problem: true,
  })
  .extend({ title: z.string(), signatureCount: z.int() })
export type DocumentSummary = z.infer<typeof documentSummarySchema>

const TITLE_LENGTH = 80

/** What a list calls the document. Empty when the form is. */
export function documentTitle({ topic, workName, workSummary }: Fields): string {
  const text = [topic, workName, workSummary].map((field) => field?.trim()).find(Boolean) ?? ''
  return [...(text.split('\n', 1)[0] ?? '')].slice(0, TITLE_LENGTH).join('')
}

/** The whole minutes that a document counts for. */
export function countedMinutes(form: Pick<Form, 'enteredMinutes' | 'recordedSeconds'>): number {
  return form.enteredMinutes ?? Math.round(form.recordedSeconds / 60)
}

function hasContent({ fields, hazards, enteredMinutes }: Content): boolean {
  return (
    differingKeys({}, { fields }).length > 0 || hazards.some(hasText) || enteredMinutes !== null
  )
}

/** Such a document is deleted when its recording is discarded or too short. */
export function isEmptyDocument(form: Form): boolean {
  return !hasContent(form) && [form.recordings, form.photos, form.signatures].flat().length === 0
}
