import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import lockfile from 'proper-lockfile'
import type { SpeechState } from '../recogniser'

const POLL_MS = 250
/** A lock that was not refreshed for this long belongs to a process that was killed. */
const STALE_MS = 30_000

interface Progress {
  report: (state: SpeechState) => void
  signal: AbortSignal
}

/**
 * Runs `work` while no other process works on `folder`. The one at work leaves its progress in a
 * file, so that those who wait report it too.
 */
export async function takeTurn(
  folder: string,
  { report, signal }: Progress,
  work: (turn: Progress) => Promise<void>
): Promise<void> {
  const progressFile = join(folder, 'progress.json')
  const lost = new AbortController()
  const tryLock = (): Promise<(() => Promise<void>) | undefined> =>
    lockfile
      .lock(folder, { stale: STALE_MS, onCompromised: (error) => lost.abort(error) })
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ELOCKED') throw error
        return undefined
      })

  let release = await tryLock()
  while (!release) {
    if (existsSync(progressFile))
      report(JSON.parse(readFileSync(progressFile, 'utf8')) as SpeechState)
    await sleep(POLL_MS, undefined, { signal })
    release = await tryLock()
  }

  let sharedAt = 0
  function share(state: SpeechState): void {
    report(state)
    if (state.status === 'downloading' && Date.now() - sharedAt < POLL_MS) return
    sharedAt = Date.now()
    writeFileSync(`${progressFile}.part`, JSON.stringify(state))
    renameSync(`${progressFile}.part`, progressFile)
  }
  try {
    await work({ report: share, signal: AbortSignal.any([signal, lost.signal]) })
  } finally {
    if (!lost.signal.aborted) await release()
  }
}
