import { randomUUID } from 'node:crypto'
import { openSession } from '@musarok/backend/features/accounts/sessions'
import { emailSubject } from '@musarok/backend/features/accounts/signIn'
import { DEFAULT_TIME_ZONE, localDate } from '@musarok/domain/calendar'
import { createDocument } from '@musarok/domain/documents/routes'
import { createOrganization } from '@musarok/domain/organizations/routes'
import { hashSync } from '@node-rs/argon2'
import { createClient } from './client'
import type { TestServer } from './server'

export const PASSWORD = 'a quiet morning on site'
const passwordHash = hashSync(PASSWORD)

/** A signed-in account with no organisation. `call` makes requests as it. */
export async function newUser(server: TestServer, { name = '한지원', language = 'ko' } = {}) {
  const { services } = server
  const id = randomUUID()
  const email = `${id}@example.com`
  await services.db
    .insertInto('users')
    .values({
      id,
      name,
      email,
      language,
      passwordHash,
      authSubject: emailSubject(email),
      createdAt: services.now(),
    })
    .execute()
  const { token } = await openSession(services, id)
  return { id, name, email, token, server, ...createClient(server.url, token) }
}

export type TestMember = Awaited<ReturnType<typeof newSupervisor>>

/** The supervisor of a new organisation on trial, with one site. */
export async function newSupervisor(
  server: TestServer,
  { organizationName = '한빛건설', siteName = '성수동 현장', ...person } = {}
) {
  const user = await newUser(server, person)
  const orgId = randomUUID()
  const { membership } = await user.call(createOrganization, {
    body: { id: orgId, name: organizationName, siteName },
  })
  return { ...user, orgId, siteId: membership.sites[0].id }
}

/** A manager in the supervisor's organisation, on `siteId` or else on a new site. */
export async function newManager(
  { server, orgId }: TestMember,
  { siteId = randomUUID(), siteName = '판교 현장', ...person } = {}
): Promise<TestMember> {
  const { db, now } = server.services
  const user = await newUser(server, { name: '오태식', ...person })
  await db.updateTable('users').set({ orgId }).where('id', '=', user.id).execute()
  await db
    .insertInto('sites')
    .values({ id: siteId, orgId, name: siteName, managerId: user.id, createdAt: now() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ managerId: user.id }))
    .execute()
  return { ...user, orgId, siteId }
}

/** An empty draft on the member's site, dated today. */
export function newDraft(member: TestMember, draft = {}) {
  const now = member.server.services.now()
  return member.call(createDocument, {
    body: {
      id: randomUUID(),
      siteId: member.siteId,
      type: 'tbm',
      date: localDate(now, DEFAULT_TIME_ZONE),
      createdAt: now.toISOString(),
      ...draft,
    },
  })
}
