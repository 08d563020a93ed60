import fc from 'fast-check'
import { expect, test } from 'vitest'
import { FRAME_SECONDS } from './activity'
import { lengthOf, type Span } from './samples'
import { firstWindow, LOOK_AHEAD_SECONDS } from './windows'

const ROOM = 28
const total = (spans: Span[]) => spans.reduce((sum, span) => sum + lengthOf(span), 0)
const upTo = (spans: Span[], end: number) =>
  spans
    .filter(({ start }) => start < end)
    .map((span) => ({ ...span, end: Math.min(span.end, end) }))

/** Pauses and talk in turn, counted in frames. */
function activityOf(turns: [number, number][], mostFrames: number) {
  let frame = 0
  const all = turns.map(([pause, talk]) => ({
    start: (frame += pause) * FRAME_SECONDS,
    end: (frame += talk) * FRAME_SECONDS,
  }))
  const seconds = Math.min(mostFrames * FRAME_SECONDS, LOOK_AHEAD_SECONDS)
  // Ever louder, so that a cut comes as early as it may.
  return {
    seconds,
    spans: upTo(all, seconds),
    rise: new Float32Array(mostFrames).map((_, index) => index),
  }
}

test('a window gets on, fits its room, and holds all speech before its end in parts that are not empty', () => {
  const frames = (max: number) => fc.integer({ min: 1, max })
  fc.assert(
    fc.property(
      fc.array(fc.tuple(frames(400), frames(1600))),
      frames(4000),
      fc.boolean(),
      (turns, length, final) => {
        const activity = activityOf(turns, length)
        const window = firstWindow(activity, ROOM, final)
        if (!window) return !final && activity.seconds < LOOK_AHEAD_SECONDS
        expect(window.end).toBeGreaterThan(0)
        expect(window.end).toBeLessThanOrEqual(activity.seconds)
        expect(window.spans).toEqual(upTo(activity.spans, window.end))
        return total(window.spans) < ROOM + FRAME_SECONDS
      }
    ),
    {
      numRuns: 500,
      examples: [
        [
          [
            [1, 1049],
            [50, 900],
          ],
          2500,
          true,
        ],
      ],
    }
  )
})

test('ends at a long pause rather than a short one', () => {
  const activity = activityOf(
    [
      [1, 1100],
      [60, 200],
      [5, 600],
    ],
    2500
  )
  expect(firstWindow(activity, ROOM, true)?.end).toBeCloseTo(22.02)
})
