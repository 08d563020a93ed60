import { sql, type RawBuilder } from 'kysely'
import type { Trx } from '../../platform/database/database'

/** Locks the documents that hold those signatures, and gives their ids. */
export async function lockSignedDocuments(trx: Trx, which: RawBuilder<unknown>): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from documents where id in (select document_id from signatures where ${which})
    order by id for no key update
  `.execute(trx)
  return rows.map(({ id }) => id)
}

/** Tells the phones that hold these documents that their signatures changed. */
export async function raiseRevisions(trx: Trx, ids: string[]): Promise<void> {
  await sql`update documents set revision = revision + 1 where id = any(${ids})`.execute(trx)
}
