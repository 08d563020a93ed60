import type { Language } from '@musarok/domain/language'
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

function roleOf(
  clause: Clause,
  before: Clause | undefined,
  chances: ReadClause['chances'],
  language: Language
): Role {
  const sentence = before && !before.closes ? [before, clause] : [clause]
  const named = sentence.some(({ tokens }) => GRAMMARS[language].namesPerson(tokens))
  if (tellsOfHealth(clause.tokens, language)) return 'health'
  if (chances.health >= (named ? 0.12 : 0.3)) return 'health'
  const leaning = clause.harms.length > 0 ? { ...LEANING, hazard: HARM_LEANING } : LEANING
  return ROLES[best(ROLES.map((role) => chances[role] * (leaning[role] ?? 1)))]!
}

const LONGEST_SENTENCE = 35

/** Talk of a person's health runs on through its sentence, and often through the next few. */
function goesOnAboutHealth(clause: ReadClause, read: ReadClause[], language: Language): boolean {
  const { place, chances, tokens } = clause
  const around = read.slice(Math.max(0, place - 4), place + 5)
  const heard = around.filter((other) => other.sentence === clause.sentence)
  const words = heard.flatMap((other) => other.tokens)
  // Where the transcript has no full stop, only the model's guess says where the sentence ends.
  const punctuated = words.length <= LONGEST_SENTENCE && /[.?]/.test(words.at(-1)?.mark ?? '')
  if (punctuated && tellsOfHealth(words, language)) return true
  const sentence = heard.filter(
    (other) =>
      punctuated ||
      (Math.abs(other.place - place) <= 1 &&
        (other === clause || !read[Math.min(place, other.place)]?.closes))
  )
  const isHealth = ({ role }: ReadClause): boolean => role === 'health'
  const ailing = sentence.some(({ cues }) => cues.has('symptom') || cues.has('condition'))
  if (ailing && around.some(isHealth)) return sentence.some(isHealth) || chances.health >= 0.002
  if (ailing || sentence.some(isHealth)) return chances.health >= 0.02
  return around.some(isHealth) && GRAMMARS[language].namesPerson(tokens) && chances.health >= 0.08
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
        role: roleOf(clause, clauses[place - 1], chances, language),
      }
    }
  )
  for (const clause of read.filter((each) => goesOnAboutHealth(each, read, language)))
    clause.role = 'health'
  for (const clause of read.toReversed())
    clause.role = roleInSentence(clause, read[clause.place + 1])
  return read
}
