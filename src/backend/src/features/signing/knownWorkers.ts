import type { KnownWorker } from '@musarok/domain/signing/matching'
import { sql } from 'kysely'
import { prepare, type Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import { hasSigned, worksAt } from './crew'

/**
 * The workers that a signer may be. Until the transaction ends, nobody deletes them, and no other
 * document matches this name: a newcomer who signs two documents at once becomes one worker.
 */
export async function lockKnownWorkers(
  trx: Trx,
  document: DocumentRow,
  { nameKey, browserKey }: { nameKey: string; browserKey: string | null }
): Promise<KnownWorker[]> {
  const { orgId } = document
  await sql`select pg_advisory_xact_lock(hashtextextended(${orgId + nameKey}, 0))`.execute(trx)

  // Only the last document that the browser signed counts, so a manager's correction carries on.
  // It names two workers when two namesakes share a phone.
  const query = sql<KnownWorker>`
    with from_browser as not materialized (
      select document_id, worker_id, signed_at from signatures
      where browser_key = ${browserKey} and voided_at is null and worker_id is not null
    ), by_browser as (
      select worker_id from from_browser
      where document_id = (select document_id from from_browser order by signed_at desc limit 1)
    )
    select w.id, w.job_type, w.left_on is not null as has_left,
      w.id in (select worker_id from by_browser) as used_this_browser,
      ${worksAt([document.siteId])} as is_at_site, ${hasSigned(document.id)} as has_signed
    from workers w
    where w.id in (
      select id from workers where org_id = ${orgId} and name_key = ${nameKey}
      union select worker_id from by_browser
    )
    order by w.id
    for key share of w
  `
  return (await trx.executeQuery(prepare(query.compile(trx)))).rows
}
