import { createApiRecogniser } from './apiRecogniser'
import { createDecoder } from './audio/decoder'
import type { Span } from './audio/samples'
import type { SpeechState } from './recogniser'
import type { SpeechSettings } from './settings'
import { transcribe, type Stretch, type TranscribeRequest } from './transcribe'
import { createLocalRecogniser } from './whisper/localRecogniser'

export type { SpeechState, Stretch, TranscribeRequest }

/**
 * Audio to timed text. Decoding and the model run in child processes, which start when first
 * needed, stay loaded, and start again after a crash or a hang. Calls may overlap: they take turns
 * window by window. Failures are `SpeechError`s, and an aborted call rejects with its signal's reason.
 */
export interface Speech {
  /**
   * Downloads, verifies, converts and loads the model, as far as that is still to do. It rejects
   * with `model_unavailable`, and may then be called again. Processes that share the cache folder
   * download once between them.
   */
  prepare(): Promise<void>
  /** How far `prepare` has come. */
  state(): SpeechState
  /** The seconds of audio in a file, counted by decoding up to `atMost`. It needs no model. */
  measure(file: string, atMost?: number): Promise<number>
  /** A part of a file as MP3 with no header, so that clips can be joined. It needs no model. */
  clip(file: string, span: Span): Promise<Uint8Array>
  /**
   * Yields stretches that follow each other without a gap from `request.from` on; one with no
   * speech has no sentences. Of a complete file, the last stretch ends at the decoded length. Of a
   * growing file only settled windows come, perhaps none. The caller may stop after any stretch,
   * and resume at its `to`. It prepares the model if that has not happened yet.
   */
  transcribe(request: TranscribeRequest): AsyncIterable<Stretch>
  /** Ends the child processes and any download, for good. A pending `prepare` then just resolves. */
  close(): Promise<void>
}

export function createSpeech(settings: SpeechSettings): Speech {
  const decoder = createDecoder()
  const { SPEECH_API_URL: url, SPEECH_API_MODEL: model, SPEECH_API_KEY: key } = settings
  const recogniser = url
    ? createApiRecogniser({ url, model, key })
    : createLocalRecogniser(settings)
  return {
    prepare: () => recogniser.prepare(),
    state: () => recogniser.state(),
    measure: (file, atMost) => decoder.measure(file, atMost),
    clip: (file, span) => decoder.clip(file, span),
    transcribe: (request) => transcribe(decoder, recogniser, request),
    async close() {
      await Promise.all([decoder.close(), recogniser.close()])
    },
  }
}
