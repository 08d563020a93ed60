import { takeNotification } from '@musarok/backend/features/subscription/proofs'
import type { Services } from '@musarok/backend/services'
import { LIMITS } from '@musarok/domain/limits'
import { foldEvents } from '@musarok/domain/subscription/fold'
import { addDays, addSeconds } from 'date-fns'
import type { PriceResult } from '../../src/mobile/src/device/billing'
import { accountOf, type StoreAccount } from './account'
import { PRICES } from './prices'
import {
  FAKE_STORE,
  type Bought,
  type Listed,
  type StoreHappening,
  type StoreRequest,
  type StoreState,
} from './protocol'
import { signAsFakeStore } from './verifier'

const GRACE_DAYS = 16
const WON = new Intl.NumberFormat('ko-KR', { style: 'currency', currency: 'KRW' })

function proofsOf(account: StoreAccount): string[] {
  return [...new Set([...account.unfinished, ...account.events().map(signAsFakeStore)])]
}

function notifyServer(services: Services, account: StoreAccount): Promise<void> {
  const signed = signAsFakeStore(account.events())
  return takeNotification(services, { store: FAKE_STORE, signed, sender: FAKE_STORE })
}

/** No real store leads back to a trial, so this one wipes what the server knows. */
async function restartTrial({ db, now }: Services, orgId: string): Promise<void> {
  const trialEndsAt = addSeconds(now(), LIMITS.trialSeconds)
  await db.deleteFrom('storeEvents').where('orgId', '=', orgId).execute()
  await db
    .updateTable('organizations')
    .set({ trialEndsAt, ...foldEvents([], trialEndsAt) })
    .where('id', '=', orgId)
    .execute()
}

async function happen(services: Services, buyer: string, happening: StoreHappening): Promise<void> {
  const account = await accountOf(services, buyer)
  if (happening === 'trial') {
    account.forget()
    return restartTrial(services, buyer)
  }
  if (happening === 'approve') {
    // The server is not told, so that the purchase takes the way through the app.
    if (account.awaitedSeats) account.buy(account.awaitedSeats)
    account.awaitedSeats = undefined
    return
  }

  const nextSeats = account.nextSeats() ?? LIMITS.trialSeats
  if (happening === 'active') account.buy(nextSeats)
  if (happening === 'renew' || !account.nextSeats()) account.charge(nextSeats)
  if (happening === 'grace' || happening === 'expired') account.endPeriodNow()
  if (happening === 'cancel' || happening === 'expired')
    account.setRenewal({ nextSeats, outlook: 'cancelled' })
  if (happening === 'grace') {
    const graceEndsAt = addDays(services.now(), GRACE_DAYS).getTime()
    account.setRenewal({ nextSeats, outlook: 'overdue', graceEndsAt })
  }
  await notifyServer(services, account)
}

/** The fake store. The server believes it only when `fakeStoreVerifier` is handed in. */
export async function askStore(
  services: Services,
  input: unknown
): Promise<PriceResult | Bought | Listed | StoreState> {
  const request = input as StoreRequest & { buyer: string }
  const account = await accountOf(services, request.buyer)
  const { mood } = account
  account.renewIfDue()

  switch (request.ask) {
    case 'price': {
      const price = PRICES[request.seats - 1]
      if (!price || mood === 'unavailable') return { outcome: 'unavailable' }
      return { outcome: 'priced', displayPrice: WON.format(price) }
    }
    case 'purchase':
      if (mood === 'pending') account.awaitedSeats = request.seats
      if (mood !== 'purchased') return { outcome: mood }
      account.buy(request.seats)
      return { outcome: mood, signed: proofsOf(account) }
    case 'proofs':
      if (mood === 'unavailable') return { outcome: mood }
      return { outcome: 'listed', signed: proofsOf(account) }
    case 'finish':
      account.unfinished.delete(request.signed)
      break
    case 'mood':
      account.mood = request.mood
      break
    case 'happen':
      await happen(services, request.buyer, request.happening)
  }
  return { mood: account.mood, unfinished: account.unfinished.size }
}

/** Subscribes an organisation that never was, and renews what fell due while the store was off. */
export async function keepSubscribed(services: Services, orgId: string): Promise<void> {
  const account = await accountOf(services, orgId)
  if (!account.nextSeats()) account.charge(LIMITS.trialSeats)
  account.renewIfDue()
  await notifyServer(services, account)
}
