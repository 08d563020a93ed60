import type { StoreEvent } from '@musarok/domain/subscription/events'
import type { JSONColumnType } from 'kysely'

export interface SubscriptionTables {
  storeEvents: { orgId: string; key: string; event: JSONColumnType<StoreEvent> }
  storePurchases: { key: string; orgId: string; paidUntil: Date }
}
