import { Refusal } from '@musarok/domain/api/errors'
import type { Trx } from '../../platform/database/database'
import type { OrganizationRow } from '../../platform/database/tables/accounts'
import type { Member } from '../../platform/http/actor'

/** Taken before any lock on its users or sites. Documents can still be added meanwhile. */
export function lockOrganization(trx: Trx, orgId: string): Promise<OrganizationRow> {
  return trx
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'))
}

/** Reads the role again under the lock, since it may just have been handed on. */
export async function lockAsSupervisor(trx: Trx, { id, orgId }: Member): Promise<OrganizationRow> {
  const organization = await lockOrganization(trx, orgId)
  await trx
    .selectFrom('users')
    .select('id')
    .where(({ and }) => and({ id, orgId, role: 'supervisor' }))
    .executeTakeFirstOrThrow(() => new Refusal('supervisor_only'))
  return organization
}
