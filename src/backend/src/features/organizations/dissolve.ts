import { namesOrganization } from '@musarok/domain/accounts/deletion'
import { Refusal } from '@musarok/domain/api/errors'
import { audit } from '../../platform/audit'
import type { Database, Trx } from '../../platform/database/database'
import type { OrganizationRow } from '../../platform/database/tables/accounts'
import { organizationFolder } from '../../platform/fileStore'
import type { Job } from '../../platform/jobs'
import type { Platform } from '../../platform/platform'

const DOCUMENTS_PER_STATEMENT = 200
const DELETED = 'organization.deleted'

export const purgeOrganizationJob: Job<{ orgId: string }> = { name: 'purge-organization' }

/**
 * Ends all access to a locked organisation at once. Years of records take longer to delete than a
 * request may last, so a job does that. Its managers keep their accounts.
 */
export async function dissolveOrganization(
  platform: Platform,
  trx: Trx,
  { id: orgId, name }: OrganizationRow,
  { actorId, organizationName }: { actorId: string; organizationName: string }
): Promise<void> {
  if (!namesOrganization(organizationName, { name })) throw new Refusal('organization_name_differs')
  const at = platform.now()
  const members = await trx
    .updateTable('users')
    .set({ orgId: null, role: 'manager', active: true })
    .where('orgId', '=', orgId)
    .returning('id')
    .execute()
  // Signing out also clears the records that their phones have cached.
  const memberIds = members.map(({ id }) => id)
  await trx.deleteFrom('sessions').where('userId', 'in', memberIds).execute()
  // Stops what needs no account: sign pages, invites and reports.
  await trx
    .updateTable('organizations')
    .set({ subStatus: 'expired', accessEndsAt: at })
    .where('id', '=', orgId)
    .execute()
  await platform.jobs.send(trx, purgeOrganizationJob, { orgId })
  await audit(trx, { action: DELETED, at, orgId, actorId, details: { members: members.length } })
}

export async function purgeOrganization(
  { db, files }: Platform,
  { orgId }: { orgId: string }
): Promise<void> {
  const batch = db
    .selectFrom('documents')
    .select('id')
    .where('orgId', '=', orgId)
    .limit(DOCUMENTS_PER_STATEMENT)
  const deleteBatch = db.deleteFrom('documents').where('id', 'in', batch)
  let deleted: bigint
  do deleted = (await deleteBatch.executeTakeFirst()).numDeletedRows
  while (deleted > 0)

  await db.deleteFrom('organizations').where('id', '=', orgId).execute()
  await db
    .deleteFrom('auditEvents')
    .where('orgId', '=', orgId)
    .where('action', '!=', DELETED)
    .execute()
  await files.removeFolder(organizationFolder(orgId))
}

/** Tells an organisation that has been purged from one that never was on this server. */
export async function wasDeleted(db: Database, orgId: string): Promise<boolean> {
  const deletion = await db
    .selectFrom('auditEvents')
    .select('id')
    .where(({ and }) => and({ orgId, action: DELETED }))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('organizations as o').select('o.id').where('o.id', '=', orgId)))
    )
    .executeTakeFirst()
  return deletion !== undefined
}
