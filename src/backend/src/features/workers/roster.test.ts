import { randomUUID } from 'node:crypto'
import { getDocument, verifyEdition } from '@musarok/domain/documents/routes'
import { getWorkerHours, listHours } from '@musarok/domain/hours/routes'
import { LIMITS } from '@musarok/domain/limits'
import { moveSignature } from '@musarok/domain/signing/routes'
import {
  editWorker,
  importRoster,
  listFlaggedSignatures,
  listNamesakes,
  listWorkers,
  mergeWorkers,
} from '@musarok/domain/workers/routes'
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest'
import { newDraft, newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { crewNames } from '../../../../../test/support/forms'
import { minutesByName, newFinalTraining } from '../../../../../test/support/hours'
import { startTestServer, type TestServer } from '../../../../../test/support/server'
import { sign } from '../../../../../test/support/signing'
import { importFile, newWorker, previewOf } from '../../../../../test/support/workers'

let server: TestServer
beforeAll(async () => void (server = await startTestServer()))
afterAll(() => server.close())
afterEach(() => server.clock.reset())

const roster = async (member, query = {}) => (await member.call(listWorkers, { query })).items
const flagged = (member) => member.call(listFlaggedSignatures, { query: {} })

describe('the roster', () => {
  test('lists a worker who never signs at 0, until marked as left, and still in earlier half-years', async () => {
    server.clock.set('2026-06-30T14:00:00Z')
    const member = await newSupervisor(server)
    const params = { id: randomUUID() }
    await Promise.all([1, 2].map(() => newWorker(member, '박성진', params)))
    server.clock.set('2026-06-30T15:00:00Z')
    expect(await minutesByName(member)).toEqual([['박성진', 0]])

    await member.call(editWorker, { params, body: { hasLeft: true } })
    expect(await roster(member, { status: 'left' })).toMatchObject([{ leftOn: '2026-07-01' }])
    expect(await roster(member, { status: 'present' })).toEqual([])
    expect(await minutesByName(member)).toEqual([])
    expect(await minutesByName(member, { halfYear: '2026-01-01' })).toEqual([['박성진', 0]])

    await member.call(editWorker, { params, body: { hasLeft: false } })
    expect(await minutesByName(member)).toEqual([['박성진', 0]])
  })

  test('a corrected name is matched from then on, and a corrected job type settles its flags', async () => {
    const member = await newSupervisor(server)
    const params = await newWorker(member, '김민스')
    await member.call(editWorker, { params, body: { name: '김민수' } })
    await sign(member, (await newDraft(member)).id, { jobType: 'office' })
    expect(await flagged(member)).toMatchObject({ total: 1, items: [{ review: 'jobType' }] })

    await member.call(editWorker, { params, body: { jobType: 'office' } })
    expect(await flagged(member)).toEqual({ total: 0, items: [] })
    expect((await member.call(listHours, { query: {} })).items).toMatchObject([
      { requiredMinutes: 360 },
    ])
  })

  test("a namesake's signature earns hours once it is settled", async () => {
    const member = await newSupervisor(server)
    const { id: workerId } = await newWorker(member, '김민수')
    await newWorker(member, '김민수')
    await newFinalTraining(member, 120)
    expect(await minutesByName(member)).toEqual([
      ['김민수', 0],
      ['김민수', 0],
    ])
    expect((await flagged(await newManager(member))).total).toBe(0)

    const [params] = (await flagged(member)).items
    await member.call(moveSignature, { params, body: { workerId } })
    expect(await minutesByName(member)).toEqual([
      ['김민수', 0],
      ['김민수', 120],
    ])
  })

  test('a merge counts a shared document once, keeps the record intact, and can be repeated', async () => {
    const member = await newSupervisor(server)
    const both = await newFinalTraining(member, 60, { signers: ['김민수', 'Kim Minsu'] })
    await newFinalTraining(await newManager(member), 30, { signers: ['Kim Minsu'] })
    const [id, duplicateId] = both.signatures.map(({ workerId }) => workerId)

    const request = { params: { id }, body: { duplicateId } }
    await Promise.all([1, 2].map(() => member.call(mergeWorkers, request)))
    expect(await minutesByName(member)).toEqual([['김민수', 90]])
    expect(await member.call(getWorkerHours, { params: { id }, query: {} })).toMatchObject({
      credits: [{ minutes: 60 }, { minutes: 30 }],
      worker: { sites: [{ name: '성수동 현장' }, { name: '판교 현장' }] },
    })
    expect(await member.call(getDocument, { params: both })).toMatchObject({
      changedAfterFinal: false,
      signatures: [{ workerId: id }, { workerId: id, name: 'Kim Minsu' }],
    })
    expect(await member.call(verifyEdition, { params: { id: both.id, edition: 1 } })).toEqual({
      intact: true,
    })
  })

  test("a manager reaches another site's worker only by name, and leaves their other sites alone", async () => {
    const supervisor = await newSupervisor(server)
    const manager = await newManager(supervisor)
    const params = await newWorker(supervisor, '김민수', { jobType: 'office' })
    const own = await newWorker(manager, '이영호')
    const stranger = await newSupervisor(server)
    const { siteId } = supervisor
    const attempts = await Promise.allSettled([
      manager.call(editWorker, { params, body: { hasLeft: true } }),
      manager.call(editWorker, { params: own, body: { siteIds: [siteId] } }),
      manager.call(mergeWorkers, { params: own, body: { duplicateId: params.id } }),
      manager.call(mergeWorkers, { params, body: { duplicateId: own.id } }),
      manager.call(importRoster, { body: { siteId, rows: [] } }),
      previewOf({ ...manager, siteId }, '성명\n김민수'),
      newWorker(manager, '박성진', { id: params.id }),
      newWorker(stranger, '김민수', { id: params.id }),
    ])
    expect(attempts.map(({ reason }) => reason?.status)).toEqual(attempts.map(() => 404))
    expect(await roster(manager)).toEqual([own])

    const [{ id }] = await manager.call(listNamesakes, { query: { name: '김 민수' } })
    await newWorker(manager, '김 민수', { id })
    const worker = await manager.call(editWorker, { params, body: { siteIds: [manager.siteId] } })
    expect(worker).toMatchObject({ name: '김민수', jobType: 'office', sites: [{}, {}] })
  })
})

describe('an import', () => {
  const FILE =
    '성명,직종,소속\n김민수,사무직,대성\n이영호,비사무직,대성\n이영호,비사무직,한빛\n박성진,,\n'

  test('stores nothing in the preview, and adds nobody the second time, also at once', async () => {
    const member = await newSupervisor(server)
    await newFinalTraining(member, 60)
    await newWorker(await newManager(member), '박성진')

    expect((await previewOf(member, FILE)).rows).toMatchObject([
      { outcome: 'known', jobType: 'office', storedJobType: 'nonOffice', hasNamesake: false },
      { outcome: 'new', hasNamesake: true },
      { outcome: 'new', hasNamesake: true },
      { outcome: 'joins', jobType: null },
    ])
    expect(await roster(member)).toHaveLength(2)

    const results = await Promise.all([1, 2, 3].map(() => importFile(member, FILE)))
    expect(results.map(({ added }) => added).sort()).toEqual([0, 0, 3])
    expect(await roster(member, { siteId: member.siteId })).toMatchObject([
      { name: '김민수', jobType: 'nonOffice', employer: '대성' },
      { name: '박성진' },
      { name: '이영호' },
      { name: '이영호' },
    ])
  })

  test('does not bring back a worker who has left', async () => {
    const member = await newSupervisor(server)
    await member.call(editWorker, {
      params: await newWorker(member, '김민수'),
      body: { hasLeft: true },
    })
    expect(await importFile(member, '이름\n김민수')).toEqual({ added: 0 })
    expect(await roster(member, { status: 'present' })).toEqual([])
  })

  test('of more than a page is listed in pages, by name', async () => {
    const member = await newSupervisor(server)
    const names = crewNames(LIMITS.pageSize + 5)
    await importFile(member, ['성명', ...names].join('\n'))
    const first = await member.call(listWorkers, { query: {} })
    const second = await member.call(listWorkers, { query: { offset: first.nextOffset } })
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(names.toSorted())
    expect(second).toMatchObject({ total: names.length, nextOffset: null })
  })

  test('is refused with the line, the cause and the cure, or for its size', async () => {
    const member = await newSupervisor(server)
    await expect(previewOf(member, '성명,직종\n\n김민수,철근공')).rejects.toThrow(
      /^Line 3: the job type “철근공” is unknown. Write “Office” or “Non-office”/
    )
    await expect(previewOf(member, Buffer.alloc(LIMITS.rosterBytes + 1))).rejects.toMatchObject({
      code: 'too_large',
    })
  })
})
