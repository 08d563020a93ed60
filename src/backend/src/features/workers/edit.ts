import type { ParsedInput } from '@musarok/domain/api/route'
import { localDate } from '@musarok/domain/calendar'
import { matchKey } from '@musarok/domain/text'
import type { JobType } from '@musarok/domain/workers/jobType'
import type { editWorker } from '@musarok/domain/workers/routes'
import { sql } from 'kysely'
import { audit } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import { requireSite, type Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { joinSites } from './enrol'
import { lockWorkers } from './lock'
import { findWorker } from './read'
import { lockSignedDocuments, raiseRevisions } from './signedDocuments'

/** A signature that was flagged for giving this job type no longer disagrees. */
export async function settleJobTypeFlags(
  trx: Trx,
  workerId: string,
  jobType: JobType
): Promise<void> {
  const flagged = sql`worker_id = ${workerId} and review = 'jobType' and job_type = ${jobType}`
  const documentIds = await lockSignedDocuments(trx, flagged)
  await sql`
    update signatures set review = null where ${flagged} and document_id = any(${documentIds})
  `.execute(trx)
  await raiseRevisions(trx, documentIds)
}

async function chooseSites(trx: Trx, member: Member, id: string, siteIds: string[]): Promise<void> {
  for (const siteId of siteIds) requireSite(member, siteId)
  await trx
    .deleteFrom('siteWorkers')
    .where('workerId', '=', id)
    .where('siteId', 'in', member.siteIds)
    .execute()
  await joinSites(trx, [id], siteIds, { onRoster: true })
}

export async function changeWorker(
  platform: Platform,
  member: Member,
  id: string,
  changes: ParsedInput<typeof editWorker>['body']
): Promise<void> {
  const { siteIds, hasLeft, ...columns } = changes
  const { id: actorId, orgId } = member
  const at = platform.now()
  await platform.db.transaction().execute(async (trx) => {
    await findWorker(trx, member, id)
    const details = {
      workerId: id,
      fields: Object.keys(changes),
      hasLeft,
      jobType: columns.jobType,
    }
    if (details.fields.length === 0) return
    if (columns.jobType) await settleJobTypeFlags(trx, id, columns.jobType)

    await lockWorkers(trx, [id])
    // Again, since a merge may have removed the worker while this waited.
    const { leftOn } = await findWorker(trx, member, id)
    await trx
      .updateTable('workers')
      .set({
        ...columns,
        ...(columns.name && { nameKey: matchKey(columns.name) }),
        leftOn: (hasLeft ?? leftOn) ? (leftOn ?? localDate(at, member.timeZone)) : null,
      })
      .where('id', '=', id)
      .execute()
    if (siteIds) await chooseSites(trx, member, id, siteIds)
    await audit(trx, { action: 'worker.edited', at, orgId, actorId, details })
  })
}
