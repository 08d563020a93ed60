import { productIdFor } from '@musarok/domain/subscription/products'
import AppStore, { type SignedData, type Spec } from '../../../specs/NativeAppStore'
import {
  BUYER_KEY,
  type Billing,
  type ProofsResult,
  type StoreProof,
  type Unavailable,
} from '../billing'
import type { Storage } from '../system'

const unavailable = (): Promise<Unavailable> => Promise.resolve({ outcome: 'unavailable' })

/** Google Play can be reached only through Google's billing library, which the app does not take. */
export function createBilling(storage: Storage): Billing {
  return AppStore
    ? createAppleBilling(AppStore, storage)
    : { getPrice: unavailable, purchase: unavailable, restore: unavailable, status: unavailable }
}

function createAppleBilling(store: Spec, storage: Storage): Billing {
  const toProof = ({ signed, transactionId }: SignedData): StoreProof => ({
    store: 'apple',
    signed,
    async finish() {
      if (transactionId) await store.finish(transactionId)
    },
  })

  async function status(): Promise<ProofsResult> {
    return { outcome: 'listed', proofs: (await store.listProofs()).map(toProof) }
  }

  return {
    status,
    restore: () => store.sync().then(status, unavailable),

    getPrice: (seats) =>
      store
        .getDisplayPrice(productIdFor(seats))
        .then((displayPrice) => ({ outcome: 'priced' as const, displayPrice }), unavailable),

    async purchase(seats) {
      const organizationId = storage.get(BUYER_KEY)
      // Unmarked, the purchase would be paid for and belong to no organisation.
      if (!organizationId) return { outcome: 'failed' }

      const result = await store
        .purchase(productIdFor(seats), organizationId)
        .catch(() => undefined)
      switch (result?.outcome) {
        case 'purchased':
          return { outcome: 'purchased', proofs: result.proofs.map(toProof) }
        case 'pending':
        case 'cancelled':
        case 'unavailable':
          return { outcome: result.outcome }
        default:
          return { outcome: 'failed' }
      }
    },
  }
}
