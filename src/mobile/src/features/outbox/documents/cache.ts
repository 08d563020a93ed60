import type { ErrorCode } from '@musarok/domain/api/errors'
import type { DocumentSummary, SafetyDocument } from '@musarok/domain/documents/document'
import { getDocument } from '@musarok/domain/documents/routes'
import { replaceEqualDeep, type InfiniteData } from '@tanstack/react-query'
import { isApiError, type ApiError } from '../../../api/ApiError'
import type { Session } from '../../session/session'
import { passes, summaryOf, withoutRow, withRow, type DocumentFilter, type Page } from './summaries'

const DOCUMENT = 'document'
const LISTS = 'documents'
/** This many of the newest documents are fetched whole, so that they open offline. */
const KEPT_RECENT = 20

export const documentKey = (id: string): string[] => [DOCUMENT, id]
export const listKey = (filter: DocumentFilter): unknown[] => [LISTS, filter]

/** The server's last answer about a document. */
export interface Known {
  document?: SafetyDocument
  /** Why there is none. It is stored like an answer, so that no old copy is shown offline. */
  gone?: ErrorCode
}

export function isGone(error: unknown): error is ApiError {
  return isApiError(error, 'document_deleted', 'not_found')
}

/** What the server last said of documents and their lists, kept in step with each other. */
export interface DocumentCache {
  get(id: string): SafetyDocument | undefined
  summary(id: string): DocumentSummary | undefined
  /** Every row that any kept answer holds, each as it was last seen. */
  summaries(): DocumentSummary[]
  /** The query function of `documentKey`. */
  fetch(id: string): Promise<Known>
  /** Takes a document that a write has returned. */
  remember(document: SafetyDocument): void
  /** The same for a write that also changes hours, rosters or history, which are fetched again. */
  rememberWithEffects(document: SafetyDocument): void
  forget(id: string): void
  /** Asks the server again, after a change that did not return the document. Never rejects. */
  refresh(id: string): Promise<void>
  keepRecent(rows: DocumentSummary[]): Promise<void>
  /** Notes that a recording was just sealed, so that `pollMs` is brisk for a while. */
  expectDraft(id: string): void
  pollMs(id: string): number
}

const isSame = (a: unknown, b: unknown) => replaceEqualDeep(a, b) === a

export function createDocumentCache({ api, device, queryClient }: Session): DocumentCache {
  const sealedAt = new Map<string, number>()
  const get = (id: string) => queryClient.getQueryData<Known>(documentKey(id))?.document
  const lists = () => queryClient.getQueriesData<InfiniteData<Page>>({ queryKey: [LISTS] })

  /** Lists show a change at once, also if the link drops before they can be fetched again. */
  function patchLists(id: string, document: SafetyDocument | undefined): void {
    const row = document && summaryOf(document)
    for (const [queryKey, list] of lists()) {
      if (!list) continue
      const filter = queryKey[1] as DocumentFilter
      const isListed = list.pages.some(({ items }) => items.some((each) => each.id === id))
      const belongs = row && passes(row, filter) && (isListed || !filter.search)
      const pages = belongs ? withRow(list.pages, row) : withoutRow(list.pages, id)
      if (isSame(list.pages, pages)) continue
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt
      queryClient.setQueryData(queryKey, { ...list, pages }, { updatedAt })
    }
  }

  function store(id: string, known: Known): void {
    const before = get(id)
    queryClient.setQueryData(documentKey(id), known)
    patchLists(id, known.document)

    // A list that is on its way may have been read before this change.
    if (isSame(before && summaryOf(before), known.document && summaryOf(known.document))) return
    const underWay = queryClient
      .getQueryCache()
      .findAll({ queryKey: [LISTS], fetchStatus: 'fetching' })
    for (const { queryKey, promise } of underWay) {
      const again = () => queryClient.invalidateQueries({ queryKey, exact: true })
      void promise?.then(again, again)
    }
  }

  /** Answers overtake each other, and an older one must not undo what was just saved. */
  function newerOf(answer: SafetyDocument): SafetyDocument {
    const held = get(answer.id)
    return held && held.revision > answer.revision ? held : answer
  }

  const remember = (document: SafetyDocument) => store(document.id, { document: newerOf(document) })

  async function fetch(id: string): Promise<Known> {
    const before = get(id)
    try {
      const answer = await api.call(getDocument, { params: { id } })
      // With nothing in between, the answer stands, also from a server restored to an older state.
      const document = get(id) === before ? answer : newerOf(answer)
      patchLists(id, document)
      return { document }
    } catch (error) {
      if (!isGone(error)) throw error
      patchLists(id, undefined)
      return { gone: error.code }
    }
  }

  function summaries(): DocumentSummary[] {
    const rows = new Map<string, DocumentSummary>()
    const answers = queryClient.getQueryCache().getAll()
    answers.sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    for (const { queryKey, state } of answers) {
      const { document, pages = [] } = (state.data ?? {}) as Known & Partial<InfiniteData<Page>>
      if (queryKey[0] === DOCUMENT && document) rows.set(document.id, summaryOf(document))
      if (queryKey[0] === LISTS)
        pages.forEach(({ items }) => items.forEach((row) => rows.set(row.id, row)))
    }
    return [...rows.values()]
  }

  async function refresh(id: string): Promise<void> {
    const known = await fetch(id).catch(() => undefined)
    if (known) queryClient.setQueryData(documentKey(id), known)
  }

  return {
    get,
    summaries,
    fetch,
    refresh,
    summary(id) {
      const document = get(id)
      return document ? summaryOf(document) : summaries().find((row) => row.id === id)
    },
    remember,
    rememberWithEffects(document) {
      remember(document)
      // Lists have the change already, and would fetch every loaded page again.
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== LISTS })
    },
    forget: (id) => store(id, { gone: 'document_deleted' }),

    async keepRecent(rows) {
      for (const row of rows.slice(0, KEPT_RECENT)) {
        const held = get(row.id)
        if (!held || !isSame(summaryOf(held), row)) await refresh(row.id)
      }
    },

    expectDraft: (id) => void sealedAt.set(id, device.clock.now()),
    pollMs(id) {
      const sinceSeal = device.clock.now() - (sealedAt.get(id) ?? 0)
      return Math.min(3_000, Math.max(250, sinceSeal / 20))
    },
  }
}
