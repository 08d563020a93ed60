import type { Changes, DocumentType } from '@musarok/domain/documents/content'
import type { Language } from '@musarok/domain/language'
import { LIMITS } from '@musarok/domain/limits'

/** At or below this, the meter shows nothing and the microphone counts as deaf. */
export const FLOOR_DB = -60

export type Phase =
  'idle' | 'starting' | 'recording' | 'pausing' | 'paused' | 'resuming' | 'stopping'

export interface RecordingPlan {
  type: DocumentType
  siteId: string
  language: Language
  /** Without it, the recording gets a new document. */
  documentId?: string
  /** What was typed for the document before the start. */
  changes?: Changes
}

export type StartFailure = 'denied' | 'noSpace' | 'microphoneBusy'

/** `callOver`: the call has ended, and the system refused to give the microphone back. */
export type PauseReason = 'user' | 'call' | 'callOver' | 'microphoneBusy'

export type StopCause = 'user' | 'limit' | 'diskFull'

export interface Ending {
  documentId: string
  result: 'saved' | 'tooShort' | 'discarded'
  cause: StopCause
}

export interface Recovered {
  documentId: string
  startedAt: string
  seconds: number
}

export interface RecorderState {
  phase: Phase
  /** Of the recording under way, or else of the last one that was asked for. */
  plan: RecordingPlan | undefined
  recording: { id: string; documentId: string } | undefined
  /** Recorded time: pauses and calls do not count. */
  seconds: number
  levelDb: number
  pauseReason: PauseReason | undefined
  hearsNothing: boolean
  isSpaceLow: boolean
  startFailure: StartFailure | undefined
  /** How the last recording ended. */
  ending: Ending | undefined
  /** Found at launch, and not announced yet. */
  recovered: Recovered[]
}

export const AT_REST = {
  phase: 'idle',
  recording: undefined,
  seconds: 0,
  levelDb: FLOOR_DB,
  pauseReason: undefined,
  hearsNothing: false,
  isSpaceLow: false,
  startFailure: undefined,
  ending: undefined,
} satisfies Partial<RecorderState>

/** Whole seconds, so that elapsed and remaining time always add up to the limit. */
export function secondsLeft({ seconds }: Pick<RecorderState, 'seconds'>): number {
  return Math.max(0, LIMITS.recordingMaxSeconds - Math.floor(seconds))
}

export function isNearLimit(state: Pick<RecorderState, 'seconds'>): boolean {
  return secondsLeft(state) <= LIMITS.recordingWarningSeconds
}
