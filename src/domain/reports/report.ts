import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { calendarDateSchema, instantSchema } from '../calendar'
import { languageSchema } from '../language'
import { accidentKindSchema } from '../minutes/accidentKinds'
import { findingSchema } from './finding'
import { cadenceSchema } from './periods'

const countsSchema = z.object({
  meetings: z.int(),
  trainings: z.int(),
  /** Signatures on meetings. */
  attendance: z.int(),
  hazards: z.int(),
  /** Hazards with no countermeasure. */
  unanswered: z.int(),
  missedDays: z.int(),
})
export type Counts = z.infer<typeof countsSchema>

const kindCountSchema = z.object({ kind: accidentKindSchema, count: z.int(), before: z.int() })
export type KindCount = z.infer<typeof kindCountSchema>

const siteFiguresSchema = z.object({
  id: idSchema,
  name: z.string(),
  counts: countsSchema,
  metOn: z.array(calendarDateSchema),
  missedOn: z.array(calendarDateSchema),
})
export type SiteFigures = z.infer<typeof siteFiguresSchema>

const paceSchema = z.object({
  /** Recorded hours against required ones, as on Home. */
  percent: z.int(),
  /** How much of the half-year has passed. */
  elapsedPercent: z.int(),
  isOnPace: z.boolean(),
  workers: z.int(),
  complete: z.int(),
  behind: z.int(),
})
export type Pace = z.infer<typeof paceSchema>

/** A report as one reader sees it: of all sites, or of a manager's own. */
export const reportBodySchema = z.object({
  organizationName: z.string(),
  cadence: cadenceSchema,
  start: calendarDateSchema,
  end: calendarDateSchema,
  /** The last day that it covers: `end`, unless the period is still running. */
  through: calendarDateSchema,
  /** The three findings that most need attention, or as many as there are. */
  headlines: z.array(findingSchema),
  /** The other findings, weightiest first. */
  findings: z.array(findingSchema),
  counts: countsSchema,
  /** `null` when the period before has no records. */
  before: countsSchema.nullable(),
  /** Most frequent first. */
  kinds: z.array(kindCountSchema),
  /** Those with the most missed days first. */
  sites: z.array(siteFiguresSchema),
  /** Weekdays on which no site met. They are taken for holidays. */
  daysOff: z.array(calendarDateSchema),
  /** For the half-year in which the period starts. `null` with no workers. */
  training: paceSchema.nullable(),
})
export type ReportBody = z.infer<typeof reportBodySchema>

const mailingSchema = z.object({ sent: z.int(), waiting: z.int(), undelivered: z.int() })
export type Mailing = z.infer<typeof mailingSchema>

export const reportSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  body: reportBodySchema,
  /** When its first mail went. */
  sentAt: instantSchema.nullable(),
  /** For the supervisor only. */
  mailing: mailingSchema.nullable(),
})
export type Report = z.infer<typeof reportSchema>

export const reportSummarySchema = z.object({
  ...reportSchema.pick({ id: true, mailing: true }).shape,
  ...reportBodySchema.pick({ cadence: true, start: true, end: true, counts: true }).shape,
  /** The title of its first finding. */
  headline: z.record(languageSchema, z.string()).nullable(),
})
export type ReportSummary = z.infer<typeof reportSummarySchema>

export const documentCount = ({ meetings, trainings }: Counts): number => meetings + trainings

/** Signatures per meeting, to one decimal. */
export function averageAttendance({ attendance, meetings }: Counts): number {
  return meetings === 0 ? 0 : Math.round((10 * attendance) / meetings) / 10
}
