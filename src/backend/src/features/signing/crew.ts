import { LIMITS } from '@musarok/domain/limits'
import type { CrewMember } from '@musarok/domain/signing/routes'
import { sql, type RawBuilder } from 'kysely'
import type { Database, Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import type { SignatureRow } from '../../platform/database/tables/signing'
import { requireSite, type Member } from '../../platform/http/actor'
import { joinSites } from '../workers/enrol'
import { lockWorkers } from '../workers/lock'

type Signer = Pick<SignatureRow, 'workerId' | 'voidedAt'>

const idsOf = (signers: Signer[]): string[] => signers.flatMap(({ workerId }) => workerId ?? [])

/** About the worker `w` of the query. */
export function hasSigned(documentId: string): RawBuilder<boolean> {
  return sql`w.id in (
    select worker_id from signatures
    where document_id = ${documentId} and voided_at is null and worker_id is not null
  )`
}

/** About the worker `w` of the query. */
export function worksAt(siteIds: string[]): RawBuilder<boolean> {
  return sql`exists (select from site_workers where worker_id = w.id and site_id = any(${siteIds}))`
}

export async function readCrew(
  db: Database,
  member: Member,
  siteId: string
): Promise<CrewMember[]> {
  requireSite(member, siteId)
  return db
    .selectFrom('workers as w')
    .select(['id', 'name', 'jobType', 'employer'])
    .where(worksAt([siteId]))
    .where('leftOn', 'is', null)
    .orderBy('nameKey')
    .limit(LIMITS.signaturesPerDocument)
    .execute()
}

/** Locks the workers who have a signature in a locked document, also a voided one. */
export async function lockSigners(trx: Trx, documentId: string): Promise<Signer[]> {
  const signers = await trx
    .selectFrom('signatures')
    .select(['workerId', 'voidedAt'])
    .where('documentId', '=', documentId)
    .execute()
  await lockWorkers(trx, idsOf(signers))
  return signers
}

/** Signers follow a document that has just moved to another site. `before` is its earlier row. */
export async function moveCrew(trx: Trx, before: DocumentRow, siteId: string): Promise<void> {
  const signers = (await lockSigners(trx, before.id)).filter(({ voidedAt }) => !voidedAt)
  // A meeting begun under the wrong site had its own crew flagged as strangers.
  await sql`
    update signatures s set review = case when s.job_type <> w.job_type then 'jobType' end
    from workers w
    where s.document_id = ${before.id} and s.review = 'otherSite'
      and w.id = s.worker_id and ${worksAt([siteId])}
  `.execute(trx)
  await joinSites(trx, idsOf(signers), [siteId], { onRoster: false })
  await releaseWorkers(trx, before, signers)
}

/** Makes a worker from their first signature. Does nothing when the id is taken. */
export async function addWorker(
  trx: Trx,
  { orgId, siteId }: DocumentRow,
  id: string,
  first: Pick<SignatureRow, 'name' | 'nameKey' | 'jobType' | 'signedAt'>
): Promise<void> {
  await sql`
    with worker as (
      insert into workers (id, org_id, name, name_key, job_type, created_at)
      values (${id}, ${orgId}, ${first.name}, ${first.nameKey}, ${first.jobType}, ${first.signedAt})
      on conflict do nothing
      returning id
    )
    insert into site_workers (site_id, worker_id) select ${siteId}, id from worker
  `.execute(trx)
}

/** Whoever signs belongs to the site's crew, and is back if marked as left before that day. */
export async function welcomeWorker(trx: Trx, document: DocumentRow, id: string): Promise<void> {
  await joinSites(trx, [id], [document.siteId], { onRoster: false })
  await trx
    .updateTable('workers')
    .set({ leftOn: null })
    .where('id', '=', id)
    .where('leftOn', '<', document.date)
    .execute()
}

/**
 * Takes back what signatures that no longer stand at a site made of their workers. With no other
 * signature and no roster to hold them, they leave its crew, or go altogether.
 */
export async function releaseWorkers(
  trx: Trx,
  { siteId }: DocumentRow,
  signers: Signer[]
): Promise<void> {
  const ids = idsOf(signers)
  // Locked first, so that the deletes see a signature that another document is just receiving.
  await lockWorkers(trx, ids)
  await sql`
    delete from site_workers crew
    where site_id = ${siteId} and worker_id = any(${ids}) and not on_roster and not exists (
      select from signatures s join documents d on d.id = s.document_id
      where s.worker_id = crew.worker_id and s.voided_at is null and d.site_id = ${siteId}
    )
  `.execute(trx)
  await sql`
    delete from workers w where id = any(${ids})
      and not exists (select from site_workers where worker_id = w.id and on_roster)
      and not exists (select from signatures where worker_id = w.id and voided_at is null)
  `.execute(trx)
}
