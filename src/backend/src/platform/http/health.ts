import { setTimeout as sleep } from 'node:timers/promises'
import type { FastifyInstance } from 'fastify'
import { sql } from 'kysely'
import type { Database } from '../database/database'

const PATIENCE_MS = 3_000
const PROBE = { schema: { hide: true }, logLevel: 'warn' } as const

function answersInTime(db: Database): Promise<boolean> {
  const answered = sql`select`.execute(db).then(
    () => true,
    () => false
  )
  return Promise.race([answered, sleep(PATIENCE_MS, false, { ref: false })])
}

/** Readiness asks only the database: with the file store or mail down, crews can still sign. */
export function serveHealth(server: FastifyInstance, db: Database): void {
  server.get('/health', PROBE, () => ({ status: 'alive' }))
  server.get('/ready', PROBE, async (_, reply) =>
    (await answersInTime(db))
      ? { status: 'ready' }
      : reply.code(503).send({ status: 'database unreachable' })
  )
}
