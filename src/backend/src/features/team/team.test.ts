import { randomUUID } from 'node:crypto'
import { getAccount, joinByInvite, signIn, signInWithKakao } from '@musarok/domain/accounts/routes'
import { getDocument } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import { handOverRole } from '@musarok/domain/organizations/routes'
import * as routes from '@musarok/domain/team/routes'
import { afterAll, afterEach, expect, test } from 'vitest'
import { fakeStoreVerifier } from '../../../../../dev/billing/verifier'
import { startKakaoStandIn } from '../../../../../dev/kakao/standIn'
import { visitKakao } from '../../../../../test/support/accounts'
import {
  newDraft,
  newManager,
  newSupervisor,
  newUser,
  PASSWORD,
} from '../../../../../test/support/fixtures'
import { newRecording } from '../../../../../test/support/recordings'
import { startTestServer } from '../../../../../test/support/server'
import { atStore, buySeats, newInvite, newSite } from '../../../../../test/support/team'

const kakao = await startKakaoStandIn()
const server = await startTestServer({
  env: kakao.env,
  services: { storeVerifiers: [fakeStoreVerifier] },
})
afterEach(() => server.clock.reset())
afterAll(() => Promise.all([server.close(), kakao.close()]))

const refusalOf = (call) =>
  call.then(
    () => 'accepted',
    ({ code }) => code
  )
const preview = (token) => server.nobody.call(routes.previewInvite, { params: { token } })
const signInWith = ({ email }, invite) =>
  server.nobody.call(signIn, { body: { email, password: PASSWORD, invite } })
const about = ({ id }) => ({ params: { id } })

test('an invite can be looked at freely, and is accepted once', async () => {
  const boss = await newSupervisor(server)
  const invite = await newInvite(boss, { siteId: boss.siteId })
  const [first, second] = [await newUser(server), await newUser(server)]

  expect(await preview(invite.token)).toMatchObject({
    organizationName: '한빛건설',
    siteName: '성수동 현장',
  })
  const asTyped = invite.token.toUpperCase().replace(/.{4}/g, '$& ')
  const account = await first.call(joinByInvite, { body: { invite: asTyped } })

  expect(account.membership).toMatchObject({ role: 'manager', sites: [{ id: boss.siteId }] })
  expect(await invite.acceptAs(first)).toEqual(account)
  expect(await refusalOf(invite.acceptAs(second))).toBe('invite_used')
  expect(await refusalOf(preview(invite.token))).toBe('invite_used')
  expect(await boss.call(routes.getTeam)).toMatchObject({
    seatsUsed: 2,
    sites: [{ managerId: first.id, invite: null }],
  })
})

test('a mistyped, withdrawn, superseded or expired invite says so and changes nothing', async () => {
  const boss = await newSupervisor(server)
  await buySeats(boss, 5)
  const user = await newUser(server)
  const withdrawn = await newInvite(boss)
  await boss.call(routes.withdrawInvite, about(withdrawn))
  const superseded = await newInvite(boss)
  const latest = await newInvite(boss, { siteId: superseded.siteId })

  for (const mistyped of ['0'.repeat(32), latest.token.slice(1), 'a\0b'])
    expect(await refusalOf(preview(mistyped))).toBe('invite_unknown')
  expect(await refusalOf(withdrawn.acceptAs(user))).toBe('invite_expired')
  expect(await refusalOf(superseded.acceptAs(user))).toBe('invite_expired')
  server.clock.advance(LIMITS.inviteSeconds)
  expect(await refusalOf(latest.acceptAs(user))).toBe('invite_expired')

  expect((await user.call(getAccount)).membership).toBeNull()
  expect((await boss.call(routes.getTeam)).sites.filter(({ invite }) => invite)).toEqual([])
})

test('a repeated request gives the same invite, and nobody is replaced unseen', async () => {
  const boss = await newSupervisor(server)
  const body = { id: randomUUID(), siteId: boss.siteId }
  const invite = await boss.call(routes.createInvite, { body })
  expect(await boss.call(routes.createInvite, { body })).toEqual(invite)

  const { siteId } = await newManager(boss)
  expect(await refusalOf(newInvite(boss, { siteId }))).toBe('manager_changed')
})

