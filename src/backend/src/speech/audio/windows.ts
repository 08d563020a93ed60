import { SAMPLE_RATE, secondsOf } from './samples'

export const LONGEST_WINDOW_SECONDS = 29.5
const EARLIEST_CUT_SECONDS = 21
const QUIET_SECONDS = 0.3
const STEP_SECONDS = 0.05

/** Where the first window of some audio ends: at its quietest late moment. */
export function windowEnd(samples: Float32Array): number {
  if (secondsOf(samples) <= LONGEST_WINDOW_SECONDS) return secondsOf(samples)
  let best = { energy: Infinity, end: 0 }
  for (
    let at = EARLIEST_CUT_SECONDS;
    at + QUIET_SECONDS < LONGEST_WINDOW_SECONDS;
    at += STEP_SECONDS
  ) {
    const part = samples.subarray(at * SAMPLE_RATE, (at + QUIET_SECONDS) * SAMPLE_RATE)
    const energy = part.reduce((sum, value) => sum + value * value, 0)
    if (energy <= best.energy)
      best = { energy, end: Math.round((at + QUIET_SECONDS / 2) * 100) / 100 }
  }
  return best.end
}
