import { documentCount } from '@musarok/domain/reports/report'
import { audit } from '../../platform/audit'
import type { Platform } from '../../platform/platform'
import { queueReport } from '../recipients/queue'
import { digestOf } from './analysis/view'
import { analysePeriod, type ReportKey } from './gather'

/**
 * Freezes a period's report and queues its mail. Gives the number of recipients, or `undefined`
 * when the period is empty or has its report already.
 */
export async function makeReport(platform: Platform, key: ReportKey): Promise<number | undefined> {
  const { orgId, cadence, start, end } = key
  const analysis = await analysePeriod(platform, key)
  if (analysis.sites.every(({ counts }) => documentCount(counts) === 0)) return undefined
  const at = platform.now()
  const frozen = {
    siteIds: analysis.sites.map(({ id }) => id),
    body: JSON.stringify(analysis),
    digest: JSON.stringify(digestOf(analysis)),
  }

  return platform.db.transaction().execute(async (trx) => {
    // Of two workers that make the same report, the second inserts nothing and so mails nothing.
    const report = await trx
      .insertInto('reports')
      .values({ orgId, cadence, start, end, ...frozen, createdAt: at })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'orgId', 'cadence'])
      .executeTakeFirst()
    if (!report) return undefined

    const recipients = await queueReport(platform, trx, report)
    const details = { reportId: report.id, cadence, start, recipients }
    await audit(trx, { action: 'report.made', at, orgId, actorId: null, details })
    return recipients
  })
}
