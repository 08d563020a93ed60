import { historyActionSchema, type HistoryEvent } from '@musarok/domain/documents/history'
import { LIMITS } from '@musarok/domain/limits'
import { sql } from 'kysely'
import type { Database } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import { findDocument } from './access'
import { finalizationJson, instantOf } from './json'

/** Text is saved as it is typed, so one person's run of edits on one day becomes one event. */
export async function readHistory(
  db: Database,
  member: Member,
  id: string
): Promise<HistoryEvent[]> {
  await findDocument(db, member, id)
  const { rows } = await sql<HistoryEvent>`
    with events as (
      select *, (at at time zone ${member.timeZone})::date as day,
        row_number() over (order by id)
          - row_number() over (partition by action, actor_id order by id) as run
      from audit_events
      where document_id = ${id} and action = any(${historyActionSchema.options})
    ), runs as (
      select action, actor_id, max(id) as id, max(at) as at, count(*) as count,
        jsonb_path_query_array(jsonb_agg(details order by id), '$[*].fields[*]') as fields,
        max((details ->> 'edition')::integer) as edition
      from events
      group by action, actor_id, day, run
    )
    select runs.id, action, ${instantOf('runs.at')} as at, count, fields, users.name as by_name,
      (select ${finalizationJson} from editions
        where document_id = ${id} and edition = runs.edition) as finalization
    from runs left join users on users.id = actor_id
    order by runs.id desc
    limit ${LIMITS.historyEvents}
  `.execute(db)
  return rows.map((event) => ({
    ...event,
    byName: event.finalization?.byName ?? event.byName,
    fields: [...new Set(event.fields)],
  }))
}
