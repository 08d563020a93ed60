/** All audio here is mono at the rate that Whisper takes. */
export const SAMPLE_RATE = 16_000

/** A part of some audio, in seconds. */
export interface Span {
  start: number
  end: number
}

export function secondsOf(samples: Float32Array): number {
  return samples.length / SAMPLE_RATE
}

export function samplesIn(samples: Float32Array, { start, end }: Span): Float32Array {
  return samples.subarray(Math.round(start * SAMPLE_RATE), Math.round(end * SAMPLE_RATE))
}

export function lengthOf({ start, end }: Span): number {
  return end - start
}

/** Loudness, as the root mean square. */
export function levelOf(samples: Float32Array): number {
  let squares = 0
  for (let index = 0; index < samples.length; index++) squares += samples[index]! * samples[index]!
  return Math.sqrt(squares / samples.length)
}

export function inTurn(...parts: Float32Array[]): Float32Array {
  const joined = new Float32Array(parts.reduce((length, part) => length + part.length, 0))
  let offset = 0
  for (const part of parts) {
    joined.set(part, offset)
    offset += part.length
  }
  return joined
}
