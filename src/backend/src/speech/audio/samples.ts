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
