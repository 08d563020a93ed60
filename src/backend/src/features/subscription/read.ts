import { INVOICE, type StoreEvent } from '@musarok/domain/subscription/events'
import { planAt, type Subscription } from '@musarok/domain/subscription/subscription'
import type { Database } from '../../platform/database/database'
import type { Platform } from '../../platform/platform'
import { countSeatsUsed } from './seats'

/** All that subscriptions need, so that the operator's command starts nothing else. */
export type Ledger = Pick<Platform, 'db' | 'now'>

export async function readEvents(db: Database, orgId: string): Promise<StoreEvent[]> {
  const rows = await db
    .selectFrom('storeEvents')
    .select('event')
    .where('orgId', '=', orgId)
    .execute()
  return rows.map(({ event }) => event)
}

export async function readSubscription(ledger: Ledger, orgId: string): Promise<Subscription> {
  const { db } = ledger
  const now = ledger.now()
  const [organization, seatsUsed, events] = await Promise.all([
    db.selectFrom('organizations').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow(),
    countSeatsUsed(db, orgId),
    readEvents(db, orgId),
  ])
  const plan = planAt(organization, now)
  return {
    ...plan,
    seatsUsed,
    trialEndsAt: organization.trialEndsAt.toISOString(),
    nextBillingAt: plan.nextBillingAt?.toISOString() ?? null,
    accessEndsAt: plan.accessEndsAt.toISOString(),
    isInvoiced: events.some(
      (event) => event.store === INVOICE && event.kind === 'payment' && event.endsAt > now.getTime()
    ),
  }
}
