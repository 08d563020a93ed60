import { labelChain, type Link } from '../learning/chain'
import { best, classify, type Features, hashed, type Linear, normalised } from '../learning/linear'
import type { Clause } from './clauses'
import { type Role, ROLES } from './corpus'
import { kindsCued, sharedStems } from './roles'

/** How many clauses to each side show what stage the meeting is at. */
const REACH = 30
const CHANCES = [0.01, 0.04, 0.12, 0.3, 0.5, 0.7, 0.88, 0.96, 0.99]

/**
 * What a first reading says about each clause's surroundings. Talk of falling prices comes before
 * the day's work is named, and an order after a list of hazards is likely to answer one.
 */
export function flowFeatures(clauses: Clause[], chances: number[][], type: string): Features[] {
  const read = clauses.map((clause, place) => ({ clause, role: ROLES[best(chances[place]!)]! }))
  return read.map(({ clause, role }, place) => {
    const [before, after] = [
      read.slice(Math.max(0, place - REACH), place).reverse(),
      read.slice(place + 1, place + REACH),
    ]
    const count = (side: typeof read, wanted: Role): number =>
      Math.min(2, side.filter((other) => other.role === wanted).length)
    const nearest = (side: typeof read): Role | undefined =>
      side.find((other) => other.role !== 'chatter')?.role
    const distance = (side: typeof read, wanted: Role): number =>
      Math.ceil(Math.log2(side.findIndex((other) => other.role === wanted) + 1))
    const hazards = before.filter((other) => other.role === 'hazard').map((other) => other.clause)
    const answers = before.filter((other) => other.role === 'countermeasure' && other.clause.closes)
    const waiting = Math.max(
      -1,
      Math.min(2, hazards.filter(({ harms }) => harms.length > 0).length - answers.length)
    )
    const suits = hazards.some((hazard) =>
      kindsCued(hazard, 'accident').some((kind) => clause.cues.has(`control ${kind}`))
    )
    const recalls = hazards.some(
      ({ stems }) => sharedStems(new Set([...clause.stems].slice(0, 2)), stems).length > 0
    )
    const stage = [
      `work ${count(before, 'work') + count(before, 'topic') > 0} ${count(after, 'work') > 0} ${type}`,
      `hazards ${count(before, 'hazard')} ${count(after, 'hazard')}`,
      `answers ${count(before, 'countermeasure')} ${count(after, 'countermeasure')}`,
      `notices ${count(before, 'instruction')} ${count(after, 'instruction')}`,
      `after ${nearest(before)}`,
      `before ${nearest(after)}`,
      `between ${nearest(before)} ${nearest(after)}`,
      `since hazard ${distance(before, 'hazard')}`,
      `until answer ${distance(after, 'countermeasure')}`,
      `waiting ${waiting}`,
      `waiting ${waiting > 0} ${suits} ${recalls}`,
      `harm ${clause.harms.length > 0} ${clause.tokens.some(({ category }) => category)}`,
    ]
    const own = ROLES.flatMap((name, index) =>
      CHANCES.filter((limit) => chances[place]![index]! >= limit).map((limit) => `${name} ${limit}`)
    )
    return hashed([...own, ...stage, ...stage.map((name) => `${role}: ${name}`)])
  })
}

/** Each clause's chance of each role: read once by its words, and again in the light of the rest. */
export function roleChances(
  models: Record<'roles' | 'flow', Linear>,
  clauses: Clause[],
  links: Link[],
  type: string
): number[][] {
  const first = labelChain(models.roles, links)
  return flowFeatures(clauses, first, type).map((features, place) =>
    normalised(
      classify(models.flow, features).map((chance, role) =>
        Math.sqrt(chance * first[place]![role]!)
      )
    )
  )
}
