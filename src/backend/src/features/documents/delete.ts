import { Refusal } from '@musarok/domain/api/errors'
import { isEmptyDocument } from '@musarok/domain/documents/document'
import { isUnderWay } from '@musarok/domain/recordings/recording'
import { audit } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import { documentFolder } from '../../platform/fileStore'
import type { Member } from '../../platform/http/actor'
import type { Job } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'
import { lockSigners, releaseWorkers } from '../signing/crew'
import { lockOpenDocument } from './access'
import { readDocument } from './read'
import { updateDocument } from './update'

export const purgeFolder: Job<{ folder: string }> = { name: 'purge-document' }

/** A repeat changes nothing. */
export async function deleteDraft(platform: Platform, member: Member, id: string): Promise<void> {
  try {
    await platform.db.transaction().execute(async (trx) => {
      await erase(platform, trx, await lockOpenDocument(trx, member, id), member.id)
    })
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'document_deleted')) throw error
  }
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
  const { id, siteId } = document
  const whole = await readDocument(trx, { siteIds: [siteId] }, id)
  if (!keepEmpty && isEmptyDocument(whole) && !whole.finalization) {
    await erase(platform, trx, document, actorId)
    return 'deleted'
  }
  const isSettled = document.status === 'processing' && !whole.recordings.some(isUnderWay)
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
  const signers = await lockSigners(trx, documentId)
  await trx.deleteFrom('documents').where('id', '=', documentId).execute()
  await releaseWorkers(trx, document, signers)

  await trx
    .insertInto('tombstones')
    .values({ documentId, orgId, siteId, type, deletedBy: actorId, deletedAt: at })
    .execute()
  await platform.jobs.send(trx, purgeFolder, { folder: documentFolder(document) })
  const details = { type, number, signatures: signers.length }
  await audit(trx, { action: 'document.deleted', at, orgId, actorId, documentId, details })
}
