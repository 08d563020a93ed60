import { Refusal } from '@musarok/domain/api/errors'
import type { Member } from '../../platform/http/actor'
import { throttle } from '../../platform/throttle'
import type { Services } from '../../services'
import { buyerOf, recordEvents } from './record'
import type { StoreVerifier } from './verifier'

interface Signed {
  store: string
  signed: string
  /** Whom a bad proof counts against: a user, or a network address. */
  sender: string
}

async function verify<Read>(
  services: Services,
  { store, sender }: Signed,
  read: (verifier: StoreVerifier) => Promise<Read>
): Promise<Read> {
  try {
    const verifier = services.storeVerifiers.find((known) => known.store === store)
    if (!verifier) throw new Error('This store is not known')
    return await read(verifier)
  } catch (error) {
    await throttle(services, 'badProofsPerSender', sender)
    services.log.warn({ reason: (error as Error).message }, 'store proof refused')
    throw new Refusal('purchase_unverified')
  }
}

/** Says whether the proof has changed the plan. */
export async function takeProof(
  services: Services,
  { id, orgId }: Member,
  proof: Omit<Signed, 'sender'>
): Promise<boolean> {
  const event = await verify(services, { ...proof, sender: id }, (verifier) =>
    verifier.readProof(proof.signed)
  )
  return recordEvents(services, { orgId, actorId: id }, [event])
}

export async function takeNotification(services: Services, notification: Signed): Promise<void> {
  const events = await verify(services, notification, (verifier) =>
    verifier.readNotification(notification.signed)
  )
  const payment = events.find((event) => event.kind === 'payment')
  const orgId = payment && (await buyerOf(services.db, payment))
  if (!orgId) return
  await recordEvents(services, { orgId, actorId: null }, events).catch((error: unknown) => {
    // The store would repeat it for days, and a deleted organisation would still be gone.
    if (!(error instanceof Refusal)) throw error
    services.log.warn({ orgId, code: error.code }, 'store notification not applied')
  })
}
