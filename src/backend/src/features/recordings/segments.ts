import type { Database } from '../../platform/database/database'
import type { SegmentRow } from '../../platform/database/tables/recordings'

/** In the order of recording. Positions can have gaps, where a segment held no audio. */
export function segmentsOf(db: Database, recordingId: string): Promise<SegmentRow[]> {
  return db
    .selectFrom('recordingSegments')
    .selectAll()
    .where('recordingId', '=', recordingId)
    .orderBy('position')
    .execute()
}
