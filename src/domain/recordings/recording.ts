import { z } from 'zod'
import { idSchema } from '../api/schemas'
import { instantSchema } from '../calendar'
import { languageSchema } from '../language'

/**
 * `receiving` until the seal, `sealed` until its audio has been decoded, then `stored`, `unreadable`
 * or `tooLong`. The phone keeps its copy until it sees `stored`.
 */
export const recordingStateSchema = z.enum([
  'receiving',
  'sealed',
  'stored',
  'unreadable',
  'tooLong',
])
export type RecordingState = z.infer<typeof recordingStateSchema>

export const recordingSchema = z.object({
  id: idSchema,
  state: recordingStateSchema,
  language: languageSchema,
  startedAt: instantSchema,
  /** Then `startedAt` is the moment of the import, and not of the meeting. */
  isImported: z.boolean(),
  /** Decoded time, known once it is stored. */
  durationSec: z.number().nullable(),
})
export type Recording = z.infer<typeof recordingSchema>

export function isUnderWay({ state }: Pick<Recording, 'state'>): boolean {
  return state === 'receiving' || state === 'sealed'
}

export const processingSchema = z.object({
  stage: z.enum(['receiving', 'queued', 'preparingModel', 'transcribing', 'writing']),
  /** Of this stage, from 0 to 1. */
  progress: z.number().nullable(),
  /** 1 is next. */
  queuePosition: z.int().nullable(),
  secondsLeft: z.number().nullable(),
})
export type Processing = z.infer<typeof processingSchema>

/** Why the AI left the form empty or partial. */
export const processingProblemSchema = z.enum([
  'noSpeech',
  'audioUnreadable',
  'audioIncomplete',
  'tooLong',
  'modelUnavailable',
  'speechFailed',
  'minutesFailed',
])
export type ProcessingProblem = z.infer<typeof processingProblemSchema>
