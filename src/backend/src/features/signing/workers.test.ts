import { randomUUID } from 'node:crypto'
import { deleteDocument, finalizeDocument, getDocument } from '@musarok/domain/documents/routes'
import {
  listCandidates,
  listCrew,
  moveSignature,
  reviewSignature,
  voidSignature,
} from '@musarok/domain/signing/routes'
import { matchKey } from '@musarok/domain/text'
import { afterAll, beforeEach, describe, expect, test } from 'vitest'
import { edit } from '../../../../../test/support/documents'
import { newDraft, newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'
import { showQr, sign } from '../../../../../test/support/signing'

const server = await startTestServer()
const { db, now } = server.services
afterAll(() => server.close())

let manager
beforeEach(async () => {
  manager = await newSupervisor(server)
})

/** Signs a new document, or that one, by QR. */
async function attend({ at = manager, documentId, ...attendee } = {}) {
  const id = randomUUID()
  documentId ??= (await newDraft(at)).id
  await (await showQr(at, documentId)).submit({ id, ...attendee })
  const { signatures } = await at.call(getDocument, { params: { id: documentId } })
  return { ...signatures.find((signature) => signature.id === id), documentId }
}

async function putOnRoster(name, { siteId = manager.siteId, ...rest } = {}) {
  const id = randomUUID()
  await db
    .insertInto('workers')
    .values({
      id,
      orgId: manager.orgId,
      name,
      nameKey: matchKey(name),
      jobType: 'nonOffice',
      createdAt: now(),
      ...rest,
    })
    .execute()
  await db.insertInto('siteWorkers').values({ siteId, workerId: id, onRoster: true }).execute()
  return id
}

const workers = () =>
  db.selectFrom('workers').selectAll().where('orgId', '=', manager.orgId).execute()
const crewIds = async (id = manager.siteId) =>
  (await manager.call(listCrew, { params: { id } })).map((worker) => worker.id)
async function change(route, params, body) {
  const { signatures } = await manager.call(route, { params, body })
  return signatures.find(({ id }) => id === params.id)
}

describe('a signature belongs to', () => {
  test('one worker, whether 김민수 is composed or decomposed', async () => {
    const first = await attend({ name: '김민수'.normalize('NFC') })
    expect(await attend({ name: '김민수'.normalize('NFD') })).toMatchObject({
      workerId: first.workerId,
      review: null,
    })
    expect(await workers()).toHaveLength(1)
  })

  test('one worker, when a newcomer signs several documents at once', async () => {
    const sessions = await Promise.all(
      [1, 2, 3, 4].map(async () => showQr(manager, (await newDraft(manager)).id))
    )
    const names = ['김민수', '王伟', 'Иван']
    for (const name of names) await Promise.all(sessions.map((qr) => qr.submit({ name })))
    expect(await workers()).toHaveLength(names.length)
  })

  test("the site's only worker of that name, before another site's, and never another organisation's", async () => {
    const browserId = randomUUID()
    await attend({ at: await newSupervisor(server), browserId })
    await putOnRoster('김민수', { siteId: (await newManager(manager)).siteId })
    const workerId = await putOnRoster('김민수')
    expect(await attend({ browserId })).toMatchObject({ workerId, review: null })
  })

  test("the organisation's only one, flagged until a manager confirms it", async () => {
    const { workerId } = await attend({ at: await newManager(manager) })
    const signature = await attend({ jobType: 'office' })
    expect(signature).toMatchObject({ workerId, review: 'otherSite' })

    const confirm = () => change(reviewSignature, signature, { reason: 'otherSite' })
    expect([await confirm(), await confirm()]).toMatchObject([
      { review: 'jobType' },
      { review: 'jobType' },
    ])
  })

  test('nobody among namesakes until the manager says, and then the browser remembers', async () => {
    const [, workerId] = [await putOnRoster('김민수'), await putOnRoster('김민수')]
    const browserId = randomUUID()
    const signature = await attend({ browserId })
    expect(signature).toMatchObject({ workerId: null, review: 'namesakes' })

    await manager.call(finalizeDocument, { params: { id: signature.documentId } })
    expect(await change(moveSignature, signature, { workerId })).toMatchObject({
      workerId,
      review: null,
    })
    expect(await attend({ browserId })).toMatchObject({ workerId, review: null })
    expect((await attend({ browserId, name: '王伟' })).workerId).not.toBe(workerId)
  })

  test('nobody yet, when two namesakes share a phone', async () => {
    const browserId = randomUUID()
    const { documentId } = await attend({ browserId })
    await attend({ browserId, documentId, samePerson: false })
    expect(await attend({ browserId })).toMatchObject({ workerId: null, review: 'namesakes' })
  })

  test('the namesake who has not left, or else the one who is back', async () => {
    const left = { leftOn: '2020-01-01' }
    const [, present, back] = [
      await putOnRoster('김민수', left),
      await putOnRoster('김민수'),
      await putOnRoster('이서준', left),
    ]
    expect(await crewIds()).toEqual([present])

    expect(await attend()).toMatchObject({ workerId: present, review: null })
    expect(await attend({ name: '이서준' })).toMatchObject({ workerId: back })
    expect((await crewIds()).sort()).toEqual([present, back].sort())
  })
})

test('the first signature sets the job type, and one that disagrees is flagged', async () => {
  await attend({ jobType: 'office' })
  const later = await attend({ jobType: 'nonOffice' })
  const { documentId: id } = await attend({ jobType: 'nonOffice' })
  expect(later.review).toBe('jobType')
  expect(await workers()).toMatchObject([{ jobType: 'office' }])

  expect(
    await change(reviewSignature, later, { reason: 'jobType', jobType: 'nonOffice' })
  ).toMatchObject({ review: null })
  expect(await workers()).toMatchObject([{ jobType: 'nonOffice' }])
  expect(await manager.call(getDocument, { params: { id } })).toMatchObject({
    signatures: [{ review: null }],
  })
})

test('signers follow their document to another site', async () => {
  const { siteId } = await newManager(manager)
  const { documentId, workerId } = await attend()
  await edit(manager, { id: documentId, revision: 0 }, { siteId })
  expect(await crewIds(siteId)).toEqual([workerId])
  expect(await crewIds()).toEqual([])
})

test("another site's workers leave this crew with the draft that brought them", async () => {
  const other = await newManager(manager)
  const theirs = [
    await putOnRoster('김민수', { siteId: other.siteId }),
    (await attend({ at: other, name: '이서준' })).workerId,
  ]
  async function visit() {
    const draft = await newDraft(manager)
    for (const name of ['김민수', '이서준']) await sign(manager, draft.id, { name })
    expect(await crewIds()).toEqual(theirs)
    return draft
  }

  await manager.call(deleteDocument, { params: await visit() })
  expect(await crewIds()).toEqual([])

  const moved = await edit(manager, await visit(), { siteId: other.siteId })
  expect(moved.signatures).toMatchObject([{ review: null }, { review: null }])
  expect([await crewIds(), await crewIds(other.siteId)]).toEqual([[], theirs])
})

describe('moving a signature', () => {
  test('keeps the name as typed, and removes the worker that a typing slip made', async () => {
    const workerId = await putOnRoster('김민수')
    const slip = await attend({ name: '김민슈' })
    expect(await change(moveSignature, slip, { workerId })).toMatchObject({
      name: '김민슈',
      workerId,
    })
    expect(await workers()).toMatchObject([{ id: workerId }])
    expect(await (await showQr(manager, slip.documentId)).submit({ name: '김민수' })).toBe(
      'duplicate'
    )
  })

  test("to a new worker can be repeated, and takes the other site's namesake off this crew", async () => {
    await putOnRoster('김민수', { siteId: (await newManager(manager)).siteId })
    const signature = await attend()
    const body = { workerId: randomUUID(), isNew: true }
    await change(moveSignature, signature, body)
    await change(moveSignature, signature, body)

    expect(await workers()).toHaveLength(2)
    expect(await crewIds()).toEqual([body.workerId])
    const moves = db
      .selectFrom('auditEvents')
      .select(['actorId', 'details'])
      .where('action', '=', 'signature.moved')
    expect(await moves.where('orgId', '=', manager.orgId).execute()).toEqual([
      {
        actorId: manager.id,
        details: { signatureId: signature.id, from: signature.workerId, to: body.workerId },
      },
    ])
  })

  test("is refused for one who has signed, and for another organisation's worker", async () => {
    const signature = await attend()
    const colleague = await sign(manager, signature.documentId, { name: '王伟' })
    const foreign = await attend({ at: await newSupervisor(server) })

    await expect(
      change(moveSignature, signature, { workerId: colleague.workerId })
    ).rejects.toMatchObject({ code: 'worker_already_signed' })
    for (const isNew of [false, true])
      await expect(
        change(moveSignature, signature, { workerId: foreign.workerId, isNew })
      ).rejects.toMatchObject({ status: 404 })
  })

  test('offers namesakes first, then the crew that has not signed', async () => {
    const earlier = await attend({ at: await newManager(manager) })
    const colleague = await putOnRoster('강하늘')
    const signature = await attend()
    await sign(manager, signature.documentId, { name: '王伟' })
    const offered = (search) =>
      manager.call(listCandidates, { params: signature, query: { search } })

    expect(await offered()).toMatchObject([
      {
        id: earlier.workerId,
        siteNames: expect.arrayContaining(['판교 현장']),
        lastSignedOn: expect.any(String),
      },
      { id: colleague, lastSignedOn: null },
    ])
    expect(await offered('하 늘')).toMatchObject([{ id: colleague }])
    expect(await offered('%')).toEqual([])
  })
})

describe('voiding', () => {
  test('removes a worker with no signature left, unless they are on the roster', async () => {
    const rostered = await putOnRoster('이서준')
    const { workerId: regular } = await attend({ name: '王伟' })
    for (const name of ['김민수', '이서준', '王伟'])
      expect(await change(voidSignature, await attend({ name }))).toBeUndefined()

    expect((await workers()).map(({ id }) => id).sort()).toEqual([rostered, regular].sort())
    expect(await crewIds()).toHaveLength(2)
  })

  test('is not undone by a late retry, lets the worker sign again, and needs a draft', async () => {
    const { id, documentId } = await attend()
    await change(voidSignature, { id })
    await change(voidSignature, { id })
    await attend({ id, documentId })
    expect((await manager.call(getDocument, { params: { id: documentId } })).signatures).toEqual([])

    const again = await attend({ documentId })
    await manager.call(finalizeDocument, { params: { id: documentId } })
    await expect(change(voidSignature, again)).rejects.toMatchObject({ code: 'document_final' })
  })
})
