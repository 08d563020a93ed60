import type { Language } from '@musarok/domain/language'
import { type Features, hashed } from '../learning/linear'
import { hazardsOf } from './grouping'
import {
  type Chooser,
  type Comparer,
  comparerOf,
  joined,
  type Mention,
  opener,
  type Thread,
  THREADS_BEFORE,
} from './mentions'
import { stressed } from './roles'

/** A countermeasure may be said before its hazard. */
const THREADS_AFTER = 2

/** A countermeasure that opens with a word of this hazard: 벌은 after 말벌, "kickback" after "kicks". */
function recalls(mention: Mention, { hazards }: Thread<Mention>): boolean {
  const openers = [...mention.stems].slice(0, 1).concat(mention.lead)
  const stems = hazards.slice(-4).flatMap((hazard) => [...hazard.stems])
  return openers.some((word) =>
    stems.some((stem) => stem.endsWith(word) || (stem.length > 3 && word.startsWith(stem)))
  )
}

/** Where a meeting stands when a countermeasure is said. */
interface Moment {
  mention: Mention
  before?: Mention
  later: Mention[]
  /** The hazards around it, and the number in the meeting of the first of them, from 0. */
  near: Thread<Mention>[]
  first: number
  /** How many hazards have been raised, and which was spoken of last. */
  raised: number
  current: number
}

/** Signs that the next hazard is the reason for this order: it comes soon, and gets no other answer. */
function reasonFeatures(
  mention: Mention,
  later: Mention[],
  current: Thread<Mention> | undefined
): string[] {
  const start = later.findIndex(({ role }) => role === 'hazard')
  if (start < 0) return []
  const reply = later.slice(start).findIndex(({ role }) => role !== 'hazard') + start
  const answered =
    reply > start &&
    later[reply]!.place - later[reply - 1]!.place <= 2 &&
    later.slice(start, reply - 1).every(({ closes, harms }) => !closes || harms.length === 0)
  const sentences = [mention, ...later.slice(0, start)].filter(({ closes }) => closes).length
  const gap = later[start]!.place - (later[start - 1] ?? mention).place
  const [earlier] = current?.countermeasures ?? []
  const settled = !current || current.countermeasures.some(({ closes }) => closes)
  const wanting = `${answered} ${settled} ${sentences <= 1 && gap <= 3}`
  return [
    ...stressed([wanting]),
    `${wanting} habit ${earlier !== undefined && earlier.place < current!.hazards[0].place}`,
    `${wanting} adding ${later[start]!.cues.has('adding')}`,
    `opens ${opener(later[start]!)}`,
    `gap ${Math.min(4, gap)}`,
  ]
}

function answerFeatures(
  { mention, before, later, near, first, raised, current }: Moment,
  { alike, ordinal }: Comparer
): Features[] {
  const [next, afterNext] = later
  const rest = later.findIndex(
    (other, index) =>
      other.role === 'hazard' ||
      other.place !== mention.place + index + 1 ||
      (later[index - 1] ?? mention).closes
  )
  const sentence = joined([mention, ...later.slice(0, Math.min(2, rest < 0 ? later.length : rest))])
  const touching = before?.place === mention.place - 1
  const after = `${before?.role} ${touching ? before.closes : 'gap'}`
  const waiting = near
    .slice(0, raised - first)
    .filter(({ countermeasures }) => countermeasures.length === 0)
  const queue = Math.min(3, waiting.length)
  // With other hazards waiting, what a clause says counts for more than where it stands.
  const listing = `listing ${waiting.some((thread) => thread !== near[current - first])} ${!touching || before.closes}`
  const recalled = near.filter((thread) => recalls(mention, thread))
  const count = ordinal(mention)

  return near.map((thread, offset) => {
    const number = first + offset
    const step =
      number >= raised
        ? `ahead ${number - raised}`
        : `step ${Math.max(-2, Math.min(2, number - current))}`
    const answered = thread.countermeasures.length > 0
    const names = [
      ...alike(mention, thread.hazards).flatMap((name) => [name, `${listing} ${name}`]),
      ...alike(sentence, thread.hazards).map((name) => `sentence ${name}`),
      step,
      `${step} ${after}`,
      `${step} ${answered}`,
      `${step} ${after} ${answered} ${queue}`,
      `${step} opens ${opener(mention)}`,
      `${step} opening ${before?.role} ${mention.tokens[0]?.tag}`,
      `${listing} ${step} ${answered}`,
      `longest waiting ${thread === waiting[0]} ${queue}`,
    ]
    if (answered)
      names.push(...alike(mention, thread.countermeasures).map((name) => `answers ${name}`))
    if (recalled.length === 1) {
      const here = recalled[0] === thread
      names.push(...stressed([`${listing} recalled ${here}`, `recalled ${here && !answered}`]))
    }
    if (count !== undefined) {
      const here = count === number + 1
      names.push(...stressed([`counted ${here}`, `${listing} counted ${here}`]))
    }
    if (next?.place === mention.place + 1 && thread.hazards[0] === next) {
      const signs = [
        mention.closes,
        opener(next),
        after,
        `counted ${ordinal(next) !== undefined}`,
        `then ${afterNext?.role}`,
      ]
      names.push(...signs.map((sign) => `follows ${sign}`))
    }
    if (number === raised)
      names.push(
        ...reasonFeatures(mention, later, near[current - first]).map((sign) => `reason ${sign}`)
      )
    return hashed(names)
  })
}

/** Sorts a meeting's hazards into threads, and then gives each countermeasure to one of them. */
export function threadsOf<Item extends Mention>(
  mentions: Item[],
  language: Language,
  choose: Chooser<Item>
): Thread<Item>[] {
  const comparer = comparerOf(mentions, language)
  const threads = hazardsOf(mentions, comparer, choose)
  const numbers = new Map(
    threads.flatMap((thread, number) => thread.hazards.map((hazard) => [hazard, number] as const))
  )
  let raised = 0
  let current = -1
  for (const [index, mention] of mentions.entries()) {
    current = numbers.get(mention) ?? current
    raised = Math.max(raised, current + 1)
    if (mention.role === 'hazard' || threads.length === 0) continue
    const first = Math.max(0, raised - THREADS_BEFORE)
    const near = threads.slice(first, raised + THREADS_AFTER)
    const [before, later] = [mentions[index - 1], mentions.slice(index + 1, index + 8)]
    const moment = { mention, before, later, near, first, raised, current }
    const thread = choose(mention, near, answerFeatures(moment, comparer))
    if (!thread) continue
    thread.countermeasures.push(mention)
    current = first + near.indexOf(thread)
  }
  return threads
}
