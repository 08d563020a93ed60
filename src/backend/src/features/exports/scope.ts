import { LIMITS } from '@musarok/domain/limits'
import { addSeconds } from 'date-fns'
import type { SelectQueryBuilder } from 'kysely'
import type { Database } from '../../platform/database/database'
import type { Tables } from '../../platform/database/tables'
import type { ArchiveRow } from '../../platform/database/tables/exports'
import { organizationFolder } from '../../platform/fileStore'

export type Scope = Pick<ArchiveRow, 'orgId' | 'siteId' | 'period'>

/** Drafts too, which a pack counts and leaves out. */
export function documentsIn(
  db: Database,
  { orgId, siteId, period }: Scope
): SelectQueryBuilder<Tables, 'documents', object> {
  const all = db.selectFrom('documents').where('orgId', '=', orgId)
  if (!period) return all
  return all
    .where('siteId', '=', siteId)
    .where((where) => where.between('date', period.start, period.end))
}

export const archiveFolder = ({ orgId, id }: Pick<ArchiveRow, 'orgId' | 'id'>): string =>
  `${organizationFolder(orgId)}/archives/${id}`

export const keptUntil = (now: Date): Date => addSeconds(now, LIMITS.archiveSeconds)
