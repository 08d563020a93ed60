import { LIMITS } from '@musarok/domain/limits'
import { isTooShort, RECORDED_BYTES_PER_SECOND } from '@musarok/domain/processing/length'
import type { Files } from '../../device/files'
import type { Item } from '../outbox/items'
import type { OutboxRecordings } from '../outbox/recordings'
import type { Recovered } from './state'

/** Ticks can go missing and a file can be damaged, so neither count alone erases more than this. */
const MOST_SECONDS_WHEN_SHORT = 3 * LIMITS.recordingMinSeconds
const MOST_BYTES_WHEN_SHORT = MOST_SECONDS_WHEN_SHORT * RECORDED_BYTES_PER_SECOND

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

/** The server found it too short, and the phone's own count does not speak against that. */
export function isRightlyTooShort(item: Item): boolean {
  return (
    item.kind === 'recording' &&
    item.refusal?.code === 'recording_too_short' &&
    item.seconds <= MOST_SECONDS_WHEN_SHORT
  )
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
