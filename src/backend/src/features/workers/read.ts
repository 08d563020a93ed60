import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import type { Worker } from '@musarok/domain/workers/worker'
import { sql, type RawBuilder } from 'kysely'
import type { Database } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import { BY_NAME } from './page'
import { isInScope, scopeOf } from './scope'

/** At most a page of the workers `w` that meet the condition. */
export async function readWorkers(db: Database, which: RawBuilder<unknown>): Promise<Worker[]> {
  const { rows } = await sql<Worker>`
    select w.id, w.name, w.job_type, w.employer, w.left_on,
      (
        select coalesce(json_agg(json_build_object('id', sites.id, 'name', sites.name) order by sites.name), '[]')
        from site_workers join sites on sites.id = site_id where worker_id = w.id
      ) as sites,
      (
        select date from documents where id = (
          select document_id from signatures where worker_id = w.id and voided_at is null
          order by signed_at desc limit 1
        )
      ) as last_signed_on
    from workers w where ${which}
    order by ${BY_NAME} limit ${LIMITS.pageSize}
  `.execute(db)
  return rows
}

export async function findWorker(db: Database, member: Member, id: string): Promise<Worker> {
  const [worker] = await readWorkers(db, sql`w.id = ${id} and ${isInScope(scopeOf(member))}`)
  if (!worker) throw new Refusal('not_found')
  return worker
}
