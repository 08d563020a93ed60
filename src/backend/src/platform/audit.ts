import type { Database } from './database/database'

export interface AuditEvent {
  /** `subject.what_happened`, such as `document.finalized`. */
  action: `${string}.${string}`
  at: Date
  orgId: string | null
  /** `null` for an attendee, a recipient, a store or the server itself. */
  actorId: string | null
  documentId?: string
  /** Ids, counts and the names of fields. Never users' text, addresses or tokens. */
  details?: Record<string, unknown>
}

/** Call it inside the transaction that makes the change, so that neither stands alone. */
export async function audit(trx: Database, { details = {}, ...event }: AuditEvent): Promise<void> {
  await trx
    .insertInto('auditEvents')
    .values({ ...event, details: JSON.stringify(details) })
    .execute()
}
