import { isTooLong } from '@musarok/domain/processing/length'
import { sum } from 'es-toolkit'
import type { Attempt } from '../../platform/jobs'
import type { Services } from '../../services'
import { SpeechError } from '../../speech/errors'
import { runningJob, type DocumentJob } from './jobs'
import { listen } from './listen'
import { heardSeconds, isHeard, isRunning, partsOf } from './parts'
import { sendJob } from './tasks'
import { turnsAt } from './turns'

/** Transcribes one stretch of a running meeting, which then goes to the back of the queue. */
export async function keepPace(
  services: Services,
  { documentId }: DocumentJob,
  attempt: Attempt
): Promise<void> {
  const { db, log, speech } = services
  // Otherwise every piece would start the download again. A Stop or a Retry does that.
  if (speech.state().status === 'unavailable') return

  let hasCaughtUp = false
  try {
    await speech.prepare()
    await turnsAt(speech).giveWay(documentId, attempt.signal, async (signal) => {
      hasCaughtUp = await hearNextStretch(services, documentId, signal)
    })
  } catch (err) {
    if (!(err instanceof SpeechError)) throw err
    // The next piece brings another try, and the user is told if it still fails after Stop.
    return log.warn({ err, documentId }, 'a running meeting could not be transcribed')
  }
  if (!hasCaughtUp) await sendJob(db, services, runningJob, { documentId })
}

/** True when there was none. */
async function hearNextStretch(
  services: Services,
  documentId: string,
  signal: AbortSignal
): Promise<boolean> {
  for (const part of await partsOf(services.db, documentId)) {
    if (!isRunning(part, services.now()) || isTooLong(sum(part.segments.map(heardSeconds))))
      continue
    for (const segment of part.segments) {
      // The phone sends segments in order, so one that has a successor is whole.
      const complete = segment !== part.segments.at(-1)
      const hasNothingNew = !complete && segment.transcript?.caughtUpBytes === segment.bytes
      if (isHeard(segment) || hasNothingNew) continue
      if (!(await listen(services, part, segment, { complete, signal, goOn: () => false })))
        return false
    }
  }
  return true
}
