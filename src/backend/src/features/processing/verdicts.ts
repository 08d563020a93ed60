import { isTooLong, isTooShort } from '@musarok/domain/processing/length'
import type { RecordingState } from '@musarok/domain/recordings/recording'
import { sum } from 'es-toolkit'
import { sql } from 'kysely'
import type { Platform } from '../../platform/platform'
import { lockDocumentRow } from '../documents/access'
import { updateDocument } from '../documents/update'
import { removeRecording } from '../recordings/discard'
import { findRecording } from '../recordings/open'
import { type Part } from './parts'

function verdictOn(seconds: number): RecordingState | 'tooShort' {
  if (seconds === 0) return 'unreadable'
  if (isTooShort(seconds)) return 'tooShort'
  return isTooLong(seconds) ? 'tooLong' : 'stored'
}

/** Accepts or refuses each sealed recording that has been decoded to its end. */
export async function passVerdicts(platform: Platform, parts: Part[]): Promise<void> {
  for (const part of parts) {
    const lengths = part.segments.flatMap(({ seconds }) => seconds ?? [])
    if (part.state === 'sealed' && lengths.length === part.segments.length)
      await passVerdict(platform, part, sum(lengths))
  }
}

function passVerdict(platform: Platform, part: Part, seconds: number): Promise<void> {
  return platform.db.transaction().execute(async (trx) => {
    const document = await lockDocumentRow(trx, part.documentId)
    const recording = await findRecording(trx, part)
    if (!document || recording?.state !== 'sealed') return

    const state = verdictOn(seconds)
    if (state === 'tooShort') {
      await removeRecording(trx, platform, { document, recording }, 'recording_too_short')
      return
    }
    const durationSec = state === 'stored' ? seconds : null
    await trx
      .updateTable('recordings')
      .set({ state, durationSec })
      .where('id', '=', part.id)
      .execute()
    if (document.status === 'final') return
    const total = await trx
      .selectFrom('recordings')
      .select(sql<number>`coalesce(sum(duration_sec), 0)`.as('recordedSeconds'))
      .where('documentId', '=', document.id)
      .executeTakeFirstOrThrow()
    await updateDocument(trx, document.id, platform.now(), total)
  })
}
