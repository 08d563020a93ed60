import { LIMITS } from '@musarok/domain/limits'
import { RECORDED_BYTES_PER_SECOND } from '@musarok/domain/processing/length'
import type { Database } from '../../platform/database/database'
import type { TranscriptRow } from '../../platform/database/tables/processing'
import type { RecordingRow } from '../../platform/database/tables/recordings'

/** What the recogniser typically leaves at the end of a growing file: half a window. */
const UNSETTLED_SECONDS = 15

export interface Segment {
  id: string
  bytes: number
  /** The decoded length, if it is known for these bytes. */
  seconds: number | undefined
  /** In the recording's present language. */
  transcript: TranscriptRow | undefined
}

/** One recording of a document, with how far each of its segments has come. */
export interface Part extends RecordingRow {
  segments: Segment[]
}

/** In the order of recording. */
export async function partsOf(db: Database, documentId: string): Promise<Part[]> {
  const recordings = await db
    .selectFrom('recordings')
    .selectAll()
    .where('documentId', '=', documentId)
    .orderBy('startedAt')
    .orderBy('id')
    .execute()
  const ofDocument = db
    .selectFrom('recordings as r')
    .innerJoin('recordingSegments as s', 's.recordingId', 'r.id')
    .where('r.documentId', '=', documentId)
  const segments = await ofDocument
    .leftJoin('segmentLengths as l', (join) =>
      join.onRef('l.segmentId', '=', 's.id').onRef('l.bytes', '=', 's.bytes')
    )
    .select(['s.id', 's.recordingId', 's.bytes', 'l.seconds'])
    .orderBy('s.position')
    .execute()
  const transcripts = await ofDocument
    .innerJoin('transcripts as t', 't.segmentId', 's.id')
    .selectAll('t')
    .execute()

  return recordings.map((recording) => ({
    ...recording,
    segments: segments
      .filter(({ recordingId }) => recordingId === recording.id)
      .map(({ id, bytes, seconds }) => ({
        id,
        bytes,
        seconds: seconds ?? undefined,
        transcript: transcripts.find(
          ({ segmentId, language }) => segmentId === id && language === recording.language
        ),
      })),
  }))
}

/** A recording that has sent nothing since then is taken as it is. */
export function abandonedBefore(now: Date): Date {
  return new Date(now.getTime() - LIMITS.unsealedRecordingSeconds * 1000)
}

export function isRunning({ state, lastReceivedAt }: RecordingRow, now: Date): boolean {
  return state === 'receiving' && !!lastReceivedAt && lastReceivedAt > abandonedBefore(now)
}

/** The parts that a draft is made of: no more audio is awaited, and they were not refused. */
export function endedParts(parts: Part[], now: Date): Part[] {
  return parts.filter(
    (part) => !isRunning(part, now) && part.state !== 'unreadable' && part.state !== 'tooLong'
  )
}

export const heardSeconds = ({ transcript }: Segment): number => transcript?.heardSeconds ?? 0

export const isHeard = (segment: Segment): boolean =>
  segment.seconds !== undefined && heardSeconds(segment) >= segment.seconds

/** Guessed from the bytes until the segment has been decoded. */
export function unheardSeconds(segment: Segment): number {
  const { seconds, bytes, transcript } = segment
  if (seconds !== undefined) return Math.max(0, seconds - heardSeconds(segment))
  const arrived = (bytes - (transcript?.caughtUpBytes ?? 0)) / RECORDED_BYTES_PER_SECOND
  return Math.min(LIMITS.recordingMaxSeconds, UNSETTLED_SECONDS + arrived)
}

/** Each segment with the seconds of its recording that it is known to cover. */
export function withOffsets({ segments }: Part): (Segment & { offset: number; end: number })[] {
  let end = 0
  return segments.map((segment) => {
    const offset = end
    end += segment.seconds ?? heardSeconds(segment)
    return { ...segment, offset, end }
  })
}
