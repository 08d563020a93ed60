import type { AccidentKind } from '@musarok/domain/minutes/accidentKinds'

export interface HazardWording {
  hazard: string
  kind: AccidentKind
}

/** From this likeness up, two rows are the same hazard in different words. */
export const SAME_HAZARD = 0.5

const wordsOf = (text: string): Set<string> =>
  new Set(text.toLowerCase().match(/[가-힣]{2}(?=[가-힣]*)|[a-z]{4,}/g))

/** How alike two hazard rows are, from 0 to 1. */
export function hazardLikeness(a: HazardWording, b: HazardWording): number {
  if (a.kind !== b.kind) return 0
  if (a.hazard === b.hazard) return 1
  const [first, second] = [wordsOf(a.hazard), wordsOf(b.hazard)]
  const shared = [...first].filter((word) => second.has(word)).length
  return (2 * shared) / Math.max(1, first.size + second.size)
}

/** Groups the rows that are the same hazard, keeping their order. Suits thousands of rows. */
export function groupHazards<Row extends HazardWording>(rows: Row[]): Row[][] {
  const groups: [Row, ...Row[]][] = []
  for (const row of rows) {
    const group = groups.find(([first]) => hazardLikeness(first, row) >= SAME_HAZARD)
    if (group) group.push(row)
    else groups.push([row])
  }
  return groups
}
