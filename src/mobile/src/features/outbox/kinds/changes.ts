import {
  changesSchema,
  differingKeys,
  hasText,
  type HazardRow,
  type Changes,
  type ContentKey,
  type FieldName,
} from '@musarok/domain/documents/content'

/** Whether `content` has the value of `change`, once the server has tidied its line ends and Unicode. */
export function holds(content: Changes, change: Changes): boolean {
  return differingKeys(content, changesSchema.safeParse(change).data ?? change).length === 0
}

function rowsNotIn(others: HazardRow[], rows: HazardRow[]): HazardRow[] {
  const isAmongOthers = (row: HazardRow) =>
    holds({ hazards: others.filter(({ id }) => id === row.id) }, { hazards: [row] })
  return rows.filter((row) => !isAmongOthers(row))
}

/** My hazard rows with the AI's after them, if adding those is all that happened on the server. */
export function withDraftedRows({
  before,
  theirs,
  mine,
}: Record<'before' | 'theirs' | 'mine', Changes>): Changes | undefined {
  if (!before.hazards || !theirs.hazards || !mine.hazards) return undefined
  const seen = before.hazards.filter(hasText)
  const added = theirs.hazards.filter(
    (row) => hasText(row) && !seen.some(({ id }) => id === row.id)
  )
  const isTyped = (row: HazardRow) => row.sources.length === 0
  if (rowsNotIn(theirs.hazards, seen).length > 0 || added.some(isTyped)) return undefined
  // The rows keep their ids, by which the server knows them as the AI's.
  return { hazards: [...mine.hazards, ...added] }
}

const SINGLE_VALUED: ContentKey[] = [
  'siteId',
  'date',
  'timeOfDay',
  'enteredMinutes',
  'riskAssessed',
  'course',
  'expectedHeadcount',
]

export function canCombine(field: ContentKey): boolean {
  return !SINGLE_VALUED.includes(field)
}

/** Their lines or hazard rows, and after them those of mine that they do not have. */
export function combine(
  field: ContentKey,
  { theirs, mine }: { theirs: Changes; mine: Changes },
  newId: () => string
): Changes {
  if (field === 'hazards') {
    const kept = theirs.hazards ?? []
    const added = rowsNotIn(kept, mine.hazards ?? []).map((row) => ({ ...row, id: newId() }))
    return { hazards: [...kept, ...added] }
  }
  const linesOf = ({ fields }: Changes) => fields?.[field as FieldName]?.split('\n') ?? []
  const kept = linesOf(theirs)
  const added = linesOf(mine).filter((line) => !kept.includes(line))
  return { fields: { [field]: [...kept, ...added].join('\n').trim() } }
}
