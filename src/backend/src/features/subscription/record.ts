import { isDeepStrictEqual } from 'node:util'
import { Refusal } from '@musarok/domain/api/errors'
import {
  eventKey,
  purchaseKey,
  standingEvents,
  type Payment,
  type StoreEvent,
} from '@musarok/domain/subscription/events'
import { foldEvents } from '@musarok/domain/subscription/fold'
import { sql } from 'kysely'
import { audit } from '../../platform/audit'
import type { Database, Trx } from '../../platform/database/database'
import { wasDeleted } from '../organizations/dissolve'
import { lockOrganization } from '../organizations/lock'
import { readEvents, type Ledger } from './read'

/** The organisation that the event's purchase last paid for. */
async function holderOf(db: Database, event: StoreEvent): Promise<string | undefined> {
  const purchase = await db
    .selectFrom('storePurchases')
    .select('orgId')
    .where('key', '=', purchaseKey(event))
    .executeTakeFirst()
  return purchase?.orgId
}

/** Whom a payment is for. One that outlives its organisation is free for another to restore. */
export async function buyerOf(db: Database, payment: Payment): Promise<string | undefined> {
  const { buyerId } = payment
  return buyerId && !(await wasDeleted(db, buyerId)) ? buyerId : holderOf(db, payment)
}

/**
 * A store account keeps one purchase for good, also when its owner moves to another organisation.
 * So the purchase may follow them, but only with a period that the former one does not hold.
 */
async function claim(trx: Trx, orgId: string, payment: Payment): Promise<boolean> {
  if (((await buyerOf(trx, payment)) ?? orgId) !== orgId) return false
  const claimed = await trx
    .insertInto('storePurchases')
    .values({ key: purchaseKey(payment), orgId, paidUntil: new Date(payment.endsAt) })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({
          orgId,
          paidUntil: sql`greatest(store_purchases.paid_until, excluded.paid_until)`,
        })
        .where(({ eb, or }) =>
          or([
            eb('storePurchases.orgId', '=', orgId),
            eb('storePurchases.paidUntil', '<=', new Date(payment.startsAt)),
          ])
        )
    )
    .returning('key')
    .executeTakeFirst()
  return claimed !== undefined
}

async function belongsTo(trx: Trx, orgId: string, event: StoreEvent): Promise<boolean> {
  if (event.kind === 'payment') return claim(trx, orgId, event)
  // A renewal may come before its payment. Until then it grants nothing.
  return ((await holderOf(trx, event)) ?? orgId) === orgId
}

/** Stores verified events and works the plan out afresh. Says whether the plan has changed. */
export function recordEvents(
  ledger: Ledger,
  { orgId, actorId }: { orgId: string; actorId: string | null },
  received: StoreEvent[]
): Promise<boolean> {
  return ledger.db.transaction().execute(async (trx) => {
    const organization = await lockOrganization(trx, orgId)
    for (const event of received)
      if (!(await belongsTo(trx, orgId, event))) throw new Refusal('purchase_foreign')

    const events = standingEvents([...received, ...(await readEvents(trx, orgId))])
    for (const fresh of received.filter((event) => events.includes(event))) {
      const event = JSON.stringify(fresh)
      await trx
        .insertInto('storeEvents')
        .values({ orgId, key: eventKey(fresh), event })
        .onConflict((conflict) => conflict.columns(['orgId', 'key']).doUpdateSet({ event }))
        .execute()
    }

    const plan = foldEvents(events, organization.trialEndsAt)
    if (isDeepStrictEqual({ ...organization, ...plan }, organization)) return false
    await trx.updateTable('organizations').set(plan).where('id', '=', orgId).execute()
    const details = { store: received[0]?.store, ...plan }
    await audit(trx, { action: 'subscription.changed', at: ledger.now(), orgId, actorId, details })
    return true
  })
}
