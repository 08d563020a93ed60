import { ACCIDENT_KINDS } from '@musarok/domain/minutes/accidentKinds'
import type { Counts, KindCount } from '@musarok/domain/reports/report'
import { groupBy, sumBy } from 'es-toolkit'
import type { DocumentRecord } from './records'

export const isMeeting = ({ type }: DocumentRecord): boolean => type === 'tbm'

export function countsOf(documents: DocumentRecord[], missedDays: number): Counts {
  const meetings = documents.filter(isMeeting)
  const hazards = documents.flatMap((document) => document.hazards)
  return {
    meetings: meetings.length,
    trainings: documents.length - meetings.length,
    attendance: sumBy(meetings, (meeting) => meeting.attendance),
    hazards: hazards.length,
    unanswered: hazards.filter((row) => !row.isAnswered).length,
    missedDays,
  }
}

export function addCounts(all: Counts[]): Counts {
  const total = countsOf([], 0)
  for (const name of Object.keys(total) as (keyof Counts)[])
    total[name] = sumBy(all, (counts) => counts[name])
  return total
}

/** One row for each kind that occurs, most frequent first. */
export function addKinds(rows: KindCount[]): KindCount[] {
  const byKind: Partial<Record<string, KindCount[]>> = groupBy(rows, ({ kind }) => kind)
  return ACCIDENT_KINDS.filter((kind) => kind in byKind)
    .map((kind) => ({
      kind,
      count: sumBy(byKind[kind] ?? [], (row) => row.count),
      before: sumBy(byKind[kind] ?? [], (row) => row.before),
    }))
    .sort((a, b) => b.count - a.count || b.before - a.before)
}

export function kindsOf(documents: DocumentRecord[], earlier: DocumentRecord[]): KindCount[] {
  const tally = (of: DocumentRecord[], count: number, before: number): KindCount[] =>
    of.flatMap(({ hazards }) => hazards.map(({ kind }) => ({ kind, count, before })))
  return addKinds([...tally(documents, 1, 0), ...tally(earlier, 0, 1)])
}
