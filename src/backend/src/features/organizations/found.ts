import { Refusal } from '@musarok/domain/api/errors'
import { DEFAULT_TIME_ZONE } from '@musarok/domain/calendar'
import { LIMITS } from '@musarok/domain/limits'
import { addSeconds } from 'date-fns'
import { audit } from '../../platform/audit'
import type { Platform } from '../../platform/platform'
import { lockUser } from '../team/members'
import { wasDeleted } from './dissolve'

/** Makes the user the supervisor of a new organisation on trial. A repeat changes nothing. */
export async function foundOrganization(
  platform: Platform,
  userId: string,
  { id: orgId, name, siteName }: { id: string; name: string; siteName: string }
): Promise<void> {
  const now = platform.now()
  const trialEndsAt = addSeconds(now, LIMITS.trialSeconds)

  await platform.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, { id: userId })
    if (user.orgId === orgId) return
    if (user.orgId) throw new Refusal('already_in_organization')
    // A store goes on marking renewals with that id, and they must not reach a stranger.
    if (await wasDeleted(trx, orgId)) throw new Refusal('not_found')

    await trx
      .insertInto('organizations')
      .values({
        id: orgId,
        name,
        timeZone: DEFAULT_TIME_ZONE,
        seatsPaid: LIMITS.trialSeats,
        subStatus: 'trial',
        trialEndsAt,
        accessEndsAt: trialEndsAt,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('not_found'))
    await trx.insertInto('sites').values({ orgId, name: siteName, createdAt: now }).execute()
    await trx
      .updateTable('users')
      .set({ orgId, role: 'supervisor' })
      .where('id', '=', userId)
      .execute()
    await audit(trx, { action: 'organization.created', at: now, orgId, actorId: userId })
  })
}
