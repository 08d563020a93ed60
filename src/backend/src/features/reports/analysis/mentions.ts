import { LIMITS } from '@musarok/domain/limits'
import type { Finding } from '@musarok/domain/reports/finding'
import { groupBy } from 'es-toolkit'
import type { DocumentRecord, HazardRecord } from './records'

type Cited = Pick<DocumentRecord, 'id' | 'type' | 'date' | 'siteName'>

export interface RaisedHazard extends HazardRecord {
  document: DocumentRecord
}

export function hazardsIn(documents: DocumentRecord[]): RaisedHazard[] {
  return documents.flatMap((document) => document.hazards.map((row) => ({ ...row, document })))
}

/** A hazard on one line, short enough to stand in a sentence. */
export function quote(hazard: string, length: number = LIMITS.quoteLength): string {
  const letters = [...hazard.replace(/\s+/g, ' ').trim()]
  return letters.length > length ? `${letters.slice(0, length - 1).join('')}…` : letters.join('')
}

/** The documents behind a finding, each once. `rows` come oldest first. */
export function mentionsOf(
  rows: { document: Cited; hazard?: string }[]
): Pick<Finding, 'mentions' | 'mentionCount'> {
  const rowsOf = groupBy(rows, ({ document }) => document.id)
  const documents = [...new Set(rows.map(({ document }) => document))].reverse()
  return {
    mentionCount: documents.length,
    mentions: documents.slice(0, LIMITS.mentionsPerFinding).map(({ id, type, date, siteName }) => {
      const hazards = (rowsOf[id] ?? []).flatMap(({ hazard }) => hazard ?? [])
      return { id, type, date, siteName, text: quote(hazards.join(' / '), 2 * LIMITS.quoteLength) }
    }),
  }
}

export function mentionsOfAll(documents: Cited[]): Pick<Finding, 'mentions' | 'mentionCount'> {
  return mentionsOf(documents.map((document) => ({ document })))
}
