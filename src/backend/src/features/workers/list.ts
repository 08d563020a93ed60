import type { ParsedInput, RouteOutput } from '@musarok/domain/api/route'
import { LIMITS } from '@musarok/domain/limits'
import { matchKey } from '@musarok/domain/text'
import type { listFlaggedSignatures, listWorkers } from '@musarok/domain/workers/routes'
import type { Worker } from '@musarok/domain/workers/worker'
import { sql, type NotNull } from 'kysely'
import type { Database } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import { BY_NAME, pageOf } from './page'
import { readWorkers } from './read'
import { isInScope, scopeOf } from './scope'

export async function readRoster(
  db: Database,
  member: Member,
  { siteId, status, ...query }: ParsedInput<typeof listWorkers>['query']
): Promise<RouteOutput<typeof listWorkers>> {
  const everyone = await db
    .selectFrom('workers as w')
    .select(['id', 'nameKey', 'employer'])
    .where(isInScope(scopeOf(member, siteId)))
    .$if(!!status, (all) => all.where('leftOn', status === 'left' ? 'is not' : 'is', null))
    .orderBy(BY_NAME)
    .execute()
  const page = pageOf(everyone, query)
  const ids = page.items.map(({ id }) => id)
  return { ...page, items: await readWorkers(db, sql`w.id = any(${ids})`) }
}

/** Reaches past the member's sites, as signing does, so that nobody is entered a second time. */
export function readNamesakes(db: Database, { orgId }: Member, name: string): Promise<Worker[]> {
  return readWorkers(db, sql`w.org_id = ${orgId} and w.name_key = ${matchKey(name)}`)
}

export async function readFlaggedSignatures(
  db: Database,
  member: Member,
  siteId?: string
): Promise<RouteOutput<typeof listFlaggedSignatures>> {
  const siteIds = scopeOf(member, siteId).siteIds ?? member.siteIds
  const items = await db
    .selectFrom('signatures as s')
    .innerJoin('documents as d', 'd.id', 's.documentId')
    .innerJoin('sites', 'sites.id', 'd.siteId')
    .select(['s.id', 's.name', 's.review', 's.documentId', 'd.type', 'd.date'])
    .select(['sites.name as siteName', sql<number>`count(*) over ()`.as('total')])
    .where('s.review', 'is not', null)
    .where('s.voidedAt', 'is', null)
    .where('d.siteId', '=', sql<string>`any(${siteIds})`)
    .orderBy(sql`s.worker_id is null desc, d.type = 'training' desc, d.date desc, s.signed_at`)
    .limit(LIMITS.pageSize)
    .$narrowType<{ review: NotNull }>()
    .execute()
  return { items, total: items[0]?.total ?? 0 }
}
