import { randomBytes } from 'node:crypto'
import { Refusal } from '@musarok/domain/api/errors'
import { routePath, type ParsedInput } from '@musarok/domain/api/route'
import { LIMITS } from '@musarok/domain/limits'
import { INVITE_TOKEN_BYTES } from '@musarok/domain/team/inviteToken'
import type { createInvite } from '@musarok/domain/team/routes'
import type { Invite } from '@musarok/domain/team/team'
import { PAGES } from '@musarok/domain/website/pages'
import { addSeconds } from 'date-fns'
import type { Trx } from '../../platform/database/database'
import type { InviteRow } from '../../platform/database/tables/team'
import type { Member } from '../../platform/http/actor'
import type { Services } from '../../services'
import { changeTeam, findSite } from './change'

export function inviteOf({ settings }: Services, { id, token, expiresAt }: InviteRow): Invite {
  const url = settings.PUBLIC_URL + routePath({ path: PAGES.invite }, { token })
  return { id, url, expiresAt: expiresAt.toISOString() }
}

export async function endOpenInvites(
  trx: Trx,
  of: { siteId: string } | { orgId: string }
): Promise<void> {
  await trx
    .updateTable('invites')
    .set({ status: 'expired' })
    .where(({ and }) => and({ ...of, status: 'open' }))
    .execute()
}

function findInvite(trx: Trx, orgId: string, id: string): Promise<InviteRow | undefined> {
  return trx
    .selectFrom('invites')
    .selectAll()
    .where(({ and }) => and({ id, orgId }))
    .executeTakeFirst()
}

/** Needs no free seat: seats are counted when the invite is accepted. */
export function openInvite(
  services: Services,
  supervisor: Member,
  { id, siteId, replaceUserId }: ParsedInput<typeof createInvite>['body']
): Promise<Invite> {
  const { orgId } = supervisor
  return changeTeam(services, supervisor, async ({ trx, record }) => {
    const site = await findSite(trx, orgId, siteId)
    const repeated = await findInvite(trx, orgId, id)
    if (repeated) return inviteOf(services, repeated)
    if (site.managerId !== replaceUserId) throw new Refusal('manager_changed')

    await endOpenInvites(trx, { siteId })
    const token = randomBytes(INVITE_TOKEN_BYTES).toString('hex')
    const expiresAt = addSeconds(services.now(), LIMITS.inviteSeconds)
    const invite = await trx
      .insertInto('invites')
      .values({ id, orgId, siteId, replaceUserId, token, expiresAt })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('not_found'))
    await record('invite.created', { inviteId: id, siteId, replaceUserId })
    return inviteOf(services, invite)
  })
}

export function withdraw(services: Services, supervisor: Member, id: string): Promise<void> {
  return changeTeam(services, supervisor, async ({ trx, record }) => {
    const invite = await findInvite(trx, supervisor.orgId, id)
    if (!invite) throw new Refusal('not_found')
    if (invite.status === 'used') throw new Refusal('manager_changed')
    if (invite.status === 'expired') return
    await endOpenInvites(trx, { siteId: invite.siteId })
    await record('invite.withdrawn', { inviteId: id, siteId: invite.siteId })
  })
}
