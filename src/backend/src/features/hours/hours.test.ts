import { finalizeDocument, getDocument, reopenDocument } from '@musarok/domain/documents/routes'
import { shownHours, shownPercent } from '@musarok/domain/hours/progress'
import {
  getHoursSummary,
  getHoursWorkbook,
  getWorkerHours,
  listHours,
  setMeetingTime,
} from '@musarok/domain/hours/routes'
import { LIMITS } from '@musarok/domain/limits'
import { editWorker } from '@musarok/domain/workers/routes'
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { askForEverything, askForPack, unpack } from '../../../../../test/support/archives'
import { edit, newFilledDraft, newFinalDocument } from '../../../../../test/support/documents'
import { newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { openWorkbook } from '../../../../../test/support/forms'
import { minutesByName, newFinalTraining } from '../../../../../test/support/hours'
import { startTestServer, type TestServer } from '../../../../../test/support/server'
import { sign } from '../../../../../test/support/signing'
import { newWorker } from '../../../../../test/support/workers'
import { buildPart } from '../exports/build'

let server: TestServer
beforeAll(async () => void (server = await startTestServer()))
afterAll(() => server.close())
afterEach(() => server.clock.reset())

/** 김민수 was trained at both sites, and 이영호 only at the supervisor's. */
async function twoSites() {
  const supervisor = await newSupervisor(server)
  const manager = await newManager(supervisor)
  const date = '2026-03-02'
  const theirs = await newFinalTraining(supervisor, 90, {
    date,
    fields: { topic: '밀폐공간' },
    signers: ['김민수', '이영호'],
  })
  const own = await newFinalTraining(manager, 30, { date, fields: { topic: '추락 예방' } })
  return { supervisor, manager, theirs, own, query: { halfYear: date } }
}

describe('the dashboard', () => {
  test('72 trainings of 10 minutes are 12/12 h and 100%', async () => {
    const member = await newSupervisor(server)
    await Promise.all(Array.from({ length: 72 }, () => newFinalTraining(member, 10)))
    const { items, summary } = await member.call(listHours, { query: {} })
    expect(items.map((row) => [shownHours(row.countedMinutes), shownPercent(row)])).toEqual([
      [12, 100],
    ])
    expect(summary).toMatchObject({ workers: 1, complete: 1 })
  })

  test('counts a training only while it is final, in the half-year of its date', async () => {
    const member = await newSupervisor(server)
    const params = await newFilledDraft(member, { type: 'training', enteredMinutes: 120 })
    await sign(member, params.id)
    expect(await minutesByName(member)).toEqual([['김민수', 0]])
    await member.call(finalizeDocument, { params })
    expect(await minutesByName(member)).toEqual([['김민수', 120]])

    await edit(member, await member.call(reopenDocument, { params }), { date: '2025-06-30' })
    await member.call(finalizeDocument, { params })
    expect(await minutesByName(member)).toEqual([['김민수', 0]])
    expect(await minutesByName(member, { halfYear: '2025-01-01' })).toEqual([['김민수', 120]])
    expect(await minutesByName(member, { halfYear: '2025-07-01' })).toEqual([['김민수', 0]])
    expect(await minutesByName(member, { halfYear: '2024-12-31' })).toEqual([])
  })

  test('lists those furthest behind first, and lets no surplus fill the bar', async () => {
    const member = await newSupervisor(server)
    await newFinalTraining(member, 800, { signers: ['강동현'] })
    await newFinalTraining(member, 60, { signers: ['박성진', '강동현'] })
    await newFinalDocument(member, { signers: ['한지훈'] })
    expect(await minutesByName(member)).toEqual([
      ['한지훈', 0],
      ['박성진', 60],
      ['강동현', 860],
    ])
    expect(await minutesByName(member, { search: '성 진' })).toEqual([['박성진', 60]])
    expect(await member.call(getHoursSummary, { query: {} })).toEqual({
      workers: 3,
      complete: 1,
      countedMinutes: 780,
      requiredMinutes: 2160,
    })
  })

  test('counts meeting time only once the supervisor has confirmed who leads', async () => {
    const member = await newSupervisor(server)
    await newFinalTraining(member, 60)
    await newFinalDocument(member, { enteredMinutes: 10 })
    const row = async () => (await member.call(listHours, { query: {} })).items[0]
    expect(await row()).toMatchObject({ countedMinutes: 60, meetingMinutes: 10 })

    const body = { counts: true, leadersAreQualified: true }
    await expect(member.call(setMeetingTime, { body: { counts: true } })).rejects.toMatchObject({
      code: 'leaders_unconfirmed',
    })
    expect((await (await newManager(member)).send(setMeetingTime, { body })).status).toBe(403)
    await member.call(setMeetingTime, { body })
    expect(await row()).toMatchObject({ countedMinutes: 70, meetingMinutes: 10 })
    await member.call(setMeetingTime, { body: { counts: false } })
    expect(await row()).toMatchObject({ countedMinutes: 60 })
  })

  test("picks workers by site, and shows a manager other sites' hours but not their documents", async () => {
    const { supervisor, manager, theirs, own, query } = await twoSites()
    expect(await minutesByName(manager, query)).toEqual([['김민수', 120]])
    expect(await minutesByName(supervisor, { ...query, siteId: manager.siteId })).toEqual([
      ['김민수', 120],
    ])

    const [shared, stranger] = theirs.signatures.map(({ workerId }) => ({ id: workerId }))
    expect(await manager.call(getWorkerHours, { params: shared, query })).toMatchObject({
      countedMinutes: 120,
      credits: [
        { documentId: null, title: '', siteName: '성수동 현장', minutes: 90 },
        { documentId: own.id, title: '추락 예방', minutes: 30 },
      ],
    })
    const foreignSite = { query: { siteId: supervisor.siteId } }
    const refused = await Promise.all([
      manager.send(getDocument, { params: theirs }),
      manager.send(getWorkerHours, { params: stranger }),
      manager.send(listHours, foreignSite),
      manager.send(getHoursWorkbook, foreignSite),
      (await newSupervisor(server)).send(getWorkerHours, { params: shared }),
    ])
    expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404])
  })
})

