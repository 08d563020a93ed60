import { randomUUID } from 'node:crypto'
import {
  deleteDocument,
  finalizeDocument,
  getDocument,
  getEdition,
  reopenDocument,
} from '@musarok/domain/documents/routes'
import { LIMITS, RATES } from '@musarok/domain/limits'
import { drawSignature } from '@musarok/domain/signing/draw'
import * as routes from '@musarok/domain/signing/routes'
import { deactivateMember } from '@musarok/domain/team/routes'
import { sql } from 'kysely'
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest'
import { edit } from '../../../../../test/support/documents'
import { newDraft, newManager, newSupervisor } from '../../../../../test/support/fixtures'
import { startTestServer } from '../../../../../test/support/server'
import { showQr, sign, strokesFor } from '../../../../../test/support/signing'
import { readSignPageData } from './byLink'

const server = await startTestServer()
const { db } = server.services
afterAll(() => server.close())
afterEach(() => server.clock.reset())

let manager, draft, qr
beforeEach(async () => {
  manager = await newSupervisor(server)
  draft = await newDraft(manager)
  qr = await showQr(manager, draft.id)
})

const live = () => manager.call(routes.listSessionSignatures, { params: qr })
const pageOf = (token) => readSignPageData(server.services, { token, address: '127.0.0.1' })
const refused = (call, code) => expect(call).rejects.toMatchObject({ code })
const spend = (rate) =>
  db
    .updateTable('rateCounters')
    .set({ count: RATES[rate].count })
    .where('key', 'like', `${rate}:%`)
    .execute()

