import {
  descend,
  errorsOf,
  type Features,
  hashed,
  type Linear,
  normalised,
  type Schedule,
  scoresOf,
  softmax,
} from './linear'

/** One item of a sequence that is labelled as a whole: a conditional random field. */
export interface Link {
  features: Features
  /** How it is joined to the item before. Each kind of joint has transition weights of its own. */
  joint: string
}

const transitionRows = new Map<string, Features[]>()

function transitionsOf(joint: string, outputs: number): Features[] {
  const key = `${joint}/${outputs}`
  const rows =
    transitionRows.get(key) ??
    Array.from({ length: outputs }, (_, from) => hashed([`${key} after ${from}`]))
  transitionRows.set(key, rows)
  return rows
}

interface Marginals {
  labels: number[]
  /** The chance of each label before with each label here. */
  pairs: number[][]
}

/** The forward-backward algorithm, rescaled at each item so that long sequences do not underflow. */
function marginals(model: Linear, links: Link[]): Marginals[] {
  const matrices = new Map<string, number[][]>()
  let forward = new Array<number>(model.outputs).fill(1)
  const steps = links.map(({ features, joint }) => {
    const matrix =
      matrices.get(joint) ??
      transitionsOf(joint, model.outputs).map((row) => scoresOf(model, row).map(Math.exp))
    matrices.set(joint, matrix)
    const own = softmax(scoresOf(model, features))
    const pairs = matrix.map((row, from) =>
      row.map((weight, to) => forward[from]! * weight * own[to]!)
    )
    const reached = own.map((_, to) => pairs.reduce((sum, row) => sum + row[to]!, Number.MIN_VALUE))
    forward = normalised(reached)
    return { pairs, reached }
  })
  let labels = forward
  return steps
    .reverse()
    .map(({ pairs, reached }) => {
      const here = {
        labels,
        pairs: pairs.map((row) => row.map((weight, to) => (weight / reached[to]!) * labels[to]!)),
      }
      labels = here.pairs.map((row) => row.reduce((sum, chance) => sum + chance, 0))
      return here
    })
    .reverse()
}

/** The chance of each label for each item, given the whole sequence. */
export function labelChain(model: Linear, links: Link[]): number[][] {
  return marginals(model, links).map(({ labels }) => labels)
}

export function trainChain(
  chains: (Link & { answer: number })[][],
  outputs: number,
  schedule: Schedule
): Promise<Linear> {
  return descend(chains, outputs, schedule, (chain, step) => {
    const seen = chain.map(({ features, joint, answer }) => ({
      features: step.thinned(features),
      joint,
      answer,
    }))
    marginals(step.model, seen).forEach(({ labels, pairs }, index) => {
      const { features, joint, answer } = seen[index]!
      step.correct(features, errorsOf(labels, answer))
      const before = seen[index - 1]?.answer
      if (before === undefined) return
      transitionsOf(joint, outputs).forEach((row, from) =>
        step.correct(row, errorsOf(pairs[from]!, from === before ? answer : -1))
      )
    })
  })
}
