import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { calendarDateSchema } from '../calendar'
import { documentTypeSchema } from '../documents/content'
import { accidentKindSchema } from '../minutes/accidentKinds'

/** A document behind a finding. */
const mentionSchema = z.object({
  id: idSchema,
  type: documentTypeSchema,
  date: calendarDateSchema,
  siteName: z.string(),
  /** The hazards in question as it words them, with names masked. Empty when it is about none. */
  text: z.string(),
})

const base = z.object({
  /** How much attention it needs, from 0 to 100. */
  weight: z.number(),
  /** `null` when it is about the whole organisation. */
  siteName: z.string().nullable(),
  /** Newest first, and at most `LIMITS.mentionsPerFinding`. */
  mentions: z.array(mentionSchema),
  mentionCount: z.int(),
})

export const findingSchema = z.discriminatedUnion('type', [
  /** A site missed every working day since its last meeting, if it ever held one. */
  base.extend({
    type: z.literal('silent'),
    days: z.int(),
    lastMeeting: calendarDateSchema.nullable(),
  }),
  base.extend({ type: z.literal('missed'), dates: z.array(calendarDateSchema) }),
  /** On half of the weekdays or more, no site met. */
  base.extend({ type: z.literal('idle'), days: z.int(), weekdays: z.int() }),
  base.extend({
    type: z.literal('rising'),
    kind: accidentKindSchema,
    count: z.int(),
    before: z.int(),
  }),
  base.extend({
    type: z.literal('recurring'),
    hazard: z.string(),
    days: z.int(),
    wordings: z.int(),
  }),
  /** Hazards were raised with no countermeasure. `hazard` is the latest of them. */
  base.extend({ type: z.literal('unanswered'), count: z.int(), hazard: z.string() }),
  base.extend({
    type: z.literal('training'),
    /** Whose hours, and the first day of their half-year. */
    hours: z.object({ siteId: idSchema, halfYear: calendarDateSchema }),
    percent: z.int(),
    elapsedPercent: z.int(),
    behind: z.int(),
    workers: z.int(),
  }),
])
export type Finding = z.infer<typeof findingSchema>
export type FindingOf<Type extends Finding['type']> = Extract<Finding, { type: Type }>
