import { Refusal } from '@musarok/domain/api/errors'
import type { ParsedInput, RouteOutput } from '@musarok/domain/api/route'
import { localDate } from '@musarok/domain/calendar'
import { LIMITS } from '@musarok/domain/limits'
import { UNDELIVERED_STATES, WAITING_STATES } from '@musarok/domain/recipients/recipient'
import { periodOf, type Cadence } from '@musarok/domain/reports/periods'
import type { Mailing, Report, ReportBody } from '@musarok/domain/reports/report'
import type { listReports } from '@musarok/domain/reports/routes'
import { sql } from 'kysely'
import type { Database } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { summaryOf, viewOf } from './analysis/view'
import { analysePeriod } from './gather'

const mailing = sql<Mailing>`(
  select json_build_object(
    'sent', count(*) filter (where state = 'sent'),
    'waiting', count(*) filter (where state = any(${WAITING_STATES})),
    'undelivered', count(*) filter (where state = any(${UNDELIVERED_STATES}) and recipient_id is not null)
  ) from deliveries where report_id = reports.id
)`

const firstSentAt = sql<Date | null>`(
  select min(ended_at) from deliveries where report_id = reports.id and state = 'sent'
)`

const sitesOf = ({ role, siteIds }: Member): string[] | undefined =>
  role === 'supervisor' ? undefined : siteIds

function visibleReports(db: Database, member: Member) {
  const siteIds = sitesOf(member)
  return db
    .selectFrom('reports')
    .select(['id', (siteIds ? sql<Mailing | null>`null` : mailing).as('mailing')])
    .where('orgId', '=', member.orgId)
    .$if(!!siteIds, (query) => query.where(sql<boolean>`site_ids && ${siteIds}::uuid[]`))
}

export async function readReports(
  db: Database,
  member: Member,
  { cadence, before = 'infinity' }: ParsedInput<typeof listReports>['query']
): Promise<RouteOutput<typeof listReports>> {
  const rows = await visibleReports(db, member)
    .select(['cadence', 'start', 'end', 'digest'])
    .where('cadence', '=', cadence)
    .where('start', '<', before)
    .orderBy('start', 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute()
  const items = rows
    .slice(0, LIMITS.pageSize)
    .map(({ digest, ...row }) => ({ ...row, ...summaryOf(digest, sitesOf(member)) }))
  return { items, next: rows.length > items.length ? (items.at(-1)?.start ?? null) : null }
}

export async function readReport(db: Database, member: Member, id: string): Promise<Report> {
  const { body, createdAt, sentAt, ...report } = await visibleReports(db, member)
    .select(['body', 'createdAt', firstSentAt.as('sentAt')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'))
  return {
    ...report,
    createdAt: createdAt.toISOString(),
    sentAt: sentAt?.toISOString() ?? null,
    body: viewOf(body, sitesOf(member)),
  }
}

/** With all sites and no access check, for jobs. */
export async function readWholeReport(db: Database, id: string | null): Promise<ReportBody> {
  const query = db.selectFrom('reports').select('body').where('id', '=', id)
  return viewOf((await query.executeTakeFirstOrThrow()).body)
}

export async function readPreview(
  platform: Platform,
  { orgId, timeZone }: Member,
  cadence: Cadence
): Promise<ReportBody> {
  const period = periodOf(cadence, localDate(platform.now(), timeZone))
  return viewOf(await analysePeriod(platform, { orgId, cadence, ...period }))
}
