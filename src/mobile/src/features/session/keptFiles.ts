import { routePath, type Route } from '@musarok/domain/api/route'
import { z } from 'zod'
import { readStored, storageUnder, storeIfRoom } from '../../device/storage'
import type { Service, Session } from './session'

const MAX_BYTES = 300 * 1024 * 1024
const MAX_FILES = 5_000

const entrySchema = z.object({ name: z.string(), bytes: z.number(), usedAt: z.number() })

/** A route that answers with a file which never changes. */
export type FileRoute = Route & { params: z.ZodObject; produces: string }
export type FileParams<R extends FileRoute> = z.input<R['params']>

/** The phone's copies of the server's images, for offline viewing and export. */
export interface KeptFiles extends Service {
  /** The name of the copy in `Files`, which is downloaded if the phone has none. */
  fetch<R extends FileRoute>(route: R, params: FileParams<R>): Promise<string>
  /** Takes over a file that was just uploaded, as the copy of that address. */
  adopt<R extends FileRoute>(route: R, params: FileParams<R>, name: string): Promise<void>
}

export function startKeptFiles({ api, device, storage }: Session): KeptFiles {
  const index = storageUnder(storage, 'kept.')
  const fetching = new Map<string, Promise<string>>()

  /** False when there is no such file. */
  async function keep(path: string, name: string): Promise<boolean> {
    const bytes = await device.files.size(name)
    if (bytes === undefined) return false
    storeIfRoom(index, path, JSON.stringify({ name, bytes, usedAt: device.clock.now() }))
    return true
  }

  async function findOrDownload(route: FileRoute, params: FileParams<FileRoute>): Promise<string> {
    const path = routePath(route, params)
    const kept = readStored(index, path, entrySchema)
    if (kept && (await keep(path, kept.name))) return kept.name

    const [, extension] = route.produces.split(/[/+]/)
    const name = `kept-${device.randomId()}.${extension}`
    await api.download<Route>(route, { params, query: {}, body: {}, form: {} }, name)
    await keep(path, name)
    return name
  }

  async function trimTo(maxFiles: number): Promise<void> {
    const entries = index.keys().flatMap((path) => {
      const entry = readStored(index, path, entrySchema)
      return entry ? { path, ...entry } : []
    })
    entries.sort((a, b) => b.usedAt - a.usedAt)
    let bytes = 0
    const surplus = entries.filter((entry, rank) => {
      bytes += entry.bytes
      return rank >= maxFiles || bytes > MAX_BYTES
    })
    surplus.forEach(({ path }) => index.remove(path))
    await Promise.allSettled(surplus.map(({ name }) => device.files.remove(name)))
  }

  // Only at the start, so that no file vanishes under an export that is reading it.
  void trimTo(MAX_FILES)

  return {
    fetch(route, params) {
      const path = routePath(route, params)
      const name =
        fetching.get(path) ?? findOrDownload(route, params).finally(() => fetching.delete(path))
      fetching.set(path, name)
      return name
    },
    async adopt(route, params, name) {
      await keep(routePath(route, params), name)
    },
    stop: () => trimTo(0),
  }
}
