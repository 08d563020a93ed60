import { LIMITS } from '@musarok/domain/limits'
import type { CrewMember } from '@musarok/domain/signing/routes'
import { sql, type RawBuilder } from 'kysely'
import type { Database, Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import type { SignatureRow } from '../../platform/database/tables/signing'
import { requireSite, type Member } from '../../platform/http/actor'
import { forgetUnsignedWorkers } from '../documents/unsignedWorkers'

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

async function addToCrew(trx: Trx, siteId: string, who: RawBuilder<boolean>): Promise<void> {
  await sql`
    insert into site_workers (site_id, worker_id)
    select ${siteId}, w.id from workers w where ${who}
    on conflict do nothing
  `.execute(trx)
}

/** Whoever still has a signature at the site stays. */
async function dropFromCrew(trx: Trx, siteId: string, who: RawBuilder<boolean>): Promise<void> {
  await sql`
    delete from site_workers using workers w
    where site_id = ${siteId} and w.id = worker_id and ${who}
      and not exists (
        select from signatures s join documents d on d.id = s.document_id
        where s.worker_id = w.id and s.voided_at is null and d.site_id = ${siteId}
      )
  `.execute(trx)
}

/** Signers follow a document that has just moved to another site. `before` is its earlier row. */
export async function moveCrew(trx: Trx, before: DocumentRow, siteId: string): Promise<void> {
  await addToCrew(trx, siteId, hasSigned(before.id))
  await dropFromCrew(trx, before.siteId, sql`${hasSigned(before.id)} and not w.on_roster`)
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
  await addToCrew(trx, document.siteId, sql`w.id = ${id}`)
  await trx
    .updateTable('workers')
    .set({ leftOn: null })
    .where('id', '=', id)
    .where('leftOn', '<', document.date)
    .execute()
}

/** Takes back what a signature made of its worker, once it is voided or is someone else's. */
export async function releaseWorker(
  trx: Trx,
  { siteId }: DocumentRow,
  { workerId, review }: SignatureRow
): Promise<void> {
  if (!workerId) return
  await forgetUnsignedWorkers(trx, [workerId])
  // The flag shows that this signature, and not the roster, brought the worker to the site.
  const cameBySigning = sql`(not w.on_roster or ${review === 'otherSite'})`
  await dropFromCrew(trx, siteId, sql`w.id = ${workerId} and ${cameBySigning}`)
}
