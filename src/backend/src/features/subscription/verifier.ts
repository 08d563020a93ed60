import type { StoreEvent } from '@musarok/domain/subscription/events'

/** Reads what one store has signed. Both methods reject anything else. */
export interface StoreVerifier {
  store: string
  /** What the app passes on. */
  readProof(signed: string): Promise<StoreEvent>
  /** What the store sends to the server itself. One about no subscription has no events. */
  readNotification(signed: string): Promise<StoreEvent[]>
}