test('of 20 people who accept invites for the last seat at once, exactly one gets it', async () => {
  const boss = await newSupervisor(server)
  await buySeats(boss, 2)
  const people = await Promise.all(
    Array.from({ length: 20 }, async () => [await newInvite(boss), await newUser(server)])
  )

  const answers = await Promise.all(
    people.map(([invite, user]) => refusalOf(invite.acceptAs(user)))
  )

  expect(answers.sort()).toEqual(['accepted', ...Array(19).fill('seats_full')])
  const team = await boss.call(routes.getTeam)
  expect(team.seatsUsed).toBe(2)
  expect(team.sites.filter(({ invite }) => invite)).toHaveLength(19)
})

test('a pending decrease already limits invites, until the paid count is chosen again', async () => {
  const boss = await newSupervisor(server)
  await buySeats(boss, 5)
  await buySeats(boss, 1)
  const [invite, user] = [await newInvite(boss), await newUser(server)]

  expect(await refusalOf(invite.acceptAs(user))).toBe('seats_full')
  await buySeats(boss, 5)
  expect(await refusalOf(invite.acceptAs(user))).toBe('accepted')
})

test('when the store lowers the count below the seats used, nobody is deactivated', async () => {
  const boss = await newSupervisor(server)
  const manager = await newManager(boss)
  await buySeats(boss, 2)
  await buySeats(boss, 1)
  await atStore(boss, { ask: 'happen', happening: 'renew' })

  expect(await boss.call(routes.getTeam)).toMatchObject({ seatsUsed: 2, seatsPaid: 1 })
  expect(await refusalOf(newDraft(manager))).toBe('accepted')
})

test('Change manager works with every seat used, and a new invite lets the old one back in', async () => {
  const boss = await newSupervisor(server)
  const old = await newManager(boss)
  await boss.call(routes.assignSite, { params: { id: boss.siteId }, body: { userId: old.id } })
  await buySeats(boss, 2)
  const record = await newDraft(old)
  const invite = await newInvite(boss, { replace: old })
  const next = await newUser(server)

  expect(await refusalOf(invite.acceptAs(boss))).toBe('invite_for_another')
  expect(await refusalOf(invite.acceptAs(old))).toBe('invite_for_another')
  await signInWith(next, invite.url)

  expect(await refusalOf(old.call(getDocument, about(record)))).toBe('account_inactive')
  expect(await refusalOf(signInWith(old))).toBe('account_inactive')
  expect(await next.call(getDocument, about(record))).toMatchObject({ id: record.id })
  expect(await boss.call(routes.getTeam)).toMatchObject({
    seatsUsed: 2,
    sites: [{ managerId: null }, { managerId: next.id }],
  })

  const back = await newInvite(boss, { siteId: boss.siteId })
  expect(await refusalOf(signInWith(old, back.token))).toBe('seats_full')
  await buySeats(boss, 3)
  const { account } = await signInWith(old, back.token)
  expect(account.membership.sites).toMatchObject([{ id: boss.siteId }])
  expect(await refusalOf(old.call(getAccount))).toBe('signed_out')
})

test('someone who joined by Kakao can join another organisation only once deactivated', async () => {
  const [boss, other] = [await newSupervisor(server), await newSupervisor(server)]
  const { id } = await visitKakao(server)
  const enter = async ({ token: invite }) =>
    server.nobody.call(signInWithKakao, {
      body: { ...(await visitKakao(server, { id })).proof, invite },
    })
  const { account } = await enter(await newInvite(boss))
  const elsewhere = await newInvite(other)

  expect(await refusalOf(enter(elsewhere))).toBe('already_in_organization')
  await boss.call(routes.deactivateMember, about(account))
  expect((await enter(elsewhere)).account.membership.organization.id).toBe(other.orgId)
  expect(await refusalOf(boss.call(routes.reactivateMember, about(account)))).toBe('not_found')
})

