import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import type { sendPiece } from '@musarok/domain/recordings/routes'
import { sumBy } from 'es-toolkit'
import type { z } from 'zod'
import type { Database } from '../../platform/database/database'
import type { SegmentRow } from '../../platform/database/tables/recordings'
import type { Member } from '../../platform/http/actor'
import { tooLarge } from '../../platform/http/refusals'
import type { Upload } from '../../platform/http/upload'
import type { Platform } from '../../platform/platform'
import { claimFile } from '../documents/claimFile'
import { onAudio } from '../processing/events'
import { piecesFolder, recordingFolder } from './folders'
import { admitAudio, openRecording } from './open'
import { continueHash } from './runningHash'
import { segmentsOf } from './segments'

type PieceForm = z.output<typeof sendPiece.form>

/** New bytes that are in the file store, and that no row names yet. */
interface Addition {
  /** The segment as it was when they were cut to fit. */
  onto: SegmentRow | undefined
  fileKey: string
  endByte: number
  hashState: Uint8Array
}

/**
 * Keeps the part of a piece that continues its segment, and answers with the bytes now held. So a
 * repeat or a piece after a gap adds nothing, and an overlap adds only its tail.
 */
export async function receivePiece(
  platform: Platform,
  member: Member,
  { form, path, bytes }: Upload<PieceForm>
): Promise<number> {
  const { document, recording } = await admitAudio(platform.db, member, form)
  const segments = await segmentsOf(platform.db, form.id)
  const onto = segments.find(({ position }) => position === form.segment)
  const held = onto?.bytes ?? 0
  const endByte = form.offset + bytes
  if (form.offset > held || endByte <= held) return held
  if (recording && recording.state !== 'receiving') throw new Refusal('recording_sealed')
  requireWithinLimits(segments, form.segment, endByte - held)

  const start = held - form.offset
  const fileKey = `${piecesFolder(recordingFolder(document, form.id))}/${randomUUID()}`
  const [hashState] = await Promise.all([
    continueHash(onto?.hashState, createReadStream(path, { start })),
    platform.files.putFile(fileKey, path, start),
  ])

  const isAppended = await append(platform, member, form, { onto, fileKey, endByte, hashState })
  return isAppended ? endByte : ((await findSegment(platform.db, form))?.bytes ?? 0)
}

async function findSegment(db: Database, form: PieceForm): Promise<SegmentRow | undefined> {
  return (await segmentsOf(db, form.id)).find(({ position }) => position === form.segment)
}

function requireWithinLimits(segments: SegmentRow[], position: number, newBytes: number): void {
  const total = (key: 'bytes' | 'pieceCount') => sumBy(segments, (segment) => segment[key])
  if (total('bytes') + newBytes > LIMITS.recordingBytes) throw tooLarge(LIMITS.recordingBytes)
  if (position >= LIMITS.segmentsPerRecording || total('pieceCount') >= LIMITS.piecesPerRecording)
    throw new Refusal('recording_fragmented')
}

/** False when another request has changed the segment first. */
function append(
  platform: Platform,
  member: Member,
  form: PieceForm,
  { onto, fileKey, endByte, hashState }: Addition
): Promise<boolean> {
  return claimFile(platform, fileKey, async (trx) => {
    const opened = await openRecording(trx, platform, member, form)
    const current = await findSegment(trx, form)
    if (current?.id !== onto?.id || current?.bytes !== onto?.bytes) return false
    if (opened.recording.state !== 'receiving') throw new Refusal('recording_sealed')

    const segmentId = onto?.id ?? randomUUID()
    const grown = { bytes: endByte, pieceCount: (onto?.pieceCount ?? 0) + 1, hashState }
    await trx
      .with('segment', (db) =>
        db
          .insertInto('recordingSegments')
          .values({ id: segmentId, recordingId: form.id, position: form.segment, ...grown })
          .onConflict((conflict) => conflict.column('id').doUpdateSet(grown))
      )
      .insertInto('recordingPieces')
      .values({ segmentId, startByte: onto?.bytes ?? 0, endByte, fileKey })
      .execute()
    await onAudio(trx, platform, opened)
    return true
  })
}
