import { TurboModuleRegistry, type TurboModule } from 'react-native'

/** A JWS from Apple: a transaction or, with no `transactionId`, a subscription's renewal info. */
export type SignedData = { signed: string; transactionId?: string }

/** `outcome` is one of `purchased`, `pending`, `cancelled`, `unavailable` and `failed`. */
export type Purchase = { outcome: string; proofs: SignedData[] }

/** StoreKit 2. Android has no such module. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>
  purchase(productId: string, appAccountToken: string): Promise<Purchase>
  /** Fetches the user's purchases afresh, which asks for their password. */
  sync(): Promise<void>
  listProofs(): Promise<SignedData[]>
  finish(transactionId: string): Promise<void>
}

export default TurboModuleRegistry.get<Spec>('AppStore')
