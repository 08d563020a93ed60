import { randomUUID } from 'node:crypto'
import { readdir, rm, stat } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const PREFIX = 'musarok-scratch-'
const ABANDONED_MS = 24 * 3_600_000

let tidied: Promise<unknown> | undefined

async function removeAbandoned(): Promise<unknown> {
  const names = await readdir(tmpdir()).catch(() => [])
  const paths = names.filter((name) => name.startsWith(PREFIX)).map((name) => join(tmpdir(), name))
  return Promise.allSettled(
    paths.map(async (path) => {
      if (Date.now() - (await stat(path)).mtimeMs > ABANDONED_MS) await rm(path)
    })
  )
}

/** For a local file that the caller removes. The first call clears what killed processes left. */
export function scratchPath(): string {
  tidied ??= removeAbandoned()
  return join(tmpdir(), PREFIX + randomUUID())
}
