import type { Language } from '@musarok/domain/language'
import { ACCIDENT_KINDS } from '@musarok/domain/minutes/accidentKinds'
import type { DraftHazard, DraftLine, MinutesDraft } from '@musarok/domain/minutes/draft'
import { GRAMMARS } from '../grammar'
import { best, classify, rank } from '../learning/linear'
import { joinCountermeasures, withoutRepeats } from '../repeats'
import { textOf } from '../token'
import type { MinutesRequest } from '../writer'
import type { Role } from './corpus'
import { type Mention, type Thread, threadsOf } from './pairing'
import { type ReadClause, readClauses } from './reading'
import { kindFeatures, kindsCued } from './roles'
import type { Models } from './training'

/** Below this confidence in a role, a pairing or a kind, the line is marked for checking. */
const SURE_FROM = 0.6

/** Clauses that follow each other within one sentence are worded together. */
function runsOf(clauses: ReadClause[]): ReadClause[][] {
  const runs: ReadClause[][] = []
  for (const clause of clauses) {
    const last = runs.at(-1)?.at(-1)
    if (last && !last.closes && last.place === clause.place - 1) runs.at(-1)?.push(clause)
    else runs.push([clause])
  }
  return runs
}

const spoken = (run: ReadClause[]): string => textOf(run.flatMap(({ tokens }) => tokens))
const sizeOf = (run: ReadClause[]): number => run.reduce((sum, { stems }) => sum + stems.size, 0)
const confidenceOf = (run: ReadClause[]): number =>
  run.reduce((most, { confidence }) => Math.max(most, confidence), 0)

function supportOf(clauses: ReadClause[]): Omit<DraftLine, 'text'> {
  return {
    sentences: [...new Set(clauses.map(({ sentence }) => sentence))].sort((a, b) => a - b),
    doubtful: clauses.some(({ unclear, confidence }) => unclear || confidence < SURE_FROM),
  }
}

/** Of all that was said of a hazard, the run that names the harm best, with its cause if it has none. */
function statementOf(hazards: ReadClause[]): ReadClause[] {
  const runs = runsOf(hazards)
  const merits = runs.map(
    (run) =>
      2 * Number(run.some((clause) => kindsCued(clause, 'accident').length > 0)) +
      confidenceOf(run) +
      Math.min(6, sizeOf(run)) / 6
  )
  const index = best(merits)
  const [before = [], run = [], after = []] = [runs[index - 1], runs[index], runs[index + 1]]
  const touches = (first: ReadClause[], second: ReadClause[]): boolean =>
    first.at(-1)?.place === (second[0]?.place ?? NaN) - 1 && sizeOf(first) + sizeOf(second) <= 12
  if (touches(before, run)) return [...before, ...run]
  return touches(run, after) ? [...run, ...after] : run
}

function hazardRow(
  { hazards, countermeasures }: Thread<ReadClause & Mention>,
  models: Models,
  language: Language
): DraftHazard {
  const grammar = GRAMMARS[language]
  const statement = statementOf(hazards)
  const own = classify(models.kinds, kindFeatures(hazards, 'hazard', language))
  const kind =
    ACCIDENT_KINDS[
      best(
        own.map(
          (chance, index) =>
            Math.log(chance) +
            countermeasures.reduce(
              (sum, { kinds }) =>
                sum + (0.6 * Math.log(kinds[index]! + 0.01)) / Math.sqrt(countermeasures.length),
              0
            )
        )
      )
    ]!
  const answers = runsOf(countermeasures).map((run) => grammar.countermeasure(spoken(run)))
  return {
    hazard: grammar.hazard(spoken(statement), kind),
    countermeasure: joinCountermeasures(answers, language),
    kind,
    ...supportOf([...statement, ...countermeasures]),
  }
}

function hazardRows(clauses: ReadClause[], models: Models, language: Language): DraftHazard[] {
  const mentions = clauses
    .filter(({ role }) => role === 'hazard' || role === 'countermeasure')
    .map((clause) => ({
      ...clause,
      kinds: classify(models.kinds, kindFeatures([clause], clause.role, language)),
    }))
  const thread = (items: typeof mentions) =>
    threadsOf(items, language, (mention, threads, features) => {
      const chances = rank(models.pairing, features)
      if (Math.max(...chances) < SURE_FROM) mention.unclear = true
      return threads[best(chances)]
    })
  const weak = new Set(
    thread(mentions).flatMap(({ hazards, countermeasures }) =>
      confidenceOf(hazards) < (countermeasures.length > 0 ? 0.4 : 0.7) ? hazards : []
    )
  )
  return thread(mentions.filter((mention) => !weak.has(mention)))
    .map((each) => hazardRow(each, models, language))
    .filter(({ hazard }) => hazard)
}

export function draftOf(models: Models, request: MinutesRequest): MinutesDraft {
  const { type, language } = request
  const grammar = GRAMMARS[language]
  const clauses = readClauses(models, request)
  const runs = (...roles: Role[]): ReadClause[][] =>
    runsOf(clauses.filter(({ role }) => roles.includes(role))).filter((run) => sizeOf(run) > 0)
  const lines = (from: ReadClause[][], write: (text: string) => string): DraftLine[] =>
    from.map((run) => ({ text: write(spoken(run)), ...supportOf(run) })).filter(({ text }) => text)
  const surest = (role: Role, write: (text: string) => string): DraftLine[] =>
    type === 'training'
      ? lines(
          runs(role).sort((a, b) => confidenceOf(b) - confidenceOf(a)),
          write
        ).slice(0, 1)
      : []

  const hazards = hazardRows(clauses, models, language)
  // With no hazard to answer, a precaution is still something that the crew was told.
  const told = hazards.length > 0 ? runs('instruction') : runs('instruction', 'countermeasure')
  return withoutRepeats(
    {
      lines: {
        workSummary: lines(runs('work'), grammar.work),
        instructions: lines(
          told.filter((run) => sizeOf(run) > 1 && confidenceOf(run) > 0.5),
          grammar.instruction
        ),
        topic: surest('topic', grammar.topic),
        instructor: surest('instructor', grammar.instructor),
      },
      hazards,
    },
    language
  )
}
