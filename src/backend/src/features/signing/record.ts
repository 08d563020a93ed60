import { randomUUID } from 'node:crypto'
import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import { drawSignature } from '@musarok/domain/signing/draw'
import { matchWorker, type KnownWorker, type Match } from '@musarok/domain/signing/matching'
import type { SigningOutcome } from '@musarok/domain/signing/routes'
import { joinSuggestions, type Submission } from '@musarok/domain/signing/submission'
import { matchKey } from '@musarok/domain/text'
import { sql, type RawBuilder } from 'kysely'
import type { Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import type { SignatureRow } from '../../platform/database/tables/signing'
import { recordChange } from '../documents/update'
import { findSignature } from './candidates'
import { addWorker, welcomeWorker } from './crew'
import { lockKnownWorkers } from './knownWorkers'

type Drawn = Omit<Submission, 'strokes'> & { nameKey: string; png: Buffer }
type Arrival = Drawn & Pick<SignatureRow, 'method' | 'browserKey' | 'signedAt'>

interface Receipt {
  at: Date
  actorId: string | null
}

/** The work that needs no lock. */
export function drawSubmission({ strokes, ...submission }: Submission): Drawn {
  return {
    ...submission,
    nameKey: matchKey(submission.name),
    png: Buffer.from(drawSignature(strokes)),
  }
}

/** Whether this is a retry, which is answered as the first try was, whatever happened since. */
export async function isRecorded(trx: Trx, documentId: string, id: string): Promise<boolean> {
  const earlier = await trx
    .selectFrom('signatures')
    .select('documentId')
    .where('id', '=', id)
    .executeTakeFirst()
  if (earlier && earlier.documentId !== documentId) throw new Refusal('not_found')
  return earlier !== undefined
}

/** Adds a signature to a document that is locked and open. */
export async function recordSignature(
  trx: Trx,
  document: DocumentRow,
  arrival: Arrival,
  receipt: Receipt
): Promise<SigningOutcome> {
  const { png, samePerson, ...signature } = arrival
  const known = await lockKnownWorkers(trx, document, arrival)
  const { count, twinId } = await surveySignatures(trx, document.id, arrival.nameKey, known)

  if (twinId && samePerson) {
    await addSuggestion(trx, document, { id: twinId, suggestion: arrival.suggestion }, receipt)
    return 'merged'
  }
  const isUnasked = twinId !== null && samePerson === undefined
  if (isUnasked && arrival.method === 'qr') return 'duplicate'
  if (count >= LIMITS.signaturesPerDocument) throw new Refusal('too_many_signatures')

  // Whoever signed offline can no longer be asked, so the manager is.
  const match: Match = isUnasked ? { kind: 'namesakes' } : matchWorker(known, arrival.jobType)
  const owner = await ownerFor(trx, document, arrival, match)
  await trx
    .with('signature', (db) =>
      db.insertInto('signatures').values({ ...signature, ...owner, documentId: document.id })
    )
    .insertInto('signatureImages')
    .values({ signatureId: signature.id, png })
    .execute()
  const details = { signatureId: signature.id, method: signature.method, ...owner }
  await recordChange(trx, document, { action: 'signature.added', ...receipt, details })
  return 'signed'
}

/** How many signatures a document has, and the one that may be this signer's own. */
function surveySignatures(
  trx: Trx,
  documentId: string,
  nameKey: string,
  known: KnownWorker[]
): Promise<{ count: number; twinId: string | null }> {
  const isAmong = (workers: KnownWorker[]): RawBuilder<boolean> =>
    sql`(worker_id = any(${workers.map(({ id }) => id)})) is true`
  const byBrowser = known.filter((worker) => worker.usedThisBrowser)
  const twinId = sql<string | null>`(
    array_agg(id order by ${isAmong(byBrowser)} desc, signed_at)
    filter (where name_key = ${nameKey} or ${isAmong(known)})
  )[1]`
  return trx
    .selectFrom('signatures')
    .select([sql<number>`count(*)`.as('count'), twinId.as('twinId')])
    .where('documentId', '=', documentId)
    .where('voidedAt', 'is', null)
    .executeTakeFirstOrThrow()
}

async function addSuggestion(
  trx: Trx,
  document: DocumentRow,
  { id, suggestion: added }: Pick<SignatureRow, 'id' | 'suggestion'>,
  receipt: Receipt
): Promise<void> {
  const first = await findSignature(trx, id)
  const suggestion = joinSuggestions(first.suggestion, added)
  if (suggestion === first.suggestion) return
  if (suggestion.length > LIMITS.joinedSuggestionsLength) throw new Refusal('too_long')
  await trx.updateTable('signatures').set({ suggestion }).where('id', '=', id).execute()
  await recordChange(trx, document, {
    action: 'signature.suggested',
    ...receipt,
    details: { signatureId: id },
  })
}

async function ownerFor(
  trx: Trx,
  document: DocumentRow,
  arrival: Arrival,
  match: Match
): Promise<Pick<SignatureRow, 'workerId' | 'review'>> {
  if (match.kind === 'namesakes') return { workerId: null, review: 'namesakes' }
  if (match.kind === 'new') {
    const workerId = randomUUID()
    await addWorker(trx, document, workerId, arrival)
    return { workerId, review: null }
  }
  const { worker, review } = match
  if (worker.hasLeft || !worker.isAtSite) await welcomeWorker(trx, document, worker.id)
  return { workerId: worker.id, review }
}
