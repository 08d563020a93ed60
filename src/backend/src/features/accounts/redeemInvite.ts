import { Refusal } from '@musarok/domain/api/errors'
import { throttle } from '../../platform/throttle'
import type { Services } from '../../services'

export interface CarriedInvite {
  token: string
  /** The caller's network address, which counts only when the token is bad. */
  address: string
}

/** Every way in that carries an invite ends here. The user may be a deactivated one. */
export async function redeemInvite(
  services: Services,
  _userId: string,
  invite: CarriedInvite
): Promise<void> {
  await throttle(services, 'badTokensPerAddress', invite.address)
  throw new Refusal('invite_unknown')
}
