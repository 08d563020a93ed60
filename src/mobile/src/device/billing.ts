/** No store can be reached from this device. */
export interface Unavailable {
  outcome: 'unavailable'
}

/** What a store signed. Only the server reads seats and dates from it. */
export interface StoreProof {
  store: string
  signed: string
  /** Call once the server holds it. Until then the store offers it again. */
  finish(): Promise<void>
}

export type PriceResult = { outcome: 'priced'; displayPrice: string } | Unavailable

export type PurchaseResult =
  | { outcome: 'purchased'; proofs: StoreProof[] }
  | { outcome: 'pending' | 'cancelled' | 'failed' }
  | Unavailable

export type ProofsResult = { outcome: 'listed'; proofs: StoreProof[] } | Unavailable

export interface Billing {
  getPrice(seats: number): Promise<PriceResult>
  purchase(seats: number): Promise<PurchaseResult>
  /** Asks the store for this user's purchases, which may prompt for their password. */
  restore(): Promise<ProofsResult>
  /** Current and unfinished purchases, with no prompt. */
  status(): Promise<ProofsResult>
}

/** The `Storage` key of the organisation's id, with which `Billing` marks a purchase. */
export const BUYER_KEY = 'billing.buyer'
