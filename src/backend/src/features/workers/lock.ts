import { sql } from 'kysely'
import type { Trx } from '../../platform/database/database'

/**
 * Until the transaction ends, nobody gives these workers a signature or a credit. Take it after the
 * locks on documents, and for all workers at once: the shared order is what rules out a deadlock.
 */
export async function lockWorkers(trx: Trx, ids: (string | null)[]): Promise<void> {
  await sql`select from workers where id = any(${ids}) order by id for update`.execute(trx)
}
