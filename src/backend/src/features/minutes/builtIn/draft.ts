import type { DraftLine, MinutesDraft } from '@musarok/domain/minutes/draft'
import { GRAMMARS } from '../grammar'
import { withoutRepeats } from '../repeats'
import type { MinutesRequest } from '../writer'
import type { Role } from './corpus'
import { hazardRow } from './hazardRow'
import { hazardThreads } from './hazards'
import { type ReadClause, readClauses } from './reading'
import { chanceOf, isPast, runsOf, sizeOf, spoken, supportOf } from './runs'
import type { Models } from './training'

const namesTerm = (run: ReadClause[]): boolean =>
  run.some(({ tokens }) =>
    tokens.some(({ category }) => category && category !== 'time' && category !== 'state')
  )

function linesOf(runs: ReadClause[][], write: (text: string) => string): DraftLine[] {
  return runs
    .map((run) => ({ text: write(spoken(run)), ...supportOf(run) }))
    .filter(({ text }) => text)
}

export function draftOf(models: Models, request: MinutesRequest): MinutesDraft {
  const { type, language } = request
  const grammar = GRAMMARS[language]
  const clauses = readClauses(models, request)
  const threads = hazardThreads(clauses, models, language)
  const answers = new Set(
    threads.flatMap(({ countermeasures }) => countermeasures.map(({ place }) => place))
  )
  const rest = clauses.filter(({ place, role }) => !answers.has(place) && role !== 'health')
  const runs = (...roles: Role[]): ReadClause[][] =>
    runsOf(rest.filter(({ role }) => roles.includes(role)))

  // A training has one topic and one instructor, so the likeliest clause wins even if it is unlikely.
  const surest = (
    merit: (clause: ReadClause) => number,
    write: (text: string) => string
  ): DraftLine[] => {
    const candidates = runsOf(
      type === 'training' ? rest.filter((clause) => merit(clause) >= 0.04) : []
    )
    const meritOf = (run: ReadClause[]): number => Math.max(...run.map(merit))
    return linesOf(
      candidates.sort((a, b) => meritOf(b) - meritOf(a)),
      write
    ).slice(0, 1)
  }
  // Whoever is said to teach comes before whoever merely gives their name.
  const teaches = ({ chances, cues, place }: ReadClause): number => {
    const asked = clauses
      .slice(Math.max(0, place - 2), place)
      .some((before) => before.cues.has('teacher') && before.tokens.at(-1)?.mark === '?')
    if (cues.has('earlier')) return 0
    return chances.instructor * (cues.has('teacher') ? 4 : 1) + (asked ? 0.5 : 0)
  }
  // Of a lesson's many remarks, the form takes its headings and the points that are beyond doubt.
  const isWork = (run: ReadClause[]): boolean => {
    const has = (cue: string): boolean => run.some(({ cues }) => cues.has(cue))
    if (!has('today') && (isPast(run) || (type === 'tbm' && has('ruled out') && has('earlier'))))
      return false
    if (has('lesson')) return true
    const needed = type === 'training' ? 0.85 : namesTerm(run) ? 0 : 0.7
    return sizeOf(run) > 0 && chanceOf(run, 'work') >= needed
  }
  const isInstruction = (run: ReadClause[]): boolean => {
    const noticeLike =
      namesTerm(run) || run.some(({ cues }) => cues.has('notice') || cues.has('later'))
    // A precaution that answers no hazard is still something that the crew was told.
    const precaution =
      type === 'tbm' && chanceOf(run, 'countermeasure') >= (threads.length > 0 ? 0.85 : 0.5)
    return (
      sizeOf(run) > 1 && (precaution || chanceOf(run, 'instruction') >= (noticeLike ? 0.3 : 0.5))
    )
  }

  const lines = {
    workSummary: linesOf(runs('work').filter(isWork), grammar.work),
    instructions: linesOf(
      runs('instruction', 'countermeasure').filter(isInstruction),
      grammar.instruction
    ),
    topic: surest(({ chances }) => chances.topic ** 2, grammar.topic),
    instructor: surest(teaches, grammar.instructor),
  }
  const hazards = threads
    .map((thread) => hazardRow(thread, models, language))
    .filter(({ hazard }) => hazard)
  return withoutRepeats({ lines, hazards }, language)
}
