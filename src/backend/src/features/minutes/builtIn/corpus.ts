import { type AccidentKind, accidentKindSchema } from '@musarok/domain/minutes/accidentKinds'
import { readSections } from '../dataFiles'

const ROLE_LABELS = {
  X: 'chatter',
  W: 'work',
  T: 'topic',
  N: 'instructor',
  H: 'hazard',
  C: 'countermeasure',
  I: 'instruction',
  R: 'ruledOut',
  P: 'health',
} as const

export type Role = (typeof ROLE_LABELS)[keyof typeof ROLE_LABELS]
export const ROLES: Role[] = Object.values(ROLE_LABELS)

export interface CorpusClause {
  text: string
  role: Role
  /** The number of the hazard that it states or answers. */
  hazard?: string
  kind?: AccidentKind
}

export interface CorpusMeeting {
  /** `tbm`, `training`, or `clauses` for examples that stand alone. */
  type: string
  clauses: CorpusClause[]
}

function clausesOf(lines: string[], path: string): CorpusClause[] {
  const clauses = lines.map((line) => {
    const [, label, hazard, kind, text] =
      /^([XWTNHCIRP])(\d+)?(?: (\w+))? *\| *(.*[\p{L}\d].*)$/u.exec(line) ?? []
    const parsedKind = accidentKindSchema.optional().safeParse(kind)
    if (!text || !parsedKind.success)
      throw new Error(`${path} has a line that is not "LABEL | clause": ${line}`)
    return {
      text,
      role: ROLE_LABELS[label as keyof typeof ROLE_LABELS],
      hazard,
      kind: parsedKind.data,
    }
  })
  const kinds = new Map(
    clauses.filter(({ hazard, kind }) => hazard && kind).map(({ hazard, kind }) => [hazard, kind])
  )
  return clauses.map((clause) => ({ ...clause, kind: clause.kind ?? kinds.get(clause.hazard) }))
}

export function readCorpusFile(path: string): CorpusMeeting[] {
  return readSections(path).flatMap(({ heading, lines }) => {
    const [type = ''] = heading.split(' ')
    const clauses = clausesOf(lines, path)
    return type === 'clauses'
      ? clauses.map((clause) => ({ type, clauses: [clause] }))
      : [{ type, clauses }]
  })
}
