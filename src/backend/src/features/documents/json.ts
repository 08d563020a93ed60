import type { Finalization } from '@musarok/domain/documents/document'
import { sql, type RawBuilder } from 'kysely'

/** A column as the API writes moments, for use inside JSON that PostgreSQL builds. */
export function instantOf(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

/** The row of `editions` that is in scope. */
export const finalizationJson = sql<Finalization>`json_build_object(
  'edition', editions.edition, 'at', ${instantOf('editions.at')},
  'byName', editions.by_name, 'sha256', editions.sha256
)`
