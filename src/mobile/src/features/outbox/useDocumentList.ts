import type { DocumentSummary } from '@musarok/domain/documents/document'
import { listDocuments } from '@musarok/domain/documents/routes'
import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { dropLaterPages, isLongList } from '../../api/pages'
import { useOnline } from '../../device/useOnline'
import { useAccount, useApi } from '../session/hooks'
import { listKey } from './documents/cache'
import { heldRows, withUnsentRows } from './documents/rows'
import type { DocumentFilter, Page } from './documents/summaries'
import { useOutbox } from './hooks'

const POLL_MS = 5_000

export interface DocumentList {
  /** Newest first. `undefined` while the first page loads. */
  data: DocumentSummary[] | undefined
  error: unknown
  /** The server could not be asked, so these are only the documents that the phone holds. */
  isPartial: boolean
  isLoadingMore: boolean
  loadMore(): void
  refetch(): Promise<unknown>
}

function pollMs(list: InfiniteData<Page> | undefined): number | false {
  const isProcessing = list?.pages[0]?.items.some(({ status }) => status === 'processing') ?? false
  return isProcessing && !isLongList(list) && POLL_MS
}

/** The server's list, page by page, with this phone's unsent documents and changes in it. */
export function useDocumentList({
  type,
  siteId,
  month,
  search: typed,
}: DocumentFilter = {}): DocumentList {
  const api = useApi()
  const queryClient = useQueryClient()
  const account = useAccount()
  const isOnline = useOnline()
  const { documents, store } = useOutbox()
  const items = useStore(store, (state) => state.items)
  const search = typed?.trim() || undefined
  const filter = useMemo(() => ({ type, siteId, month, search }), [type, siteId, month, search])

  const { data, error, failureCount, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: listKey(filter),
      async queryFn({ pageParam: cursor }) {
        const query = { ...filter, cursor: cursor ?? undefined }
        const page = await api.call(listDocuments, { query })
        if (!cursor && !filter.search && !filter.month) void documents.keepRecent(page.items)
        return page
      },
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
      refetchInterval: ({ state }) => pollMs(state.data),
      ...(search && { meta: { persist: false }, gcTime: 60_000 }),
    })

  useEffect(() => () => void dropLaterPages(queryClient, listKey(filter)), [queryClient, filter])

  const pages = data?.pages
  const isPartial = !pages && (!isOnline || failureCount > 0)
  const listed = useMemo(
    () => (isPartial ? heldRows(documents, filter) : pages?.flatMap((page) => page.items)),
    [isPartial, documents, filter, pages]
  )
  const rows = useMemo(
    () => listed && withUnsentRows(listed, filter, { documents, items, account }),
    [listed, filter, documents, items, account]
  )

  return {
    // With nothing held, "no documents" would be a guess.
    data: isPartial && rows?.length === 0 ? undefined : rows,
    error,
    isPartial,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && !isFetchingNextPage && fetchNextPage()),
    refetch: () => dropLaterPages(queryClient, listKey(filter)).then(() => refetch()),
  }
}
