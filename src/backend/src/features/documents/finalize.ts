import { Refusal } from '@musarok/domain/api/errors'
import { hasText } from '@musarok/domain/documents/content'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { closeSessions } from '../signing/sessions'
import { lockDocument } from './access'
import { storeEdition } from './editions'
import { readDocument } from './read'
import { recordChange } from './update'

/** A repeat changes nothing. */
export async function finalize(platform: Platform, member: Member, id: string): Promise<void> {
  await platform.db.transaction().execute(async (trx) => {
    const row = await lockDocument(trx, member, id)
    if (row.status === 'final') return
    if (row.status === 'processing') throw new Refusal('document_processing')
    const document = await readDocument(trx, member, id)
    if (document.signatures.length === 0) throw new Refusal('signature_required')

    const at = platform.now()
    const hazards = document.hazards.filter(hasText)
    const edition = await storeEdition(trx, { ...document, hazards }, { at, byName: member.name })
    await closeSessions(trx, id)
    await recordChange(
      trx,
      row,
      { action: 'document.finalized', at, actorId: member.id, details: { edition } },
      { status: 'final' }
    )
  })
}

/** Keeps the signatures and the editions. A repeat changes nothing. */
export async function reopen(platform: Platform, member: Member, id: string): Promise<void> {
  await platform.db.transaction().execute(async (trx) => {
    const row = await lockDocument(trx, member, id)
    if (row.status !== 'final') return
    await recordChange(
      trx,
      row,
      { action: 'document.reopened', at: platform.now(), actorId: member.id },
      { status: 'draft' }
    )
  })
}
