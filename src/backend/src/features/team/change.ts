import { Refusal } from '@musarok/domain/api/errors'
import { audit, type AuditEvent } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import type { OrganizationRow } from '../../platform/database/tables/accounts'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'
import { lockAsSupervisor } from '../organizations/lock'

interface TeamChange {
  trx: Trx
  organization: OrganizationRow
  /** Writes the audit event. */
  record(action: AuditEvent['action'], details: AuditEvent['details']): Promise<void>
}

/** The organisation's lock makes all changes of its sites, members and invites take turns. */
export function changeTeam<Result>(
  platform: Platform,
  supervisor: Member,
  run: (change: TeamChange) => Promise<Result>
): Promise<Result> {
  const { id: actorId, orgId } = supervisor
  return platform.db.transaction().execute(async (trx) =>
    run({
      trx,
      organization: await lockAsSupervisor(trx, supervisor),
      record: (action, details) =>
        audit(trx, { action, at: platform.now(), orgId, actorId, details }),
    })
  )
}

export function findSite(
  trx: Trx,
  orgId: string,
  id: string
): Promise<{ name: string; managerId: string | null }> {
  return trx
    .selectFrom('sites')
    .select(['name', 'managerId'])
    .where(({ and }) => and({ id, orgId }))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'))
}
