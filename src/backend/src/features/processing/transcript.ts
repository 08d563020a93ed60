import type { TranscriptSentence } from '@musarok/domain/minutes/transcript'
import { round } from 'es-toolkit'
import type { Database } from '../../platform/database/database'
import { withOffsets, type Part } from './parts'

/** All that has been heard in these parts, in order, timed from the start of each recording. */
export async function sentencesIn(db: Database, parts: Part[]): Promise<TranscriptSentence[]> {
  const placed = parts.flatMap((part) =>
    withOffsets(part).flatMap(({ transcript, offset }) =>
      transcript ? { id: transcript.id, recordingId: part.id, offset } : []
    )
  )
  if (placed.length === 0) return []

  const ids = placed.map(({ id }) => id)
  const stretches = await db
    .selectFrom('transcriptStretches')
    .selectAll()
    .where('transcriptId', 'in', ids)
    .orderBy('fromSecond')
    .execute()
  return placed.flatMap(({ id, recordingId, offset }) =>
    stretches
      .flatMap(({ transcriptId, sentences }) => (transcriptId === id ? sentences : []))
      .map((sentence) => ({
        ...sentence,
        recordingId,
        start: round(offset + sentence.start, 2),
        end: round(offset + sentence.end, 2),
      }))
  )
}
