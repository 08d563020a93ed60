import { Refusal } from '@musarok/domain/api/errors'
import { audit } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import type { RemovalReason } from '../../platform/database/tables/recordings'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { lockDocument } from '../documents/access'
import { purgeFolder, settleWithoutRecording } from '../documents/delete'
import { onRecordingRemoved } from '../processing/events'
import { recordingFolder } from './folders'
import { findRecording } from './open'

/** What became of the document. */
type Outcome = 'deleted' | 'kept'

/** A repeat changes nothing. An id that the server has not seen yet is barred for later pieces. */
export function discard(
  platform: Platform,
  member: Member,
  { id, documentId, ifEmpty }: { id: string; documentId: string; ifEmpty: 'delete' | 'keep' }
): Promise<Outcome> {
  return platform.db.transaction().execute(async (trx) => {
    const document = await lockDocument(trx, member, documentId)
    const known = await findRecording(trx, { id, documentId })
    if (!known && member.subStatus === 'expired') throw new Refusal('subscription_expired')
    if (known && document.status === 'final') throw new Refusal('document_final')
    if (known?.state === 'stored') throw new Refusal('recording_sealed')

    const by = { actorId: member.id, keepEmpty: ifEmpty === 'keep' }
    return removeRecording(
      trx,
      platform,
      { document, recording: { id } },
      'recording_discarded',
      by
    )
  })
}

/** Removes a recording of a locked document, and the document too if nothing else is in it. */
export async function removeRecording(
  trx: Trx,
  platform: Platform,
  { document, recording: { id } }: { document: DocumentRow; recording: { id: string } },
  reason: RemovalReason,
  { actorId = null, keepEmpty }: { actorId?: string | null; keepEmpty?: boolean } = {}
): Promise<Outcome> {
  const { id: documentId, orgId, siteId } = document
  const barred = await trx
    .insertInto('removedRecordings')
    .values({ id, orgId, siteId, reason })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst()
  const deleted = await trx
    .deleteFrom('recordings')
    .where('id', '=', id)
    .where('documentId', '=', documentId)
    .returning('id')
    .executeTakeFirst()
  if (!barred && !deleted) return 'kept'

  await platform.jobs.send(trx, purgeFolder, { folder: recordingFolder(document, id) })
  await audit(trx, {
    action: 'recording.removed',
    at: platform.now(),
    orgId,
    actorId,
    documentId,
    details: { recordingId: id, reason },
  })
  if (document.status === 'final') return 'kept'
  const outcome = await settleWithoutRecording(platform, trx, document, actorId, { keepEmpty })
  if (deleted && outcome === 'kept') await onRecordingRemoved(trx, platform, document)
  return outcome
}
