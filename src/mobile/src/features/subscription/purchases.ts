import type { Account } from '@musarok/domain/accounts/account'
import { getSubscription, sendProof } from '@musarok/domain/subscription/routes'
import { seatChoice } from '@musarok/domain/subscription/subscription'
import { isApiError } from '../../api/ApiError'
import { BUYER_KEY, type ProofsResult, type StoreProof } from '../../device/billing'
import type { Session } from '../session/session'

export type Outcome =
  | 'applied'
  | 'repeated'
  | 'nothingFound'
  /** Paid, but the server has not heard of it yet. */
  | 'unsent'
  | 'tooFew'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'unavailable'

/** Each rejects with the server's refusal, or when the server cannot be reached. */
export interface Purchases {
  buy(seats: number): Promise<Outcome>
  restore(): Promise<Outcome>
  /** Sends what the store has approved, renewed or refunded since the last time. */
  catchUp(): Promise<Outcome>
}

export function createPurchases(session: Session, onChange: (account: Account) => void): Purchases {
  const { api } = session
  const { billing, storage } = session.device
  storage.set(BUYER_KEY, session.account().membership?.organization.id ?? '')

  async function handIn(proofs: StoreProof[]): Promise<Outcome> {
    let outcome: Outcome = 'nothingFound'
    let refusal: unknown
    for (const proof of proofs) {
      const body = { store: proof.store, signed: proof.signed }
      // One refused proof must not hold back the others.
      const answer = await api.call(sendProof, { body }).catch((error: unknown) => {
        if (!isApiError(error, 'purchase_foreign', 'purchase_unverified')) throw error
        refusal ??= error
      })
      if (!answer) continue
      onChange(answer.account)
      if (outcome !== 'applied') outcome = answer.changed ? 'applied' : 'repeated'
      await proof.finish()
    }
    if (refusal && outcome !== 'applied') throw refusal
    return outcome
  }

  async function handInListed(listed: ProofsResult): Promise<Outcome> {
    return listed.outcome === 'listed' ? handIn(listed.proofs) : listed.outcome
  }

  const catchUp = () => billing.status().then(handInListed)

  async function buy(seats: number): Promise<Outcome> {
    // Nobody pays before the server has answered, and has taken this store account's purchases.
    await catchUp()
    const before = await api.call(getSubscription)
    if (seatChoice(before, seats) === 'tooFew') return 'tooFew'

    const result = await billing.purchase(seats)
    if (result.outcome !== 'purchased') return result.outcome
    try {
      await handIn(result.proofs)
      // The store's own notification may have reached the server first.
      const after = await api.call(getSubscription)
      return JSON.stringify(after) === JSON.stringify(before) ? 'repeated' : 'applied'
    } catch (error) {
      if (isApiError(error) && error.isTransient) return 'unsent'
      throw error
    }
  }

  return { buy, catchUp, restore: () => billing.restore().then(handInListed) }
}
