import { Refusal } from '@musarok/domain/api/errors'
import { hasFreeSeat } from '@musarok/domain/subscription/seats'
import type { Database, Trx } from '../../platform/database/database'
import type { OrganizationRow } from '../../platform/database/tables/accounts'

export async function countSeatsUsed(db: Database, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(({ and }) => and({ orgId, active: true }))
    .executeTakeFirstOrThrow()
  return count
}

/** The organisation must be locked, or two people could take its last seat. */
export async function requireFreeSeat(trx: Trx, organization: OrganizationRow): Promise<void> {
  const seatsUsed = await countSeatsUsed(trx, organization.id)
  if (!hasFreeSeat({ ...organization, seatsUsed })) throw new Refusal('seats_full')
}