test('a second site takes no second seat, and a replaced supervisor stays', async () => {
  const former = await newSupervisor(server)
  const boss = await newManager(former)
  await buySeats(former, 2)
  await former.call(handOverRole, { body: { userId: boss.id } })
  const invite = await newInvite(boss, { replace: boss })

  expect(await refusalOf(invite.acceptAs(await newUser(server)))).toBe('seats_full')
  expect((await invite.acceptAs(former)).membership.sites).toMatchObject([{ id: boss.siteId }])
  expect((await boss.call(routes.getTeam)).seatsUsed).toBe(2)
})

test('deactivating frees a seat, and reactivating needs one', async () => {
  const boss = await newSupervisor(server)
  const manager = await newManager(boss)
  await buySeats(boss, 2)
  const replacement = await newInvite(boss, { replace: manager })

  expect(await refusalOf(boss.call(routes.deactivateMember, about(boss)))).toBe('supervisor_stays')
  await boss.call(routes.deactivateMember, about(manager))
  await (await newInvite(boss)).acceptAs(await newUser(server))
  expect(await refusalOf(replacement.acceptAs(await newUser(server)))).toBe('seats_full')
  expect(await refusalOf(boss.call(routes.reactivateMember, about(manager)))).toBe('seats_full')

  await buySeats(boss, 3)
  await boss.call(routes.reactivateMember, about(manager))
  expect((await signInWith(manager)).account.membership).toMatchObject({ sites: [] })
})

test('an expired organisation can deactivate, and its invites wait for a purchase', async () => {
  const boss = await newSupervisor(server)
  const [manager, invite, user] = [
    await newManager(boss),
    await newInvite(boss),
    await newUser(server),
  ]
  await atStore(boss, { ask: 'happen', happening: 'expired' })

  await boss.call(routes.deactivateMember, about(manager))
  expect(await refusalOf(newSite(boss))).toBe('subscription_expired')
  expect(await refusalOf(invite.acceptAs(user))).toBe('invite_on_hold')
  await buySeats(boss, 2)
  expect(await refusalOf(invite.acceptAs(user))).toBe('accepted')
})

test('sites have distinct names, and giving one away ends its invite', async () => {
  const [boss, stranger] = [await newSupervisor(server), await newSupervisor(server)]
  const manager = await newManager(boss)
  const invite = await newInvite(boss)
  const params = { id: invite.siteId }
  const rename = (name) => refusalOf(boss.call(routes.renameSite, { params, body: { name } }))
  const giveTo = ({ id }) =>
    refusalOf(boss.call(routes.assignSite, { params, body: { userId: id } }))

  expect(await refusalOf(newSite(boss, '성수동현장'))).toBe('site_name_taken')
  expect(await rename('판교  현장')).toBe('site_name_taken')
  expect(await rename('B동')).toBe('accepted')
  expect(await giveTo(stranger)).toBe('not_found')
  expect(await giveTo(manager)).toBe('accepted')

  const { sites } = (await manager.call(getAccount)).membership
  expect(sites.map(({ name }) => name)).toEqual(['판교 현장', 'B동'])
  expect(await refusalOf(preview(invite.token))).toBe('invite_expired')
})

test("the team shows today's meetings by the organisation's clock, and unsealed recordings", async () => {
  server.clock.set('2027-03-01T22:00:00Z')
  const boss = await newSupervisor(server)
  const manager = await newManager(boss)
  const meeting = await newDraft(manager)
  await newRecording(manager, meeting.id).send(new Uint8Array(10))
  await newDraft(boss, { type: 'training' })
  await newDraft(boss, { date: '2027-03-01' })

  expect((await boss.call(routes.getTeam)).sites).toMatchObject([
    { todaysMeeting: null, unsealedRecordings: 0 },
    { todaysMeeting: { id: meeting.id }, unsealedRecordings: 1 },
  ])
})
