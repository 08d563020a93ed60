import type { SafetyDocument } from '@musarok/domain/documents/document'
import type { Database } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import { findDocument } from './access'

export async function readDocument(
  db: Database,
  member: Member,
  id: string
): Promise<SafetyDocument> {
  const row = await findDocument(db, member, id)
  const [names, recordings, signatures] = await Promise.all([
    db
      .selectFrom('sites')
      .innerJoin('organizations as o', 'o.id', 'sites.orgId')
      .select(['sites.name as siteName', 'o.name as organizationName', 'timeZone'])
      .where('sites.id', '=', row.siteId)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('recordings')
      .selectAll()
      .where('documentId', '=', id)
      .orderBy('startedAt')
      .execute(),
    db
      .selectFrom('signatures')
      .selectAll()
      .where('documentId', '=', id)
      .where('voidedAt', 'is', null)
      .orderBy('signedAt')
      .execute(),
  ])
  return {
    ...row,
    ...names,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    recordings: recordings.map((each) => ({ ...each, startedAt: each.startedAt.toISOString() })),
    signatures: signatures.map((each) => ({ ...each, signedAt: each.signedAt.toISOString() })),
    photos: [],
    processing: null,
    finalization: null,
    changedAfterFinal: false,
  }
}
