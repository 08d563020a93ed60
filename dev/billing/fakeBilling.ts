import {
  BUYER_KEY,
  type Billing,
  type PriceResult,
  type ProofsResult,
  type StoreProof,
  type Unavailable,
} from '../../src/mobile/src/device/billing'
import type { Storage } from '../../src/mobile/src/device/system'
import { FAKE_STORE, type Bought, type Listed, type StoreRequest } from './protocol'

/** The phone's side of the fake store, in which each organisation has an account of its own. */
export function createFakeBilling({
  storeUrl,
  storage,
}: {
  storeUrl: string
  storage: Storage
}): Billing {
  async function send<Answer>(request: StoreRequest): Promise<Answer | Unavailable> {
    const response = await fetch(storeUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ ...request, buyer: storage.get(BUYER_KEY) }),
    }).catch(() => undefined)
    return response?.ok ? ((await response.json()) as Answer) : { outcome: 'unavailable' }
  }

  const toProof = (signed: string): StoreProof => ({
    store: FAKE_STORE,
    signed,
    finish: async () => void (await send({ ask: 'finish', signed })),
  })

  async function status(): Promise<ProofsResult> {
    const answer = await send<Listed>({ ask: 'proofs' })
    if (answer.outcome !== 'listed') return answer
    return { outcome: 'listed', proofs: answer.signed.map(toProof) }
  }

  return {
    status,
    restore: status,
    getPrice: (seats) => send<PriceResult>({ ask: 'price', seats }),
    async purchase(seats) {
      const answer = await send<Bought>({ ask: 'purchase', seats })
      if (answer.outcome !== 'purchased') return answer
      return { outcome: 'purchased', proofs: answer.signed.map(toProof) }
    },
  }
}
