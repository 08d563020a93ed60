import {
  kakaoReturnLink,
  kakaoStarterSchema,
  type KakaoStarter,
} from '@musarok/domain/accounts/links'
import type { KakaoProof } from '@musarok/domain/accounts/routes'
import { Refusal } from '@musarok/domain/api/errors'
import { LIMITS } from '@musarok/domain/limits'
import { addSeconds } from 'date-fns'
import { z } from 'zod'
import { throttle } from '../../../platform/throttle'
import { randomToken, sha256 } from '../../../platform/tokens'
import type { Services } from '../../../services'
import { kakaoClient, type KakaoUser } from './client'

/** OAuth's `state` names who started, and the hash of their secret. So starting stores nothing. */
const stateSchema = z.tuple([kakaoStarterSchema, z.hash('sha256')])

interface Callback {
  state?: string
  code?: string
  error?: string
}

export function startVisit(
  { settings }: Services,
  starter: KakaoStarter
): { url: string; secret: string } {
  const secret = randomToken(256)
  return { url: kakaoClient(settings).consentUrl(`${starter}.${sha256(secret)}`), secret }
}

async function issueTicket(
  services: Services,
  secretHash: string | undefined,
  { code, error }: Callback
): Promise<string> {
  if (error === 'access_denied') throw new Refusal('kakao_cancelled')
  if (!code || !secretHash) throw new Refusal('kakao_failed')
  const user = await kakaoClient(services.settings).identify(code)
  const ticket = randomToken(256)
  const expiresAt = addSeconds(services.now(), LIMITS.kakaoTicketSeconds)
  await services.db
    .insertInto('kakaoTickets')
    .values({ ...user, ticketHash: sha256(ticket), secretHash, expiresAt })
    .execute()
  return ticket
}

/** Where the browser goes next. A failure goes there too, so that the starter can explain it. */
export async function finishVisit(services: Services, callback: Callback): Promise<string> {
  const [starter = 'app', secretHash] = stateSchema.safeParse(callback.state?.split('.')).data ?? []
  try {
    return kakaoReturnLink(starter, { ticket: await issueTicket(services, secretHash, callback) })
  } catch (error) {
    if (error instanceof Refusal) return kakaoReturnLink(starter, { error: error.code })
    services.log.warn({ err: error }, 'Kakao sign-in failed')
    return kakaoReturnLink(starter, { error: 'kakao_failed' })
  }
}

/** Another app can claim our scheme and catch a ticket. Without the secret it gains nothing. */
export async function spendTicket(
  services: Services,
  { ticket, secret }: KakaoProof,
  address: string
): Promise<KakaoUser> {
  const user = await services.db
    .deleteFrom('kakaoTickets')
    .where('ticketHash', '=', sha256(ticket))
    .where('secretHash', '=', sha256(secret))
    .where('expiresAt', '>', services.now())
    .returning(['kakaoId', 'name', 'email'])
    .executeTakeFirst()
  if (user) return user
  await throttle(services, 'badTokensPerAddress', address)
  throw new Refusal('kakao_replayed')
}
