import { localDate, halfYearOf, type Period } from '@musarok/domain/calendar'
import type { Analysis } from '@musarok/domain/reports/analysis'
import { periodBefore, type Cadence } from '@musarok/domain/reports/periods'
import { matchKey } from '@musarok/domain/text'
import { partition } from 'es-toolkit'
import { sql } from 'kysely'
import type { Database } from '../../platform/database/database'
import type { Platform } from '../../platform/platform'
import { readHours } from '../hours/totals'
import { analyse } from './analysis/analyse'
import { createMask } from './analysis/mask'
import type { DocumentRecord, Records, SiteRecord } from './analysis/records'

export interface ReportKey extends Period {
  orgId: string
  cadence: Cadence
}

const attendance = sql<number>`(
  select count(distinct coalesce(worker_id, id)) from signatures
  where document_id = d.id and voided_at is null
)`

/** Neither transcripts, nor the form's other text, nor who signed leave the database. */
async function readDocuments(db: Database, key: ReportKey): Promise<DocumentRecord[]> {
  const rows = await db
    .selectFrom('documents as d')
    .innerJoin('sites', 'sites.id', 'd.siteId')
    .select(['d.id', 'd.siteId', 'sites.name as siteName', 'd.type', 'd.date', 'd.hazards'])
    .select(attendance.as('attendance'))
    .where('d.orgId', '=', key.orgId)
    .where('d.status', '=', 'final')
    .where((where) => where.between('d.date', periodBefore(key.cadence, key).start, key.end))
    .orderBy('d.date')
    .orderBy('d.number')
    .execute()
  return rows.map((row) => ({
    ...row,
    hazards: row.hazards
      .filter(({ hazard }) => matchKey(hazard) !== '')
      .map(({ hazard, kind, countermeasure }) => ({
        hazard,
        kind,
        isAnswered: matchKey(countermeasure) !== '',
      })),
  }))
}

async function readSites(db: Database, key: ReportKey, timeZone: string): Promise<SiteRecord[]> {
  const lastMeeting = sql<SiteRecord['lastMeeting']>`(
    select json_build_object('id', id, 'date', date) from documents
    where site_id = sites.id and type = 'tbm' and status = 'final' and date <= ${key.end}
    order by date desc limit 1
  )`
  const rows = await db
    .selectFrom('sites')
    .select(['id', 'name', 'createdAt', lastMeeting.as('lastMeeting')])
    .where('orgId', '=', key.orgId)
    .orderBy('name')
    .execute()
  return rows.map(({ createdAt, ...site }) => ({
    ...site,
    createdOn: localDate(createdAt, timeZone),
  }))
}

/** A signature keeps the name as typed, which a corrected or merged worker no longer has. */
async function readNames(db: Database, { orgId, start, end }: ReportKey): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from workers where org_id = ${orgId}
    union select name from users where org_id = ${orgId}
    union select s.name from signatures s join documents d on d.id = s.document_id
      where d.org_id = ${orgId} and d.date between ${start} and ${end}
  `.execute(db)
  return rows.map(({ name }) => name)
}

async function readRecords(db: Database, key: ReportKey, now: Date): Promise<Records> {
  const { orgId, cadence, start, end } = key
  const hours = await readHours(db, { orgId, siteIds: null }, halfYearOf(start))
  const postings = await db
    .selectFrom('siteWorkers')
    .select(['workerId', sql<string[]>`json_agg(site_id)`.as('siteIds')])
    .groupBy('workerId')
    .where('siteId', 'in', db.selectFrom('sites').select('id').where('orgId', '=', orgId))
    .execute()
  const sitesOf = new Map(postings.map(({ workerId, siteIds }) => [workerId, siteIds]))
  const mask = createMask(await readNames(db, key))
  const [documents, earlier] = partition(await readDocuments(db, key), ({ date }) => date >= start)

  return {
    organizationName: hours.organizationName,
    cadence,
    start,
    end,
    today: localDate(now, hours.timeZone),
    sites: await readSites(db, key, hours.timeZone),
    documents: documents.map((document) => ({
      ...document,
      hazards: document.hazards.map((row) => ({ ...row, hazard: mask(row.hazard) })),
    })),
    earlier,
    workers: hours.workers.map(({ id, countedMinutes, requiredMinutes }) => ({
      countedMinutes,
      requiredMinutes,
      siteIds: sitesOf.get(id) ?? [],
    })),
  }
}

/** All of its figures are of one moment. */
export async function analysePeriod({ db, now }: Platform, key: ReportKey): Promise<Analysis> {
  const records = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((trx) => readRecords(trx, key, now()))
  return analyse(records)
}
