import { LIMITS } from '@musarok/domain/limits'
import { RECORDED_BYTES_PER_SECOND } from '@musarok/domain/processing/length'
import type { Files } from '../../device/files'

/** Room for the longest recording, twice over. */
const LOW_BYTES = 2 * LIMITS.recordingMaxSeconds * RECORDED_BYTES_PER_SECOND
/** Recording ends with this much still free, since saving the queue and sending need room too. */
const FULL_BYTES = 5 * 1024 * 1024

export async function checkSpace(files: Files): Promise<'enough' | 'low' | 'full'> {
  // A phone that cannot tell is no reason to miss a meeting.
  const free = await files.freeBytes().catch(() => Infinity)
  if (free < FULL_BYTES) return 'full'
  return free < LOW_BYTES ? 'low' : 'enough'
}
