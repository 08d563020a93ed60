import { tz } from '@date-fns/tz'
import { idSchema } from '@musarok/domain/api/schemas'
import type { CalendarDate } from '@musarok/domain/calendar'
import { INVOICE } from '@musarok/domain/subscription/events'
import { endOfDay, parseISO } from 'date-fns'
import type { Database } from '../../platform/database/database'
import type { Ledger } from './read'
import { recordEvents } from './record'

export interface Customer {
  id: string
  name: string
  timeZone: string
  supervisor: string
}

/** By the organisation's id or name, or by its supervisor's e-mail address. */
export function findCustomers(db: Database, given: string): Promise<Customer[]> {
  const id = idSchema.safeParse(given).data
  return db
    .selectFrom('organizations as o')
    .innerJoin('users as u', 'u.orgId', 'o.id')
    .select(['o.id', 'o.name', 'o.timeZone', 'u.name as supervisor'])
    .where('u.role', '=', 'supervisor')
    .where(({ eb, or }) =>
      id
        ? eb('o.id', '=', id)
        : or([eb('o.name', '=', given), eb('u.email', '=', given.toLowerCase())])
    )
    .orderBy('o.createdAt')
    .execute()
}

/** Replaces the earlier invoice. `until` is the last paid day, in the organisation's time zone. */
export async function recordInvoice(
  ledger: Ledger,
  { id: orgId, timeZone }: Customer,
  { seats, until }: { seats: number; until: CalendarDate }
): Promise<void> {
  const now = ledger.now().getTime()
  await recordEvents(ledger, { orgId, actorId: null }, [
    {
      kind: 'payment',
      store: INVOICE,
      purchaseId: orgId,
      paymentId: 'current',
      buyerId: orgId,
      signedAt: now,
      seats,
      startsAt: now,
      endsAt: endOfDay(parseISO(until, { in: tz(timeZone) })).getTime(),
      refundedAt: null,
    },
  ])
}
