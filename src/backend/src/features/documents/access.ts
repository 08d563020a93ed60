import { Refusal } from '@musarok/domain/api/errors'
import type { Database, Trx } from '../../platform/database/database'
import type { DocumentRow } from '../../platform/database/tables/documents'
import { requireSite, type Member, type Viewer } from '../../platform/http/actor'

/** 410 for a document that this member could have seen before it was deleted, else 404. */
export async function missingDocument(db: Database, member: Viewer, id: string): Promise<Refusal> {
  const tombstone = await db
    .selectFrom('tombstones')
    .select('siteId')
    .where('documentId', '=', id)
    .executeTakeFirst()
  const wasTheirs = tombstone && member.siteIds.includes(tombstone.siteId)
  return new Refusal(wasTheirs ? 'document_deleted' : 'not_found')
}

async function visibleTo(
  db: Database,
  member: Member,
  id: string,
  row: DocumentRow | undefined
): Promise<DocumentRow> {
  if (!row) throw await missingDocument(db, member, id)
  requireSite(member, row.siteId)
  return row
}

export async function findDocument(db: Database, member: Member, id: string): Promise<DocumentRow> {
  const row = await db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst()
  return visibleTo(db, member, id, row)
}

/**
 * Whatever changes a document or its parts takes this lock first, so that nothing slips past
 * Finalize or Delete. It checks no access: that is for jobs and for the public sign page.
 */
export function lockDocumentRow(trx: Trx, id: string): Promise<DocumentRow | undefined> {
  return trx
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst()
}

export async function lockDocument(trx: Trx, member: Member, id: string): Promise<DocumentRow> {
  return visibleTo(trx, member, id, await lockDocumentRow(trx, id))
}

/** Locks a document that may still change: a draft, or one that is being processed. */
export async function lockOpenDocument(trx: Trx, member: Member, id: string): Promise<DocumentRow> {
  const document = await lockDocument(trx, member, id)
  if (document.status === 'final') throw new Refusal('document_final')
  return document
}
