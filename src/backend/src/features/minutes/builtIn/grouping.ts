import { type Features, hashed } from '../learning/linear'
import {
  agreementOf,
  type Chooser,
  type Comparer,
  joined,
  type Mention,
  opener,
  steps,
  type Thread,
  THREADS_BEFORE,
} from './mentions'
import { kindsCued, sharedStems } from './roles'

const level = (value: number): number => Math.round(1.5 * Math.log2(1 + value))
const named = ({ harms }: Mention): boolean => harms.length > 0
/** An item of a list: 떨어지는 거. */
const listed = ({ tokens }: Mention): boolean => tokens.at(-2)?.tag.endsWith('-doing') ?? false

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
    ...['back', 'pointing', 'adding'].map((cue) => `new ${cue} ${mention.cues.has(cue)}`),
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
function mayContinue(hazards: Mention[], sentence: Mention, { ordinal }: Comparer): boolean {
  const [last, recent] = [hazards.at(-1)!, hazards.slice(-4)]
  if (leadsOn(last, sentence)) return true
  const distance = sentence.place - last.place
  const follows = distance <= 2
  if (follows && (ordinal(sentence) !== undefined || (listed(last) && listed(sentence))))
    return false
  const theirs = recent.flatMap((said) => kindsCued(said, 'accident'))
  const own = kindsCued(sentence, 'accident')
  const words = sentence.stems
  const shared = sharedStems(words, new Set(recent.flatMap(({ stems }) => [...stems]))).length
  const unrelated =
    theirs.length > 0 && words.size >= 5 && shared === 0 && agreementOf(sentence, recent) < 0.1
  if (own.length === 0) return (follows && !unrelated) || shared > 1
  if (theirs.length === 0) return distance === 1 || shared > 1
  if (distance === 1 && words.size <= 4 && sentence.cues.has('pointing')) return true
  return own.some((kind) => theirs.includes(kind))
    ? sentence.cues.has('back') || words.size <= 3 + 2 * shared
    : follows && words.size <= 2 && shared > 0
}

/** A cause, a setting or a short heading is no hazard of its own when its harm follows at once. */
function awaits(hazards: Mention[], mention: Mention, sentence: Mention): boolean {
  const [last, recent] = [hazards.at(-1)!, hazards.slice(-4)]
  if (last.place !== mention.place - 1 || listed(last) || recent.some(named)) return false
  if (!last.closes || last.stems.size <= 2) return named(sentence)
  return named(sentence) && !sentence.cues.has('adding') && agreementOf(sentence, recent) >= 0.3
}

function sameFeatures(
  mention: Mention,
  sentence: Mention,
  hazards: Mention[],
  before: Mention | undefined,
  { alike }: Comparer
): Features {
  const [last, recent] = [hazards.at(-1)!, hazards.slice(-4)]
  const state = last === before ? 'open' : 'left'
  const fresh = [...sentence.stems].filter((stem) => !recent.some(({ stems }) => stems.has(stem)))
  return hashed([
    ...alike(sentence, hazards).flatMap((name) => [`same ${name}`, `same ${state} ${name}`]),
    `same ${state} ${level(mention.place - last.place)}`,
    `same ${state} named ${recent.some(named)} ${named(mention)}`,
    `same ${state} ${last.closes} told ${recent.some(named)} ${named(sentence)}`,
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
    const clauses: [Item, ...Item[]] = [mention]
    for (const next of mentions.slice(index + 1, index + 4)) {
      if (leadsOn(clauses.at(-1)!, next) && !clauses.some(named)) clauses.push(next)
    }
    const sentence = joined(clauses)
    const recent = threads
      .slice(-THREADS_BEFORE)
      .filter(({ hazards }) => mayContinue(hazards, sentence, comparer))
    const features = recent.map(({ hazards }) =>
      sameFeatures(mention, sentence, hazards, before, comparer)
    )
    features.push(hashed(openingFeatures(mention, before, comparer)))
    const thread =
      recent.find(({ hazards }) => awaits(hazards, mention, sentence)) ??
      choose(mention, [...recent, undefined], features)
    if (thread) thread.hazards.push(mention)
    else threads.push({ hazards: [mention], countermeasures: [] })
  }
  return threads
}
