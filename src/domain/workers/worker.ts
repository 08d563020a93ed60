import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { calendarDateSchema } from '../calendar'
import { LIMITS } from '../limits'
import { nameSchema, textSchema } from '../text'
import { jobTypeSchema } from './jobType'

export const workerSchema = z.object({
  id: idSchema,
  name: z.string(),
  jobType: jobTypeSchema,
  employer: z.string(),
  /** Where they are on the roster or have signed. */
  sites: z.array(z.object({ id: idSchema, name: z.string() })),
  lastSignedOn: calendarDateSchema.nullable(),
  leftOn: calendarDateSchema.nullable(),
})
export type Worker = z.infer<typeof workerSchema>

/** What a manager types about a worker. */
export const workerDetailsSchema = z.object({
  name: nameSchema,
  jobType: jobTypeSchema,
  employer: textSchema(LIMITS.nameLength).trim(),
  /** Among the caller's own sites. The worker's other sites stay. */
  siteIds: z.array(idSchema).min(1, 'worker_needs_site').max(LIMITS.sitesPerOrganization),
})
export type WorkerDetails = z.infer<typeof workerDetailsSchema>

/** Picks a page of workers. */
export const workerQuerySchema = z.object({
  siteId: idSchema.optional(),
  /** A part of the name or of the employer. */
  search: textSchema(LIMITS.searchLength).default(''),
  offset: z.coerce.number<number>().int().min(0).default(0),
})

export const workerPageSchema = z.object({ total: z.int(), nextOffset: z.int().nullable() })
