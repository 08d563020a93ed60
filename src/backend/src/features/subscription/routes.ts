import { getSubscription, notifyFromApple, sendProof } from '@musarok/domain/subscription/routes'
import type { Feature } from '../../feature'
import { readAccount } from '../accounts/readAccount'
import { APPLE } from './apple/payloads'
import { takeNotification, takeProof } from './proofs'
import { readSubscription } from './read'

export const subscription: Feature = {
  routes(api, services) {
    api.handle(getSubscription, ({ actor }) => readSubscription(services, actor.orgId))
    api.handle(sendProof, async ({ actor, body }) => ({
      changed: await takeProof(services, actor, body),
      account: await readAccount(services, actor.id),
    }))
    api.handle(notifyFromApple, ({ body, request }) =>
      takeNotification(services, { store: APPLE, signed: body.signedPayload, sender: request.ip })
    )
  },
}
