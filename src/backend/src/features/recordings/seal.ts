import { Refusal } from '@musarok/domain/api/errors'
import type { RecordingState } from '@musarok/domain/recordings/recording'
import type { ClosedSegment, RecordingHeader } from '@musarok/domain/recordings/routes'
import { audit } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import type { RecordingRow } from '../../platform/database/tables/recordings'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { onAudio } from '../processing/events'
import { scheduleCompaction } from './compact'
import { openRecording } from './open'
import { finishHash } from './runningHash'
import { segmentsOf } from './segments'

interface Verdict {
  state: RecordingState
  resend: number[]
}

/** Ends a recording if every segment matches the phone's closed file. */
export function seal(
  platform: Platform,
  member: Member,
  { segments, ...header }: RecordingHeader & { segments: ClosedSegment[] }
): Promise<Verdict> {
  return platform.db.transaction().execute(async (trx) => {
    const { document, recording } = await openRecording(trx, platform, member, header)
    if (recording.state !== 'receiving') return confirm(trx, recording, segments)

    const resend = await mismatched(trx, recording.id, segments)
    if (resend.length > 0) {
      // Whatever was transcribed from a segment goes with its row.
      await trx
        .deleteFrom('recordingSegments')
        .where('recordingId', '=', recording.id)
        .where('position', 'in', resend)
        .execute()
      await onAudio(trx, platform, { document, recording })
      return { state: 'receiving', resend }
    }

    const sealed = { state: 'sealed', sealedAt: platform.now() } as const
    await trx.updateTable('recordings').set(sealed).where('id', '=', recording.id).execute()
    await audit(trx, {
      action: 'recording.sealed',
      at: sealed.sealedAt,
      orgId: member.orgId,
      actorId: member.id,
      documentId: document.id,
      details: { recordingId: recording.id, segments: segments.length },
    })
    await scheduleCompaction(trx, platform, { document, recording })
    await onAudio(trx, platform, { document, recording: { ...recording, ...sealed } })
    return { state: 'sealed', resend }
  })
}

/** The phone deletes its files on hearing `stored`, so that must be said of the same bytes. */
async function confirm(
  trx: Trx,
  { id, state }: RecordingRow,
  segments: ClosedSegment[]
): Promise<Verdict> {
  const resend = await mismatched(trx, id, segments)
  if (resend.length > 0) throw new Refusal('recording_sealed')
  return { state, resend }
}

/** A segment that the phone does not name stays: the server's copy may be the only one left. */
async function mismatched(
  trx: Trx,
  recordingId: string,
  closed: ClosedSegment[]
): Promise<number[]> {
  const held = new Map((await segmentsOf(trx, recordingId)).map((row) => [row.position, row]))
  const positions: number[] = []
  for (const { segment, bytes, sha256 } of closed) {
    const row = held.get(segment)
    const matches = row?.bytes === bytes && (await finishHash(row.hashState)) === sha256
    if (!matches) positions.push(segment)
  }
  return positions
}
