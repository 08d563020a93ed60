import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { readFile, stat } from 'node:fs/promises'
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
  /** Rejects when the store cannot say. */
  exists(key: string): Promise<boolean>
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
/** Up to this size a file is sent from memory, which an S3 client can send again by itself. */
const SMALL_FILE_BYTES = 256 * 1024

async function openDisk(settings: PlatformSettings): Promise<Disk> {
  if (!settings.S3_BUCKET)
    return new Disk(new FSDriver({ location: resolve(settings.FILES_DIR), visibility: 'private' }))
  // The SDK is slow to load, so only those who use it do.
  const { createS3Driver } = await import('./s3Driver')
  return new Disk(createS3Driver(settings, settings.S3_BUCKET))
}

export async function openFileStore(settings: PlatformSettings): Promise<FileStore> {
  const disk = await openDisk(settings)
  return {
    putBytes: (key, content) => disk.put(key, content, DURABLE),
    async putFile(key, path, start = 0) {
      const { size } = await stat(path)
      if (size <= SMALL_FILE_BYTES)
        return disk.put(key, (await readFile(path)).subarray(start), DURABLE)
      const content = createReadStream(path, { start })
      await disk
        .putStream(key, content, { ...DURABLE, contentLength: size - start })
        .finally(() => content.destroy())
    },
    exists: (key) => disk.exists(key),
    stream: (key) => disk.getStream(key),
    bytes: (key) => disk.getBytes(key),
    remove: (key) => disk.delete(key),
    removeFolder: (folder) => disk.deleteAll(folder),
  }
}

/** Rejects unless the store lets us write, read, list and delete. */
export async function probeFileStore(files: FileStore): Promise<void> {
  const folder = `probe-${randomUUID()}`
  await files.putBytes(`${folder}/file`, Buffer.from(folder))
  await files.bytes(`${folder}/file`)
  await files.remove(`${folder}/file`)
  await files.removeFolder(folder)
}
