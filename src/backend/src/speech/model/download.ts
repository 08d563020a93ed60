import { createHash } from 'node:crypto'
import { createReadStream, createWriteStream, statSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'

export interface Download {
  url: string
  file: string
  /** The SHA-256 to expect. Without one, the hub is asked for the file's digest. */
  digest?: string
  stallSeconds: number
  signal: AbortSignal
  onProgress(bytes: number, total: number): void
}

const GIT_DIGEST_LENGTH = 40

/** The hub's tag of a file: the SHA-256 of a large one, and git's id of a small one. */
async function askDigest(url: string, signal: AbortSignal): Promise<string> {
  // The redirect to a large file's storage carries the digest, and the storage's answer does not.
  const first = await fetch(url, { method: 'HEAD', redirect: 'manual', signal })
  const linked = first.headers.get('x-linked-etag')
  const answer = linked ? first : await fetch(url, { method: 'HEAD', signal })
  const digest = /\b([0-9a-f]{64}|[0-9a-f]{40})\b/.exec(linked ?? answer.headers.get('etag') ?? '')
  if (!digest) throw new Error(`${url} answered ${answer.status}, with no checksum`)
  return digest[0]
}

async function matches(file: string, digest: string): Promise<boolean> {
  const hash =
    digest.length === GIT_DIGEST_LENGTH
      ? createHash('sha1').update(`blob ${statSync(file).size}\0`)
      : createHash('sha256')
  await pipeline(createReadStream(file), hash)
  return hash.digest('hex') === digest
}

/** Appends what `part` still lacks. */
async function fetchRest(
  url: string,
  part: string,
  signal: AbortSignal,
  onProgress: Download['onProgress']
): Promise<void> {
  const held = statSync(part, { throwIfNoEntry: false })?.size ?? 0
  const response = await fetch(url, { signal, headers: held ? { range: `bytes=${held}-` } : {} })
  const nothingLeft = response.status === 416
  if (nothingLeft) return
  if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}`)
  const resumed = response.status === 206
  let bytes = resumed ? held : 0
  const total = bytes + Number(response.headers.get('content-length'))
  async function* counted(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      bytes += chunk.length
      onProgress(bytes, Math.max(total, bytes))
      yield chunk
    }
  }
  await pipeline(counted(response.body), createWriteStream(part, { flags: resumed ? 'a' : 'w' }))
}

/** Resumes an earlier attempt, and gives the file its name only once its digest is right. */
export async function download(request: Download): Promise<void> {
  const { url, file, stallSeconds } = request
  const part = `${file}.part`
  const stall = new AbortController()
  const timer = setTimeout(
    () => stall.abort(new Error(`${url} sent nothing for ${stallSeconds} s`)),
    stallSeconds * 1000
  )
  const signal = AbortSignal.any([request.signal, stall.signal])
  try {
    const digest = request.digest ?? (await askDigest(url, signal))
    await fetchRest(url, part, signal, (bytes, total) => {
      timer.refresh()
      request.onProgress(bytes, total)
    })
    if (await matches(part, digest)) return await rename(part, file)
    await rm(part)
    throw new Error(`${url} does not match its checksum`)
  } finally {
    clearTimeout(timer)
  }
}
