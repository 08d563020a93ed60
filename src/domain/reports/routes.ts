import { z } from 'zod'
import { defineRoute } from '../api/route'
import { idParams } from '../api/schemas'
import { calendarDateSchema } from '../calendar'
import { cadenceSchema } from './periods'
import { reportBodySchema, reportSchema, reportSummarySchema } from './report'

export const listReports = defineRoute({
  method: 'GET',
  path: '/reports',
  summary: "The weekly or monthly reports that cover one of the user's sites, newest first",
  access: 'member',
  query: z.object({
    cadence: cadenceSchema.default('weekly'),
    /** The `next` of the page before. */
    before: calendarDateSchema.optional(),
  }),
  response: z.object({ items: z.array(reportSummarySchema), next: calendarDateSchema.nullable() }),
})

export const previewReport = defineRoute({
  method: 'GET',
  path: '/reports/preview',
  summary: 'The report of the running week or month so far. Nothing is stored or sent',
  access: 'supervisor',
  query: z.object({ cadence: cadenceSchema }),
  response: reportBodySchema,
})

export const getReport = defineRoute({
  method: 'GET',
  path: '/reports/:id',
  summary: "A report. A manager gets their own sites' part of it",
  access: 'member',
  params: idParams,
  response: reportSchema,
})
