import { Refusal } from '@musarok/domain/api/errors'
import type { ParsedInput } from '@musarok/domain/api/route'
import type { SafetyDocument } from '@musarok/domain/documents/document'
import { jobTypeReview } from '@musarok/domain/signing/matching'
import type { moveSignature, reviewSignature } from '@musarok/domain/signing/routes'
import type { Updateable } from 'kysely'
import type { AuditEvent } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import type { SignatureRow, SigningTables } from '../../platform/database/tables/signing'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { lockDocument } from '../documents/access'
import { readDocument } from '../documents/read'
import { recordChange } from '../documents/update'
import { settleJobTypeFlags } from '../workers/edit'
import { lockWorkers } from '../workers/lock'
import { findSignature, isCandidate } from './candidates'
import { addWorker, hasSigned, releaseWorkers, welcomeWorker } from './crew'

interface Correction {
  trx: Trx
  document: DocumentRow
  signature: SignatureRow
  /** Writes to the signature, with the audit event. */
  save(
    columns: Updateable<SigningTables['signatures']>,
    action: AuditEvent['action'],
    details: AuditEvent['details']
  ): Promise<void>
}

/** Runs a correction under the document's lock. A voided signature takes none. */
async function correct(
  platform: Platform,
  member: Member,
  id: string,
  run: (correction: Correction) => Promise<void>
): Promise<SafetyDocument> {
  const { documentId } = await findSignature(platform.db, id)
  await platform.db.transaction().execute(async (trx) => {
    const document = await lockDocument(trx, member, documentId)
    const signature = await findSignature(trx, id)
    if (signature.voidedAt) return
    const save: Correction['save'] = async (columns, action, details) => {
      await trx.updateTable('signatures').set(columns).where('id', '=', id).execute()
      await recordChange(trx, document, {
        action,
        at: platform.now(),
        actorId: member.id,
        details: { signatureId: id, ...details },
      })
    }
    await run({ trx, document, signature, save })
  })
  return readDocument(platform.db, member, documentId)
}

export function moveToWorker(
  platform: Platform,
  member: Member,
  id: string,
  { workerId, isNew }: ParsedInput<typeof moveSignature>['body']
): Promise<SafetyDocument> {
  return correct(platform, member, id, async ({ trx, document, signature, save }) => {
    if (signature.workerId === workerId) return
    if (isNew) await addWorker(trx, document, workerId, signature)
    await lockWorkers(trx, [signature.workerId, workerId])
    const worker = await trx
      .selectFrom('workers as w')
      .select(['jobType', hasSigned(document.id).as('hasSigned')])
      .where('id', '=', workerId)
      .where(isCandidate(member.orgId, member.siteIds, signature))
      .executeTakeFirstOrThrow(() => new Refusal('not_found'))
    if (worker.hasSigned) throw new Refusal('worker_already_signed')

    const review = jobTypeReview(worker, signature.jobType)
    await save({ workerId, review }, 'signature.moved', { from: signature.workerId, to: workerId })
    await welcomeWorker(trx, document, workerId)
    await releaseWorkers(trx, document, [signature])
  })
}

/** Settles the flag that it names, so a repeat cannot settle the next one unseen. */
export async function settleReview(
  platform: Platform,
  member: Member,
  id: string,
  answer: ParsedInput<typeof reviewSignature>['body']
): Promise<SafetyDocument> {
  let settleOthers: ((trx: Trx) => Promise<void>) | undefined

  const document = await correct(platform, member, id, async ({ trx, signature, save }) => {
    const { workerId } = signature
    if (signature.review !== answer.reason || !workerId) return
    const details = { workerId, ...answer }

    if (answer.reason === 'jobType') {
      const { jobType } = answer
      await trx.updateTable('workers').set({ jobType }).where('id', '=', workerId).execute()
      settleOthers = (next) => settleJobTypeFlags(next, workerId, jobType)
      return save({ review: null }, 'signature.reviewed', details)
    }

    const worker = await trx
      .selectFrom('workers')
      .select('jobType')
      .where('id', '=', workerId)
      .executeTakeFirstOrThrow()
    return save({ review: jobTypeReview(worker, signature.jobType) }, 'signature.reviewed', details)
  })

  // Afterwards, since other documents cannot be locked while this one is.
  if (settleOthers) await platform.db.transaction().execute(settleOthers)
  return document
}

export function voidOnDraft(
  platform: Platform,
  member: Member,
  id: string
): Promise<SafetyDocument> {
  return correct(platform, member, id, async ({ trx, document, signature, save }) => {
    if (document.status === 'final') throw new Refusal('document_final')
    await save({ voidedAt: platform.now() }, 'signature.voided', { workerId: signature.workerId })
    await releaseWorkers(trx, document, [signature])
  })
}
