import { z } from 'zod'
import { instantSchema } from '../calendar'
import { contentKeySchema } from './content'
import { finalizationSchema } from './document'

/** The actions of the audit log that a document's history shows. */
export const historyActionSchema = z.enum([
  'document.created',
  'document.drafted',
  'document.edited',
  'document.finalized',
  'document.reopened',
  'photo.added',
  'photo.captioned',
  'photo.removed',
  'signature.moved',
  'signature.voided',
])

/** One person's unbroken run of the same action is one event, at the time of the last. */
export const historyEventSchema = z.object({
  id: z.int(),
  action: historyActionSchema,
  at: instantSchema,
  /** `null` for the AI, and for an account that was deleted. */
  byName: z.string().nullable(),
  count: z.int(),
  /** What was edited or drafted. */
  fields: z.array(contentKeySchema),
  finalization: finalizationSchema.nullable(),
})
export type HistoryEvent = z.infer<typeof historyEventSchema>
