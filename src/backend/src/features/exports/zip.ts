import { once } from 'node:events'
import { createWriteStream } from 'node:fs'
import { Readable, type PassThrough } from 'node:stream'
import { finished, pipeline } from 'node:stream/promises'
import { setImmediate } from 'node:timers/promises'
import { LIMITS } from '@musarok/domain/limits'
import { ZipFile } from 'yazl'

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
  mtime: Date,
  fill: (zip: Zip) => Promise<Result>
): Promise<Result & { bytes: number }> {
  const zip = new ZipFile()
  const output = zip.outputStream as PassThrough
  const file = createWriteStream(path, { mode: 0o600 })
  // Either side's failure stops the other, which would wait for it for ever.
  const failure = new AbortController()
  const { signal } = failure
  const written = pipeline(output, file, { signal }).catch((error: unknown) => failure.abort(error))
  let entries = 0

  try {
    const result = await fill({
      async add(name, content) {
        entries += 1
        zip.addBuffer(Buffer.from(content), name, { mtime, compress: false })
        await setImmediate(undefined, { signal })
        if (output.writableNeedDrain) await once(output, 'drain', { signal })
      },
      async addStream(name, content) {
        entries += 1
        const stream = Readable.from(content, { objectMode: false, signal })
        // Also for audio: Android cannot open a stored entry whose size comes after it.
        zip.addReadStream(stream, name, { mtime, compressionLevel: 1 })
        await finished(stream)
      },
      isFull: () =>
        file.bytesWritten >= LIMITS.archivePartBytes || entries >= LIMITS.archivePartFiles,
    })
    zip.end()
    await written
    signal.throwIfAborted()
    return { ...result, bytes: file.bytesWritten }
  } finally {
    failure.abort()
    await written
  }
}
