import { LEAST_FOCUS, peakOf } from './alignment'

const BEAMS = 4
/** A text this far behind the best, in log-probability, is given up. So clear speech runs few beams. */
const MARGIN = 3
/** Earned by each token that gets further in the audio, so that skipping words does not pay. */
const REWARD = 0.3
/** Texts that end in the same tokens go on alike, so only the best of them keeps a beam. */
const SAME_ENDING = 3
/** A text that gets no further in the audio for this many tokens is a loop, or made up. */
const MOST_STALLED = 10

/** What the decoder expects after some text. */
export interface Prediction {
  /** One for each token of the vocabulary. */
  logits: Float32Array
  /** Where in the audio it listens, in steps of 20 ms. */
  attention: Float32Array
  /** Where the decoder keeps that text. */
  slots: number[]
}

export type Step = (choices: { token: number; after: Prediction }[]) => Promise<Prediction[]>

export interface ChosenToken {
  token: number
  logProbability: number
  attention: Float32Array
}

interface Path {
  tokens: ChosenToken[]
  score: number
  /** The frame that the last token rests on, or -1. */
  frame: number
  /** The furthest frame that two tokens in a row have come to. */
  reached: number
  stalled: number
}

interface Candidate extends Path {
  token: number
  after: Prediction
}

interface Search {
  first: Prediction
  step: Step
  /** The token behind each logit. The first ends the text. */
  vocabulary: number[]
  mostTokens: number
  signal: AbortSignal
}

/** The indexes and log-probabilities of the logits that come near the largest. */
function likely(logits: Float32Array): { index: number; logProbability: number }[] {
  let largest = -Infinity
  for (let index = 0; index < logits.length; index++)
    if (logits[index]! > largest) largest = logits[index]!
  let sum = 0
  const near: number[] = []
  for (let index = 0; index < logits.length; index++) {
    sum += Math.exp(logits[index]! - largest)
    if (logits[index]! > largest - MARGIN) near.push(index)
  }
  return near
    .map((index) => ({ index, logProbability: logits[index]! - largest - Math.log(sum) }))
    .sort((a, b) => b.logProbability - a.logProbability)
    .slice(0, BEAMS)
}

function continuations(path: Path, after: Prediction, vocabulary: number[]): Candidate[] {
  const { attention } = after
  const peak = peakOf(attention)
  const frame = peak.focus >= LEAST_FOCUS ? peak.frame : -1
  const reached = Math.max(path.reached, Math.min(path.frame, frame))
  const stalled = reached > path.reached ? 0 : path.stalled + 1
  const reward = frame > path.reached ? REWARD : 0
  // A short text has fewer chances to lose probability, so it would beat a long one in noise. It may
  // end only where that is its likeliest step, and not before it has begun.
  if (path.tokens.length === 0) after.logits[0] = -Infinity
  const steps = likely(after.logits).filter(({ index }, rank) => index > 0 || rank === 0)
  return steps.map(({ index, logProbability }) => {
    const token = vocabulary[index]!
    const tokens =
      index === 0 ? path.tokens : [...path.tokens, { token, logProbability, attention }]
    return {
      token,
      after,
      tokens,
      frame,
      reached,
      stalled,
      score: path.score + logProbability + reward,
    }
  })
}

function withDistinctEndings(candidates: Candidate[]): Candidate[] {
  const endings = candidates.map(({ tokens }) =>
    tokens
      .slice(-SAME_ENDING)
      .map(({ token }) => token)
      .join()
  )
  return candidates.filter((_, index) => endings.indexOf(endings[index]!) === index)
}

/** A beam search for the most probable text. */
export async function search({
  first,
  step,
  vocabulary,
  mostTokens,
  signal,
}: Search): Promise<ChosenToken[]> {
  const isOver = ({ token, tokens, stalled }: Candidate): boolean =>
    token === vocabulary[0] || tokens.length >= mostTokens || stalled >= MOST_STALLED
  let paths: Path[] = [{ tokens: [], score: 0, frame: -1, reached: -1, stalled: 0 }]
  let predictions = [first]
  let best: Pick<Path, 'tokens' | 'score'> = { tokens: [], score: -Infinity }
  for (;;) {
    const candidates = paths
      .flatMap((path, beam) => continuations(path, predictions[beam]!, vocabulary))
      .sort((a, b) => b.score - a.score)
    best = candidates.find((candidate) => isOver(candidate) && candidate.score > best.score) ?? best
    const floor = Math.max(best.score, candidates[0]!.score) - MARGIN
    const open = candidates.filter((candidate) => !isOver(candidate) && candidate.score > floor)
    const beams = withDistinctEndings(open).slice(0, BEAMS)
    if (beams.length === 0) return best.tokens
    signal.throwIfAborted()
    paths = beams
    predictions = await step(beams)
  }
}
