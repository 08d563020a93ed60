import type { Failure } from '../platform/child'

/**
 * - `model_unavailable`: the model could not be downloaded, converted or loaded.
 * - `recognition_failed`: a child process or the endpoint crashed, hung or answered nonsense.
 * - `not_audio`: the file holds no sound that can be decoded. Trying again does not help.
 * - `too_long`: the file is longer than `LONGEST_FILE_SECONDS`. Trying again does not help.
 */
const CODES = ['model_unavailable', 'recognition_failed', 'not_audio', 'too_long'] as const
export type SpeechErrorCode = (typeof CODES)[number]

export class SpeechError extends Error {
  override readonly name = 'SpeechError'
  readonly code: SpeechErrorCode

  constructor(code: SpeechErrorCode, message: string) {
    super(message)
    this.code = code
  }
}

/** A child process's failure: the `SpeechError` that it threw, or else a crash or a hang. */
export function toSpeechError({ code, message }: Failure): SpeechError {
  return new SpeechError(CODES.find((known) => known === code) ?? 'recognition_failed', message)
}
