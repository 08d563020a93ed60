import { Refusal } from '@musarok/domain/api/errors'
import type { Language } from '@musarok/domain/language'
import type { Trx } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { lockOpenDocument } from '../documents/access'
import { recordChange } from '../documents/update'
import { noteSpokenLanguage } from '../recordings/open'
import { partsOf, type Part } from './parts'
import { enqueue } from './tasks'

/** Goes on from the step that failed. A repeat, while that is under way, changes nothing. */
export function retry(
  platform: Platform,
  member: Member,
  { id, language }: { id: string; language?: Language }
): Promise<void> {
  return platform.db.transaction().execute(async (trx) => {
    const document = await lockOpenDocument(trx, member, id)
    const parts = await partsOf(trx, id)
    if (parts.length === 0) throw new Refusal('nothing_to_process')
    const changesLanguage = language && parts.some((part) => part.language !== language)
    if (document.status === 'processing' && !changesLanguage) return

    for (const part of parts) {
      const recording = await trx
        .updateTable('recordings')
        .set({ language, state: part.state === 'unreadable' ? 'sealed' : part.state })
        .where('id', '=', part.id)
        .returningAll()
        .executeTakeFirstOrThrow()
      if (changesLanguage) await noteSpokenLanguage(trx, { document, recording })
      // Where no step failed, going on would give the same result: the model may be another by now.
      if (part.state === 'unreadable' || !document.problem || document.problem === 'noSpeech')
        await forgetWhatWasHeard(trx, part)
    }
    await recordChange(
      trx,
      document,
      { action: 'document.retried', at: platform.now(), actorId: member.id, details: { language } },
      { status: 'processing', problem: null }
    )
    await enqueue(trx, platform, document)
  })
}

async function forgetWhatWasHeard(trx: Trx, { id }: Part): Promise<void> {
  const segments = trx.selectFrom('recordingSegments').select('id').where('recordingId', '=', id)
  await trx.deleteFrom('transcripts').where('segmentId', 'in', segments).execute()
  await trx
    .deleteFrom('segmentLengths')
    .where('segmentId', 'in', segments)
    .where('seconds', '=', 0)
    .execute()
}
