import type { DraftLine, MinutesDraft } from '@musarok/domain/minutes/draft'
import { GRAMMARS } from '../grammar'
import { withoutRepeats } from '../repeats'
import type { MinutesRequest } from '../writer'
import type { Role } from './corpus'
import { hazardRow, hazardThreads } from './hazards'
import { type ReadClause, readClauses } from './reading'
import { chanceOf, runsOf, sizeOf, spoken, supportOf } from './runs'
import type { Models } from './training'

function linesOf(runs: ReadClause[][], write: (text: string) => string): DraftLine[] {
  return runs.map((run) => ({ text: write(spoken(run)), ...supportOf(run) })).filter(({ text }) => text)
}

export function draftOf(models: Models, request: MinutesRequest): MinutesDraft {
  const { type, language } = request
  const grammar = GRAMMARS[language]
  const clauses = readClauses(models, request)
  const threads = hazardThreads(clauses, models, language)
  const answers = new Set(threads.flatMap(({ countermeasures }) => countermeasures.map(({ place }) => place)))
  const rest = clauses.filter(({ place, role }) => !answers.has(place) && role !== 'health')
  const runs = (...roles: Role[]): ReadClause[][] => runsOf(rest.filter(({ role }) => roles.includes(role)))

  // A training has one topic and one instructor, so the likeliest clause wins even if it is unlikely.
  const surest = (role: Role, write: (text: string) => string): DraftLine[] => {
    const candidates = runsOf(rest.filter(({ chances }) => type === 'training' && chances[role] >= 0.04))
    return linesOf(candidates.sort((a, b) => chanceOf(b, role) - chanceOf(a, role)), write).slice(0, 1)
  }
  // Of a lesson's many remarks, the form takes its headings and the points that are beyond doubt.
  const isWork = (run: ReadClause[]): boolean =>
    sizeOf(run) > 0 && (type === 'tbm' || run.some(({ cues }) => cues.has('lesson')) || chanceOf(run, 'work') >= 0.7)
  // With no hazard to answer, a precaution is still something that the crew was told.
  const told = threads.length > 0 ? runs('instruction') : runs('instruction', 'countermeasure')
  const isInstruction = (run: ReadClause[]): boolean => sizeOf(run) > 1 && chanceOf(run, 'instruction') + chanceOf(run, 'countermeasure') >= 0.45

  const lines = {
    workSummary: linesOf(runs('work').filter(isWork), grammar.work),
    instructions: linesOf(told.filter(isInstruction), grammar.instruction),
    topic: surest('topic', grammar.topic),
    instructor: surest('instructor', grammar.instructor),
  }
  const hazards = threads.map((thread) => hazardRow(thread, models, language)).filter(({ hazard }) => hazard)
  return withoutRepeats({ lines, hazards }, language)
}
