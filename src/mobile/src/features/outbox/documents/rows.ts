import type { Account } from '@musarok/domain/accounts/account'
import {
  isEmptyDocument,
  type DocumentSummary,
  type SafetyDocument,
} from '@musarok/domain/documents/document'
import { isPendingDeletion, type DocumentHead, type Item } from '../items'
import { itemsOf } from '../queue'
import type { DocumentCache } from './cache'
import { mentions, newestFirst, passes, summaryOf, type DocumentFilter } from './summaries'
import { blankDocument, viewOf } from './view'

interface Sources {
  documents: DocumentCache
  items: Item[]
  account: Account
}

/** Stands in for the server's answer while that cannot be had. */
export function heldRows(documents: DocumentCache, filter: DocumentFilter): DocumentSummary[] {
  return documents
    .summaries()
    .filter((row) => passes(row, filter) && mentions(row, documents.get(row.id), filter))
    .sort(newestFirst)
}

/** The server's rows as they will be once the queue is sent. Unsent work is always listed. */
export function withUnsentRows(
  listed: DocumentSummary[],
  filter: DocumentFilter,
  sources: Sources
): DocumentSummary[] {
  const heads = new Map(sources.items.map(({ document }) => [document.id, document]))
  if (heads.size === 0) return listed

  const own = [...heads.values()].flatMap((head) => {
    const fromServer = listed.find(({ id }) => id === head.id)
    return unsentRow(head, fromServer, filter, sources) ?? []
  })
  return [...own, ...listed.filter(({ id }) => !heads.has(id))].sort(newestFirst)
}

function unsentRow(
  head: DocumentHead,
  fromServer: DocumentSummary | undefined,
  filter: DocumentFilter,
  { documents, items: all, account }: Sources
): DocumentSummary | undefined {
  const items = itemsOf(all, head.id)
  const view = viewOf(documents.get(head.id), items, account)
  if (isBeingDeleted(view, items)) return undefined

  const row = view ? summaryOf(view) : (fromServer ?? summaryOf(blankDocument(head, account)))
  const isFound = fromServer !== undefined || mentions(row, view, filter)
  return isFound && passes(row, filter) ? row : undefined
}

function isBeingDeleted(view: SafetyDocument | undefined, items: Item[]): boolean {
  if (items.some(isPendingDeletion)) return true
  const isDiscarding = items.some((item) => item.kind === 'discard')
  return isDiscarding && !items.some((item) => item.refusal) && !!view && isEmptyDocument(view)
}
