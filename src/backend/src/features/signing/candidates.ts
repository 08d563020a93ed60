import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import type { Candidate } from '@musarok/domain/signing/routes'
import { matchKey } from '@musarok/domain/text'
import { sql, type RawBuilder } from 'kysely'
import type { Database } from '../../platform/database/database'
import type { SignatureRow } from '../../platform/database/tables/signing'
import type { Member } from '../../platform/http/actor'
import { findDocument } from '../documents/access'
import { hasSigned, worksAt } from './crew'

/** It checks no access: its document does. */
export function findSignature(db: Database, id: string): Promise<SignatureRow> {
  return db
    .selectFrom('signatures')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'))
}

/** Whether the worker `w` may be given a signature: a namesake, or one of those sites' crews. */
export function isCandidate(
  orgId: string,
  siteIds: string[],
  { nameKey }: SignatureRow
): RawBuilder<boolean> {
  return sql`w.org_id = ${orgId} and (w.name_key = ${nameKey} or ${worksAt(siteIds)})`
}

/** The document's site is listed, and a search reaches all of the member's sites. */
export async function readCandidates(
  db: Database,
  member: Member,
  signatureId: string,
  search = ''
): Promise<Candidate[]> {
  const signature = await findSignature(db, signatureId)
  const document = await findDocument(db, member, signature.documentId)
  const searchKey = matchKey(search)
  const siteIds = searchKey ? member.siteIds : [document.siteId]

  const { rows } = await sql<Candidate>`
    select w.id, w.name, w.job_type, w.employer,
      array(
        select sites.name from site_workers join sites on sites.id = site_id
        where worker_id = w.id order by sites.name
      ) as site_names,
      (
        select d.date from signatures s join documents d on d.id = s.document_id
        where s.worker_id = w.id and s.voided_at is null and d.id <> ${document.id}
        order by s.signed_at desc limit 1
      ) as last_signed_on
    from workers w
    where ${isCandidate(member.orgId, siteIds, signature)}
      and strpos(w.name_key, ${searchKey}) > 0
      and (w.id = ${signature.workerId} or not ${hasSigned(document.id)})
    order by w.id = ${signature.workerId} desc, w.name_key = ${signature.nameKey} desc,
      w.left_on is not null, w.name_key, w.created_at
    limit ${LIMITS.pageSize}
  `.execute(db)
  return rows
}
