import type { Language } from '@musarok/domain/language'
import { GRAMMARS } from '../grammar'
import type { Link } from '../learning/chain'
import { type Features, hashed } from '../learning/linear'
import type { Clause } from './clauses'

const sortsOf = (clause: Clause | undefined): string[] => [
  ...new Set(
    [...(clause?.cues ?? [])].map((cue) => cue.replace(/^(accident|source|control) .*/, '$1'))
  ),
]

/** The accident kinds that a clause names in one of these ways: accident, source or control. */
export function kindsCued(clause: Clause | undefined, ...sorts: string[]): string[] {
  return [...(clause?.cues ?? [])].flatMap((cue) => {
    const [sort = '', kind = ''] = cue.split(' ')
    return sorts.includes(sort) ? [kind] : []
  })
}

export const sharedStems = (a: Set<string>, b: Set<string>): string[] =>
  [...a].filter((stem) => b.has(stem))

/** A feature that is given several times learns faster, which suits those that generalise. */
export const stressed = (names: string[]): string[] =>
  names.flatMap((name) => [name, `${name}'`, `${name}"`])

function wordFeatures({ tokens }: Clause, language: Language): string[] {
  const names = GRAMMARS[language].fragments(tokens)
  let before = '^'
  for (const { stems } of tokens) {
    for (const stem of stems) {
      names.push(`stem ${stem}`, `stems ${before} ${stem}`)
      before = stem
    }
  }
  return names
}

function grammarFeatures(clause: Clause, type: string): string[] {
  const { tokens } = clause
  const [first, last] = [tokens[0], tokens.at(-1)]
  const tags = tokens.map(({ tag }) => tag)
  const opening = tags
    .slice(
      Math.max(
        0,
        tags.findIndex((tag) => !/^(?:and|so|but|degree)$/.test(tag))
      )
    )
    .slice(0, 2)
  const sorts = sortsOf(clause)
  const size = Math.round(2 * Math.log2(1 + clause.stems.size))
  const terms = Math.min(4, tokens.filter(({ category }) => category).length)
  return [
    ...tokens.flatMap(({ tag, category, stems }, index) => [
      `tag ${tag}`,
      `tags ${tags[index - 1]} ${tag}`,
      `category ${category} ${tag}`,
      `used ${stems.at(-1)} ${tag}`,
    ]),
    `first ${first?.text.toLowerCase()}`,
    `first ${first?.text.toLowerCase()} ${tokens[1]?.text}`,
    `last ${last?.text}`,
    `last ${last?.text.slice(-2)}`,
    `last ${last?.text.slice(-3)}`,
    ...clause.harms.flatMap((place) => [
      `harm after ${tokens[place - 1]?.category} ${tokens[place - 1]?.tag}`,
      `harm before ${tokens[place + 1]?.text}`,
    ]),
    `last tags ${tags.slice(-2).join()}`,
    `opening ${opening.join()}`,
    ...sorts.flatMap((sort) => [
      `${sort} ${last?.tag}`,
      `${sort} opening ${opening[0]}`,
      `${sort} ${type}`,
      ...sorts.filter((other) => other < sort).map((other) => `${sort} ${other}`),
    ]),
    ...clause.cues,
    ...stressed([
      ...sorts,
      `cued ${sorts
        .filter((sort) => /accident|source|control|harm/.test(sort))
        .sort()
        .join()}`,
      `agreed ${kindsCued(clause, 'accident').some((kind) => clause.cues.has(`source ${kind}`))}`,
      `last tag ${last?.tag}`,
      `opening tag ${opening[0]}`,
      `commands ${tokens.some(({ tag }, index) => tag.endsWith('-order') || (tag === 'actions' && (index === 0 || tokens[index - 1]?.mark || tags[index - 1] === 'so')))} ${tags.some((tag) => /^(?:may|will)$/.test(tag))}`,
      ...clause.harms.map(
        (place) =>
          `harm denied ${tokens.slice(Math.max(0, place - 5), place + 4).some(({ tag, stems }) => tag === 'not' || /^[없않말]다$/.test(stems[0] ?? ''))}`
      ),
      `last is ${last?.category} ${last?.tag.replace(/-.*/, '')}`,
      ...clause.harms.map(
        (place) => `harm at ${Math.min(2, place)} ${Math.min(4, tokens.length - place)}`
      ),
      ...clause.harms.map((place) => `harm as ${tokens[place]?.tag}`),
      `asks ${last?.mark === '?'}`,
      `size ${size}`,
      `terms ${terms}`,
      ...tokens.flatMap(({ category }) => (category ? [`category ${category}`] : [])),
    ]),
  ]
}

const NEARBY = 12

