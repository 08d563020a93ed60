import type { Role } from '@musarok/domain/accounts/account'
import { Refusal } from '@musarok/domain/api/errors'
import type { Trx } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { requireFreeSeat } from '../subscription/seats'
import { changeTeam } from './change'

interface LockedUser {
  id: string
  orgId: string | null
  role: Role
  active: boolean
}

/** With `orgId`, only a member of that organisation is found. */
export function lockUser(trx: Trx, user: { id: string; orgId?: string }): Promise<LockedUser> {
  return trx
    .selectFrom('users')
    .select(['id', 'orgId', 'role', 'active'])
    .where(({ and }) => and(user))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'))
}

/** Their sessions stay, so that their phone is told why it is signed out. */
export async function unseat(trx: Trx, userId: string): Promise<void> {
  await trx.updateTable('users').set({ active: false }).where('id', '=', userId).execute()
  await trx.updateTable('sites').set({ managerId: null }).where('managerId', '=', userId).execute()
}

export async function seat(trx: Trx, user: LockedUser, orgId: string): Promise<void> {
  await trx.updateTable('users').set({ orgId, active: true }).where('id', '=', user.id).execute()
  // A phone that was lost or handed on since must not come back to life.
  if (!user.active) await trx.deleteFrom('sessions').where('userId', '=', user.id).execute()
}

export function deactivate(platform: Platform, supervisor: Member, id: string): Promise<void> {
  return changeTeam(platform, supervisor, async ({ trx, record }) => {
    const member = await lockUser(trx, { id, orgId: supervisor.orgId })
    if (member.role === 'supervisor') throw new Refusal('supervisor_stays')
    if (!member.active) return
    await unseat(trx, id)
    await record('member.deactivated', { userId: id })
  })
}

export function reactivate(platform: Platform, supervisor: Member, id: string): Promise<void> {
  return changeTeam(platform, supervisor, async ({ trx, organization, record }) => {
    const member = await lockUser(trx, { id, orgId: organization.id })
    if (member.active) return
    await requireFreeSeat(trx, organization)
    await seat(trx, member, organization.id)
    await record('member.reactivated', { userId: id })
  })
}
