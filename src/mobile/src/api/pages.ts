import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query'

const FIRST_PAGES = 2

/** A refresh fetches every loaded page, one after the other, which is too much for such a list. */
export function isLongList(data: unknown): data is InfiniteData<unknown> {
  const pageParams = (data as Partial<InfiniteData<unknown>> | undefined)?.pageParams ?? []
  return pageParams.length > FIRST_PAGES
}

/** Any other answer stays as it is. */
export function firstPages(data: unknown): unknown {
  if (!isLongList(data)) return data
  const { pages, pageParams } = data
  return { pages: pages.slice(0, FIRST_PAGES), pageParams: pageParams.slice(0, FIRST_PAGES) }
}

/** For when nobody is looking at them. */
export async function dropLaterPages(client: QueryClient, queryKey: QueryKey): Promise<void> {
  if (!isLongList(client.getQueryData(queryKey))) return
  // A page that is on its way would bring all the others back.
  await client.cancelQueries({ queryKey, exact: true })
  client.setQueryData(queryKey, firstPages)
}
