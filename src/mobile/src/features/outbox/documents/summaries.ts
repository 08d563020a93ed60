import type { RouteInput, RouteOutput } from '@musarok/domain/api/route'
import {
  documentTitle,
  type DocumentSummary,
  type SafetyDocument,
} from '@musarok/domain/documents/document'
import type { listDocuments } from '@musarok/domain/documents/routes'
import { matchKey } from '@musarok/domain/text'

export type DocumentFilter = Omit<RouteInput<typeof listDocuments>['query'], 'cursor'>
export type Page = RouteOutput<typeof listDocuments>

export function summaryOf(document: SafetyDocument): DocumentSummary {
  return {
    id: document.id,
    type: document.type,
    status: document.status,
    siteId: document.siteId,
    siteName: document.siteName,
    date: document.date,
    createdAt: document.createdAt,
    recordedSeconds: document.recordedSeconds,
    enteredMinutes: document.enteredMinutes,
    problem: document.problem,
    title: documentTitle(document.fields),
    signatureCount: document.signatures.length,
  }
}

/** The server's order. */
export function newestFirst(a: DocumentSummary, b: DocumentSummary): number {
  const key = (['date', 'createdAt', 'id'] as const).find((each) => a[each] !== b[each])
  if (!key) return 0
  return a[key] > b[key] ? -1 : 1
}

/** Every filter but the search. */
export function passes(row: DocumentSummary, { type, siteId, month }: DocumentFilter): boolean {
  return (
    (!type || row.type === type) &&
    (!siteId || row.siteId === siteId) &&
    (!month || row.date.startsWith(month))
  )
}

/** Looks in the whole document where the phone holds it, and otherwise in the title. */
export function mentions(
  row: DocumentSummary,
  document: SafetyDocument | undefined,
  { search }: DocumentFilter
): boolean {
  if (!search) return true
  const { fields = {}, hazards = [], transcript = '' } = document ?? {}
  const rows = hazards.flatMap(({ hazard, countermeasure }) => [hazard, countermeasure])
  const text = matchKey([row.title, ...Object.values(fields), ...rows, transcript].join('|'))
  return search.split(/\s+/).every((word) => text.includes(matchKey(word)))
}

export function withoutRow(pages: Page[], id: string): Page[] {
  return pages.map((page) => {
    const items = page.items.filter((row) => row.id !== id)
    return items.length === page.items.length ? page : { ...page, items }
  })
}

/** Puts the row where it belongs, unless that is on a page which is not loaded yet. */
export function withRow(pages: Page[], row: DocumentSummary): Page[] {
  const reaches = ({ items, nextCursor }: Page) =>
    nextCursor === null || items.some((each) => newestFirst(row, each) <= 0)
  const home = pages.findIndex(reaches)
  return withoutRow(pages, row.id).map((page, at) =>
    at === home ? { ...page, items: [...page.items, row].sort(newestFirst) } : page
  )
}
