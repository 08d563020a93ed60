import { once } from 'node:events'
import { createWriteStream } from 'node:fs'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { LIMITS } from '@musarok/domain/limits'
import ZipStream from 'zip-stream'

/** Each call resolves once the disk has caught up, which keeps memory flat. */
export interface Zip {
  /** Stores content that is small, or compressed already. */
  add(path: string, content: Uint8Array | string): Promise<void>
  addStream(path: string, content: AsyncIterable<Uint8Array | string>): Promise<void>
  isFull(): boolean
}

/** Writes a zip to a local file, and gives its size with what `fill` returned. */
export async function writeZip<Result>(
  path: string,
  date: Date,
  fill: (zip: Zip) => Promise<Result>
): Promise<Result & { bytes: number }> {
  const zip = new ZipStream({ zlib: { level: 1 } })
  const file = createWriteStream(path, { mode: 0o600 })
  // Either side's failure stops the other, which would wait for it for ever.
  const failure = new AbortController()
  const { signal } = failure
  const written = pipeline(zip, file, { signal }).catch((error: unknown) => failure.abort(error))
  let entries = 0

  async function addEntry(name: string, source: Buffer | Readable): Promise<void> {
    entries += 1
    // A stream is always deflated: Android cannot open a stored entry whose size comes after it.
    const store = Buffer.isBuffer(source)
    const added = once(zip, 'added', { signal })
    zip.entry(source, { name, date, store }, (error) =>
      error ? failure.abort(error) : zip.emit('added')
    )
    await added
    if (zip.writableNeedDrain) await once(zip, 'drain', { signal })
  }

  try {
    const result = await fill({
      add: (name, content) => addEntry(name, Buffer.from(content)),
      addStream: (name, content) =>
        addEntry(name, Readable.from(content, { objectMode: false, signal })),
      isFull: () =>
        file.bytesWritten >= LIMITS.archivePartBytes || entries >= LIMITS.archivePartFiles,
    })
    zip.finalize()
    await written
    signal.throwIfAborted()
    return { ...result, bytes: file.bytesWritten }
  } catch (error) {
    // The first failure, and not the aborts that follow from it.
    throw signal.reason ?? error
  } finally {
    failure.abort()
    await written
  }
}
