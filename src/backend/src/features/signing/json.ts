import type { Signature } from '@musarok/domain/signing/signature'
import { sql } from 'kysely'
import { instantOf } from '../documents/json'

/** The signatures of the document `d` of the query, in the order in which they were made. */
export const signaturesJson = sql<Signature[]>`(
  select coalesce(json_agg(json_build_object(
    'id', s.id, 'workerId', s.worker_id, 'name', s.name, 'jobType', s.job_type, 'method', s.method,
    'suggestion', s.suggestion, 'review', s.review, 'signedAt', ${instantOf('s.signedAt')}
  ) order by s.signed_at, s.id), '[]')
  from signatures s where s.document_id = d.id and s.voided_at is null
)`
