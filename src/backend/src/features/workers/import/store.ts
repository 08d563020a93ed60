import { randomUUID } from 'node:crypto'
import type { ParsedInput } from '@musarok/domain/api/route'
import { matchKey } from '@musarok/domain/text'
import {
  addsToRoster,
  planImport,
  type RosterPreview,
  type RosterRow,
} from '@musarok/domain/workers/roster'
import type { importRoster } from '@musarok/domain/workers/routes'
import { sql } from 'kysely'
import { audit } from '../../../platform/audit'
import type { Database } from '../../../platform/database/database'
import { requireSite, type Member } from '../../../platform/http/actor'
import type { Platform } from '../../../platform/platform'
import { lockOrganization } from '../../organizations/lock'
import { worksAt } from '../../signing/crew'
import { putOnRoster } from '../enrol'
import { readRosterFile } from './readFile'

function storedNamesakes(db: Database, orgId: string, siteId: string, rows: RosterRow[]) {
  return db
    .selectFrom('workers as w')
    .select(['id', 'name', 'employer', 'jobType', worksAt([siteId]).as('isAtSite')])
    .select(sql<boolean>`left_on is not null`.as('hasLeft'))
    .where('orgId', '=', orgId)
    .where('nameKey', '=', sql<string>`any(${rows.map(({ name }) => matchKey(name))})`)
    .orderBy('id')
}

export async function previewFile(
  db: Database,
  member: Member,
  siteId: string,
  bytes: Buffer
): Promise<RosterPreview> {
  requireSite(member, siteId)
  const { rows, skipped } = await readRosterFile(bytes)
  const plan = planImport(rows, await storedNamesakes(db, member.orgId, siteId, rows).execute())
  return {
    rows: plan.map(({ row, worker, ...verdict }) => ({
      ...row,
      ...verdict,
      storedJobType: worker?.jobType ?? null,
    })),
    skipped,
  }
}

/** Plans again under the organisation's lock, so that two imports at once add each worker once. */
export function storeRoster(
  platform: Platform,
  member: Member,
  { siteId, rows }: ParsedInput<typeof importRoster>['body']
): Promise<{ added: number }> {
  requireSite(member, siteId)
  const { id: actorId, orgId } = member
  const at = platform.now()
  return platform.db.transaction().execute(async (trx) => {
    await lockOrganization(trx, orgId)
    const stored = await storedNamesakes(trx, orgId, siteId, rows).forUpdate().execute()
    const plan = planImport(rows, stored)
    // An old file must not bring back those who have left since.
    const entries = plan
      .filter(({ outcome }) => outcome !== 'left')
      .map(({ row, worker }) => ({ ...row, id: worker?.id ?? randomUUID() }))
    await putOnRoster(trx, { orgId, siteIds: [siteId], at }, entries)

    const added = plan.filter(addsToRoster).length
    const details = { siteId, rows: rows.length, added }
    await audit(trx, { action: 'roster.imported', at, orgId, actorId, details })
    return { added }
  })
}
