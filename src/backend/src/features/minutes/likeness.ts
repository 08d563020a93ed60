import type { AccidentKind } from '@musarok/domain/minutes/accidentKinds'
import { cuesIn, TOKENISERS } from './cues'
import { GRAMMARS } from './grammar'

export interface HazardWording {
  hazard: string
  kind: AccidentKind
}

/** From this likeness up, two rows are the same hazard in different words. */
export const SAME_HAZARD = 0.5

/** What tells a hazard from others of its kind, by weight: the things in it count most. */
type Marks = Map<string, number>

function marksOf({ hazard, kind }: HazardWording): Marks {
  const language = /[가-힣]/.test(hazard) ? 'ko' : 'en'
  const tokens = TOKENISERS[language](GRAMMARS[language].standard(hazard))
  const cues = cuesIn(tokens, language)
  const marks: Marks = new Map()
  tokens.forEach(({ content, stems, category }, index) => {
    const cued = (name: string): boolean =>
      cues.some((cue) => cue.token === index && cue.name === name)
    const thing = cued(`source ${kind}`) || /^(?:equipment|material|place)$/.test(category ?? '')
    // Every fall says "fall" and "risk", and the kind has said so already.
    if (!content || cued('danger') || (!thing && kind !== 'other' && cued(`accident ${kind}`)))
      return
    for (const stem of stems) marks.set(`${kind} ${stem}`, thing ? 3 : 1)
  })
  return marks.size > 0 ? marks : new Map([[kind, 1]])
}

function likenessOf(a: Marks, b: Marks): number {
  const total = (weights: Iterable<number>): number =>
    [...weights].reduce((sum, weight) => sum + weight, 0)
  const shared = total([...a].map(([mark, weight]) => Math.min(weight, b.get(mark) ?? 0)))
  return shared / Math.sqrt(total(a.values()) * total(b.values()))
}

/** Callers compare each of many rows with each of many others. */
const readRows = new WeakMap<Readonly<HazardWording>, Marks>()

function rememberedMarks(row: HazardWording): Marks {
  const marks = readRows.get(row) ?? marksOf(row)
  readRows.set(row, marks)
  return marks
}

/** How alike two hazard rows are, from 0 to 1. */
export function hazardLikeness(a: HazardWording, b: HazardWording): number {
  return a.kind === b.kind ? likenessOf(rememberedMarks(a), rememberedMarks(b)) : 0
}

/** A row is compared with this many groups for each of its words, which keeps the time linear. */
const GROUPS_PER_MARK = 40

/** Groups the rows that are the same hazard, keeping their order. */
export function groupHazards<Row extends HazardWording>(rows: Row[]): Row[][] {
  type Group = { marks: Marks; rows: Row[] }
  const groups: Group[] = []
  const byMark = new Map<string, Group[]>()
  const byWording = new Map<string, Group>()
  const groupFor = (marks: Marks): Group => {
    const [closest] = [...new Set([...marks.keys()].flatMap((mark) => byMark.get(mark) ?? []))]
      .map((group) => ({ group, likeness: likenessOf(group.marks, marks) }))
      .sort((a, b) => b.likeness - a.likeness)
    if (closest && closest.likeness >= SAME_HAZARD) return closest.group
    const group = { marks, rows: [] }
    groups.push(group)
    for (const mark of marks.keys())
      byMark.set(mark, [...(byMark.get(mark) ?? []), group].slice(-GROUPS_PER_MARK))
    return group
  }
  for (const row of rows) {
    const wording = `${row.kind} ${row.hazard}`
    const group = byWording.get(wording) ?? groupFor(marksOf(row))
    byWording.set(wording, group)
    group.rows.push(row)
  }
  return groups.map((group) => group.rows)
}
