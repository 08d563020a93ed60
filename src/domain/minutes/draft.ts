import type { AccidentKind } from './accidentKinds'

/** The flat fields that the AI may write. Every other field is a person's alone. */
export const DRAFTED_FIELDS = ['workSummary', 'instructions', 'topic', 'instructor'] as const
export type DraftedField = (typeof DRAFTED_FIELDS)[number]

interface Supported {
  /** Indexes of the transcript's sentences that this rests on. Never empty. */
  sentences: number[]
  /** A person should check this against the recording. */
  doubtful: boolean
}

export interface DraftLine extends Supported {
  text: string
}

export interface DraftHazard extends Supported {
  hazard: string
  /** Empty when none was said. */
  countermeasure: string
  kind: AccidentKind
}

/** What the AI drew from a transcript. For a training, `workSummary` is the content taught. */
export interface MinutesDraft {
  lines: Record<DraftedField, DraftLine[]>
  hazards: DraftHazard[]
}
