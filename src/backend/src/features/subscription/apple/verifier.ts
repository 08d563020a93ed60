import type { StoreEvent } from '@musarok/domain/subscription/events'
import { z } from 'zod'
import type { StoreVerifier } from '../verifier'
import { APPLE, notificationSchema, paymentOf, renewalOf } from './payloads'
import type { AppleSettings } from './settings'
import { APPLE_ROOT, readSigned } from './signature'

/** Needs no key and calls nobody: Apple's data carries its own certificates. */
export function createAppleVerifier(
  settings: AppleSettings,
  rootSha256 = APPLE_ROOT
): StoreVerifier {
  const accepted = settings.APPLE_ACCEPT_SANDBOX ? ['Production', 'Sandbox'] : ['Production']
  const environmentSchema = z.looseObject({ environment: z.enum(accepted) })

  async function readProof(signed: string): Promise<StoreEvent> {
    const payload = environmentSchema.parse(await readSigned(signed, rootSha256))
    return 'transactionId' in payload ? paymentOf(payload) : renewalOf(payload)
  }

  return {
    store: APPLE,
    readProof,
    async readNotification(signed) {
      // Its type is not read: the transaction and the renewal info say all that it would.
      const { data } = notificationSchema.parse(await readSigned(signed, rootSha256))
      const parts = [data?.signedTransactionInfo, data?.signedRenewalInfo]
      return Promise.all(parts.filter((part) => part !== undefined).map(readProof))
    },
  }
}
