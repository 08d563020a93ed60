import { randomUUID } from 'node:crypto'
import { LONGEST_ACCEPTED_SECONDS } from '@musarok/domain/processing/length'
import { storable } from '@musarok/domain/text'
import type { Database } from '../../platform/database/database'
import type { TranscriptRow } from '../../platform/database/tables/processing'
import type { Services } from '../../services'
import { SpeechError } from '../../speech/errors'
import type { Stretch } from '../../speech/speech'
import { withSegmentFile } from '../recordings/segmentFile'
import type { Part, Segment } from './parts'
import { termsFor } from './terms'
import { turnsAt } from './turns'

// Both functions save what they learn, and also note it on the `segment` that they were given.

const isNotAudio = (error: unknown): boolean =>
  error instanceof SpeechError && error.code === 'not_audio'

/** Decodes a segment for its length, but no further than it takes to know that it is too long. */
export function measure(services: Services, segment: Segment): Promise<void> {
  return withSegmentFile(services, segment.id, async ({ path, bytes }) => {
    const seconds = await services.speech
      .measure(path, LONGEST_ACCEPTED_SECONDS + 1)
      .catch((error: unknown) => (isNotAudio(error) ? 0 : Promise.reject(error)))
    await saveLength(services.db, segment, { bytes, seconds })
  })
}

interface Listening {
  /** No more bytes are expected. */
  complete: boolean
  signal: AbortSignal
  /** Asked after each stretch that was saved. */
  goOn(stretch: Stretch): Promise<boolean> | boolean
}

/** Transcribes a segment from where it was left. True if it got to the end of what there is. */
export async function listen(
  services: Services,
  part: Part,
  segment: Segment,
  { complete, signal, goOn }: Listening
): Promise<boolean> {
  const { db, speech } = services
  const transcript = (segment.transcript ??= await openTranscript(db, part, segment))
  const { id, language, terms } = transcript

  return withSegmentFile(services, segment.id, async ({ path: file, bytes }) => {
    const request = { file, language, terms, complete, signal, from: transcript.heardSeconds }
    try {
      for await (const stretch of turnsAt(speech).timed(speech.transcribe(request))) {
        if (!(await saveStretch(db, transcript, stretch)) || !(await goOn(stretch))) return false
      }
    } catch (error) {
      // Some recorders write a file that can be read only once it is closed.
      if (!isNotAudio(error)) throw error
    }

    if (!complete) {
      await db
        .updateTable('transcripts')
        .set({ caughtUpBytes: bytes })
        .where('id', '=', id)
        .execute()
      return true
    }
    const from = transcript.heardSeconds
    const seconds = segment.seconds ?? from
    await saveLength(db, segment, { bytes, seconds })
    // Measuring and transcribing can differ by a few samples.
    return seconds <= from || saveStretch(db, transcript, { from, to: seconds, sentences: [] })
  })
}

async function openTranscript(db: Database, part: Part, segment: Segment): Promise<TranscriptRow> {
  const { documentId, language } = part
  const terms = await termsFor(db, documentId, language)
  return db
    .insertInto('transcripts')
    .values({ id: randomUUID(), segmentId: segment.id, language, terms })
    .onConflict((conflict) => conflict.columns(['segmentId', 'language']).doUpdateSet({ language }))
    .returningAll()
    .executeTakeFirstOrThrow()
}

/** False when another attempt has saved it first, or the transcript is gone. */
async function saveStretch(
  db: Database,
  transcript: TranscriptRow,
  { from, to, sentences }: Stretch
): Promise<boolean> {
  const isSaved = await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('transcripts')
      .set({ heardSeconds: to })
      .where('id', '=', transcript.id)
      .where('heardSeconds', '=', transcript.heardSeconds)
      .executeTakeFirstOrThrow()
    if (numUpdatedRows === 0n) return false
    if (sentences.length === 0) return true

    const stored = sentences.map((sentence) => ({ ...sentence, text: storable(sentence.text) }))
    await trx
      .insertInto('transcriptStretches')
      .values({ transcriptId: transcript.id, fromSecond: from, sentences: JSON.stringify(stored) })
      .execute()
    return true
  })
  if (isSaved) transcript.heardSeconds = to
  return isSaved
}

async function saveLength(
  db: Database,
  segment: Segment,
  length: { bytes: number; seconds: number }
): Promise<void> {
  await db
    .insertInto('segmentLengths')
    .values({ segmentId: segment.id, ...length })
    .onConflict((conflict) => conflict.column('segmentId').doUpdateSet(length))
    .execute()
  Object.assign(segment, length)
}
