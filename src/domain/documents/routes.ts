import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams, idSchema, ordinalParam } from '../api/schemas'
import { calendarDateSchema, instantSchema, monthSchema } from '../calendar'
import { LIMITS } from '../limits'
import { textSchema } from '../text'
import { changesSchema, documentTypeSchema, hazardRowSchema } from './content'
import { documentSchema, documentSummarySchema, finalizationSchema, formSchema } from './document'
import { historyEventSchema } from './history'

export const listDocuments = defineRoute({
  method: 'GET',
  path: '/documents',
  summary: 'List documents, newest first',
  access: 'member',
  query: z
    .object({
      type: documentTypeSchema,
      siteId: idSchema,
      month: monthSchema,
      search: textSchema(LIMITS.searchLength),
      cursor: z.string().max(LIMITS.cursorLength),
    })
    .partial(),
  response: z.object({ items: z.array(documentSummarySchema), nextCursor: z.string().nullable() }),
})

export const createDocument = defineRoute({
  method: 'PUT',
  path: '/documents',
  summary: 'Create a draft under an id made on the phone; a repeat changes nothing',
  access: 'member',
  body: z.object({
    id: idSchema,
    siteId: idSchema,
    type: documentTypeSchema,
    date: calendarDateSchema,
    createdAt: instantSchema,
  }),
  response: documentSchema,
})

export const getDocument = defineRoute({
  method: 'GET',
  path: '/documents/:id',
  summary: 'One document, with the state of its processing',
  access: 'member',
  params: idParams,
  response: documentSchema,
})

export const editDocument = defineRoute({
  method: 'PUT',
  path: '/documents/:id',
  summary: 'Change fields; refused whole if one of them changed since the base revision',
  access: 'member',
  params: idParams,
  body: z.object({
    /** A repeat of the same edit changes nothing. */
    editId: idSchema,
    baseRevision: z.int().min(0),
    changes: changesSchema,
  }),
  response: documentSchema,
})

/** The details of an `edit_conflict`: the server's values of the fields that clash. */
export const conflictSchema = z.object({ revision: z.int(), theirs: changesSchema })
export type Conflict = z.infer<typeof conflictSchema>

export const finalizeDocument = defineRoute({
  method: 'POST',
  path: '/documents/:id/finalize',
  summary: 'Lock a draft, close its signing and store its snapshot',
  access: 'member',
  params: idParams,
  response: documentSchema,
})

export const reopenDocument = defineRoute({
  method: 'POST',
  path: '/documents/:id/reopen',
  summary: 'Make a final document a draft again',
  access: 'member',
  params: idParams,
  response: documentSchema,
})

export const deleteDocument = defineRoute({
  method: 'DELETE',
  path: '/documents/:id',
  summary: 'Delete a draft with its audio, photos, signatures and snapshots',
  access: 'member',
  params: idParams,
})

const editionParams = idParams.extend({
  edition: ordinalParam,
})

export const getEdition = defineRoute({
  method: 'GET',
  path: '/documents/:id/editions/:edition',
  summary: 'A document as it was when it was made final',
  access: 'member',
  params: editionParams,
  response: z.object({ form: formSchema, finalization: finalizationSchema }),
})

export const verifyEdition = defineRoute({
  method: 'GET',
  path: '/documents/:id/editions/:edition/verification',
  summary: "Hash an edition again, with its signatures' strokes and its photos' bytes",
  access: 'member',
  params: editionParams,
  response: z.object({ intact: z.boolean() }),
})

export const getHistory = defineRoute({
  method: 'GET',
  path: '/documents/:id/history',
  summary: 'Who finalized, reopened and changed what, newest first',
  access: 'member',
  params: idParams,
  response: z.object({ events: z.array(historyEventSchema) }),
})

const earlierWordingSchema = hazardRowSchema
  .pick({ hazard: true, countermeasure: true })
  .extend({ hazardId: idSchema, date: calendarDateSchema })
export type EarlierWording = z.infer<typeof earlierWordingSchema>

export const getEarlierWordings = defineRoute({
  method: 'GET',
  path: '/documents/:id/earlier-wordings',
  summary: "How the site last finalized each of this document's hazards, where that differs",
  access: 'member',
  params: idParams,
  response: z.object({ items: z.array(earlierWordingSchema) }),
})
