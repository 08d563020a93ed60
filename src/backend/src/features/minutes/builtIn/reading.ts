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

/** The opening of a sentence is usually the setting of what it goes on to say, and no chatter. */
function roleInSentence(clause: ReadClause, next: ReadClause | undefined): Role {
  const { role, closes, chances, cues, stems } = clause
  if (!next || !/^(?:chatter|ruledOut)$/.test(role) || ['earlier', 'ritual', 'ruled out'].some((cue) => cues.has(cue))) return role
  // "Now the chipper." names what the next sentence only calls "it".
  const heading = next.role === 'hazard' && stems.size <= 2 && clause.tokens.some(({ category }) => /^(?:equipment|material)$/.test(category ?? '')) && clause.tokens.length <= 4
  const setting = !closes && /^(?:hazard|instruction|work)$/.test(next.role) && chances[next.role] >= 0.12
  return heading || setting ? next.role : role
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
      const named = clauses.slice(Math.max(0, place - 1), place + 1).some((other) => (other === clause || !other.closes) && grammar.namesPerson(other.tokens))
      // An illness that work can cause is a hazard, as long as it is nobody's in particular.
      const occupational = !named && chances.hazard >= 0.75
      const personal = (tellsOfHealth(clause.tokens, language) && !occupational) || chances.health >= (named ? 0.12 : 0.3)
      return { ...clause, place, chances, role: personal ? 'health' : likeliest }
    }
  )
  // What is said of a person's health runs on through its sentence.
  const tainted = read.filter(({ place, closes, chances }) => {
    const [before, next] = [read[place - 1], read[place + 1]]
    const beside = (before?.role === 'health' && !before.closes) || (next?.role === 'health' && !closes)
    return beside && chances.health >= 0.02
  })
  for (const clause of tainted) clause.role = 'health'
  for (const clause of read.toReversed())
    clause.role = roleInSentence(clause, read[clause.place + 1])
  return read
}
