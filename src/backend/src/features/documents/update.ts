import { pickContent, type Changes, type ContentKey } from '@musarok/domain/documents/content'
import { sql, type Updateable } from 'kysely'
import { audit, type AuditEvent } from '../../platform/audit'
import type { Trx } from '../../platform/database/database'
import type { DocumentRow, DocumentTables } from '../../platform/database/tables/documents'

type Columns = Updateable<DocumentTables['documents']>

/** Writes to a locked document and raises its revision. With no columns, one of its parts changed. */
export async function updateDocument(
  trx: Trx,
  id: string,
  at: Date,
  columns: Columns = {}
): Promise<void> {
  await trx
    .updateTable('documents')
    .set({ ...columns, revision: sql`revision + 1`, updatedAt: at })
    .where('id', '=', id)
    .execute()
}

/** `updateDocument` with its audit event. */
export async function recordChange(
  trx: Trx,
  { id, orgId }: DocumentRow,
  event: Omit<AuditEvent, 'orgId' | 'documentId'>,
  columns?: Columns
): Promise<void> {
  await updateDocument(trx, id, event.at, columns)
  await audit(trx, { ...event, orgId, documentId: id })
}

/** The columns that write those fields of `changes`, and mark them with the next revision. */
export function contentColumns(
  document: DocumentRow,
  changes: Changes,
  { keys, byPerson }: { keys: ContentKey[]; byPerson: boolean }
): Columns {
  const { fields, hazards, ...plain } = pickContent(changes, keys)
  const fieldMarks = { ...document.fieldMarks }
  for (const key of keys) fieldMarks[key] = { revision: document.revision + 1, byPerson }
  return {
    ...plain,
    fields: fields && JSON.stringify({ ...document.fields, ...fields }),
    hazards: hazards && JSON.stringify(hazards),
    fieldMarks: JSON.stringify(fieldMarks),
  }
}
