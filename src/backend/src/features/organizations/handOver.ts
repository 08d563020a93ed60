import { Refusal } from '@musarok/domain/api/errors'
import type { RouteOutput } from '@musarok/domain/api/route'
import type { listSuccessors } from '@musarok/domain/organizations/routes'
import { sql } from 'kysely'
import { audit } from '../../platform/audit'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { endOpenInvites } from '../team/invites'
import { lockAsSupervisor } from './lock'

export function readSuccessors(
  { db }: Platform,
  { orgId }: Member
): Promise<RouteOutput<typeof listSuccessors>> {
  const siteNames = sql<
    string[]
  >`array(select name from sites where manager_id = users.id order by 1)`
  return db
    .selectFrom('users')
    .select(['id', 'name', siteNames.as('siteNames')])
    .where(({ and }) => and({ orgId, role: 'manager', active: true }))
    .orderBy('name')
    .execute()
}

/** Both keep their seats, and each site keeps its manager. */
export async function handOver(
  platform: Platform,
  supervisor: Member,
  userId: string
): Promise<void> {
  const { id: actorId, orgId } = supervisor
  if (userId === actorId) return
  await platform.db.transaction().execute(async (trx) => {
    await lockAsSupervisor(trx, supervisor)
    // In this order, because an index allows one supervisor at a time.
    await trx.updateTable('users').set({ role: 'manager' }).where('id', '=', actorId).execute()
    await trx
      .updateTable('users')
      .set({ role: 'supervisor' })
      .where(({ and }) => and({ id: userId, orgId, active: true }))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('not_found'))
    // Whoever made a link could let themselves back in with it, also after being deactivated.
    await endOpenInvites(trx, { orgId })
    const event = { at: platform.now(), orgId, actorId, details: { userId } }
    await audit(trx, { action: 'organization.handed_over', ...event })
  })
}
