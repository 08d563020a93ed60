import { Migrator, sql, type Migration } from 'kysely'
import type { Database } from './database'
import { platform } from './migrations/010-platform'
import { accounts } from './migrations/020-accounts'
import { team } from './migrations/030-team'
import { subscription } from './migrations/035-subscription'
import { documents } from './migrations/040-documents'
import { recordings } from './migrations/050-recordings'
import { processing } from './migrations/055-processing'
import { workers } from './migrations/060-workers'
import { signing } from './migrations/070-signing'
import { hours } from './migrations/075-hours'
import { reports } from './migrations/080-reports'
import { exporting } from './migrations/090-exports'

/** Run in the order of their names. A released migration is never edited. */
const MIGRATIONS = {
  '010-platform': platform,
  '020-accounts': accounts,
  '030-team': team,
  '035-subscription': subscription,
  '040-documents': documents,
  '050-recordings': recordings,
  '055-processing': processing,
  '060-workers': workers,
  '070-signing': signing,
  '075-hours': hours,
  '080-reports': reports,
  '090-exports': exporting,
}

/** Safe when several processes start together: Kysely migrates under an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  // In any other encoding the migrations would pass, and the first document would fail.
  const { rows } = await sql`select where getdatabaseencoding() = 'UTF8'`.execute(db)
  if (rows.length === 0) throw new Error('Its encoding must be UTF8')

  const migrations: Record<string, Migration> = {}
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    migrations[name] = { up: async (trx) => void (await sql.raw(statements).execute(trx)) }
  }
  const provider = { getMigrations: () => Promise.resolve(migrations) }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) throw error
}
