// What the fake store's callers and its server agree on. Metro bundles this file.

/** How the next purchases end. `unavailable` is what an Android phone answers. */
export type StoreMood = 'purchased' | 'failed' | 'cancelled' | 'pending' | 'unavailable'

/** What happens at the store, away from the app. */
export type StoreHappening =
  'trial' | 'active' | 'grace' | 'expired' | 'renew' | 'cancel' | 'approve'

export type StoreRequest =
  | { ask: 'price' | 'purchase'; seats: number }
  | { ask: 'proofs' | 'state' }
  | { ask: 'finish'; signed: string }
  | { ask: 'mood'; mood: StoreMood }
  | { ask: 'happen'; happening: StoreHappening }

export type Listed = { outcome: 'listed'; signed: string[] }
export type Bought =
  { outcome: 'purchased'; signed: string[] } | { outcome: Exclude<StoreMood, 'purchased'> }

export interface StoreState {
  mood: StoreMood
  /** Payments that the app has not finished. */
  unfinished: number
}

export const FAKE_STORE = 'fake'
/** Where the API of `npm run dev` serves the store to a real phone. */
export const STORE_PATH = '/dev/store'
