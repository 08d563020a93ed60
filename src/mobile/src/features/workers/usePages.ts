import { useIsFocused } from '@react-navigation/native'
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useOnline } from '../../device/useOnline'

interface Page {
  items: { id: string }[]
  nextOffset: number | null
}

export interface Pages<P extends Page> {
  /** The first page, with the items of all that are loaded. */
  data: P | undefined
  error: unknown
  isLoadingMore: boolean
  loadMore(): void
  refetch(): Promise<unknown>
}

/** A paged list of workers, read again whenever its screen comes back. Searches are not kept. */
export function usePages<Filter extends { search?: string }, P extends Page>(
  name: string,
  filter: Filter,
  load: (input: { query: Filter & { offset: number }; signal: AbortSignal }) => Promise<P>
): Pages<P> {
  const isOnline = useOnline()
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetchingNextPage } = useInfiniteQuery(
    {
      queryKey: [name, filter],
      queryFn: ({ pageParam: offset, signal }) => load({ query: { ...filter, offset }, signal }),
      initialPageParam: 0,
      getNextPageParam: ({ nextOffset }) => nextOffset,
      subscribed: useIsFocused(),
      placeholderData: filter.search && isOnline ? keepPreviousData : undefined,
      ...(filter.search && { meta: { persist: false }, gcTime: 60_000 }),
    }
  )

  const joined = useMemo(() => {
    const [first] = data?.pages ?? []
    // A change between two pages can push a worker onto both.
    const items = new Map(data?.pages.flatMap((page) => page.items.map((item) => [item.id, item])))
    return first && { ...first, items: [...items.values()] }
  }, [data])

  return {
    data: joined,
    error,
    refetch,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  }
}
