import type { Language } from '@musarok/domain/language'
import { GRAMMARS } from '../grammar'
import { type Features, hashed } from '../learning/linear'
import { textOf } from '../token'
import type { Clause } from './clauses'
import type { Role } from './corpus'
import { kindsCued, sharedStems } from './roles'

/** A clause that states a hazard or a countermeasure. */
export interface Mention extends Clause {
  role: Role
  /** Its place among all the meeting's clauses. */
  place: number
  /** The chance of each accident kind, from this clause alone. */
  kinds: number[]
  /** The words that announced it, as in "Now, the forklifts." */
  lead: string[]
}

export function leadIn(clauses: (Clause & { role: Role })[], place: number): string[] {
  const before = clauses[place - 1]
  return before?.role === 'chatter' && before.stems.size <= 4 ? [...before.stems] : []
}

/** Everything that was said about one hazard. */
export interface Thread<Item extends Mention> {
  hazards: [Item, ...Item[]]
  countermeasures: Item[]
}

/** Picks a thread for a mention, given the features of each. No thread means a new hazard. */
export type Chooser<Item extends Mention> = (
  mention: Item,
  threads: (Thread<Item> | undefined)[],
  features: Features[]
) => Thread<Item> | undefined

/** Only this many hazards around a clause are weighed, which keeps the time linear. */
const THREADS_BEFORE = 12
const THREADS_AFTER = 2

const level = (value: number): number => Math.round(1.5 * Math.log2(1 + value))
const named = (clause: Clause): boolean => clause.harms.length > 0
const opener = ({ tokens }: Clause): string => tokens[0]?.text.toLowerCase() ?? ''

/** Each step that a value reaches, so that more of it never counts for less. */
const steps = (name: string, value: number, limits: number[]): string[] =>
  limits.map((limit) => `${name} ${value >= limit ? '≥' : '<'} ${limit}`)

/** The chance that a mention is about the same kind of accident as one of the others. */
export function agreementOf(mention: Mention, others: Mention[]): number {
  const chances = others.map(({ kinds }) => kinds.reduce((sum, chance, kind) => sum + chance * mention.kinds[kind]!, 0))
  return Math.max(0, ...chances)
}

function affinity(
  mention: Mention,
  others: Mention[],
  rarity: Map<string, number>,
  language: Language
): string[] {
  const stems = new Set(others.flatMap((other) => [...other.stems]))
  const shared = sharedStems(mention.stems, stems)
  const subject = [...mention.stems].slice(0, 2)
  const fragmentsOf = ({ tokens }: Clause): string[] =>
    tokens.flatMap((token) =>
      token.content ? GRAMMARS[language].fragments([{ ...token, text: token.stems.join('') }]) : []
    )
  const alike = sharedStems(
    new Set(fragmentsOf(mention)),
    new Set(others.flatMap(fragmentsOf))
  ).length
  const names = [
    ...steps('kind', agreementOf(mention, others), [0.003, 0.01, 0.03, 0.08, 0.2, 0.4, 0.7]),
    ...steps(
      'words',
      shared.reduce((sum, stem) => sum + (rarity.get(stem) ?? 0), 0),
      [0.1, 0.3, 0.5, 0.9]
    ),
    ...steps('sounds', alike, [2, 4, 7]),
    ...subject.map((stem, place) => `subject ${place} ${stems.has(stem)}`),
    `subject ${subject.some((stem) => stems.has(stem))}`,
    `announced ${mention.lead.some((stem) => stems.has(stem))}`,
  ]
  for (const own of ['accident', 'source', 'control']) {
    for (const theirs of ['accident', 'source']) {
      const [said, cued] = [
        kindsCued(mention, own),
        others.flatMap((other) => kindsCued(other, theirs)),
      ]
      if (said.length > 0 && cued.length > 0)
        names.push(`${own} ${theirs} ${said.some((kind) => cued.includes(kind))}`)
    }
  }
  return names
}

function openingFeatures(
  mention: Mention,
  before: Mention | undefined,
  language: Language
): string[] {
  const touching = before?.place === mention.place - 1
  const after = touching ? `${before.role} ${before.closes} ${named(before)}` : 'gap'
  return [
    'new',
    `new ${opener(mention)}`,
    `new after ${after}`,
    `new after ${after} ${named(mention)}`,
    `new counted ${GRAMMARS[language].ordinal(textOf(mention.tokens)) !== undefined}`,
    `new size ${level(mention.stems.size)}`,
    `new back ${mention.cues.has('back')}`,
    ...(touching && before.role === 'hazard'
      ? [
          `new follows ${before.tokens.at(-1)?.tag}`,
          `new follows ${before.tokens.at(-1)?.stems[0]}`,
          `new touching ${opener(mention)}`,
          `new after size ${level(before.stems.size)}`,
        ]
      : []),
  ]
}

