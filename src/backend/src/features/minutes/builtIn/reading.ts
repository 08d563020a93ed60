import { GRAMMARS } from '../grammar'
import { tellsOfHealth } from '../health'
import { best } from '../learning/linear'
import type { MinutesRequest } from '../writer'
import { type Clause, clausesOf } from './clauses'
import { type Role, ROLES } from './corpus'
import { correctedTokens } from './corrections'
import { roleChances } from './flow'
import { roleLinks } from './roles'
import type { Models } from './training'

/** A clause of the transcript, with the part that it plays in the meeting. */
export interface ReadClause extends Clause {
  role: Role
  chances: Record<Role, number>
  /** The index of its sentence in the transcript. */
  sentence: number
  /** Its index among all clauses. */
  place: number
  /** Its words were heard badly, put right by sound, or corrected by the speaker. */
  unclear: boolean
}

/** Roles that cost more to miss than to give too often. */
const LEANING: Partial<Record<Role, number>> = {
  hazard: 1.3,
  countermeasure: 1.2,
  work: 1.5,
  topic: 2,
  instructor: 2,
  health: 1.5,
  ruledOut: 1.5,
}

export function readClauses(
  models: Models,
  { type, language, sentences, terms = [] }: MinutesRequest
): ReadClause[] {
  const grammar = GRAMMARS[language]
  const repaired = grammar.repair(
    sentences.map(({ text }) => text),
    terms
  )
  const clauses = repaired.flatMap((text, sentence) => {
    const heard = sentences[sentence]!
    const standard = grammar.standard(text)
    const unclear = heard.doubtful || text !== heard.text || grammar.correction.test(standard)
    return clausesOf(models.gaps, correctedTokens(standard, language), language).map((clause) => ({
      ...clause,
      sentence,
      unclear,
    }))
  })
  return roleChances(models, clauses, roleLinks(clauses, type, language), type).map((chances, place) => {
    const clause = clauses[place]!
    const likeliest = best(
      ROLES.map((role, index) => chances[index]! * (LEANING[role] ?? 1))
    )
    const role = tellsOfHealth(clause.tokens, language) ? 'health' : ROLES[likeliest]!
    const byRole = Object.fromEntries(ROLES.map((name, index) => [name, chances[index]]))
    return { ...clause, place, role, chances: byRole as Record<Role, number> }
  })
}
