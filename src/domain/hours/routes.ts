import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams, idSchema } from '../api/schemas'
import { calendarDateSchema } from '../calendar'
import { documentTypeSchema } from '../documents/content'
import { workerPageSchema, workerQuerySchema, workerSchema } from '../workers/worker'

/** Any day of the half-year. Without it, today. */
const halfYear = calendarDateSchema.optional()

/** The site picks workers. Their hours are from the whole organisation. */
const hoursFilterSchema = z.object({ halfYear, siteId: idSchema.optional() })
export type HoursFilter = z.infer<typeof hoursFilterSchema>

const progressSchema = z.object({ countedMinutes: z.int(), requiredMinutes: z.int() })
const minutesSchema = progressSchema.extend({ meetingMinutes: z.int() })

const workerHoursSchema = workerSchema
  .pick({ id: true, name: true, jobType: true, employer: true })
  .extend(minutesSchema.shape)
export type WorkerHours = z.infer<typeof workerHoursSchema>

export const getHoursSummary = defineRoute({
  method: 'GET',
  path: '/hours/summary',
  summary: "A half-year's progress of all listed workers together",
  access: 'member',
  query: hoursFilterSchema,
  response: progressSchema.extend({ workers: z.int(), complete: z.int() }),
})

export const listHours = defineRoute({
  method: 'GET',
  path: '/hours',
  summary: "Each worker's recorded hours of a half-year, furthest behind first",
  access: 'member',
  query: workerQuerySchema.extend({ halfYear }),
  response: workerPageSchema.extend({
    items: z.array(workerHoursSchema),
    /** Whatever the search. */
    summary: getHoursSummary.response,
    countsMeetingTime: z.boolean(),
  }),
})

const creditSchema = z.object({
  /** `null`, and the title empty, for a document of a site that is not the caller's. */
  documentId: idSchema.nullable(),
  documentNumber: z.int(),
  title: z.string(),
  siteName: z.string(),
  type: documentTypeSchema,
  date: calendarDateSchema,
  minutes: z.int(),
})
export type Credit = z.infer<typeof creditSchema>

export const getWorkerHours = defineRoute({
  method: 'GET',
  path: '/workers/:id/hours',
  summary: "A worker's half-year, with each final document that they signed, oldest first",
  access: 'member',
  params: idParams,
  query: z.object({ halfYear }),
  response: minutesSchema.extend({
    worker: workerSchema,
    countsMeetingTime: z.boolean(),
    credits: z.array(creditSchema),
  }),
})

export const getHoursWorkbook = defineRoute({
  method: 'GET',
  path: '/hours/workbook',
  summary: "A half-year's hours as an .xlsx file, in the language of Accept-Language",
  access: 'member',
  query: hoursFilterSchema,
  response: z.object({ name: z.string(), base64: z.string() }),
})

export const setMeetingTime = defineRoute({
  method: 'PUT',
  path: '/hours/meeting-time',
  summary: 'Say whether meeting time counts towards the hours, in every half-year',
  access: 'supervisor',
  body: z
    .object({ counts: z.boolean(), leadersAreQualified: z.boolean().default(false) })
    .refine((body) => !body.counts || body.leadersAreQualified, 'leaders_unconfirmed'),
})
