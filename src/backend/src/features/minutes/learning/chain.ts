import {
  descend,
  errorsOf,
  type Features,
  hashed,
  type Labelled,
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
  const key = `${joint} ${outputs}`
  const rows =
    transitionRows.get(key) ??
    Array.from({ length: outputs }, (_, from) => hashed([`${joint} after ${from}`]))
  transitionRows.set(key, rows)
  return rows
}

interface Marginals {
  /** For each item, the chance of each label. */
  labels: number[][]
  /** For each joint, how often each label is expected to follow each other one. */
  transitions: Map<string, number[][]>
}

/** The forward-backward algorithm, rescaled at each item so that long sequences do not underflow. */
function marginals(model: Linear, links: Link[]): Marginals {
  const { outputs } = model
  const zeros = (): number[] => new Array<number>(outputs).fill(0)
  const joints = [...new Set(links.map(({ joint }) => joint))]
  const matrices = new Map(
    joints.map((joint) => [
      joint,
      transitionsOf(joint, model.outputs).map((row) => scoresOf(model, row).map(Math.exp)),
    ])
  )

  let forward = zeros().fill(1)
  const steps = links.map(({ features, joint }) => {
    const [before, reached] = [forward, zeros()]
    const matrix = matrices.get(joint)!
    for (let from = 0; from < outputs; from++) {
      for (let to = 0; to < outputs; to++) reached[to]! += before[from]! * matrix[from]![to]!
    }
    forward = normalised(
      softmax(scoresOf(model, features)).map((chance, to) => chance * reached[to]!)
    )
    return { joint, before, reached }
  })

  const transitions = new Map(joints.map((joint) => [joint, zeros().map(zeros)]))
  let chances = forward
  const labels = steps.reverse().map(({ joint, before, reached }) => {
    const [here, expected] = [chances, transitions.get(joint)!]
    chances = zeros()
    const matrix = matrices.get(joint)!
    for (let from = 0; from < outputs; from++) {
      for (let to = 0; to < outputs; to++) {
        const both = (before[from]! * matrix[from]![to]! * here[to]!) / reached[to]!
        expected[from]![to]! += both
        chances[from]! += both
      }
    }
    return here
  })
  return { labels: labels.reverse(), transitions }
}

/** The chance of each label for each item, given the whole sequence. */
export function labelChain(model: Linear, links: Link[]): number[][] {
  return marginals(model, links).labels
}

/** Whole meetings would make each step of learning too large and too rare. */
const PIECE_LENGTH = 10

function piecesOf<Item extends Link>(chain: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(chain.length / PIECE_LENGTH) }, (_, piece) =>
    chain
      .slice(piece * PIECE_LENGTH, (piece + 1) * PIECE_LENGTH)
      .map((item, index) => (index === 0 ? { ...item, joint: 'start' } : item))
  )
}

export function trainChain(
  chains: (Link & Labelled)[][],
  outputs: number,
  schedule: Schedule
): Promise<Linear> {
  return descend(chains.flatMap(piecesOf), outputs, schedule, (chain, step) => {
    const seen = chain.map(({ features, joint, answer }) => ({
      features: step.thinned(features),
      joint,
      answer,
    }))
    const { labels, transitions } = marginals(step.model, seen)
    seen.forEach(({ features, joint, answer }, index) => {
      step.correct(features, errorsOf(labels[index]!, answer))
      const before = seen[index - 1]
      if (before) transitions.get(joint)![before.answer]![answer]! -= 1
      else transitions.delete(joint)
    })
    for (const [joint, errors] of transitions) {
      transitionsOf(joint, outputs).forEach((row, from) => step.correct(row, errors[from]!))
    }
  })
}
