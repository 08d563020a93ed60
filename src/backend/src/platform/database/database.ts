import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely'
import pg from 'pg'
import type { Logger } from 'pino'
import type { PlatformSettings } from '../settings'
import type { Tables } from './tables'

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>
export type Trx = Transaction<Tables>

// pg would turn a day into local midnight, and counts and sums into text.
const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.DATE, String)
types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.NUMERIC, Number)

export function openDatabase(
  settings: Pick<PlatformSettings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  log: Logger
): Database {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 20_000,
    types,
  })
  // Without listeners a cut connection ends the process. The query on it fails by itself.
  const report = (err: Error): void => log.warn({ reason: err.message }, 'database connection lost')
  pool.on('error', report).on('connect', (client) => client.on('error', report))

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })
}
