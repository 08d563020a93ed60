import { reopenDocument } from '@musarok/domain/documents/routes'
import { updateOrganization } from '@musarok/domain/organizations/routes'
import {
  listRecipients,
  removeRecipient,
  resendToRecipient,
  unsubscribe,
} from '@musarok/domain/recipients/routes'
import { getReport, listReports, previewReport } from '@musarok/domain/reports/routes'
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest'
import { askForEverything, unpack } from '../../../../../test/support/archives'
import { hazardRow, newFilledDraft, newFinalDocument } from '../../../../../test/support/documents'
import { newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { linkIn, newRecipient, waitingMail } from '../../../../../test/support/reports'
import { startTestServer, type TestServer } from '../../../../../test/support/server'
import { openServices } from '../../openServices'
import { reports } from './routes'
import { sendReport } from './send'
import { sweepReports } from './sweep'

const FRIDAY = '2027-01-15T09:00:00+09:00'
const MONDAY = '2027-01-18T07:00:00+09:00'

let server: TestServer
beforeAll(async () => void (server = await startTestServer({ workers: true })))
afterAll(() => server.close())
afterEach(() => void vi.restoreAllMocks())

async function organization({ at = FRIDAY, hazards = [], ...names } = {}) {
  server.clock.set(at)
  const supervisor = await newSupervisor(server, names)
  return { ...supervisor, document: await newFinalDocument(supervisor, { hazards }) }
}

const listed = async (member, cadence = 'weekly') =>
  (await member.call(listReports, { query: { cadence } })).items
const latest = async (member) => member.call(getReport, { params: (await listed(member))[0] })
const lastMails = async (member) =>
  (await member.call(listRecipients)).items.map(({ mail }) => mail)
const allMailEnded = (member) => expect.poll(() => waitingMail(member)).toEqual([])

async function sweepAt(moment: string) {
  server.clock.set(moment)
  await sweepReports(server.services)
}

/** What another process on the same database has. */
async function secondWorker() {
  const services = { ...(await openServices(server.services.settings)), now: server.clock.now }
  onTestFinished(() => services.close())
  for (const worker of reports.workers) await worker.start(services)
  return services
}

function cutSmtp() {
  const failure = Object.assign(new Error('down'), { code: 'ESOCKET', command: 'CONN' })
  return vi.spyOn(server.services.mailer, 'send').mockRejectedValue(failure)
}

test('SMTP refuses the second of three once: one copy each, and none without consent', async () => {
  const supervisor = await organization()
  const entries = [{}, {}, {}, { agrees: false }, { cadence: 'monthly' }]
  const people = await Promise.all(entries.map((entry) => newRecipient(supervisor, entry)))
  await allMailEnded(supervisor)
  server.mailbox.refuseOnce(people[1].email, 451)
  await sweepAt(MONDAY)
  await allMailEnded(supervisor)

  expect(people.map((person) => person.reports().length)).toEqual([1, 1, 1, 0, 0])
  expect(people[1].reports()[0].recipients).toEqual([people[1].email])
  expect(await latest(supervisor)).toMatchObject({
    sentAt: expect.any(String),
    mailing: { sent: 3, waiting: 0, undelivered: 0 },
  })
})

test('the server is down on Monday from 06:50 to 09:00: one report, at 09:00', async () => {
  const supervisor = await organization()
  const recipient = await newRecipient(supervisor)
  await sweepAt('2027-01-18T06:50:00+09:00')
  expect(await listed(supervisor)).toEqual([])

  server.clock.set('2027-01-18T09:00:00+09:00')
  await reports.warmUp(server.services)
  await expect.poll(() => recipient.reports()).toHaveLength(1)
  await sweepAt('2027-01-18T09:05:00+09:00')
  await allMailEnded(supervisor)
  expect(await listed(supervisor)).toMatchObject([{ start: '2027-01-11', end: '2027-01-17' }])
  expect((await latest(supervisor)).createdAt).toMatch(/^2027-01-18T00:00/)
  expect(recipient.reports()).toHaveLength(1)
})

test('2027-02-01 is a Monday and a 1st: two workers at once send one weekly and one monthly', async () => {
  const supervisor = await organization({ at: '2027-01-29T09:00:00+09:00' })
  const weekly = await newRecipient(supervisor)
  const monthly = await newRecipient(supervisor, { cadence: 'monthly', language: 'ko' })
  const other = await secondWorker()

  server.clock.set('2027-02-01T07:00:00+09:00')
  await Promise.all([server.services, other, server.services, other].map(sweepReports))
  await allMailEnded(supervisor)
  expect(weekly.reports()).toMatchObject([
    { subject: expect.stringContaining('Weekly safety report') },
  ])
  expect(monthly.reports()).toMatchObject([
    { subject: '[무사록] 월간 안전 보고서 · 한빛건설 · 2027년 1월' },
  ])
  expect(await listed(supervisor)).toHaveLength(1)
  expect(await listed(supervisor, 'monthly')).toHaveLength(1)
})

test('while SMTP is down mail waits in sight, consent is checked again, and rival attempts send once', async () => {
  const supervisor = await organization()
  const [stays, leaves, removed] = await Promise.all([1, 2, 3].map(() => newRecipient(supervisor)))
  await allMailEnded(supervisor)
  const outage = cutSmtp()
  await sweepAt(MONDAY)
  await expect
    .poll(() => lastMails(supervisor))
    .toMatchObject(Array(3).fill({ kind: 'report', state: 'delayed' }))
  expect((await listed(supervisor))[0].mailing).toEqual({ sent: 0, waiting: 3, undelivered: 0 })

  const waiting = await waitingMail(supervisor)
  await server.nobody.call(unsubscribe, { params: linkIn(leaves.request, 'unsubscribe') })
  await supervisor.call(removeRecipient, { params: removed })
  // An attempt that passed its check before the answers must meet the outage still.
  const claimed = server.services.db
    .selectFrom('deliveries')
    .select('id')
    .where('claimedUntil', 'is not', null)
  await expect.poll(() => claimed.execute()).toEqual([])
  outage.mockRestore()
  await Promise.allSettled(
    [...waiting, ...waiting].map(({ id }) =>
      sendReport(server.services, { deliveryId: id }, { isLast: false })
    )
  )
  await allMailEnded(supervisor)
  expect([stays, leaves, removed].map((person) => person.reports().length)).toEqual([1, 0, 0])
})

test('a report that SMTP refuses for good is shown, and goes only when it is resent', async () => {
  const supervisor = await organization()
  const recipient = await newRecipient(supervisor)
  server.mailbox.refuseOnce(recipient.email, 550)
  await sweepAt(MONDAY)
  await allMailEnded(supervisor)
  expect(await lastMails(supervisor)).toMatchObject([{ kind: 'report', state: 'refused' }])
  expect(recipient.reports()).toEqual([])

  await supervisor.call(resendToRecipient, { params: recipient })
  await supervisor.call(resendToRecipient, { params: recipient })
  await allMailEnded(supervisor)
  expect(recipient.reports()).toHaveLength(1)
})

test("the schedule follows the organisation's time zone, and skips empty periods and expiry", async () => {
  const abroad = await organization()
  await abroad.call(updateOrganization, { body: { timeZone: 'America/Los_Angeles' } })
  const draftsOnly = await newSupervisor(server)
  await newFilledDraft(draftsOnly, { hazards: [hazardRow('추락')] })
  const expired = await organization({ at: '2027-01-11T06:00:00+09:00' })

  await sweepAt(MONDAY)
  expect(await listed(abroad)).toEqual([])
  await sweepAt('2027-01-18T07:00:00-08:00')
  expect(await listed(abroad)).toHaveLength(1)
  expect(await listed(draftsOnly)).toEqual([])
  expect(await listed(expired)).toEqual([])
})

test('a report is frozen, a preview stores nothing, and a manager reads only their own site', async () => {
  const supervisor = await organization({ hazards: [hazardRow('비계 발판 탈락')] })
  const manager = await newManager(supervisor)
  await newFinalDocument(manager, { signers: ['이성호', '최영길'] })
  const stranger = await newSupervisor(server)
  const query = { cadence: 'weekly' }
  expect((await supervisor.call(previewReport, { query })).counts.meetings).toBe(2)
  await expect(manager.call(previewReport, { query })).rejects.toMatchObject({ status: 403 })
  expect(await listed(supervisor)).toEqual([])

  await sweepAt(MONDAY)
  const report = await latest(supervisor)
  await supervisor.call(reopenDocument, { params: supervisor.document })
  expect(await latest(supervisor)).toEqual(report)
  expect(report.body.headlines).toMatchObject([
    { type: 'unanswered', mentions: [{ id: supervisor.document.id }] },
  ])

  const own = await latest(manager)
  expect(own).toMatchObject({ mailing: null, body: { counts: { meetings: 1, attendance: 2 } } })
  expect(JSON.stringify([own, await listed(manager)])).not.toMatch(/성수동|비계/)
  await expect(stranger.call(getReport, { params: report })).rejects.toMatchObject({ status: 404 })
  const latecomer = await newManager(supervisor, { siteName: '평택 현장' })
  await expect(latecomer.call(getReport, { params: report })).rejects.toMatchObject({ status: 404 })
})

test('mail and export keep markup as text, hide names and tokens, and carry the disclaimer', async () => {
  const hazards = [hazardRow('김민수가 <img src=x> 옆에서 추락')]
  const supervisor = await organization({ hazards, siteName: '<b>A동</b>' })
  const recipient = await newRecipient(supervisor)
  await sweepAt(MONDAY)
  await allMailEnded(supervisor)
  const [mail] = recipient.reports()
  const files = await unpack(supervisor, await askForEverything(supervisor))
  const exported = (path: string) => Buffer.from(files[path]).toString()

  for (const html of [mail.html, exported('reports/weekly/2027-01-11.html')]) {
    expect(html).toContain('○○○가 &lt;img src=x&gt;')
    expect(html).toContain('not a statutory risk assessment')
    expect(html).not.toMatch(/<img|<b>|김민수/)
  }
  expect(mail.text).toContain('<b>A동</b>: 1 hazard raised with no countermeasure')
  expect(mail.text).toContain('AI-made reference material')
  expect(exported('records/reports.json')).not.toContain('김민수')
  expect(exported('records/recipients.json')).toContain(recipient.email)
  expect(exported('records/recipients.json')).not.toContain(linkIn(mail, 'unsubscribe').token)
  const header = (key: string) => mail.headerLines.find((line) => line.key === key).line
  expect(header('list-unsubscribe')).toContain(`<${linkIn(mail, 'unsubscribe').url}>`)
  expect(header('list-unsubscribe-post')).toContain('List-Unsubscribe=One-Click')
})
