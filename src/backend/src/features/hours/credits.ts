import type { Period } from '@musarok/domain/calendar'
import { countedMinutes, documentTitle } from '@musarok/domain/documents/document'
import type { Credit } from '@musarok/domain/hours/routes'
import { sql } from 'kysely'
import type { Database } from '../../platform/database/database'
import type { WorkerScope } from '../workers/scope'

/**
 * The final documents that each of those workers signed in a period, oldest first. Outside the
 * viewer's sites, a document keeps its id and its title to itself.
 */
export async function readCredits(
  db: Database,
  viewer: WorkerScope,
  workerIds: string[],
  { start, end }: Period
): Promise<(workerId: string) => Credit[]> {
  const documents = await db
    .selectFrom('signatures as s')
    .innerJoin('documents as d', 'd.id', 's.documentId')
    .innerJoin('sites', 'sites.id', 'd.siteId')
    .select(['d.id', 'd.number', 'd.type', 'd.date', 'd.siteId', 'sites.name as siteName'])
    .select(['d.fields', 'd.enteredMinutes', 'd.recordedSeconds'])
    .select(sql<string[]>`array_agg(distinct s.worker_id)`.as('signers'))
    .where('s.workerId', '=', sql<string>`any(${workerIds})`)
    .where('s.voidedAt', 'is', null)
    .where('d.orgId', '=', viewer.orgId)
    .where('d.status', '=', 'final')
    .where((where) => where.between('d.date', start, end))
    .groupBy(['d.id', 'sites.id'])
    .orderBy('d.date')
    .orderBy('d.number')
    .execute()

  const credits = new Map(workerIds.map((id): [string, Credit[]] => [id, []]))
  for (const document of documents) {
    const mayOpen = viewer.siteIds?.includes(document.siteId) ?? true
    const credit = {
      documentId: mayOpen ? document.id : null,
      documentNumber: document.number,
      title: mayOpen ? documentTitle(document.fields) : '',
      siteName: document.siteName,
      type: document.type,
      date: document.date,
      minutes: countedMinutes(document),
    }
    for (const id of document.signers) credits.get(id)?.push(credit)
  }
  return (workerId) => credits.get(workerId) ?? []
}
