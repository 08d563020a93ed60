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

const HARM_LEANING = 2

/** The opening of a sentence that states a hazard or a notice is usually its setting, and no chatter. */
function roleInSentence(
  { role, closes, chances, cues }: ReadClause,
  next: ReadClause | undefined
): Role {
  if (closes || !next || !/^(?:hazard|instruction|work)$/.test(next.role)) return role
  return role === 'chatter' &&
    chances[next.role] >= 0.12 &&
    !cues.has('earlier') &&
    !cues.has('ritual')
    ? next.role
    : role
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
  const read = roleChances(models, clauses, roleLinks(clauses, type, language), type).map(
    (list, place) => {
      const clause = clauses[place]!
      const chances = Object.fromEntries(
        ROLES.map((name, index) => [name, list[index]])
      ) as ReadClause['chances']
      const likeliest =
        ROLES[
          best(
            ROLES.map(
              (name) =>
                chances[name] *
                (name === 'hazard' && clause.harms.length > 0 ? HARM_LEANING : (LEANING[name] ?? 1))
            )
          )
        ]!
      const personal =
        tellsOfHealth(clause.tokens, language) ||
        chances.health >= (grammar.namesPerson(clause.tokens) ? 0.12 : 0.3)
      return { ...clause, place, chances, role: personal ? 'health' : likeliest }
    }
  )
  for (const clause of read.toReversed())
    clause.role = roleInSentence(clause, read[clause.place + 1])
  return read
}
