import { Refusal } from '@musarok/domain/api/errors'
import type { ParsedInput, RouteOutput } from '@musarok/domain/api/route'
import { idSchema } from '@musarok/domain/api/schemas'
import { calendarDateSchema, instantSchema, monthOf } from '@musarok/domain/calendar'
import { documentTitle, type DocumentSummary } from '@musarok/domain/documents/document'
import type { listDocuments } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { sql, type RawBuilder, type SqlBool } from 'kysely'
import { z } from 'zod'
import type { Database } from '../../platform/database/database'
import { requireSite, type Member } from '../../platform/http/actor'
import { searchQuery } from './search'

type ListQuery = ParsedInput<typeof listDocuments>['query']

const NEWEST_FIRST = sql`d.date desc, d.created_at desc, d.id desc`

export async function readDocumentPage(
  db: Database,
  member: Member,
  query: ListQuery
): Promise<RouteOutput<typeof listDocuments>> {
  if (query.siteId) requireSite(member, query.siteId)
  const rows = await db
    .selectFrom('documents as d')
    .innerJoin('sites', 'sites.id', 'd.siteId')
    .select(['d.id', 'd.type', 'd.status', 'd.siteId', 'sites.name as siteName', 'd.date'])
    .select(['d.createdAt', 'd.recordedSeconds', 'd.enteredMinutes', 'd.problem', 'd.fields'])
    .select(
      sql<number>`(
        select count(*) from signatures where document_id = d.id and voided_at is null
      )`.as('signatureCount')
    )
    .where('d.id', 'in', idsOfPage(db, member, query))
    .orderBy(NEWEST_FIRST)
    .execute()

  const items = rows.slice(0, LIMITS.pageSize).map(({ fields, createdAt, ...row }) => ({
    ...row,
    createdAt: createdAt.toISOString(),
    title: documentTitle(fields),
  }))
  const last = items.at(-1)
  return { items, nextCursor: last && rows.length > items.length ? cursorOf(last) : null }
}

/** One more than a page, which tells whether another follows. */
function idsOfPage(db: Database, member: Member, query: ListQuery) {
  const { type, month, cursor } = query
  const words = searchQuery(member.orgId, query.search ?? '')
  const siteIds = query.siteId ? [query.siteId] : member.siteIds

  const conditions = [sql`d.org_id = ${member.orgId}`]
  // Only a plain equality lets PostgreSQL read one site's index in order.
  conditions.push(
    siteIds.length === 1 ? sql`d.site_id = ${siteIds[0]}` : sql`d.site_id = any(${siteIds})`
  )
  if (type) conditions.push(sql`d.type = ${type}`)
  if (month) conditions.push(sql`d.date between ${monthOf(month).start} and ${monthOf(month).end}`)
  if (cursor) conditions.push(after(cursor))
  // The subquery hides the words from the planner, which for a common one would skip the index.
  if (words) conditions.push(sql`d.keys @@ (select lower(${words})::tsquery)`)

  return db
    .selectFrom(db.dynamic.table(words ? 'documentSearch' : 'documents').as('d'))
    .select('d.id')
    .where(sql<SqlBool>`${sql.join(conditions, sql` and `)}`)
    .orderBy(NEWEST_FIRST)
    .limit(LIMITS.pageSize + 1)
}

const cursorSchema = z.tuple([calendarDateSchema, instantSchema, idSchema])

function cursorOf({ date, createdAt, id }: DocumentSummary): string {
  return [date, createdAt, id].join('_')
}

function after(cursor: string): RawBuilder<unknown> {
  const { data } = cursorSchema.safeParse(cursor.split('_'))
  if (!data) throw new Refusal('invalid_request', { path: '/cursor' })
  const [date, createdAt, id] = data
  return sql`(d.date, d.created_at, d.id) < (${date}, ${new Date(createdAt)}, ${id})`
}
