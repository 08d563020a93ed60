import { resolve } from 'node:path'
import { createChild, processFile } from '../child'
import { SpeechError } from '../errors'
import { SAMPLE_RATE } from './samples'

/** Far above the longest recording that the product makes. */
const LONGEST_FILE_SECONDS = 12 * 3600
const TIME_LIMIT_SECONDS = 300
/** Measuring needs only the number of samples, so it asks for few. */
const MEASURING_RATE = 200

export interface DecodeRequest {
  file: string
  from: number
  seconds: number
  rate: number
}

export interface Decoder {
  /** Up to `seconds` of audio from second `from` on: less at the file's end, and none past it. */
  decode(file: string, from: number, seconds: number, signal?: AbortSignal): Promise<Float32Array>
  measure(file: string): Promise<number>
  close(): Promise<void>
}

function checkLength(seconds: number): number {
  if (seconds <= LONGEST_FILE_SECONDS) return seconds
  throw new SpeechError('too_long', `The audio is longer than ${LONGEST_FILE_SECONDS / 3600} hours`)
}

export function createDecoder(): Decoder {
  const child = createChild<DecodeRequest, Float32Array>(processFile('decode', import.meta.url))
  const call = (request: DecodeRequest, signal?: AbortSignal): Promise<Float32Array> =>
    child.call(
      { ...request, file: resolve(request.file) },
      { limitSeconds: TIME_LIMIT_SECONDS, signal }
    )
  return {
    decode: (file, from, seconds, signal) =>
      call({ file, from: checkLength(from), seconds, rate: SAMPLE_RATE }, signal),
    async measure(file) {
      const samples = await call({
        file,
        from: 0,
        seconds: LONGEST_FILE_SECONDS + 1,
        rate: MEASURING_RATE,
      })
      return checkLength(samples.length / MEASURING_RATE)
    },
    close: () => child.close(),
  }
}