describe('the hours workbook', () => {
  async function hoursFiles(member, request) {
    const archive = await request
    const attempt = { signal: new AbortController().signal, isLast: true }
    await buildPart(server.services, { archiveId: archive.id, part: 1 }, attempt)
    const files = Object.entries(await unpack(member, archive))
    return files.filter(([path]) => /^(hours\/|근로자별)/.test(path))
  }

  test("is exported and packed when expired too, without another site's topics", async () => {
    const { manager, query } = await twoSites()
    server.clock.advance(LIMITS.trialSeconds + 1)
    const exported = await manager.call(getHoursWorkbook, {
      query,
      headers: { 'accept-language': 'ko' },
    })
    const [[name, packed]] = await hoursFiles(manager, askForPack(manager, '2026-03'))

    expect([name, exported.name]).toEqual(
      Array(2).fill('근로자별 교육 이수 현황_판교 현장_2026년 상반기.xlsx')
    )
    for (const bytes of [packed, Buffer.from(exported.base64, 'base64')]) {
      const { values, text } = await openWorkbook(bytes)
      expect(values).toEqual(expect.arrayContaining(['김민수', '추락 예방', '성수동 현장']))
      expect(text).not.toMatch(/밀폐공간|이영호/)
    }
  })

  test('keeps whoever left after earning credits, marked as left', async () => {
    const member = await newSupervisor(server)
    const workers = [await newWorker(member, '김민수'), await newWorker(member, '이영호')]
    await newFinalTraining(member, 60, { fields: { topic: '추락 예방' } })
    for (const params of workers) await member.call(editWorker, { params, body: { hasLeft: true } })

    const { base64 } = await member.call(getHoursWorkbook, { query: {} })
    const { values } = await openWorkbook(Buffer.from(base64, 'base64'))
    expect(values).toEqual(expect.arrayContaining(['김민수', 'Has left', '추락 예방']))
    expect(values).not.toContain('이영호')
    expect((await member.call(listHours, { query: {} })).items).toEqual([])
  })

  test('past its limit is refused on the dashboard, and split in the export of everything', async () => {
    const { supervisor, query } = await twoSites()
    const { hoursWorkbookRows } = LIMITS
    Object.assign(LIMITS, { hoursWorkbookRows: 4 })
    onTestFinished(() => void Object.assign(LIMITS, { hoursWorkbookRows }))

    await expect(supervisor.call(getHoursWorkbook, { query })).rejects.toMatchObject({
      code: 'hours_workbook_too_large',
    })
    const files = await hoursFiles(supervisor, askForEverything(supervisor))
    const workbooks = await Promise.all(files.map(([, bytes]) => openWorkbook(bytes)))
    expect(workbooks.map(({ values }) => values)).toEqual([
      expect.arrayContaining(['김민수', '밀폐공간', '추락 예방']),
      expect.arrayContaining(['이영호', '밀폐공간']),
    ])
  })
})
