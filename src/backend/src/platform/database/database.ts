import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type CompiledQuery,
  type PostgresPool,
  type PostgresPoolClient,
  type Transaction,
} from 'kysely'
import pg from 'pg'
import type { Logger } from 'pino'
import type { PlatformSettings } from '../settings'
import type { Tables } from './tables'

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>
export type Trx = Transaction<Tables>

const statementNames = new Map<string, string>()

/** From now on, each connection parses and plans this statement only once. */
export function prepare<Row>(query: CompiledQuery<Row>): CompiledQuery<Row> {
  if (!statementNames.has(query.sql)) statementNames.set(query.sql, `s${statementNames.size}`)
  return query
}

/** pg prepares a statement that has a name, and Kysely gives none. */
function namingStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect()
      const query = (text: string, values?: unknown[]): unknown =>
        client.query({ name: statementNames.get(text), text, values })
      return { query, release: client.release } as PostgresPoolClient
    },
    end: () => pool.end(),
  }
}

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
    // A new connection has cold caches and no prepared statements.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Frees the locks of a machine that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: 120_000,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
    types,
  })
  // Without listeners a cut connection ends the process. The query on it fails by itself.
  const report = (err: Error): void => log.warn({ reason: err.message }, 'database connection lost')
  pool.on('error', report).on('connect', (client) => client.on('error', report))

  return new Kysely({
    dialect: new PostgresDialect({ pool: namingStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })
}
