import { signIn } from '@musarok/domain/accounts/routes'
import { halfYearOf } from '@musarok/domain/calendar'
import { verifyEdition } from '@musarok/domain/documents/routes'
import { listHours } from '@musarok/domain/hours/routes'
import { listRecipients } from '@musarok/domain/recipients/routes'
import { getReport, listReports } from '@musarok/domain/reports/routes'
import { sql } from 'kysely'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { createClient, type Client } from '../../test/support/client'
import { startTestServer, type TestServer } from '../../test/support/server'
import { DEMO_PASSWORD, DEMO_SUPERVISOR } from './logins'
import { planDemo } from './plan'
import { hasDemo, seedDemo } from './seed'

let server: TestServer
let supervisor: Client
let report

beforeAll(async () => {
  server = await startTestServer()
  server.clock.set('2027-05-03T08:00:00+09:00')
  const documents = planDemo(server.clock.now()).documents.filter(({ date }) => date >= '2027-03')
  const plan = { foundedOn: '2027-02-28', documents }

  // The first start is cut short, by a document that cannot be finalized.
  const broken = { ...plan, documents: [documents[0], { ...documents[1], signers: [] }] }
  await expect(seedDemo(server.services, broken)).rejects.toThrow()
  expect(await hasDemo(server.services)).toBe(false)
  await seedDemo(server.services, plan)
  expect(await hasDemo(server.services)).toBe(true)
  expect(await query(sql`select count(*) from documents`)).toEqual([{ count: documents.length }])

  const body = { email: DEMO_SUPERVISOR.email, password: DEMO_PASSWORD }
  supervisor = createClient(server.url, (await server.nobody.call(signIn, { body })).token)
  const { items } = await supervisor.call(listReports, { query: { cadence: 'monthly' } })
  report = (await supervisor.call(getReport, { params: items[0] })).body
}, 180_000)
afterAll(() => server.close())

const query = async (statement) => (await statement.execute(server.services.db)).rows

test('the monthly report finds the silent site, the rising hazard and the recurring one', () => {
  const weightiest = (type: string) =>
    [...report.headlines, ...report.findings].find((finding) => finding.type === type)
  expect(report.headlines[0]).toMatchObject({ type: 'silent', siteName: '평택 물류센터' })
  expect(weightiest('rising')).toMatchObject({ kind: 'fire' })
  expect(weightiest('recurring')).toMatchObject({
    siteName: '성수동 지식산업센터',
    hazard: '개구부 덮개 미고정으로 추락',
  })
  expect(weightiest('recurring').wordings).toBeGreaterThan(1)
})

test("its counts equal a direct query's", async () => {
  const april = sql`(
    select * from documents where status = 'final' and date between '2027-04-01' and '2027-04-30'
  )`
  const sites = await query(sql`
    select s.id,
      (select count(*) from ${april} d where site_id = s.id and type = 'tbm') as meetings,
      (select count(*) from ${april} d where site_id = s.id and type = 'training') as trainings,
      (select count(*) from ${april} d join signatures on document_id = d.id
        where site_id = s.id and type = 'tbm') as attendance,
      (select sum(jsonb_array_length(hazards)) from ${april} d where site_id = s.id) as hazards,
      (select count(*) from ${april} d, jsonb_array_elements(hazards) h
        where site_id = s.id and h ->> 'countermeasure' = '') as unanswered,
      (select count(*) from (
        select from ${april} d where type = 'tbm' and extract(isodow from date) < 6
        group by date having not bool_or(site_id = s.id)
      ) days) as missed_days
    from sites s`)
  expect(report.sites).toHaveLength(sites.length)
  for (const { id, ...counts } of sites)
    expect(report.sites.find((site) => site.id === id).counts).toEqual(counts)

  const kinds = await query(sql`
    select h ->> 'kind' as kind, count(*) filter (where date >= '2027-04-01') as count,
      count(*) filter (where date < '2027-04-01') as before
    from documents, jsonb_array_elements(hazards) h
    where status = 'final' and date between '2027-03-01' and '2027-04-30' group by 1`)
  expect(new Set(report.kinds)).toEqual(new Set(kinds))
})

test('snapshots are intact, and workers and recipients are in every state', async () => {
  const params = { id: report.headlines[0].mentions[0].id, edition: 1 }
  expect(await supervisor.call(verifyEdition, { params })).toEqual({ intact: true })
  const hours = await supervisor.call(listHours, { query: {} })
  expect(hours.items[0].countedMinutes).toBe(0)
  expect(hours.summary.countedMinutes).toBeGreaterThan(0)
  const { items } = await supervisor.call(listRecipients)
  expect(new Set(items.map(({ status }) => status))).toEqual(
    new Set(['pending', 'confirmed', 'revoked'])
  )
})

test.each(['2027-01-01', '2027-01-04', '2027-06-30', '2027-07-01', '2027-10-15'])(
  "on %s both half-years have a whole-day course, and today's meeting is still to be held",
  (today) => {
    const { documents } = planDemo(new Date(`${today}T08:00:00+09:00`))
    const courses = documents.filter(({ minutes }) => minutes === 360)
    expect(new Set(courses.map(({ date }) => date >= halfYearOf(today).start)).size).toBe(2)
    expect(documents.filter(({ type, date }) => type === 'tbm' && date >= today)).toEqual([])
    expect(documents.filter(({ isFinal }) => !isFinal)).toHaveLength(2)
  }
)
