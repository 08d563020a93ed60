import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { deleteAccount, getAccount, signIn, signInToDelete } from '@musarok/domain/accounts/routes'
import { getDocument } from '@musarok/domain/documents/routes'
import { LIMITS } from '@musarok/domain/limits'
import {
  createOrganization,
  handOverRole,
  listSuccessors,
} from '@musarok/domain/organizations/routes'
import { sql } from 'kysely'
import { afterAll, afterEach, expect, test } from 'vitest'
import { createClient } from '../../../../../test/support/client'
import { newFinalDocument } from '../../../../../test/support/documents'
import {
  newDraft,
  newManager,
  newSupervisor,
  newUser,
  PASSWORD,
} from '../../../../../test/support/fixtures'
import { newRecording } from '../../../../../test/support/recordings'
import { startTestServer } from '../../../../../test/support/server'
import { newInvite } from '../../../../../test/support/team'
import { organizationFolder } from '../../platform/fileStore'

const server = await startTestServer({ workers: true })
const { db } = server.services
afterEach(() => server.clock.reset())
afterAll(() => server.close())

const leave = (user, body = {}) =>
  user.call(deleteAccount, { body: { password: PASSWORD, ...body } })
const logIn = ({ email }, route = signIn) =>
  server.nobody.call(route, { body: { email, password: PASSWORD } })
const handOver = (from, to) => from.call(handOverRole, { body: { userId: to.id } })
const deactivate = ({ id }) =>
  db.updateTable('users').set({ active: false }).where('id', '=', id).execute()

async function tablesThatMention(text: string) {
  const found = []
  for (const { name, schema } of await db.introspection.getTables()) {
    const mentions = sql`select from ${sql.table(name)} as t where strpos(t::text, ${text}) > 0`
    if (schema === 'public' && (await mentions.execute(db)).rows.length > 0) found.push(name)
  }
  return found
}

test("a manager's account goes, also when expired, and their documents stay", async () => {
  const supervisor = await newSupervisor(server)
  const manager = await newManager(supervisor)
  const { id } = await newFinalDocument(manager)
  server.clock.advance(LIMITS.trialSeconds)

  await expect(leave(manager, { password: undefined })).rejects.toMatchObject({
    code: 'password_required',
  })
  await expect(leave(manager, { password: 'a guess' })).rejects.toMatchObject({
    code: 'wrong_password',
  })
  await leave(manager)

  await expect(manager.call(getAccount)).rejects.toMatchObject({ code: 'signed_out' })
  expect(await tablesThatMention(manager.email)).toEqual([])
  expect(await supervisor.call(getDocument, { params: { id } })).toMatchObject({
    status: 'final',
    authorName: manager.name,
  })
})

test('a deactivated manager can delete their account, and do nothing else', async () => {
  const manager = await newManager(await newSupervisor(server))
  await deactivate(manager)
  await expect(logIn(manager)).rejects.toMatchObject({ code: 'account_inactive' })

  const { token, account } = await logIn(manager, signInToDelete)
  const onWebsite = createClient(server.url, token)
  expect(account.membership).toBeNull()
  await expect(onWebsite.call(getAccount)).rejects.toMatchObject({ code: 'account_inactive' })
  await leave(onWebsite)
  await expect(logIn(manager)).rejects.toMatchObject({ code: 'wrong_credentials' })
})

test('an organisation is deleted only by a supervisor who names it', async () => {
  const supervisor = await newSupervisor(server)
  const manager = await newManager(supervisor)
  await expect(leave(supervisor)).rejects.toMatchObject({ code: 'supervisor_must_hand_over' })
  await expect(leave(supervisor, { organizationName: '한빛' })).rejects.toMatchObject({
    code: 'organization_name_differs',
  })
  await expect(leave(manager, { organizationName: '한빛건설' })).rejects.toMatchObject({
    code: 'supervisor_only',
  })
  expect(await supervisor.call(listSuccessors)).toEqual([
    { id: manager.id, name: manager.name, siteNames: ['판교 현장'] },
  ])
})

test("deleting an organisation purges its rows and files, and nobody else's", async () => {
  const [supervisor, neighbour] = [await newSupervisor(server), await newSupervisor(server)]
  const manager = await newManager(supervisor)
  const hasFiles = ({ orgId }) => existsSync(join(server.env.FILES_DIR, organizationFolder(orgId)))
  for (const member of [manager, neighbour])
    await newRecording(member, (await newDraft(member)).id).send(Buffer.alloc(100))
  const [{ id }, kept] = [await newFinalDocument(manager), await newFinalDocument(neighbour)]
  expect(hasFiles(supervisor)).toBe(true)

  await leave(supervisor, { organizationName: ' 한빛 건설' })
  await expect(manager.call(getAccount)).rejects.toMatchObject({ code: 'signed_out' })
  expect((await logIn(manager)).account.membership).toBeNull()

  await expect.poll(() => hasFiles(supervisor)).toBe(false)
  expect(await tablesThatMention(id)).toEqual([])
  expect(await tablesThatMention(supervisor.orgId)).toEqual(['audit_events'])
  const body = { id: supervisor.orgId, name: '한빛건설', siteName: '성수동 현장' }
  await expect((await newUser(server)).call(createOrganization, { body })).rejects.toMatchObject({
    status: 404,
  })
  expect(hasFiles(neighbour)).toBe(true)
  expect(await neighbour.call(getDocument, { params: kept })).toMatchObject({ status: 'final' })
})

test('the role goes only to an active manager of the same organisation', async () => {
  const supervisor = await newSupervisor(server)
  const replaced = await newManager(supervisor)
  await deactivate(replaced)
  for (const user of [replaced, await newManager(await newSupervisor(server))])
    await expect(handOver(supervisor, user)).rejects.toMatchObject({ code: 'not_found' })
  expect(await supervisor.call(listSuccessors)).toEqual([])
})

test('a hand-over ends the invites that the former supervisor knows', async () => {
  const supervisor = await newSupervisor(server)
  const invite = await newInvite(supervisor)
  await handOver(supervisor, await newManager(supervisor))
  await expect(invite.acceptAs(await newUser(server))).rejects.toMatchObject({
    code: 'invite_expired',
  })
})

test('whatever races with a hand-over, one supervisor remains', async () => {
  for (let round = 0; round < 5; round++) {
    const supervisor = await newSupervisor(server)
    const [first, second] = [await newManager(supervisor), await newManager(supervisor)]
    const results = await Promise.allSettled([
      leave(first),
      handOver(supervisor, first),
      handOver(supervisor, second),
    ])

    const members = await db
      .selectFrom('users')
      .select('role')
      .where('orgId', '=', supervisor.orgId)
      .execute()
    expect(members.filter(({ role }) => role === 'supervisor')).toHaveLength(1)
    expect(results.map(({ reason }) => reason?.code)).not.toContain('server_error')
  }
})
