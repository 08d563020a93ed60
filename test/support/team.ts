import { randomUUID } from 'node:crypto'
import { inviteTokenIn } from '@musarok/domain/accounts/links'
import { joinByInvite } from '@musarok/domain/accounts/routes'
import { sendProof } from '@musarok/domain/subscription/routes'
import { addSite, createInvite } from '@musarok/domain/team/routes'
import { FAKE_STORE, type StoreRequest } from '../../dev/billing/protocol'
import { askStore } from '../../dev/billing/store'
import type { Client } from './client'
import type { TestMember } from './fixtures'

export async function newSite(supervisor: TestMember, name: string = randomUUID()) {
  const id = randomUUID()
  await supervisor.call(addSite, { body: { id, name } })
  return id
}

/** An invite that replaces a manager, or one to a site without one, which may be a new site. */
export async function newInvite(
  supervisor: TestMember,
  { replace, siteId = replace?.siteId }: { replace?: TestMember; siteId?: string } = {}
) {
  siteId ??= await newSite(supervisor)
  const body = { id: randomUUID(), siteId, replaceUserId: replace?.id }
  const invite = await supervisor.call(createInvite, { body })
  const token = inviteTokenIn(invite.url)
  const acceptAs = (user: Client) => user.call(joinByInvite, { body: { invite: token } })
  return { ...invite, siteId, token, acceptAs }
}

/** Speaks to the fake store about the member's organisation. The server needs its verifier. */
export function atStore({ server, orgId }: TestMember, request: StoreRequest) {
  return askStore(server.services, { buyer: orgId, ...request })
}

export async function buySeats(supervisor: TestMember, seats: number) {
  for (const signed of (await atStore(supervisor, { ask: 'purchase', seats })).signed) {
    await supervisor.call(sendProof, { body: { store: FAKE_STORE, signed } })
    await atStore(supervisor, { ask: 'finish', signed })
  }
}
