import { localDate } from '@musarok/domain/calendar'
import { CADENCES, lastDuePeriod, periodsSince } from '@musarok/domain/reports/periods'
import { statusAt } from '@musarok/domain/subscription/status'
import { sql } from 'kysely'
import type { OrganizationRow } from '../../platform/database/tables/accounts'
import type { Job } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'
import type { ReportKey } from './gather'
import { makeReport } from './make'

/** Every time zone reaches 07:00 on a multiple of five minutes. The next sweep is the retry. */
export const sweepJob: Job = {
  name: 'reports.sweep',
  cron: '*/5 * * * *',
  queue: { policy: 'short', retryLimit: 0 },
}

/** Periods since the organisation began that are due, hold a final document and have no report. */
async function owedReports(
  platform: Platform,
  organization: OrganizationRow
): Promise<ReportKey[]> {
  const { id: orgId, createdAt, timeZone } = organization
  const due = CADENCES.flatMap((cadence) => {
    const last = lastDuePeriod(cadence, platform.now(), timeZone)
    const periods = periodsSince(cadence, localDate(createdAt, timeZone), last)
    return periods.map((period) => ({ cadence, ...period }))
  })
  const { rows } = await sql<ReportKey>`
    select ${orgId}::uuid as org_id, due.*
    from json_to_recordset(${JSON.stringify(due)}) as due (cadence text, start date, "end" date)
    where case
      when exists (
        select from reports r
        where r.org_id = ${orgId} and r.cadence = due.cadence and r.start = due.start
      ) then false
      else exists (
        select from documents d
        where d.org_id = ${orgId} and d.date between due.start and due."end" and d.status = 'final'
      )
    end
    order by due."end"
  `.execute(platform.db)
  return rows
}

async function sweepOrganization(platform: Platform, organization: OrganizationRow): Promise<void> {
  if (statusAt(organization, platform.now()) === 'expired') return
  for (const key of await owedReports(platform, organization)) await makeReport(platform, key)
}

/** It asks what is owed and not what time it is, so downtime skips nothing. */
export async function sweepReports(platform: Platform): Promise<void> {
  for (const organization of await platform.db.selectFrom('organizations').selectAll().execute()) {
    await sweepOrganization(platform, organization).catch((err: unknown) =>
      platform.log.error({ err, orgId: organization.id }, 'a report could not be made')
    )
  }
}
