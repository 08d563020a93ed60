import { randomUUID } from 'node:crypto'
import { createWriteStream, rmSync } from 'node:fs'
import { readdir, rm, stat, truncate, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pipeline } from 'node:stream/promises'
import type { Platform } from '../../platform/platform'
import { readSegment } from './readSegment'

const PREFIX = 'musarok-audio-'
const KEPT_MS = 60_000
const ABANDONED_MS = 24 * 3_600_000

type Source = Pick<Platform, 'db' | 'files'>

export interface SegmentFile {
  path: string
  bytes: number
}

interface Copy extends SegmentFile {
  borrowers: number
  /** Calls take turns at extending the file. */
  turn: Promise<unknown>
  expiry?: NodeJS.Timeout
}

/** This process's scratch copies, by segment id. */
const copies = new Map<string, Copy>()
let tidied: Promise<unknown> | undefined

/**
 * Lends `use` a local file with the segment's bytes so far.
 * The file is kept for a minute, so the next call fetches only what has arrived since.
 */
export async function withSegmentFile<Result>(
  source: Source,
  segmentId: string,
  use: (file: SegmentFile) => Promise<Result>
): Promise<Result> {
  await (tidied ??= tidyScratchFolder())
  const copy = copies.get(segmentId) ?? newCopy()
  copies.set(segmentId, copy)
  clearTimeout(copy.expiry)
  copy.borrowers += 1
  try {
    const extended = copy.turn.then(() => extend(source, segmentId, copy))
    copy.turn = Promise.allSettled([extended])
    return await use(await extended)
  } finally {
    copy.borrowers -= 1
    if (copy.borrowers === 0) copy.expiry = setTimeout(drop, KEPT_MS, segmentId).unref()
  }
}

function newCopy(): Copy {
  const path = join(tmpdir(), PREFIX + randomUUID())
  return { path, bytes: 0, borrowers: 0, turn: Promise.resolve() }
}

async function extend(source: Source, segmentId: string, copy: Copy): Promise<SegmentFile> {
  const { path } = copy
  await writeFile(path, '', { flag: 'a', mode: 0o600 })
  // The system may have cleaned the file away, or a failed call left something at its end.
  copy.bytes = Math.min(copy.bytes, (await stat(path)).size)
  await truncate(path, copy.bytes)
  const file = createWriteStream(path, { flags: 'a' })
  await pipeline(readSegment(source, segmentId, copy.bytes), file)
  copy.bytes += file.bytesWritten
  return { path, bytes: copy.bytes }
}

function drop(segmentId: string): void {
  const copy = copies.get(segmentId)
  copies.delete(segmentId)
  if (copy) rmSync(copy.path, { force: true })
}

/** Removes the copies that a killed process left, and sees to it that this one leaves none. */
async function tidyScratchFolder(): Promise<unknown> {
  process.once('exit', () => [...copies.keys()].forEach(drop))
  const names = await readdir(tmpdir()).catch(() => [])
  const paths = names.filter((name) => name.startsWith(PREFIX)).map((name) => join(tmpdir(), name))
  return Promise.allSettled(
    paths.map(async (path) => {
      if (Date.now() - (await stat(path)).mtimeMs > ABANDONED_MS) await rm(path)
    })
  )
}
