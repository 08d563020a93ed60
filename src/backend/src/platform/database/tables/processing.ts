import type { Language } from '@musarok/domain/language'
import type { TimedSentence } from '@musarok/domain/minutes/transcript'
import type { Processing, ProcessingProblem } from '@musarok/domain/recordings/recording'
import type { Generated, JSONColumnType, Selectable } from 'kysely'

export interface ProcessingTables {
  /** The decoded length of a segment's first `bytes`. It is 0 for what is not audio. */
  segmentLengths: { segmentId: string; bytes: number; seconds: number }
  transcripts: {
    id: string
    segmentId: string
    language: Language
    /** The site's terms, with which it is hinted. */
    terms: string[]
    heardSeconds: Generated<number>
    /** The size of the growing segment when it last held no more to hear. */
    caughtUpBytes: Generated<number>
  }
  transcriptStretches: {
    transcriptId: string
    fromSecond: number
    /** Timed from the start of the segment. */
    sentences: JSONColumnType<TimedSentence[]>
  }
  /** One row for each document whose recording has ended and whose draft is not written yet. */
  processingTasks: {
    /** New with every seal or Retry, so that a worker on the older state can change nothing. */
    id: string
    documentId: string
    orgId: string
    stage: Exclude<Processing['stage'], 'receiving'>
    progress: number | null
    /** In seconds. */
    audioLeft: number
    /** Its place in the queue: the lowest goes first. */
    load: number
    /** The seconds that its worker takes for a second of audio. */
    pace: number | null
    /** Since it last moved on. */
    attempts: number
    /** Why the transcript is not whole. */
    problem: ProcessingProblem | null
    queuedAt: Date
  }
}

export type TranscriptRow = Selectable<ProcessingTables['transcripts']>
export type TaskRow = Selectable<ProcessingTables['processingTasks']>
