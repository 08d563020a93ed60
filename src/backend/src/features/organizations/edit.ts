import { Refusal } from '@musarok/domain/api/errors'
import { sql } from 'kysely'
import { audit } from '../../platform/audit'
import type { Member } from '../../platform/http/actor'
import type { Platform } from '../../platform/platform'

export async function editOrganization(
  platform: Platform,
  { id: actorId, orgId }: Member,
  changes: { name?: string; timeZone?: string }
): Promise<void> {
  const { db } = platform
  const details = { fields: Object.keys(changes) }
  if (details.fields.length === 0) return
  if (changes.timeZone) {
    // Queries work in this zone too, and PostgreSQL may lack an old name that Node knows.
    const known = await sql`select from pg_timezone_names where name = ${changes.timeZone}`.execute(
      db
    )
    if (known.rows.length === 0) throw new Refusal('time_zone_unknown')
  }
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('organizations').set(changes).where('id', '=', orgId).execute()
    await audit(trx, { action: 'organization.edited', at: platform.now(), orgId, actorId, details })
  })
}
