import { inTurn, lengthOf, levelOf, samplesIn, type Span } from './samples'

/** The loudness (root mean square) of ordinary recorded speech. */
const LEVEL = 0.06
/** How much more than its window a far voice is raised. */
const MOST_EXTRA_GAIN = 8

/** The spans of some audio one after the other, each brought to the same loudness. */
export function joinSpans(samples: Float32Array, spans: Span[]): Float32Array {
  const parts = spans.map((span) => samplesIn(samples, span))
  const levels = parts.map(levelOf)
  const lowestLevel = Math.max(...levels) / MOST_EXTRA_GAIN
  const raised = parts.map((part, index) => {
    const gain = LEVEL / Math.max(levels[index]!, lowestLevel)
    return part.map((sample) => sample * gain)
  })
  return inTurn(...raised)
}

/** Where a word of joined audio lies in the audio that the spans came from. */
export function sourceSpan(spans: Span[], word: Span): Span {
  // A word has no pause inside, so all of it goes to the span that holds its middle.
  let index = 0
  let offset = 0
  while (
    index < spans.length - 1 &&
    offset + lengthOf(spans[index]!) < (word.start + word.end) / 2
  ) {
    offset += lengthOf(spans[index++]!)
  }
  const { start, end } = spans[index]!
  const place = (second: number): number => Math.min(end, start + Math.max(0, second - offset))
  return { start: place(word.start), end: place(word.end) }
}
