/** The `store` of a payment that the operator has entered. */
export const INVOICE = 'invoice'

// Times are milliseconds since the epoch.

interface Statement {
  store: string
  /** The same through every renewal and change of one subscription. */
  purchaseId: string
  /** When the store said so. */
  signedAt: number
}

/** One paid period. A refund arrives as the same payment, signed again. */
export interface Payment extends Statement {
  kind: 'payment'
  paymentId: string
  /** The organisation that the purchase was marked with. One made outside the app has none. */
  buyerId: string | null
  seats: number
  startsAt: number
  endsAt: number
  refundedAt: number | null
}

/** What happens when the paid period ends. */
export interface Renewal extends Statement {
  kind: 'renewal'
  nextSeats: number
  outlook: 'renews' | 'cancelled' | 'overdue'
  graceEndsAt: number | null
}

/** What a verifier has read from a store's proof. */
export type StoreEvent = Payment | Renewal

export function purchaseKey({ store, purchaseId }: StoreEvent): string {
  return `${store}/${purchaseId}`
}

/** Of the events with one key, only the last signed counts. */
export function eventKey(event: StoreEvent): string {
  return `${purchaseKey(event)}/${event.kind === 'payment' ? event.paymentId : event.kind}`
}

function contentOf(event: StoreEvent): string {
  return JSON.stringify(event, Object.keys(event).sort())
}

/** The events that no later one replaces, oldest first, whatever order they arrived in. */
export function standingEvents(events: StoreEvent[]): StoreEvent[] {
  const ordered = [...events].sort(
    (a, b) => a.signedAt - b.signedAt || contentOf(a).localeCompare(contentOf(b), 'en')
  )
  const standing = new Map<string, StoreEvent>()
  for (const event of ordered) {
    // Otherwise the key would keep the place of an event that no longer counts.
    standing.delete(eventKey(event))
    standing.set(eventKey(event), event)
  }
  return [...standing.values()]
}
