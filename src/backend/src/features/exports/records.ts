import { sql, type RawBuilder } from 'kysely'
import type { Trx } from '../../platform/database/database'
import type { Packing } from './packing'
import { RECORDS, type Owner } from './recordTables'

const ROWS_AT_ONCE = 200

function ownedBy(owner: Owner, orgId: string): RawBuilder<unknown> {
  if (owner === 'id' || owner === 'orgId') return sql`${sql.ref(owner)} = ${orgId}`
  const parents = sql.table(owner.replace(/Id$/, 's'))
  return sql`${sql.ref(owner)} in (select id from ${parents} where org_id = ${orgId})`
}

/** A JSON array with one row a line, read through a cursor, since there can be millions. */
async function* jsonOf(trx: Trx, query: RawBuilder<unknown>): AsyncGenerator<string> {
  await sql`declare records no scroll cursor for ${query}`.execute(trx)
  yield '['
  for (let separator = '\n'; ; separator = ',\n') {
    const { rows } = await sql`fetch ${sql.lit(ROWS_AT_ONCE)} from records`.execute(trx)
    if (rows.length === 0) break
    yield separator + rows.map((row) => JSON.stringify(row)).join(',\n')
  }
  yield '\n]\n'
  await sql`close records`.execute(trx)
}

/** All tables are of one moment. The transaction only reads, and holds up no write. */
export async function addRecords({ db, zip, archive }: Packing): Promise<void> {
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      for (const [table, rule] of Object.entries(RECORDS)) {
        if (typeof rule === 'string') continue
        const query = sql`
        select ${sql.join(rule.columns.map((column) => sql.ref(column)))}
        from ${sql.table(table)} where ${ownedBy(rule.owner, archive.orgId)}`
        await zip.addStream(`records/${table}.json`, jsonOf(trx, query))
      }
    })
}
