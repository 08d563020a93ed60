import type { Query, QueryClient } from '@tanstack/react-query'
import { z } from 'zod'
import { readStored, storeIfRoom } from '../device/storage'
import type { Storage, Unsubscribe } from '../device/system'
import { firstPages } from './pages'

const MAX_CHARACTERS = 2_000_000

const savedSchema = z.object({
  appVersion: z.string(),
  queryKey: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
})

/**
 * Restores saved answers at once, and saves each new one as it comes, so that a kill loses none.
 * Past the size limit the least recently fetched go. `meta: { persist: false }` opts a query out.
 */
export function persistQueries(
  client: QueryClient,
  storage: Storage,
  appVersion: string
): Unsubscribe {
  const cache = client.getQueryCache()
  /** By query hash, oldest first. */
  const saved = new Map<string, { size: number; data: unknown }>()
  let total = 0

  function note(hash: string, size: number, data: unknown): void {
    total += size - (saved.get(hash)?.size ?? 0)
    saved.delete(hash)
    saved.set(hash, { size, data })
  }

  function forget(hash: string): void {
    total -= saved.get(hash)?.size ?? 0
    saved.delete(hash)
    storage.remove(hash)
  }

  function save({ queryHash, queryKey, state: { data, dataUpdatedAt } }: Query): void {
    const before = saved.get(queryHash)
    // A poll that brought nothing new keeps the same object, and needs no write.
    if (before && before.data === data) return note(queryHash, before.size, data)

    const entry = { appVersion, queryKey, updatedAt: dataUpdatedAt, data: firstPages(data) }
    const text = JSON.stringify(entry)
    // One huge answer must not push out all the others.
    if (text.length > MAX_CHARACTERS / 2) return forget(queryHash)

    note(queryHash, text.length, data)
    for (const oldest of saved.keys()) {
      if (total <= MAX_CHARACTERS) break
      forget(oldest)
      const query = cache.get(oldest)
      if (query?.getObserversCount() === 0) cache.remove(query)
    }
    storeIfRoom(storage, queryHash, text)
  }

  const entries = storage.keys().flatMap((hash) => {
    const entry = readStored(storage, hash, savedSchema)
    // Another version of the app may have expected other shapes.
    if (entry?.appVersion === appVersion) return { hash, ...entry }
    storage.remove(hash)
    return []
  })
  entries.sort((a, b) => a.updatedAt - b.updatedAt)
  for (const { hash, queryKey, data, updatedAt } of entries) {
    client.setQueryData(queryKey, data, { updatedAt })
    note(hash, storage.get(hash)?.length ?? 0, data)
  }

  return cache.subscribe((event) => {
    if (event.type === 'removed') forget(event.query.queryHash)
    const hasAnswer = event.type === 'updated' && event.action.type === 'success'
    if (hasAnswer && event.query.meta?.persist !== false) save(event.query)
  })
}
