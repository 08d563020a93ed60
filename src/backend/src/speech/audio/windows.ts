import { FRAME_SECONDS, type Activity } from './activity'
import { lengthOf, type Span } from './samples'

/** This much audio always has a first window. */
export const LOOK_AHEAD_SECONDS = 50
/** A window ends at the best pause after this share of its room. */
const EARLIEST_PAUSE = 0.65
/** With no such pause, it ends at the quietest moment after this share. */
const EARLIEST_CUT = 0.75
const PAUSE_FRAMES = 10
/** The end of a growing file may be a torn frame or the start of a word. */
const UNSETTLED_SECONDS = 1
/** After a pause this long, what came before is not kept waiting for more. */
const LONG_PAUSE_SECONDS = 4

/** The audio from 0 to `end`, of which only `spans` are worth hearing. */
export interface Window {
  spans: Span[]
  end: number
}

function quietestMoment(rise: Float32Array, { start, end }: Span): number {
  let best = { sum: Infinity, frame: 0 }
  for (let frame = Math.floor(start / FRAME_SECONDS); frame <= end / FRAME_SECONDS; frame++) {
    const sum = rise.subarray(frame - PAUSE_FRAMES, frame + PAUSE_FRAMES).reduce((a, b) => a + b, 0)
    if (sum <= best.sum) best = { sum, frame }
  }
  return best.frame * FRAME_SECONDS
}

/**
 * The first window of some audio, with at most `room` seconds to hear. Unless the audio is `final`,
 * there is none while more of it could still change the window.
 */
export function firstWindow(
  { seconds, spans, rise }: Activity,
  room: number,
  final: boolean
): Window | undefined {
  const settled = seconds - (final ? 0 : UNSETTLED_SECONDS)
  let used = 0
  let pause: { count: number; worth: number } | undefined
  for (const [index, span] of spans.entries()) {
    if (used >= room * EARLIEST_PAUSE) {
      // A long pause is likely a sentence's end, and a late one fills the window.
      const worth = Math.min(1, span.start - spans[index - 1]!.end) + used / room
      if (!pause || worth > pause.worth) pause = { count: index, worth }
    }
    if (used + lengthOf(span) > room) {
      if (pause) return { spans: spans.slice(0, pause.count), end: spans[pause.count - 1]!.end }
      const full = span.start + room - used
      if (full > settled) return undefined
      const end = quietestMoment(rise, { start: full - room * (1 - EARLIEST_CUT), end: full })
      return { spans: [...spans.slice(0, index), { start: span.start, end }], end }
    }
    used += lengthOf(span)
  }
  const quietFor = settled - (spans.at(-1)?.end ?? 0)
  if (final || quietFor >= LONG_PAUSE_SECONDS) return { spans, end: settled }
  if (seconds < LOOK_AHEAD_SECONDS) return undefined
  return { spans: spans.slice(0, -1), end: spans.at(-1)!.start }
}
