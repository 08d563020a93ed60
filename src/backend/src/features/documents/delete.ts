import { Refusal } from '@musarok/domain/api/errors'
import { hasContent } from '@musarok/domain/documents/document'
import { audit } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import { documentFolder } from '../../platform/fileStore'
import { requireSite, type Member } from '../../platform/http/actor'
import type { Job } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'
import { lockDocumentRow, missingDocument } from './access'
import { forgetUnsignedWorkers } from './unsignedWorkers'
import { updateDocument } from './update'

export const purgeFolder: Job<{ folder: string }> = { name: 'purge-document' }

/** A repeat changes nothing. */
export async function deleteDraft(platform: Platform, member: Member, id: string): Promise<void> {
  await platform.db.transaction().execute(async (trx) => {
    const document = await lockDocumentRow(trx, id)
    if (!document) {
      const refusal = await missingDocument(trx, member, id)
      if (refusal.code === 'document_deleted') return
      throw refusal
    }
    requireSite(member, document.siteId)
    if (document.status === 'final') throw new Refusal('document_final')
    await erase(platform, trx, document, member.id)
  })
}

/**
 * For a locked document whose recording was just removed: deletes it if nothing else is in it, and
 * otherwise makes it a draft, unless another of its recordings is still on its way.
 */
export async function settleWithoutRecording(
  platform: Platform,
  trx: Trx,
  document: DocumentRow,
  actorId: string | null,
  { keepEmpty = false } = {}
): Promise<'deleted' | 'kept'> {
  const { id } = document
  const recordings = trx.selectFrom('recordings').select('id').where('documentId', '=', id)
  const photos = trx.selectFrom('photos').select('id').where('documentId', '=', id)
  const signatures = trx.selectFrom('signatures').select('id').where('documentId', '=', id)
  const { hasParts, awaitsAudio } = await trx
    .selectNoFrom(({ exists, or }) => [
      or([
        exists(recordings),
        exists(photos.where('removedAt', 'is', null)),
        exists(signatures),
      ]).as('hasParts'),
      exists(recordings.where('state', 'in', ['receiving', 'sealed'])).as('awaitsAudio'),
    ])
    .executeTakeFirstOrThrow()

  if (!keepEmpty && !hasParts && !hasContent(document)) {
    await erase(platform, trx, document, actorId)
    return 'deleted'
  }
  const isSettled = document.status === 'processing' && !awaitsAudio
  await updateDocument(trx, id, platform.now(), isSettled ? { status: 'draft' } : {})
  return 'kept'
}

async function erase(
  platform: Platform,
  trx: Trx,
  document: DocumentRow,
  actorId: string | null
): Promise<void> {
  const { id: documentId, orgId, siteId, type, number } = document
  const at = platform.now()
  const signatures = await trx
    .deleteFrom('signatures')
    .where('documentId', '=', documentId)
    .returning('workerId')
    .execute()
  await trx.deleteFrom('documents').where('id', '=', documentId).execute()
  await forgetUnsignedWorkers(
    trx,
    signatures.flatMap(({ workerId }) => workerId ?? [])
  )
  await trx
    .insertInto('tombstones')
    .values({ documentId, orgId, siteId, type, deletedBy: actorId, deletedAt: at })
    .execute()
  await platform.jobs.send(trx, purgeFolder, { folder: documentFolder(document) })
  const details = { type, number, signatures: signatures.length }
  await audit(trx, { action: 'document.deleted', at, orgId, actorId, documentId, details })
}
