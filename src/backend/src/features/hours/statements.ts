import { halfYearOf, localDate, type Period } from '@musarok/domain/calendar'
import type { HoursStatement } from '@musarok/domain/hours/statement'
import { LIMITS } from '@musarok/domain/limits'
import type { Database } from '../../platform/database/database'
import type { WorkerScope } from '../workers/scope'
import { readCredits } from './credits'
import { readHours, type WorkerTotals } from './totals'

export interface StatementOrder {
  /** A document outside these sites is named only by its site. */
  viewer: WorkerScope
  /** Without one, all of the viewer's workers. */
  siteId?: string
  halfYear: Period
  at: Date
}

/** A workbook is built in memory, so each takes only so many rows. There is always one. */
function intoVolumes(workers: WorkerTotals[]): WorkerTotals[][] {
  const volumes: WorkerTotals[][] = [[]]
  let rows = 0
  for (const worker of workers) {
    const needed = 1 + worker.creditCount
    if (rows > 0 && rows + needed > LIMITS.hoursWorkbookRows) {
      volumes.push([])
      rows = 0
    }
    volumes.at(-1)?.push(worker)
    rows += needed
  }
  return volumes
}

async function namesOfSites(db: Database, siteIds: string[] | null): Promise<string | null> {
  if (!siteIds?.length) return null
  const sites = await db
    .selectFrom('sites')
    .select('name')
    .where('id', 'in', siteIds)
    .orderBy('name')
    .execute()
  return sites.map(({ name }) => name).join(', ')
}

/** What the hours workbooks of a half-year print, one workbook at a time. */
export async function* readStatements(
  db: Database,
  { viewer, siteId, halfYear, at }: StatementOrder
): AsyncGenerator<HoursStatement, void> {
  const scope = siteId ? { ...viewer, siteIds: [siteId] } : viewer
  const { workers, timeZone, ...settings } = await readHours(db, scope, halfYear, {
    withLeavers: true,
  })
  const siteName = await namesOfSites(db, scope.siteIds)
  const volumes = intoVolumes(workers)

  for (const [index, volume] of volumes.entries()) {
    const ids = volume.map(({ id }) => id)
    const creditsOf = await readCredits(db, viewer, ids, halfYear)
    yield {
      ...settings,
      siteName,
      halfYear,
      asOf: localDate(at, timeZone),
      volume: volumes.length > 1 ? index + 1 : undefined,
      workers: volume.map((worker) => ({
        ...worker,
        credits: creditsOf(worker.id)
          .filter(({ type }) => type === 'training' || settings.countsMeetingTime)
          .map((credit) => (credit.documentId ? credit : { ...credit, title: credit.siteName })),
      })),
    }
  }
}

/** The half-years in which an organisation has a final document. */
export async function readRecordedHalfYears(db: Database, orgId: string): Promise<Period[]> {
  const days = await db
    .selectFrom('documents')
    .select('date')
    .distinct()
    .where('orgId', '=', orgId)
    .where('status', '=', 'final')
    .orderBy('date')
    .execute()
  return [...new Set(days.map(({ date }) => halfYearOf(date).start))].map(halfYearOf)
}
