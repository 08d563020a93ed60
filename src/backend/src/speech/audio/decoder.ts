import { resolve } from 'node:path'
import { createChild, processFile, type Child } from '../../platform/child'
import { SpeechError, toSpeechError } from '../errors'
import { lengthOf, SAMPLE_RATE, type Span } from './samples'

/** Far above the longest recording that the product makes. */
const LONGEST_FILE_SECONDS = 12 * 3600
const TIME_LIMIT_SECONDS = 300
/** Measuring needs only the number of samples, so it asks for few. */
const MEASURING_RATE = 200

const FLOATS = ['-f', 'f32le']
const BYTES = ['-f', 'u8']
const HEADERLESS_MP3 = ['-b:a', '40k', '-id3v2_version', '0', '-write_xing', '0', '-f', 'mp3']
const MP3_RATE = 22_050

export interface DecodeRequest {
  file: string
  from: number
  seconds: number
  rate: number
  encoding: string[]
}

export interface Decoder {
  /** Up to `seconds` of audio from second `from` on: less at the file's end, and none past it. */
  decode(file: string, from: number, seconds: number, signal?: AbortSignal): Promise<Float32Array>
  measure(file: string, atMost?: number): Promise<number>
  clip(file: string, span: Span): Promise<Uint8Array>
  close(): Promise<void>
}

type DecodeChild = Child<DecodeRequest, Uint8Array>

function checkLength(seconds: number): number {
  if (seconds <= LONGEST_FILE_SECONDS) return seconds
  throw new SpeechError('too_long', `The audio is longer than ${LONGEST_FILE_SECONDS / 3600} hours`)
}

function ask(
  child: DecodeChild,
  request: DecodeRequest,
  signal?: AbortSignal
): Promise<Uint8Array> {
  return child.call(
    { ...request, file: resolve(request.file) },
    { limitSeconds: TIME_LIMIT_SECONDS, signal }
  )
}

export function createDecoder(): Decoder {
  const entry = processFile('decode', import.meta.url)
  // Two processes, so that measuring an hour never holds up the last window of a stopped meeting.
  const windows: DecodeChild = createChild(entry, toSpeechError)
  const errands: DecodeChild = createChild(entry, toSpeechError)
  return {
    async decode(file, from, seconds, signal) {
      checkLength(from)
      const bytes = await ask(
        windows,
        { file, from, seconds, rate: SAMPLE_RATE, encoding: FLOATS },
        signal
      )
      // The bytes lie somewhere inside a message, and a copy starts where floats can.
      return new Float32Array(bytes.slice().buffer)
    },
    async measure(file, atMost = LONGEST_FILE_SECONDS + 1) {
      const samples = await ask(errands, {
        file,
        from: 0,
        seconds: atMost + 1,
        rate: MEASURING_RATE,
        encoding: BYTES,
      })
      return checkLength(Math.min(atMost, samples.length / MEASURING_RATE))
    },
    clip: (file, span) =>
      ask(errands, {
        file,
        from: span.start,
        seconds: lengthOf(span),
        rate: MP3_RATE,
        encoding: HEADERLESS_MP3,
      }),
    async close() {
      await Promise.all([windows.close(), errands.close()])
    },
  }
}
