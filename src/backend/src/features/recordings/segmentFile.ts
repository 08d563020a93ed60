import { createWriteStream, rmSync } from 'node:fs'
import { stat, truncate, writeFile } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import type { Platform } from '../../platform/platform'
import { scratchPath } from '../../platform/scratch'
import { readSegment } from './readSegment'

const KEPT_MS = 60_000

type Source = Pick<Platform, 'db' | 'files'>

interface SegmentFile {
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
process.once('exit', () => [...copies.keys()].forEach(drop))

/**
 * Lends `use` a local file with the segment's bytes so far.
 * The file is kept for a minute, so the next call fetches only what has arrived since.
 */
export async function withSegmentFile<Result>(
  source: Source,
  segmentId: string,
  use: (file: SegmentFile) => Promise<Result>
): Promise<Result> {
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
  return { path: scratchPath(), bytes: 0, borrowers: 0, turn: Promise.resolve() }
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
