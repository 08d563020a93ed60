import { Refusal } from '@musarok/domain/api/errors'
import { sql } from 'kysely'
import { audit } from '../../platform/audit'
import type { Database, Trx } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { joinSites } from './enrol'
import { lockWorkers } from './lock'
import { findWorker } from './read'
import { lockSignedDocuments, raiseRevisions } from './signedDocuments'

const MERGED = 'worker.merged'

interface Pair {
  workerId: string
  duplicateId: string
}

async function wasMerged(db: Database, { orgId }: Member, pair: Pair): Promise<boolean> {
  const { rows } = await sql`
    select from audit_events
    where not exists (select from workers where id = ${pair.duplicateId})
      and org_id = ${orgId} and action = ${MERGED} and details @> ${JSON.stringify(pair)}
    order by id desc limit 1
  `.execute(db)
  return rows.length > 0
}

/** The worker has left only if both had, and takes the duplicate's employer if they have none. */
async function absorb(trx: Trx, { workerId, duplicateId }: Pair): Promise<void> {
  const sites = trx.selectFrom('siteWorkers').selectAll().where('workerId', '=', duplicateId)
  for (const site of await sites.execute()) await joinSites(trx, [workerId], [site.siteId], site)
  await sql`
    with duplicate as (delete from workers where id = ${duplicateId} returning *)
    update workers w set
      employer = coalesce(nullif(w.employer, ''), duplicate.employer),
      created_at = least(w.created_at, duplicate.created_at),
      left_on = case when num_nulls(w.left_on, duplicate.left_on) = 0
        then greatest(w.left_on, duplicate.left_on) end
    from duplicate where w.id = ${workerId}
  `.execute(trx)
}

/** False, with nothing changed, if the duplicate signed another document before it was locked. */
async function tryMerge(trx: Trx, member: Member, pair: Pair, at: Date): Promise<boolean> {
  const { workerId, duplicateId } = pair
  const documentIds = await lockSignedDocuments(trx, sql`worker_id = ${duplicateId}`)
  await lockWorkers(trx, [workerId, duplicateId])
  await findWorker(trx, member, workerId)
  if (await wasMerged(trx, member, pair)) return true
  await findWorker(trx, member, duplicateId)

  const unlocked = await sql`
    select from signatures where worker_id = ${duplicateId} and document_id <> all(${documentIds})
  `.execute(trx)
  if (unlocked.rows.length > 0) return false

  const { numUpdatedRows } = await trx
    .updateTable('signatures')
    .set({ workerId })
    .where('workerId', '=', duplicateId)
    .executeTakeFirst()
  await raiseRevisions(trx, documentIds)
  await absorb(trx, pair)
  const details = { ...pair, signatures: Number(numUpdatedRows) }
  await audit(trx, { action: MERGED, at, orgId: member.orgId, actorId: member.id, details })
  return true
}

/** Signatures keep their names as typed, and editions stay as they are. A repeat changes nothing. */
export async function merge(platform: Platform, member: Member, pair: Pair): Promise<void> {
  if (pair.workerId === pair.duplicateId) throw new Refusal('invalid_request')
  let isMerged = false
  // A document cannot be locked after its workers, so one that came late means starting over.
  while (!isMerged) {
    isMerged = await platform.db
      .transaction()
      .execute((trx) => tryMerge(trx, member, pair, platform.now()))
  }
}
