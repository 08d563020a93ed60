import { type Features, hashed } from '../learning/linear'
import {
  type Chooser,
  type Comparer,
  type Mention,
  opener,
  steps,
  type Thread,
  THREADS_BEFORE,
} from './mentions'
import { kindsCued, sharedStems } from './roles'

const level = (value: number): number => Math.round(1.5 * Math.log2(1 + value))
const named = ({ harms }: Mention): boolean => harms.length > 0

function openingFeatures(
  mention: Mention,
  before: Mention | undefined,
  { ordinal }: Comparer
): string[] {
  const touching = before?.place === mention.place - 1
  const after = touching ? `${before.role} ${before.closes} ${named(before)}` : 'gap'
  return [
    'new',
    `new ${opener(mention)}`,
    `new after ${after}`,
    `new after ${after} ${named(mention)}`,
    `new counted ${ordinal(mention) !== undefined}`,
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

/** One harm leads to the next within a sentence, unless they are being listed. */
const leadsOn = (before: Mention, mention: Mention | undefined): boolean =>
  mention?.role === 'hazard' &&
  mention.place === before.place + 1 &&
  !before.closes &&
  !before.harms.some((index) => before.tokens[index]?.tag === 'events-doing')

/** A sentence that names a harm adds to an earlier hazard only if it plainly speaks of the same. */
function mayContinue(
  hazards: Mention[],
  sentence: [Mention, ...Mention[]],
  { ordinal }: Comparer
): boolean {
  const [first, last, recent] = [sentence[0], hazards.at(-1)!, hazards.slice(-4)]
  if (leadsOn(last, first)) return true
  const follows = first.place - last.place <= 2
  if (follows && ordinal(first) !== undefined) return false
  const [theirs = [], own = []] = [recent, sentence].map((some) =>
    some.flatMap((said) => kindsCued(said, 'accident'))
  )
  const words = new Set(sentence.flatMap(({ stems }) => [...stems]))
  const shared = sharedStems(words, new Set(recent.flatMap(({ stems }) => [...stems]))).length
  if (own.length === 0) return follows || shared > 1
  if (theirs.length === 0) return first.place - last.place === 1 || shared > 1
  return own.some((kind) => theirs.includes(kind))
    ? first.cues.has('back') || words.size <= 3 + 2 * shared
    : follows && words.size <= 2 && shared > 0
}

/** A cause, or a heading of a word or two, is no hazard of its own when its harm follows at once. */
function awaits(hazards: Mention[], mention: Mention): boolean {
  const { place, closes, stems, tokens } = hazards.at(-1)!
  const listed = tokens.at(-2)?.tag.endsWith('-doing')
  return (
    place === mention.place - 1 &&
    (!closes || stems.size <= 2) &&
    !listed &&
    named(mention) &&
    !hazards.slice(-4).some(named)
  )
}

function sameFeatures(
  mention: Mention,
  hazards: Mention[],
  before: Mention | undefined,
  { alike }: Comparer
): Features {
  const [last, recent] = [hazards.at(-1)!, hazards.slice(-4)]
  const state = last === before ? 'open' : 'left'
  const fresh = [...mention.stems].filter((stem) => !recent.some(({ stems }) => stems.has(stem)))
  return hashed([
    ...alike(mention, hazards).flatMap((name) => [`same ${name}`, `same ${state} ${name}`]),
    `same ${state} ${level(mention.place - last.place)}`,
    `same ${state} named ${recent.some(named)} ${named(mention)}`,
    ...steps(`same ${state} fresh`, fresh.length, [1, 2, 3, 5]),
  ])
}

/** Sorts the clauses that state hazards into one thread for each hazard. */
export function hazardsOf<Item extends Mention>(
  mentions: Item[],
  comparer: Comparer,
  choose: Chooser<Item>
): Thread<Item>[] {
  const threads: Thread<Item>[] = []
  for (const [index, mention] of mentions.entries()) {
    if (mention.role !== 'hazard') continue
    const before = mentions[index - 1]
    const sentence: [Item, ...Item[]] = [mention]
    for (const next of mentions.slice(index + 1, index + 4)) {
      if (leadsOn(sentence.at(-1)!, next)) sentence.push(next)
    }
    const recent = threads
      .slice(-THREADS_BEFORE)
      .filter(({ hazards }) => mayContinue(hazards, sentence, comparer))
    const features = recent.map(({ hazards }) => sameFeatures(mention, hazards, before, comparer))
    features.push(hashed(openingFeatures(mention, before, comparer)))
    const thread =
      recent.find(({ hazards }) => awaits(hazards, mention)) ??
      choose(mention, [...recent, undefined], features)
    if (thread) thread.hazards.push(mention)
    else threads.push({ hazards: [mention], countermeasures: [] })
  }
  return threads
}
