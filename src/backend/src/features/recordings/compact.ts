import { randomUUID } from 'node:crypto'
import type { Trx } from '../../platform/database/database'
import type { SegmentRow } from '../../platform/database/tables/recordings'
import type { Job } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'
import { claimFile } from '../documents/claimFile'
import { purgeFolder } from '../documents/delete'
import { piecesFolder, recordingFolder } from './folders'
import type { OpenRecording } from './open'
import { withSegmentFile } from './segmentFile'
import { segmentsOf } from './segments'

/** Keeps the copying out of the way of the draft. */
const COMPACT_AFTER_SECONDS = 10 * 60
/** A worker that has just read the old rows must still find their files. */
const PURGE_AFTER_SECONDS = 15 * 60

interface Compaction {
  recordingId: string
  folder: string
}

export const compactJob: Job<Compaction> = { name: 'recordings.compact' }

export function scheduleCompaction(
  trx: Trx,
  { jobs }: Platform,
  { document, recording }: OpenRecording
): Promise<void> {
  const data = { recordingId: recording.id, folder: recordingFolder(document, recording.id) }
  return jobs.send(trx, compactJob, data, { startAfter: COMPACT_AFTER_SECONDS })
}

/** Makes one file of each segment of a sealed recording, and has the pieces removed. */
export async function compactRecording(
  platform: Platform,
  { recordingId, folder }: Compaction
): Promise<void> {
  const { db, files, jobs } = platform
  for (const segment of await segmentsOf(db, recordingId)) await join(platform, segment, folder)

  // If the recording was deleted meanwhile, its purge may have run before our write.
  if ((await segmentsOf(db, recordingId)).length === 0) return files.removeFolder(folder)
  const later = { startAfter: PURGE_AFTER_SECONDS }
  await jobs.send(db, purgeFolder, { folder: piecesFolder(folder) }, later)
}

async function join(platform: Platform, segment: SegmentRow, folder: string): Promise<void> {
  const { db, files } = platform
  const inPieces = `${piecesFolder(folder)}/%`
  const loose = await db
    .selectFrom('recordingPieces')
    .select('fileKey')
    .where('segmentId', '=', segment.id)
    .where('fileKey', 'like', inPieces)
    .limit(1)
    .executeTakeFirst()
  if (!loose) return

  const fileKey = `${folder}/${segment.position}-${randomUUID()}`
  await withSegmentFile(platform, segment.id, ({ path }) => files.putFile(fileKey, path))

  await claimFile(platform, fileKey, async (trx) => {
    const { numDeletedRows } = await trx
      .deleteFrom('recordingPieces')
      .where('segmentId', '=', segment.id)
      .where('fileKey', 'like', inPieces)
      .executeTakeFirstOrThrow()
    // Another attempt was first, or the segment is gone.
    if (numDeletedRows === 0n) return false
    await trx
      .insertInto('recordingPieces')
      .values({ segmentId: segment.id, startByte: 0, endByte: segment.bytes, fileKey })
      .execute()
    return true
  })
}
