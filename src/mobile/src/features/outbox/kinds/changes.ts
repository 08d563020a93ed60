import {
  changesSchema,
  differingKeys,
  type Changes,
  type ContentKey,
  type FieldName,
} from '@musarok/domain/documents/content'

/** Whether `content` has the value of `change`, once the server has tidied its line ends and Unicode. */
export function holds(content: Changes, change: Changes): boolean {
  return differingKeys(content, changesSchema.safeParse(change).data ?? change).length === 0
}

const SINGLE_VALUED: ContentKey[] = [
  'siteId',
  'date',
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
    const added = (mine.hazards ?? [])
      .filter((row) => !kept.some((other) => holds({ hazards: [other] }, { hazards: [row] })))
      .map((row) => ({ ...row, id: newId() }))
    return { hazards: [...kept, ...added] }
  }
  const linesOf = ({ fields }: Changes) => fields?.[field as FieldName]?.split('\n') ?? []
  const kept = linesOf(theirs)
  const added = linesOf(mine).filter((line) => !kept.includes(line))
  return { fields: { [field]: [...kept, ...added].join('\n').trim() } }
}
