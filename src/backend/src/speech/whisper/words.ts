import type { Word } from '../recogniser'
import { endsSentence } from '../sentences'
import { align, FRAMES_PER_SECOND, LEAST_FOCUS, type Moment } from './alignment'
import type { ChosenToken } from './search'

/** A token's moment lies a little after its sound begins. */
const LEAD_SECONDS = 0.1
const TRAIL_SECONDS = 0.4
/** Fewer unheard tokens inside a sentence are kept: one of them may be its "not". */
const FEWEST_MADE_UP_TOKENS = 6
/** A clank can draw some attention. Audio with any speech in it has a token of this focus. */
const CLEAR_FOCUS = 0.35

interface AlignedWord extends Word {
  tokens: number
  heard: boolean
}

type Decode = (tokens: number[]) => string

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length

/** Splits a list in front of each item that `starts` a new group. */
function groups<Item>(items: Item[], starts: (item: Item, previous: Item) => boolean): Item[][] {
  const result: Item[][] = []
  items.forEach((item, index) => {
    if (index === 0 || starts(item, items[index - 1]!)) result.push([])
    result.at(-1)!.push(item)
  })
  return result
}

function wordOf(tokens: (ChosenToken & Moment)[], decode: Decode): AlignedWord {
  // At a punctuation mark the decoder already listens to the next word.
  const sounded = tokens.filter(
    ({ token }, index) => index === 0 || !/^\p{P}+$/u.test(decode([token]))
  )
  return {
    // A Hangul syllable can span tokens, so a word is decoded whole.
    text: decode(tokens.map(({ token }) => token))
      .replaceAll('\uFFFD', '')
      .trim(),
    start: Math.max(0, sounded[0]!.frame / FRAMES_PER_SECOND - LEAD_SECONDS),
    end: sounded.at(-1)!.frame / FRAMES_PER_SECOND + TRAIL_SECONDS,
    logProbability: mean(sounded.map(({ logProbability }) => logProbability)),
    tokens: tokens.length,
    heard: mean(sounded.map(({ focus }) => focus)) >= LEAST_FOCUS,
  }
}

/** The timed words of a text, without those that the audio does not bear out. */
export function wordsOf(chosen: ChosenToken[], decode: Decode): Word[] {
  const moments = align(chosen.map(({ attention }) => attention))
  if (moments.every(({ focus }) => focus < CLEAR_FOCUS)) return []
  const tokens = chosen.map((token, index) => ({ ...token, ...moments[index]! }))
  const words = groups(tokens, ({ token }) => decode([token]).startsWith(' ')).map((word) =>
    wordOf(word, decode)
  )
  const runs = groups(words, (word, previous) => word.heard !== previous.heard)
  const breaksAfter = (index: number): boolean =>
    index < 0 || index === runs.length - 1 || endsSentence(runs[index]!.at(-1)!.text)
  function isMadeUp(run: AlignedWord[], index: number): boolean {
    const long = run.reduce((count, word) => count + word.tokens, 0) >= FEWEST_MADE_UP_TOKENS
    return !run[0]!.heard && (long || (breaksAfter(index - 1) && breaksAfter(index)))
  }
  return runs
    .filter((run, index) => !isMadeUp(run, index))
    .flat()
    .filter(({ text }) => text)
    .map(({ text, start, end, logProbability }) => ({ text, start, end, logProbability }))
}
