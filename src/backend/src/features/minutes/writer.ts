import type { DocumentType } from '@musarok/domain/documents/content'
import type { Language } from '@musarok/domain/language'
import type { MinutesDraft } from '@musarok/domain/minutes/draft'

export interface HeardSentence {
  text: string
  doubtful: boolean
}

export interface MinutesRequest {
  type: DocumentType
  language: Language
  sentences: HeardSentence[]
  /** The site's own terms: a misheard word that sounds like one is written as that term. */
  terms?: string[]
  signal?: AbortSignal
}

export interface MinutesWriter {
  /** Does the slow part of starting now, so that the first form is as quick as the rest. */
  prepare(languages?: readonly Language[]): Promise<void>
  /** Rejects with a `MinutesError`, or with the signal's reason when it is aborted. */
  write(request: MinutesRequest): Promise<MinutesDraft>
}

export type MinutesErrorCode =
  'minutes_unreachable' | 'minutes_timed_out' | 'minutes_refused' | 'minutes_bad_answer'

export class MinutesError extends Error {
  readonly code: MinutesErrorCode

  constructor(code: MinutesErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.code = code
  }
}
