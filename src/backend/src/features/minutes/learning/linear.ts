import { setImmediate } from 'node:timers/promises'

/** Features are hashed to rows of a weight table, so a model needs no vocabulary. */
export type Features = Int32Array

export interface Linear {
  outputs: number
  /** One row of `outputs` weights for each hashed feature. The number of rows is a power of two. */
  weights: Float32Array
}

export interface Schedule {
  /** The table has 2 to this power rows. */
  bits: number
  epochs: number
  rate: number
  /** The share of features hidden at each step, so that no single word decides. */
  dropout: number
}

export function hashed(names: string[]): Features {
  const hashes = new Int32Array(names.length)
  names.forEach((name, place) => {
    let hash = 0x811c9dc5
    for (let index = 0; index < name.length; index++) {
      hash = Math.imul(hash ^ name.charCodeAt(index), 0x01000193)
    }
    hashes[place] = (hash ^ (hash >>> 15)) & 0x3fffffff
  })
  let count = 0
  for (const hash of hashes.sort())
    if (count === 0 || hash !== hashes[count - 1]) hashes[count++] = hash
  return hashes.subarray(0, count)
}

/** A seeded generator in [0, 1): the same corpus always trains the same weights. */
export function seededRandom(seed: number): () => number {
  let state = seed
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32
}

export function shuffled<Item>(items: Item[], random: () => number): Item[] {
  const placed = items.map((item) => ({ item, place: random() }))
  return placed.sort((a, b) => a.place - b.place).map(({ item }) => item)
}

export function scoresOf({ outputs, weights }: Linear, features: Features): number[] {
  const mask = weights.length / outputs - 1
  const scores = new Array<number>(outputs).fill(0)
  for (const feature of features) {
    const row = (feature & mask) * outputs
    for (let output = 0; output < outputs; output++) scores[output]! += weights[row + output]!
  }
  return scores
}

export function normalised(values: number[]): number[] {
  const total = values.reduce((sum, value) => sum + value, 0)
  return values.map((value) => value / total)
}

export function softmax(scores: number[]): number[] {
  const top = Math.max(...scores)
  return normalised(scores.map((score) => Math.exp(score - top)))
}

export function best(values: number[]): number {
  return values.indexOf(Math.max(...values))
}

const TURN_MS = 20

/** Maps a long list without holding up the rest of the process. */
export async function mapInTurns<Item, Result>(
  items: Item[],
  map: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = []
  let turn = performance.now()
  for (const item of items) {
    results.push(map(item))
    if (performance.now() - turn < TURN_MS) continue
    await setImmediate()
    turn = performance.now()
  }
  return results
}

export interface Step {
  model: Linear
  thinned(features: Features): Features
  /** Moves each output's weights for these features against its error. */
  correct(features: Features, errors: number[]): void
}

/** Stochastic gradient descent with a falling rate. `learn` takes one step on one example. */
export async function descend<Example>(
  examples: Example[],
  outputs: number,
  { bits, epochs, rate, dropout }: Schedule,
  learn: (example: Example, step: Step) => void
): Promise<Linear> {
  const weights = new Float32Array(outputs << bits)
  const mask = (1 << bits) - 1
  const random = seededRandom(1)
  let pace = rate
  const step: Step = {
    model: { outputs, weights },
    thinned(features) {
      const kept = new Int32Array(features.length)
      let count = 0
      for (const feature of features) if (random() >= dropout) kept[count++] = feature
      return kept.subarray(0, count)
    },
    correct(features, errors) {
      errors.forEach((error, output) => {
        if (Math.abs(error) < 0.003) return
        for (const feature of features)
          weights[(feature & mask) * outputs + output]! -= pace * error
      })
    },
  }
  for (let epoch = 0; epoch < epochs; epoch++) {
    await mapInTurns(shuffled(examples, random), (example) => {
      learn(example, step)
      pace -= rate / (epochs * examples.length)
    })
  }
  // In use no feature is hidden, so each must weigh that much less.
  for (let index = 0; index < weights.length; index++) weights[index]! *= 1 - dropout
  return step.model
}

export const errorsOf = (chances: number[], answer: number): number[] =>
  chances.map((chance, output) => chance - Number(output === answer))

export interface Labelled {
  features: Features
  answer: number
}

export function trainClassifier(
  examples: Labelled[],
  outputs: number,
  schedule: Schedule
): Promise<Linear> {
  return descend(examples, outputs, schedule, ({ features, answer }, step) => {
    const seen = step.thinned(features)
    step.correct(seen, errorsOf(classify(step.model, seen), answer))
  })
}

export function classify(model: Linear, features: Features): number[] {
  return softmax(scoresOf(model, features))
}

export interface Choice {
  candidates: Features[]
  answer: number
}

/** Learns to pick one of several candidates, each with features of its own. */
export function trainRanker(choices: Choice[], schedule: Schedule): Promise<Linear> {
  return descend(choices, 1, schedule, ({ candidates, answer }, step) => {
    const seen = candidates.map(step.thinned)
    const errors = errorsOf(rank(step.model, seen), answer)
    seen.forEach((features, index) => step.correct(features, errors.slice(index, index + 1)))
  })
}

export function rank(model: Linear, candidates: Features[]): number[] {
  return softmax(candidates.flatMap((features) => scoresOf(model, features)))
}
