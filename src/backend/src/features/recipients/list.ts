import { WAITING_STATES, type Recipient } from '@musarok/domain/recipients/recipient'
import { sql } from 'kysely'
import type { Database } from '../../platform/database/database'
import type { Member } from '../../platform/http/actor'
import { instantOf } from '../documents/json'

const mail = sql<Recipient['mail']>`(
  select json_build_object(
    'kind', case when report_id is null then 'confirmation' else 'report' end,
    'state', state,
    'at', ${instantOf('at')}
  )
  from deliveries, coalesce(ended_at, queued_at) as at
  where recipient_id = recipients.id and state != 'cancelled'
  order by case when state = any(${WAITING_STATES}) then position end, position desc
  limit 1
)`

/** It holds no token: a supervisor who had one could agree in the recipient's name. */
export async function readRecipients(
  db: Database,
  { orgId }: Member
): Promise<{ items: Recipient[] }> {
  const items = await db
    .selectFrom('recipients')
    .select(['id', 'email', 'status', 'cadence', 'language', mail.as('mail')])
    .where('orgId', '=', orgId)
    .orderBy('createdAt', 'desc')
    .orderBy('email')
    .execute()
  return { items }
}
