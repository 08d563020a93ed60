import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import type { Services } from '../../services'
import { withSegmentFile } from '../recordings/segmentFile'
import { withOffsets, type Part } from './parts'

/** MP3, which every phone and browser plays, and whose frames can simply follow each other. */
export async function clipOf(
  services: Services,
  part: Part,
  wanted: { start: number; end: number }
): Promise<Uint8Array> {
  const last = Math.min(wanted.end, wanted.start + LIMITS.clipSeconds)
  const clips: Uint8Array[] = []
  for (const { id, offset, end } of withOffsets(part)) {
    const span = {
      start: Math.max(0, wanted.start - offset),
      end: Math.min(end, last) - offset,
    }
    if (span.start < span.end)
      clips.push(
        await withSegmentFile(services, id, ({ path }) => services.speech.clip(path, span))
      )
  }
  if (clips.length === 0) throw new Refusal('not_found')
  return Buffer.concat(clips)
}