describe('a session', () => {
  test('works while the meeting is being recorded, and is reused while it is open', async () => {
    await db
      .updateTable('documents')
      .set({ status: 'processing' })
      .where('id', '=', draft.id)
      .execute()
    expect((await showQr(manager, draft.id)).url).toBe(`${server.url}/s/${qr.token}`)
    expect(Buffer.from(qr.token, 'base64url')).toHaveLength(16)

    await qr.submit({ name: ' Nguyễn  Văn Đức ', suggestion: '3층 난간이 흔들립니다' })
    expect(await live()).toMatchObject({
      state: 'open',
      signatures: [{ name: 'Nguyễn Văn Đức', method: 'qr', suggestion: '3층 난간이 흔들립니다' }],
    })
  })

  test("ends with its member's access, and Close signing ends everyone's", async () => {
    const [leaver, other] = [await newManager(manager), await newManager(manager)]
    const [left, moved] = [await newDraft(leaver), await newDraft(other)]
    const lost = [await showQr(leaver, left.id), await showQr(other, moved.id)]
    const own = await showQr(manager, left.id)

    await manager.call(deactivateMember, { params: leaver })
    await edit(manager, moved, { siteId: manager.siteId })
    for (const { submit, token } of lost) {
      await refused(submit(), 'signing_closed')
      expect(await pageOf(token)).toEqual({ state: 'closed' })
    }
    expect(await own.submit()).toBe('signed')

    const colleagues = await showQr(await newManager(manager, { siteId: manager.siteId }), draft.id)
    await manager.call(routes.closeSignSession, { params: qr })
    await refused(colleagues.submit(), 'signing_closed')
  })

  test('expires after two hours, and the next one has another token', async () => {
    server.clock.advance(LIMITS.signSessionSeconds - 100)
    expect((await live()).secondsLeft).toBeLessThanOrEqual(100)
    await qr.submit()
    server.clock.advance(100)

    await refused(qr.submit({ name: '王伟' }), 'signing_expired')
    expect(await pageOf(qr.token)).toEqual({ state: 'expired' })
    expect(await live()).toMatchObject({ state: 'expired', secondsLeft: 0 })
    expect((await showQr(manager, draft.id)).token).not.toBe(qr.token)
  })

  test.each([
    ['Close signing', () => manager.call(routes.closeSignSession, { params: qr })],
    ['Finalize', () => manager.call(finalizeDocument, { params: draft })],
    [
      'an expired subscription',
      () =>
        db
          .updateTable('organizations')
          .set({ accessEndsAt: new Date(0) })
          .where('id', '=', manager.orgId)
          .execute(),
    ],
  ])('is ended by %s, though a retry still hears that it has signed', async (_, end) => {
    const id = randomUUID()
    await qr.submit({ id })
    await end()

    await refused(qr.submit({ name: '王伟' }), 'signing_closed')
    expect(await qr.submit({ id })).toBe('signed')
    expect(await pageOf(qr.token)).toEqual({ state: 'closed' })
    expect(await live()).toMatchObject({ state: 'closed', signatures: [{ id }] })
  })

  test('lets no signature slip past Finalize', async () => {
    await qr.submit()
    const submit = (_, index) => qr.submit({ name: `근로자 ${index}` })
    const [, ...tries] = await Promise.allSettled([
      manager.call(finalizeDocument, { params: draft }),
      ...Array.from({ length: 12 }, submit),
    ])

    const { form } = await manager.call(getEdition, { params: { id: draft.id, edition: 1 } })
    expect(form.signatures).toEqual((await live()).signatures)
    expect(form.signatures).toHaveLength(1 + tries.filter(({ value }) => value === 'signed').length)
  })

  test('shows site, date, type and topic, and nothing that names a person', async () => {
    await edit(manager, draft, {
      fields: { workName: '비계 해체', workSummary: '박 반장이 신호수' },
    })
    await qr.submit()
    expect(await pageOf(qr.token)).toEqual({
      state: 'open',
      occasion: { siteName: '성수동 현장', date: draft.date, type: 'tbm', topic: '비계 해체' },
    })
    await manager.call(deleteDocument, { params: draft })
    expect(await pageOf(qr.token)).toEqual({ state: 'unknown' })
  })

  test('has a rate of its own, and only bad tokens count against an address', async () => {
    const [other, gone] = [
      await showQr(manager, (await newDraft(manager)).id),
      await showQr(manager, (await newDraft(manager)).id),
    ]
    await db.deleteFrom('signSessions').where('id', '=', gone.id).execute()
    await qr.submit()
    await refused(gone.submit(), 'not_found')
    await spend('submissionsPerSignSession')
    await spend('badTokensPerAddress')

    await refused(qr.submit({ name: '王伟' }), 'too_many_tries')
    await refused(gone.submit(), 'too_many_tries')
    expect(await other.submit()).toBe('signed')
    await db.deleteFrom('rateCounters').execute()
  })
})

describe('a submission', () => {
  test('is refused with its reason, and leaves nothing', async () => {
    await refused(qr.submit({ name: '   ' }), 'name_blank')
    await refused(qr.submit({ name: '\u3164' }), 'name_blank')
    await refused(qr.submit({ name: '가'.repeat(LIMITS.nameLength + 1) }), 'too_long')
    await refused(qr.submit({ jobType: undefined }), 'job_type_missing')
    await refused(qr.submit({ strokes: [] }), 'signature_blank')
    await refused(qr.submit({ strokes: [[[30, 30]]] }), 'signature_blank')
    await refused(qr.submit({ strokes: [Array(100_000).fill([1, 1])] }), 'signature_too_long')
    await refused(qr.submit({ strokes: '<svg/>' }), 'invalid_request')
    expect((await live()).signatures).toEqual([])
  })

  test('that is repeated, even at once, is stored once and asked nothing', async () => {
    const id = randomUUID()
    expect(await Promise.all([qr.submit({ id }), qr.submit({ id })])).toEqual(['signed', 'signed'])
    expect((await live()).signatures).toHaveLength(1)
  })

  test('under a name that has signed is asked "same person?"', async () => {
    await qr.submit({ suggestion: '난간' })
    const [first] = (await live()).signatures
    expect(await qr.submit({ name: '김 민수' })).toBe('duplicate')

    const yes = { id: randomUUID(), samePerson: true, suggestion: '조명' }
    expect([await qr.submit(yes), await qr.submit(yes)]).toEqual(['merged', 'merged'])
    expect((await live()).signatures).toEqual([{ ...first, suggestion: '난간\n조명' }])

    expect(await qr.submit({ samePerson: false })).toBe('signed')
    const [, second] = (await live()).signatures
    expect(second).toMatchObject({ workerId: expect.any(String), review: null })
    expect(second.workerId).not.toBe(first.workerId)
  })

  test('to a full document is refused', async () => {
    await sql`
      insert into signatures (id, document_id, name, name_key, job_type, method, signed_at)
      select gen_random_uuid(), ${draft.id}, n, n, 'office', 'qr', now()
      from generate_series(1, ${LIMITS.signaturesPerDocument}) as n
    `.execute(db)
    await refused(qr.submit(), 'too_many_signatures')
  })
})

