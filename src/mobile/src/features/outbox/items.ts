import { refusalSchema } from '@musarok/domain/api/schemas'
import { contentKeySchema, type Changes } from '@musarok/domain/documents/content'
import { createDocument } from '@musarok/domain/documents/routes'
import { languageSchema } from '@musarok/domain/language'
import { closedSegmentSchema } from '@musarok/domain/recordings/routes'
import type { PhoneSignature } from '@musarok/domain/signing/submission'
import { z } from 'zod'

/** Raise it when a stored item changes shape, and convert the older ones as they are read. */
export const FORMAT_VERSION = 1

const common = z.object({
  version: z.literal(FORMAT_VERSION),
  /** Also the id of the edit, photo or recording that it carries. */
  id: z.string(),
  order: z.int(),
  /** Enough to list the document when the phone holds nothing else of it. */
  document: createDocument.body,
  /** A request went out and no answer came, so the server may have acted on it. */
  unanswered: z.boolean(),
  /** Set when the server said no. The item then waits for the user. */
  refusal: refusalSchema.optional(),
})

// Not checked against the form's limits: what the server refuses must still be read back.
const asEntered = <T>() => z.custom<T>((value) => value instanceof Object)

const segmentSchema = z.object({
  name: z.string(),
  mimeType: z.string(),
  /** The file's size when it was last looked at. */
  bytes: z.int(),
  /** How much of it the server has confirmed. */
  sent: z.int(),
})
export type Segment = z.infer<typeof segmentSchema>

/** The stored format of the queue. */
export const itemSchema = z.discriminatedUnion('kind', [
  common.extend({ kind: z.literal('create') }),
  common.extend({ kind: z.literal('deletion') }),
  common.extend({
    kind: z.literal('edit'),
    /** One field, so that a conflict holds back no other. */
    field: contentKeySchema,
    change: asEntered<Changes>(),
    /** What that field showed before, and at which revision of the server. */
    before: asEntered<Changes>(),
    baseRevision: z.int(),
  }),
  common.extend({
    kind: z.literal('photo'),
    name: z.string(),
    takenAt: z.string(),
    caption: z.string(),
  }),
  common.extend({ kind: z.literal('caption'), photoId: z.string(), caption: z.string() }),
  common.extend({ kind: z.literal('photoRemoval'), photoId: z.string() }),
  common.extend({ kind: z.literal('signature'), signature: asEntered<PhoneSignature>() }),
  common.extend({
    kind: z.literal('recording'),
    language: languageSchema,
    startedAt: z.string(),
    isImported: z.boolean(),
    seconds: z.number(),
    segments: z.array(segmentSchema),
    /** The recorder has closed the last file. */
    finished: z.boolean(),
    /** How often the server's copy did not match. */
    mismatches: z.int(),
    /** The seal that the server accepted. */
    seal: z.object({ at: z.number(), segments: z.array(closedSegmentSchema) }).optional(),
  }),
  common.extend({ kind: z.literal('discard'), recordingId: z.string() }),
])

export type Item = z.infer<typeof itemSchema>
export type ItemOf<Name extends Item['kind']> = Extract<Item, { kind: Name }>
export type DocumentHead = Item['document']

/** The files of `Files` that exist only for this item. */
export function filesOf(item: Item): { name: string; mimeType: string }[] {
  if (item.kind === 'photo') return [{ name: item.name, mimeType: 'image/jpeg' }]
  return item.kind === 'recording' ? item.segments : []
}

export function isPendingDeletion(item: Item): boolean {
  return item.kind === 'deletion' && !item.refusal
}

/** A sealed recording is with the server. Its item stays only to guard the phone's copy. */
export function isUnsent(item: Item): boolean {
  return !(item.kind === 'recording' && item.seal)
}
