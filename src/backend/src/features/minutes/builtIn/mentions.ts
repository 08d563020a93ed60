import type { Language } from '@musarok/domain/language'
import { GRAMMARS } from '../grammar'
import { type Features, normalised } from '../learning/linear'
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

/** Several clauses of a sentence as one, since its first seldom shows what it is about. */
export function joined([first, ...rest]: [Mention, ...Mention[]]): Mention {
  return rest.reduce(
    (whole, next) => ({
      ...whole,
      tokens: [...whole.tokens, ...next.tokens],
      cues: new Set([...whole.cues, ...next.cues]),
      harms: [...whole.harms, ...next.harms.map((index) => index + whole.tokens.length)],
      stems: new Set([...whole.stems, ...next.stems]),
      kinds: normalised(whole.kinds.map((chance, kind) => (chance + 0.02) * next.kinds[kind]!)),
      closes: next.closes,
    }),
    first
  )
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

/** Only this many hazards before a clause are weighed, which keeps the time linear. */
export const THREADS_BEFORE = 12

export const opener = ({ tokens }: Clause): string => tokens[0]?.text.toLowerCase() ?? ''

/** Each step that a value reaches, so that more of it never counts for less. */
export const steps = (name: string, value: number, limits: number[]): string[] =>
  limits.map((limit) => `${name} ${value >= limit ? '≥' : '<'} ${limit}`)

/** The chance that a mention is about the same kind of accident as one of the others. */
export function agreementOf(mention: Mention, others: Mention[]): number {
  const chances = others.map(({ kinds }) =>
    kinds.reduce((sum, chance, kind) => sum + chance * mention.kinds[kind]!, 0)
  )
  return Math.max(0, ...chances)
}

function affinity(
  mention: Mention,
  others: Mention[],
  uses: Map<string, number>,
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
      shared.reduce((sum, stem) => sum + 1 / uses.get(stem)!, 0),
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

/** What grouping and pairing ask about the mentions of one meeting. */
export interface Comparer {
  /** Features that say how much a mention has in common with the latest of some others. */
  alike(mention: Mention, others: Mention[]): string[]
  ordinal(mention: Mention): number | undefined
}

export function comparerOf(mentions: Mention[], language: Language): Comparer {
  const uses = new Map<string, number>()
  for (const stem of mentions.flatMap(({ stems }) => [...stems]))
    uses.set(stem, (uses.get(stem) ?? 0) + 1)
  return {
    alike: (mention, others) => affinity(mention, others.slice(-4), uses, language),
    ordinal: ({ tokens }) => GRAMMARS[language].ordinal(textOf(tokens)),
  }
}
