import { LIMITS } from '@musarok/domain/limits'
import { isTooShort, RECORDED_BYTES_PER_SECOND } from '@musarok/domain/processing/length'
import type { Files } from '../../device/files'
import type { OutboxRecordings } from '../outbox/recordings'
import type { Recovered } from './state'

/** Above this, ticks may have gone missing, so the server decides from the audio. */
const MOST_BYTES_WHEN_SHORT = 3 * LIMITS.recordingMinSeconds * RECORDED_BYTES_PER_SECOND

/** Ends a recording whose files are closed: it is sent, or removed if it is too short. */
export async function handOver(
  recordings: OutboxRecordings,
  files: Files,
  { id, seconds }: { id: string; seconds: number }
): Promise<'saved' | 'tooShort'> {
  if (isTooShort(seconds)) {
    const segments = recordings.unfinished().find((each) => each.id === id)?.segments ?? []
    let bytes = 0
    for (const { name } of segments) bytes += (await files.size(name)) ?? 0
    if (bytes <= MOST_BYTES_WHEN_SHORT) {
      recordings.discard(id)
      return 'tooShort'
    }
  }
  recordings.finish(id, seconds)
  return 'saved'
}

/** Hands over what a kill, a dead battery or a sign-out left unfinished. */
export async function recover(recordings: OutboxRecordings, files: Files): Promise<Recovered[]> {
  const recovered: Recovered[] = []
  for (const recording of recordings.unfinished()) {
    const { document, startedAt, seconds } = recording
    if ((await handOver(recordings, files, recording)) === 'saved')
      recovered.push({ documentId: document.id, startedAt, seconds })
  }
  return recovered
}
