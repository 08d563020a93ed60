import type { Finding } from '@musarok/domain/reports/finding'
import type { Cadence } from '@musarok/domain/reports/periods'
import { matchKey } from '@musarok/domain/text'
import { maxBy, uniqBy } from 'es-toolkit'
import { groupHazards } from '../../minutes/likeness'
import { kindsOf } from './counts'
import { hazardsIn, mentionsOf, quote, type RaisedHazard } from './mentions'
import type { DocumentRecord } from './records'

const RISING_FROM = { earlierDocuments: 3, more: 3, factor: 1.5, deviations: 2 }
const RECURRING_FROM_DAYS: Record<Cadence, number> = { weekly: 3, monthly: 4 }
const RECURRING_PER_SITE = 3

/** Kinds that were raised more often than more documents, or chance, would explain. */
export function findRising(
  documents: DocumentRecord[],
  earlier: DocumentRecord[],
  siteName: string | null
): Finding[] {
  if (earlier.length < RISING_FROM.earlierDocuments) return []
  return kindsOf(documents, earlier).flatMap(({ kind, count, before }): Finding[] => {
    const expected = before * Math.max(1, documents.length / earlier.length)
    // A count scatters by about its square root.
    const deviations = (count - expected) / Math.sqrt(expected + 1)
    const isRising =
      count >= before + RISING_FROM.more &&
      count >= expected * RISING_FROM.factor &&
      deviations >= RISING_FROM.deviations
    if (!isRising || kind === 'other') return []

    const rows = hazardsIn(documents).filter((row) => row.kind === kind)
    const weight = 90 - 50 / deviations
    return [{ type: 'rising', weight, siteName, kind, count, before, ...mentionsOf(rows) }]
  })
}

function recurrenceOf(rows: RaisedHazard[], days: number, siteName: string): Finding {
  const uses = new Map<string, number>()
  for (const key of rows.map(({ hazard }) => matchKey(hazard)))
    uses.set(key, (uses.get(key) ?? 0) + 1)
  const commonest = maxBy(rows, ({ hazard }) => uses.get(matchKey(hazard)) ?? 0)
  const wordings = uses.size
  return {
    type: 'recurring',
    // One wording day after day is a routine reminder. Fresh words mean that people keep noticing it.
    weight: 30 + Math.min(days, 20) + 6 * Math.min(wordings - 1, 5),
    siteName,
    hazard: quote(commonest?.hazard ?? ''),
    days,
    wordings,
    ...mentionsOf(rows),
  }
}

export function findRecurring(
  documents: DocumentRecord[],
  cadence: Cadence,
  siteName: string
): Finding[] {
  return groupHazards(hazardsIn(documents))
    .flatMap((rows) => {
      const days = uniqBy(rows, ({ document }) => document.date).length
      return days >= RECURRING_FROM_DAYS[cadence] ? recurrenceOf(rows, days, siteName) : []
    })
    .sort((a, b) => b.weight - a.weight)
    .slice(0, RECURRING_PER_SITE)
}

export function findUnanswered(documents: DocumentRecord[], siteName: string): Finding[] {
  const rows = hazardsIn(documents).filter((row) => !row.isAnswered)
  const latest = rows.at(-1)
  if (!latest) return []
  return [
    {
      type: 'unanswered',
      weight: 46 + 3 * Math.min(rows.length, 12),
      siteName,
      count: rows.length,
      hazard: quote(latest.hazard),
      ...mentionsOf(rows),
    },
  ]
}
