import DataLoader from 'dataloader'
import { sql, type CompiledQuery, type RawBuilder, type SelectQueryBuilder } from 'kysely'
import { prepare, type Database } from './database'

type Keyed<Row> = Row & { lookUpKey: string }

/**
 * A read of one row by its key, for what every phone asks every few seconds. The statement is built
 * and planned once, and calls that arrive together share one round trip. Nothing is cached.
 *
 * `select` may hold no other value than the key. It must name its columns: with `*`, a migration
 * would break the prepared statement of a process that is still running.
 */
export function lookUp<Scope, Table extends keyof Scope, Row>(
  keyType: 'uuid' | 'text',
  select: (db: Database, key: RawBuilder<string>) => SelectQueryBuilder<Scope, Table, Row>
): (db: Database, key: string) => Promise<Row | undefined> {
  const loaders = new WeakMap<Database, DataLoader<string, Row | undefined>>()
  let statement: CompiledQuery<Keyed<Row>> | undefined

  async function read(db: Database, keys: readonly string[]): Promise<(Row | undefined)[]> {
    // The inner select hides the number of keys, for which PostgreSQL would plan afresh each time.
    statement ??= prepare(
      sql<Keyed<Row>>`
        select look_up_key, found.*
        from unnest((select $1::${sql.raw(keyType)}[])) as look_up_key,
          lateral ${select(db, sql`look_up_key`).limit(sql.lit(1))} as found
      `.compile(db)
    )
    const { rows } = await db.executeQuery<Keyed<Row>>({ ...statement, parameters: [keys] })
    const byKey = new Map(rows.map((row) => [row.lookUpKey, row]))
    return keys.map((key) => byKey.get(key))
  }

  return (db, key) => {
    const loader =
      loaders.get(db) ??
      new DataLoader((keys: readonly string[]) => read(db, keys), {
        cache: false,
        batchScheduleFn: setImmediate,
      })
    loaders.set(db, loader)
    return loader.load(key)
  }
}
