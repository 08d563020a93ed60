import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams, idSchema } from '../api/schemas'
import { instantSchema } from '../calendar'
import { documentSchema } from '../documents/document'
import { languageSchema } from '../language'
import { LIMITS } from '../limits'
import { recordingStateSchema } from './recording'

/** Every call carries this, so whichever arrives first opens the recording. */
const recordingHeaderSchema = z.object({
  documentId: idSchema,
  language: languageSchema,
  startedAt: instantSchema.regex(/^(19|20)/),
  // A multipart field arrives as text.
  isImported: z.boolean().or(z.stringbool()).default(false),
})
export type RecordingHeader = z.infer<typeof recordingHeaderSchema> & { id: string }

const count = z.coerce.number<number>().int().min(0)

export const sendPiece = defineRoute({
  method: 'POST',
  path: '/recordings',
  summary: 'Add bytes to a segment of a recording; a whole file is the one-piece case',
  access: 'member',
  worksWhenExpired: true,
  form: recordingHeaderSchema.extend({
    id: idSchema,
    /** Counts from 0, in the order of recording. */
    segment: count.default(0),
    /** Where in the segment the piece starts. */
    offset: count.default(0),
  }),
  /** The bytes of that segment which the server holds. The next piece starts there. */
  response: z.object({ bytes: z.int() }),
})

export const closedSegmentSchema = z.object({
  segment: z.int().min(0).lt(LIMITS.segmentsPerRecording, 'recording_fragmented'),
  bytes: z.int().min(1),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
})
export type ClosedSegment = z.infer<typeof closedSegmentSchema>

export const sealRecording = defineRoute({
  method: 'POST',
  path: '/recordings/:id/seal',
  summary: "End a recording with each segment's length and SHA-256; a repeat tells its state",
  access: 'member',
  worksWhenExpired: true,
  params: idParams,
  body: recordingHeaderSchema.extend({
    segments: z.array(closedSegmentSchema).max(LIMITS.segmentsPerRecording, 'recording_fragmented'),
  }),
  response: z.object({
    state: recordingStateSchema,
    /** Segments that did not match. Send them again from byte 0, then seal again. */
    resend: z.array(z.int()),
    document: documentSchema,
  }),
})

export const discardRecording = defineRoute({
  method: 'DELETE',
  path: '/documents/:documentId/recordings/:id',
  summary: 'Discard a recording that is not stored yet, and its document if nothing else is in it',
  access: 'member',
  worksWhenExpired: true,
  params: idParams.extend({ documentId: idSchema }),
  query: z.object({
    /** `keep` when the phone still holds other work for the document. */
    ifEmpty: z.enum(['delete', 'keep']).default('delete'),
  }),
  /** `null` when the document went too. */
  response: z.object({ document: documentSchema.nullable() }),
})
