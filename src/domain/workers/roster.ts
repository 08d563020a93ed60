import { z } from 'zod'
import { matchKey } from '../text'
import { jobTypeSchema } from './jobType'
import { workerDetailsSchema } from './worker'

/** One person of an imported file. The job type is `null` where the file gives none. */
export const rosterRowSchema = workerDetailsSchema
  .pick({ name: true, employer: true })
  .extend({ jobType: jobTypeSchema.nullable() })
export type RosterRow = z.infer<typeof rosterRowSchema>

/** A new worker, one from another site, one who is on this roster, or one who has left it. */
const outcomeSchema = z.enum(['new', 'joins', 'known', 'left'])
type ImportOutcome = z.infer<typeof outcomeSchema>

export const addsToRoster = ({ outcome }: { outcome: ImportOutcome }): boolean =>
  outcome === 'new' || outcome === 'joins'

/** The sheet is empty unless the file has several. */
const placeSchema = z.object({ sheet: z.string(), line: z.int() })
export type Place = z.infer<typeof placeSchema>

const skippedLineSchema = placeSchema.extend({
  text: z.string(),
  reason: z.enum(['noName', 'repeated', 'noHeader']),
})
export type SkippedLine = z.infer<typeof skippedLineSchema>

export const rosterPreviewSchema = z.object({
  rows: z.array(
    rosterRowSchema.extend({
      outcome: outcomeSchema,
      hasNamesake: z.boolean(),
      /** Of the worker whom the row stands for. An import never changes it. */
      storedJobType: jobTypeSchema.nullable(),
    })
  ),
  skipped: z.array(skippedLineSchema),
})
export type RosterPreview = z.infer<typeof rosterPreviewSchema>

interface Person {
  name: string
  employer: string
}

interface StoredPerson extends Person {
  isAtSite: boolean
  hasLeft: boolean
}

interface PlannedRow<Row, Stored> {
  row: Row
  worker: Stored | undefined
  outcome: ImportOutcome
  hasNamesake: boolean
}

/** One firm is written with and without its legal form. */
export const employerKey = (employer: string): string =>
  matchKey(employer).replace(/\(주\)|주식회사/g, '')

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const key = keyOf(item)
    if (!groups.get(key)?.push(item)) groups.set(key, [item])
  }
  return groups
}

/** Gives rows of one name each a worker of their own: by employer first, then where one has none. */
function pairUp<Row extends Person, Stored extends StoredPerson>(
  rows: Row[],
  namesakes: Stored[]
): Map<Row, Stored> {
  // As in signing, another site's worker is meant only if nobody else has that name.
  const isOnlyOne = rows.length === 1 && namesakes.length === 1
  const candidates = namesakes
    .filter(({ isAtSite }) => isAtSite || isOnlyOne)
    .sort((a, b) => Number(b.hasLeft) - Number(a.hasLeft))
  const free = groupBy(candidates, ({ employer }) => employerKey(employer))
  const pairs = new Map<Row, Stored>()

  function pairWith(take: (employer: string) => Stored | undefined): void {
    for (const row of rows) {
      const worker = pairs.get(row) ?? take(employerKey(row.employer))
      if (worker) pairs.set(row, worker)
    }
  }

  pairWith((employer) => free.get(employer)?.pop())
  pairWith(() => free.get('')?.pop())
  const rest = [...free.values()].flat()
  pairWith((employer) => (employer === '' ? rest.pop() : undefined))
  return pairs
}

function outcomeOf(worker: StoredPerson | undefined): ImportOutcome {
  if (!worker) return 'new'
  if (!worker.isAtSite) return 'joins'
  return worker.hasLeft ? 'left' : 'known'
}

/** Which of the organisation's workers each row stands for, in the order of the rows. */
export function planImport<Row extends Person, Stored extends StoredPerson>(
  rows: Row[],
  stored: Stored[]
): PlannedRow<Row, Stored>[] {
  const nameKey = ({ name }: Person): string => matchKey(name)
  const storedByName = groupBy(stored, nameKey)
  const plan = new Map<Row, PlannedRow<Row, Stored>>()

  for (const [key, group] of groupBy(rows, nameKey)) {
    const namesakes = storedByName.get(key) ?? []
    const pairs = pairUp(group, namesakes)
    const hasNamesake = group.length + namesakes.length - pairs.size > 1
    for (const row of group) {
      const worker = pairs.get(row)
      plan.set(row, { row, worker, outcome: outcomeOf(worker), hasNamesake })
    }
  }
  return rows.flatMap((row) => plan.get(row) ?? [])
}
