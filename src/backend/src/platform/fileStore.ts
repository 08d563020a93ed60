import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { resolve } from 'node:path'
import type { Readable } from 'node:stream'
import { Disk } from 'flydrive'
import { FSDriver } from 'flydrive/drivers/fs'
import type { PlatformSettings } from './settings'

/**
 * A failed write can leave a partial file under its key. So each attempt writes to a key of its
 * own, and a row names that key only once the write has finished.
 */
export interface FileStore {
  putBytes(key: string, content: Uint8Array): Promise<void>
  /** Stores a local file, from its byte `start` on. */
  putFile(key: string, path: string, start?: number): Promise<void>
  stream(key: string): Promise<Readable>
  bytes(key: string): Promise<Uint8Array>
  remove(key: string): Promise<void>
  removeFolder(folder: string): Promise<void>
}

export const organizationFolder = (orgId: string): string => `organizations/${orgId}`

/** Every file of a document lies under this, so that one call purges them. */
export const documentFolder = (document: { orgId: string; id: string }): string =>
  `${organizationFolder(document.orgId)}/documents/${document.id}`

// The phone deletes its copy on our word, so a write must have reached the disk.
const DURABLE = { flush: true }

export function openFileStore(settings: PlatformSettings): FileStore {
  const disk = new Disk(
    new FSDriver({ location: resolve(settings.FILES_DIR), visibility: 'private' })
  )
  return {
    putBytes: (key, content) => disk.put(key, content, DURABLE),
    async putFile(key, path, start = 0) {
      const { size } = await stat(path)
      await disk.putStream(key, createReadStream(path, { start }), {
        ...DURABLE,
        contentLength: size - start,
      })
    },
    stream: (key) => disk.getStream(key),
    bytes: (key) => disk.getBytes(key),
    remove: (key) => disk.delete(key),
    removeFolder: (folder) => disk.deleteAll(folder),
  }
}