describe("on the manager's phone", () => {
  test('a signature keeps the time at which it was made, unless that lies ahead', async () => {
    const signedAt = new Date(Date.now() - 5 * 3_600_000).toISOString()
    expect(await sign(manager, draft.id, { signedAt })).toMatchObject({
      signedAt,
      method: 'managerPhone',
    })
    const ahead = await sign(manager, draft.id, { name: '王伟', signedAt: '2099-01-01T00:00:00Z' })
    expect(Date.parse(ahead.signedAt)).toBeLessThanOrEqual(Date.now())
  })

  test('a name that signed by QR meanwhile is kept, for the manager to settle', async () => {
    await qr.submit()
    expect(await sign(manager, draft.id)).toMatchObject({ workerId: null, review: 'namesakes' })
  })

  test('a final document takes a repeat, and nothing new', async () => {
    const { id } = await sign(manager, draft.id)
    await manager.call(finalizeDocument, { params: draft })
    expect(await sign(manager, draft.id, { id })).toMatchObject({ id })
    await refused(sign(manager, draft.id, { name: '王伟' }), 'document_final')
    await refused(showQr(manager, draft.id), 'document_final')
  })
})

test('images are drawn from the strokes, and a voided one is given only for an edition', async () => {
  const images = (query) => manager.call(routes.getSignatureImages, { params: draft, query })
  const kept = await sign(manager, draft.id)
  await manager.call(routes.voidSignature, {
    params: await sign(manager, draft.id, { name: '王伟' }),
  })
  const expected = { [kept.id]: Buffer.from(drawSignature(strokesFor())).toString('base64') }
  expect(await images()).toEqual(expected)

  await manager.call(finalizeDocument, { params: draft })
  await manager.call(reopenDocument, { params: draft })
  await manager.call(routes.voidSignature, { params: kept })
  expect(await images()).toEqual(expected)

  await sign(manager, draft.id, { name: '이서준' })
  expect(await images({ only: kept.id })).toEqual(expected)
})

test("another site's manager and another organisation reach none of it", async () => {
  const signature = await sign(manager, draft.id)
  const before = await manager.call(getDocument, { params: draft })
  for (const other of [await newManager(manager), await newSupervisor(server)]) {
    const calls = [
      showQr(other, draft.id),
      sign(other, draft.id),
      other.call(routes.listSessionSignatures, { params: qr }),
      other.call(routes.closeSignSession, { params: qr }),
      other.call(routes.getSignatureImages, { params: draft }),
      other.call(routes.listCrew, { params: { id: manager.siteId } }),
      other.call(routes.listCandidates, { params: signature, query: {} }),
      other.call(routes.moveSignature, {
        params: signature,
        body: { workerId: randomUUID(), isNew: true },
      }),
      other.call(routes.reviewSignature, { params: signature, body: { reason: 'otherSite' } }),
      other.call(routes.voidSignature, { params: signature }),
    ]
    await Promise.all(calls.map((call) => refused(call, 'not_found')))
  }
  expect(await manager.call(getDocument, { params: draft })).toEqual(before)
})
