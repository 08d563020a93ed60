import { GRAMMARS } from '../grammar'
import { tellsOfHealth } from '../health'
import { labelChain } from '../learning/chain'
import { best } from '../learning/linear'
import type { MinutesRequest } from '../writer'
import { type Clause, cutClauses } from './clauses'
import { type Role, ROLES } from './corpus'
import { correctedTokens } from './corrections'
import { roleLinks } from './roles'
import type { Models } from './training'

/** A clause of the transcript, with the part that it plays in the meeting. */
export interface ReadClause extends Clause {
  role: Role
  /** How sure the model is of that role, from 0 to 1. */
  confidence: number
  /** The index of its sentence in the transcript. */
  sentence: number
  /** Its index among all clauses. */
  place: number
  /** Its words were heard badly, put right by sound, or corrected by the speaker. */
  unclear: boolean
}

/** A missed hazard costs more than a spare one, and a spare instruction more than a missed one. */
const LEANING: Partial<Record<Role, number>> = {
  hazard: 1.3,
  countermeasure: 1.2,
  work: 1.5,
  instruction: 1,
  topic: 2,
  instructor: 3,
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
    return cutClauses(models.gaps, correctedTokens(standard, language), language).map((clause) => ({
      ...clause,
      sentence,
      unclear,
    }))
  })
  return labelChain(models.roles, roleLinks(clauses, type, language)).map((chances, place) => {
    const clause = clauses[place]!
    const likeliest = best(ROLES.map((role, index) => chances[index]! * (LEANING[role] ?? 1)))
    const role = tellsOfHealth(clause.tokens, language) ? 'health' : ROLES[likeliest]!
    return { ...clause, place, role, confidence: chances[likeliest]! }
  })
}
