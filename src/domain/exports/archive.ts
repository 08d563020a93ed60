import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { calendarDateSchema, halfYearOf, instantSchema, monthOf, type Period } from '../calendar'

export const archiveKindSchema = z.enum(['pack', 'everything'])
export type ArchiveKind = z.infer<typeof archiveKindSchema>

export const spanSchema = z.enum(['month', 'halfYear'])
export type Span = z.infer<typeof spanSchema>

/** The month, or the half-year that holds it. */
export function periodOf(span: Span, month: string): Period {
  return span === 'month' ? monthOf(month) : halfYearOf(month)
}

export function spanOf({ start, end }: Period): Span {
  return monthOf(start).end === end ? 'month' : 'halfYear'
}

/** A zip that the server builds: an inspection pack, or the export of everything. */
export const archiveSchema = z.object({
  id: idSchema,
  /** `null` for everything. */
  pack: z
    .object({
      siteName: z.string(),
      period: z.object({ start: calendarDateSchema, end: calendarDateSchema }),
      /** The period's documents that were left out, as they were not final. */
      drafts: z.int(),
    })
    .nullable(),
  status: z.enum(['building', 'ready', 'failed']),
  /** In documents. */
  done: z.int(),
  total: z.int(),
  /** Each is a whole zip of its own. There are several only when one would be too large. */
  parts: z.array(z.object({ part: z.int(), name: z.string(), bytes: z.number() })),
  requestedAt: instantSchema,
  expiresAt: instantSchema,
})
export type Archive = z.infer<typeof archiveSchema>
export type ArchivePart = Archive['parts'][number]

export const ARCHIVE_TYPE = 'application/zip'

const POLL_MS = 1_000

/** How soon to ask for progress again. */
export function archivePollMs(archives: Archive[] = []): number | false {
  return archives.some(({ status }) => status === 'building') && POLL_MS
}

/** Rounded up to a tenth, so that a small file never shows as 0. */
export const megabytesOf = (bytes: number): number => Math.ceil((bytes / 1024 / 1024) * 10) / 10