function contextFeatures(clauses: Clause[], index: number, type: string): string[] {
  const clause = clauses[index]!
  const names = [
    `type ${type}`,
    `place ${type} ${Math.floor((8 * index) / clauses.length)}`,
    `from start ${Math.min(6, index >> 1)}`,
    `from end ${Math.min(6, (clauses.length - index) >> 1)}`,
  ]
  const controls = kindsCued(clause, 'control', 'source')
  const dangers = kindsCued(clause, 'accident', 'source')
  for (const offset of [-2, -1, 1, 2]) {
    const other = clauses[index + offset]
    if (!other) continue
    const joined = Math.abs(offset) === 1 && !(offset < 0 ? other : clause).closes
    const side = `${offset} ${joined}`
    const last = other.tokens.at(-1)
    names.push(
      ...sortsOf(other).map((sort) => `${side} ${sort}`),
      `${side} ends ${last?.tag} ${last?.mark === '?'}`
    )
    if (Math.abs(offset) === 1)
      names.push(
        `${side} opens ${other.tokens[0]?.text.toLowerCase()}`,
        `${side} opening ${other.tokens[0]?.tag}`
      )
    if (sharedStems(clause.stems, other.stems).length > 0) names.push(`${side} shares`)
    if (kindsCued(other, 'accident').some((kind) => controls.includes(kind)))
      names.push(`${side} is answered`)
    if (kindsCued(other, 'control').some((kind) => dangers.includes(kind)))
      names.push(`${side} answers`)
  }
  const earlier = clauses
    .slice(Math.max(0, index - NEARBY), index)
    .filter((other) => kindsCued(other, 'accident').length > 0)
  const later = clauses
    .slice(index + 1, index + NEARBY)
    .filter((other) => kindsCued(other, 'accident').length > 0)
  return [
    ...names,
    ...stressed([
      `accidents ${Math.min(2, earlier.length)} ${Math.min(2, later.length)}`,
      `answers earlier ${earlier.some((other) => kindsCued(other, 'accident').some((kind) => controls.includes(kind)))}`,
      `recalls earlier ${earlier.some((other) => sharedStems(clause.stems, other.stems).length > 0)}`,
    ]),
  ]
}

/** A cause is followed by its consequence, where "and" mostly goes on in the same role. */
function jointOf(before: Clause | undefined, clause: Clause): string {
  if (!before || before.closes) return before ? 'sentence' : 'start'
  const [last, first] = [before.tokens.at(-1), clause.tokens[0]]
  if (first?.tag === 'so' || last?.tag.endsWith('-because')) return 'so'
  return first?.tag === 'and' || last?.tag.endsWith('-and') ? 'and' : 'clause'
}

/** A meeting's clauses as the chain that the role model labels. */
export function roleLinks(clauses: Clause[], type: string, language: Language): Link[] {
  return clauses.map((clause, index) => ({
    features: hashed([
      'bias',
      ...wordFeatures(clause, language),
      ...grammarFeatures(clause, type),
      ...(type === 'clauses' ? stressed(['alone']) : contextFeatures(clauses, index, type)),
    ]),
    joint: jointOf(clauses[index - 1], clause),
  }))
}

/** Whether a thing stands right before a word as its subject: 볼트가 떨어진다, "a bolt falls". */
function subjectOf({ tokens }: Clause, place: number): boolean {
  const subject = tokens
    .slice(Math.max(0, place - 3), place)
    .findLast(({ content, tag }) => content && !/^events-(?:bare|so)$/.test(tag))
  return /^(?:material|equipment)$/.test(subject?.category ?? '')
    ? /^(?:\+[이가도]?|word|actions(?:-s)?)$/.test(subject?.tag ?? '')
    : !subject?.category && /^\+[이가]$/.test(subject?.tag ?? '')
}

/** What the kind model sees of a hazard or a countermeasure. */
export function kindFeatures(clauses: Clause[], role: string, language: Language): Features {
  return hashed(
    clauses.flatMap((clause) => [
      ...wordFeatures(
        { ...clause, tokens: clause.tokens.filter(({ content }) => content) },
        language
      ),
      // What falls decides between a fall and being struck.
      ...kindsCued(clause, 'accident').flatMap((kind) => [
        ...kindsCued(clause, 'source').map((source) => `${kind} from ${source}`),
        ...clause.tokens.flatMap(({ category, tag }) =>
          category ? [`${kind} of ${category} ${tag}`] : []
        ),
      ]),
      ...[...clause.stems].map((stem) => `${role} ${stem}`),
      ...stressed([...clause.cues].flatMap((cue) => [cue, `${role} ${cue}`])),
      ...stressed(
        clause.harms.map((place) => `${clause.tokens[place]?.stems[0]} ${subjectOf(clause, place)}`)
      ),
      // The harm is named last: 미끄러져 떨어진다 is a fall.
      ...stressed(
        kindsCued(clause, 'accident')
          .slice(-1)
          .map((kind) => `outcome ${kind}`)
      ),
    ])
  )
}