/** Sorts a meeting's hazards into threads, and then gives each countermeasure to one of them. */
export function threadsOf<Item extends Mention>(
  mentions: Item[],
  language: Language,
  choose: Chooser<Item>
): Thread<Item>[] {
  const rarity = new Map<string, number>()
  for (const stem of mentions.flatMap(({ stems }) => [...stems]))
    rarity.set(stem, 1 / (1 + 1 / (rarity.get(stem) ?? Infinity)))
  const alike = (mention: Mention, others: Mention[]): string[] =>
    affinity(mention, others.slice(-4), rarity, language)

  const threads: Thread<Item>[] = []
  mentions.forEach((mention, index) => {
    if (mention.role !== 'hazard') return
    const before = mentions[index - 1]
    const recent = threads.slice(-THREADS_BEFORE)
    const features = recent.map(({ hazards }) => {
      const last = hazards.at(-1)!
      const state = last === before ? 'open' : 'left'
      const fresh = [...mention.stems].filter(
        (stem) => !hazards.slice(-4).some(({ stems }) => stems.has(stem))
      ).length
      return hashed([
        ...alike(mention, hazards).flatMap((name) => [`same ${name}`, `same ${state} ${name}`]),
        `same ${state} ${level(mention.place - last.place)}`,
        `same ${state} named ${hazards.slice(-4).some(named)} ${named(mention)}`,
        ...steps(`same ${state} fresh`, fresh, [1, 2, 3, 5]),
      ])
    })
    const thread = choose(
      mention,
      [...recent, undefined],
      [...features, hashed(openingFeatures(mention, before, language))]
    )
    if (thread) thread.hazards.push(mention)
    else threads.push({ hazards: [mention], countermeasures: [] })
  })

  const owners = new Map(
    threads.flatMap((thread, number) => thread.hazards.map((hazard) => [hazard, number] as const))
  )
  let raised = 0
  let current = -1
  mentions.forEach((mention, index) => {
    if (mention.role === 'hazard') {
      current = owners.get(mention) ?? current
      raised = Math.max(raised, current + 1)
      return
    }
    const first = Math.max(0, raised - THREADS_BEFORE)
    const near = threads.slice(first, raised + THREADS_AFTER)
    if (near.length === 0) return
    const [before, next] = [mentions[index - 1], mentions[index + 1]]
    const touching = before?.place === mention.place - 1
    const after = `${before?.role} ${touching ? before.closes : 'gap'}`
    const waiting = near
      .slice(0, raised - first)
      .filter(({ countermeasures }) => countermeasures.length === 0)
    const listing = `listing ${waiting.length > 1 || waiting.some((thread) => thread !== threads[current])} ${!touching || before.closes}`
    const ordinal = GRAMMARS[language].ordinal(textOf(mention.tokens))
    const features = near.map((thread, offset) => {
      const number = first + offset
      const step =
        number >= raised
          ? `ahead ${number - raised}`
          : `step ${Math.max(-2, Math.min(2, number - current))}`
      const answered = thread.countermeasures.length > 0
      const follows = next?.place === mention.place + 1 && owners.get(next) === number
      return hashed([
        // With several hazards waiting, what a clause says counts for more than where it stands.
        ...alike(mention, thread.hazards).flatMap((name) => [name, `${listing} ${name}`]),
        `${listing} ${step} ${answered}`,
        ...(answered
          ? alike(mention, thread.countermeasures).map((name) => `answers ${name}`)
          : []),
        step,
        `${step} ${after}`,
        `${step} ${answered}`,
        `${step} ${after} ${answered} ${Math.min(3, waiting.length)}`,
        `${step} opens ${opener(mention)}`,
        `${step} opening ${before?.role} ${mention.tokens[0]?.tag}`,
        `longest waiting ${thread === waiting[0]} ${Math.min(3, waiting.length)}`,
        ...(follows
          ? [
              `follows ${mention.closes}`,
              `follows ${opener(next)}`,
              `follows ${after}`,
 `follows counted ${GRAMMARS[language].ordinal(textOf(next.tokens)) !== undefined}`,
              `follows, then ${mentions[index + 2]?.role}`,
            ]
          : []),
        ...(ordinal === undefined
          ? []
          : ['counted', 'numbered', 'listed', 'named', listing].map((name) => `${name} ${ordinal === number + 1}`)),
      ])
    })
    const thread = choose(mention, near, features)
    if (!thread) return
    thread.countermeasures.push(mention)
    current = first + near.indexOf(thread)
  })
  return threads
}
