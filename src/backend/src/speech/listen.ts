import { findActivity, FRAME_SECONDS, RISE_DB } from './audio/activity'
import { lengthOf, samplesIn, secondsOf, type Span } from './audio/samples'
import { collapseLoops } from './loops'
import type { Recogniser, Utterance, Word } from './recogniser'

const SHORTEST_GAP_SECONDS = 2
const LEAST_SOUND_SECONDS = 1.2

const textOf = (words: Word[]): string => words.map(({ text }) => text).join(' ')

/** The stretches between words that are long and lively enough to hold a sentence. */
function unexplained(samples: Float32Array, words: Word[]): Span[] {
  const ends = [0, ...words.map(({ end }) => end)]
  return ends
    .map((start, index) => ({ start, end: words[index]?.start ?? secondsOf(samples) }))
    .filter((gap) => lengthOf(gap) >= SHORTEST_GAP_SECONDS)
    .filter((gap) => {
      const sounding = findActivity(samplesIn(samples, gap)).rise.filter((rise) => rise >= RISE_DB)
      return sounding.length * FRAME_SECONDS >= LEAST_SOUND_SECONDS
    })
}

/**
 * The words of one window. A recogniser may end early, skip a sentence or fall into a loop, which
 * all leave sound with no words. Such a gap is tried once more, alone and without the terms.
 */
export async function listen(
  recogniser: Pick<Recogniser, 'recognise'>,
  utterance: Utterance,
  signal?: AbortSignal
): Promise<Word[]> {
  const words = collapseLoops(await recogniser.recognise(utterance, signal))
  const wouldBeTheSame = words.length === 0 && utterance.terms.length === 0
  if (wouldBeTheSame) return words

  for (const gap of unexplained(utterance.samples, words)) {
    const again = { ...utterance, samples: samplesIn(utterance.samples, gap), terms: [] }
    const found = collapseLoops(await recogniser.recognise(again, signal))
    // One word does not explain that much sound: it is a grunt read into a noise.
    if (found.length < 2) continue
    const loopsAgain = textOf(words.filter(({ end }) => end <= gap.start)).endsWith(textOf(found))
    if (loopsAgain) continue
    words.push(
      ...found.map((word) => ({
        ...word,
        start: gap.start + word.start,
        end: gap.start + word.end,
      }))
    )
  }
  return words.sort((a, b) => a.start - b.start)
}
