import type { Language } from '@musarok/domain/language'
import { GRAMMARS } from '../grammar'
import { healthPassages } from '../health'
import { best } from '../learning/linear'
import { isSiteTerm } from '../people'
import { textOf } from '../token'
import type { MinutesRequest } from '../writer'
import { type Clause, clausesOf } from './clauses'
import { type Role, ROLES } from './corpus'
import { correctedTokens } from './corrections'
import { roleChances } from './flow'
import { roleLinks, sharedStems } from './roles'
import { SURE_FROM } from './runs'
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

function roleOf({ harms }: Clause, chances: ReadClause['chances']): Role {
  const leaning = harms.length > 0 ? { ...LEANING, hazard: HARM_LEANING } : LEANING
  return ROLES[best(ROLES.map((role) => chances[role] * (leaning[role] ?? 1)))]!
}

/** The chance of being health from which a clause is withheld, by what else points to it. */
const HEALTH_CHANCES = { withSentence: 0.5, alone: 0.3, named: 0.12 }

/** What the health filter withholds, and what the model suspects besides. */
function healthClauses(read: ReadClause[], language: Language): ReadClause[] {
  const { people } = GRAMMARS[language]
  const withheld = healthPassages(
    read,
    language,
    (place) => read[place]!.chances.health >= HEALTH_CHANCES.withSentence
  )
  return read.filter(({ place, chances, cues, tokens }) => {
    const before = read[place - 1]
    const named = people.nameIn(before && !before.closes ? [...before.tokens, ...tokens] : tokens)
    const nearby = [-3, -2, -1, 1, 2].some((offset) => withheld.has(place + offset))
    const ailing =
      cues.has('symptom') ||
      cues.has('condition') ||
      (tokens[0]?.category === 'body' && withheld.has(place - 1)) ||
      ((cues.has('body') || tokens[0]?.category === 'body') && !tokens.some(isSiteTerm))
    const general =
      people.everyone.test(textOf(tokens)) ||
      (cues.has('today') && chances.work >= SURE_FROM && !people.speaksOfOne(tokens)) ||
      (people.foresees(tokens) ? chances.hazard : 0) + chances.countermeasure >= SURE_FROM
    if (withheld.has(place) || (nearby && ailing && !general)) return true
    return chances.health >= HEALTH_CHANCES[named ? 'named' : 'alone']
  })
}

/** "Would a plank do? A plank's no good": neither is a countermeasure. */
function refusedClauses(read: ReadClause[]): ReadClause[] {
  return read.flatMap((reply) => {
    const idea = read[reply.place - 1]
    const refused =
      idea?.closes &&
      idea.harms.length === 0 &&
      reply.cues.has('refusal') &&
      (idea.tokens.at(-1)?.mark === '?' || reply.tokens[0]?.tag === 'not') &&
      sharedStems(idea.stems, reply.stems).length > 0
    if (!refused) return []
    return reply.stems.size <= 3 ? [idea, reply] : [idea]
  })
}

/** The opening of a sentence is usually the setting of what it goes on to say, and no chatter. */
function roleInSentence(clause: ReadClause, next: ReadClause | undefined): Role {
  const { role, closes, chances, cues, stems } = clause
  if (
    !next ||
    !/^(?:chatter|ruledOut)$/.test(role) ||
    ['earlier', 'ritual', 'ruled out'].some((cue) => cues.has(cue))
  )
    return role
  // "Now the chipper." names what the next sentence only calls "it".
  const heading =
    next.role === 'hazard' &&
    stems.size <= 2 &&
    clause.tokens.some(({ category }) => /^(?:equipment|material)$/.test(category ?? '')) &&
    clause.tokens.length <= 4
  const setting =
    !closes && /^(?:hazard|instruction|work)$/.test(next.role) && chances[next.role] >= 0.12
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
      return {
        ...clause,
        place,
        chances,
        role: roleOf(clause, chances),
      }
    }
  )
  for (const clause of healthClauses(read, language)) clause.role = 'health'
  for (const clause of read.toReversed())
    clause.role = roleInSentence(clause, read[clause.place + 1])
  for (const clause of refusedClauses(read)) if (clause.role !== 'health') clause.role = 'ruledOut'
  return read
}
