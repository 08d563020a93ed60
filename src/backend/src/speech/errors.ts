/**
 * - `model_unavailable`: the model could not be downloaded, converted or loaded.
 * - `recognition_failed`: a child process or the endpoint crashed, hung or answered nonsense.
 * - `not_audio`: the file holds no sound that can be decoded. Trying again does not help.
 * - `too_long`: the file is longer than `LONGEST_FILE_SECONDS`. Trying again does not help.
 */
export type SpeechErrorCode = 'model_unavailable' | 'recognition_failed' | 'not_audio' | 'too_long'

export class SpeechError extends Error {
  override readonly name = 'SpeechError'
  readonly code: SpeechErrorCode

  constructor(code: SpeechErrorCode, message: string) {
    super(message)
    this.code = code
  }
}

/** An error's message with those of its causes: `fetch` keeps the reason in the cause. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error)
  return error.cause ? `${error.message}: ${reasonOf(error.cause)}` : error.message
}
