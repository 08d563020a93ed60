import type { Language } from '@musarok/domain/language'
import type { Span } from './audio/samples'

export type SpeechState =
  | { status: 'idle' }
  | { status: 'downloading'; bytes: number; total: number }
  | { status: 'converting' }
  | { status: 'ready' }
  | { status: 'unavailable'; reason: string }

/** At most 30 seconds of audio, and what is known of it. */
export interface Utterance {
  samples: Float32Array
  language: Language
  terms: string[]
}

/** A word with the punctuation that follows it, timed from the utterance's start. */
export interface Word extends Span {
  text: string
  /** The mean over its tokens. */
  logProbability: number
}

/** A speech model, on this machine or behind an endpoint. */
export interface Recogniser {
  prepare(): Promise<void>
  state(): SpeechState
  recognise(utterance: Utterance, signal?: AbortSignal): Promise<Word[]>
  close(): Promise<void>
}
