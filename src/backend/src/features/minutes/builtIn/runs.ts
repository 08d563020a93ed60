import type { DraftLine } from '@musarok/domain/minutes/draft'
import { textOf } from '../token'
import type { Role } from './corpus'
import type { ReadClause } from './reading'

/** Below this chance that a clause has its role, its line is marked for checking. */
export const SURE_FROM = 0.7
const MOST_CLAUSES = 8

/** Clauses that follow each other within one sentence are worded together, as a run. */
export function runsOf<Item extends ReadClause>(clauses: Item[]): Item[][] {
  const runs: Item[][] = []
  for (const clause of clauses) {
    const run = runs.at(-1) ?? []
    const last = run.at(-1)
    if (last?.place === clause.place - 1 && !last.closes && run.length < MOST_CLAUSES)
      run.push(clause)
    else runs.push([clause])
  }
  return runs
}

export const spoken = (run: ReadClause[]): string => textOf(run.flatMap(({ tokens }) => tokens))

export const namesHarm = (run: ReadClause[]): boolean => run.some(({ harms }) => harms.length > 0)

/** It tells what happened, and not what may. */
export function isPast(run: ReadClause[]): boolean {
  const tags = run.flatMap(({ tokens }) => tokens.map(({ tag }) => tag))
  return (
    tags.at(-1) === 'past-statement' ||
    (tags.at(-1) === 'past-but' && tags.some((tag) => tag.startsWith('events'))) ||
    (tags.includes('was') && !tags.some((tag) => /^(?:may|will|if|be|pointer|we)$/.test(tag)))
  )
}

/** It tells people what to do or to use, and does not only remark on something. */
export const directs = (run: ReadClause[]): boolean =>
  run.some(
    ({ tokens, cues }) =>
      [...cues].some((cue) => cue.startsWith('control')) ||
      /^actions-(?!s$)/.test(tokens.at(-1)?.tag ?? '') ||
      tokens.some(({ tag, category }, index) => {
        const before = tokens[index - 1]
        const opens = !before || before.mark !== '' || /^(?:so|and|we|you|degree)$/.test(before.tag)
        return (
          /^(?:gear|control)$/.test(category ?? '') ||
          /(?:order|must)$/.test(tag) ||
          (opens && /^(?:actions|not|everyone)$/.test(tag))
        )
      })
  )

export const sizeOf = (run: ReadClause[]): number =>
  run.reduce((sum, { stems }) => sum + stems.size, 0)

export const chanceOf = (run: ReadClause[], role: Role): number =>
  run.reduce((most, { chances }) => Math.max(most, chances[role]), 0)

export function supportOf(clauses: ReadClause[]): Omit<DraftLine, 'text'> {
  return {
    sentences: [...new Set(clauses.map(({ sentence }) => sentence))].sort((a, b) => a - b),
    doubtful: clauses.some(({ unclear, chances, role }) => unclear || chances[role] < SURE_FROM),
  }
}
