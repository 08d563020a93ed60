import { Refusal } from '@musarok/domain/api/errors'
import type { PhoneSignature } from '@musarok/domain/signing/submission'
import { min } from 'date-fns'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { lockDocument } from '../documents/access'
import { drawSubmission, isRecorded, recordSignature } from './record'

/** Keeps the time at which it was made, unless the phone's clock runs ahead. */
export async function signByPhone(
  platform: Platform,
  member: Member,
  documentId: string,
  { signedAt, ...submission }: PhoneSignature
): Promise<void> {
  const at = platform.now()
  const arrival = {
    ...drawSubmission(submission),
    method: 'managerPhone',
    browserKey: null,
    signedAt: min([signedAt, at]),
  } as const

  await platform.db.transaction().execute(async (trx) => {
    const document = await lockDocument(trx, member, documentId)
    if (await isRecorded(trx, documentId, arrival.id)) return
    if (document.status === 'final') throw new Refusal('document_final')
    await recordSignature(trx, document, arrival, { at, actorId: member.id })
  })
}
