import type { Finalization, Form } from '@musarok/domain/documents/document'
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

/** The standing signatures of the document `d`. */
export const signaturesJson = sql<Form['signatures']>`(
  select coalesce(json_agg(json_build_object(
    'id', s.id, 'workerId', s.worker_id, 'name', s.name, 'jobType', s.job_type, 'method', s.method,
    'suggestion', s.suggestion, 'review', s.review, 'signedAt', ${instantOf('s.signedAt')}
  ) order by s.signed_at, s.id), '[]')
  from signatures s where s.document_id = d.id and s.voided_at is null
)`
